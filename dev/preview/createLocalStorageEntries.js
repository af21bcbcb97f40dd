/**
 * Keeps a stand-in's entries in localStorage, so that reloading the page acts as restarting the app.
 * @param {string} namespace Separates this stand-in's keys from the others'.
 * @returns {import('dev/services/storage').Entries}
 */
export function createLocalStorageEntries(namespace) {
    const { localStorage } = window;
    const prefix = `${namespace}:`;

    return {
        get: (key) => localStorage.getItem(prefix + key),
        set: (key, value) => localStorage.setItem(prefix + key, value),
        delete: (key) => localStorage.removeItem(prefix + key),
        keys: () =>
            Object.keys(localStorage)
                .filter((key) => key.startsWith(prefix))
                .map((key) => key.slice(prefix.length))
    };
}
