/**
 * Creates the subscription list behind a stand-in's events.
 * @returns {{subscribe: (listener: Function) => () => void, emit: (value: unknown) => void}}
 */
export function createListenerSet() {
    const listeners = new Set();
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
        emit(value) {
            [...listeners].forEach((listener) => listener(value));
        }
    };
}
