/** @typedef {Pick<Map<string, string>, 'get' | 'set' | 'delete' | 'keys'>} Entries */

/**
 * Creates a stand-in for device storage or the keychain.
 * @param {Entries} entries Holds the values. Reusing it in a second stand-in simulates a restart.
 */
export function createStorage(entries = new Map()) {
    const faults = { read: false, write: false };

    function throwIfFailing(operation) {
        if (faults[operation]) {
            throw new Error(`Simulated storage ${operation} failure`);
        }
    }

    return {
        async getItem(key) {
            throwIfFailing('read');
            return entries.get(key) ?? null;
        },
        async setItem(key, value) {
            throwIfFailing('write');
            if (typeof value !== 'string') {
                throw new TypeError(`The value of "${key}" must be a string, not ${typeof value}`);
            }
            entries.set(key, value);
        },
        async removeItem(key) {
            entries.delete(key);
        },
        async getAllKeys() {
            throwIfFailing('read');
            return [...entries.keys()];
        },

        // Controls
        getEntries: () => Object.fromEntries([...entries.keys()].map((key) => [key, entries.get(key)])),
        /** @param {{read?: boolean, write?: boolean}} nextFaults `write: true` simulates a full disk. */
        setFaults(nextFaults) {
            Object.assign(faults, nextFaults);
        }
    };
}
