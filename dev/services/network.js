import { createListenerSet } from './createListenerSet';

/**
 * Creates a stand-in for connectivity. Like NetInfo, it reports the current state to each new listener.
 * @param {boolean} isInitiallyOnline
 */
export function createNetwork(isInitiallyOnline = true) {
    const listeners = createListenerSet();
    let isOnline = isInitiallyOnline;

    return {
        subscribe(listener) {
            listener(isOnline);
            return listeners.subscribe(listener);
        },

        // Controls
        setOnline(nextIsOnline) {
            isOnline = nextIsOnline;
            listeners.emit(isOnline);
        }
    };
}
