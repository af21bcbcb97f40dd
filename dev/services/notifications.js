import { createListenerSet } from './createListenerSet';

/** @typedef {'granted' | 'denied' | 'undetermined'} Permission */

const STATE_KEY = 'state';

/**
 * Creates a stand-in for local notifications. Like the operating system, it prompts for permission once and
 * displays nothing without it.
 * @param {object} options
 * @param {Permission} [options.permission] The permission on a fresh install.
 * @param {Permission} [options.promptAnswer] The player's answer to the permission prompt.
 * @param {import('./storage').Entries} [options.entries] Holds the state that outlives the app's process.
 */
export function createNotifications({
    permission = 'undetermined',
    promptAnswer = 'granted',
    entries = new Map()
} = {}) {
    const pressListeners = createListenerSet();
    const storedState = entries.get(STATE_KEY);
    const state = storedState ? JSON.parse(storedState) : { permission, promptAnswer, displayed: [], scheduled: [] };

    function updateState(changes) {
        entries.set(STATE_KEY, JSON.stringify(Object.assign(state, changes)));
    }

    const omitById = (notifications, id) => notifications.filter((notification) => notification.id !== id);

    return {
        getPermission: async () => state.permission,
        async requestPermission() {
            if (state.permission === 'undetermined') {
                updateState({ permission: state.promptAnswer });
            }
            return state.permission;
        },
        async display(notification) {
            if (state.permission === 'granted') {
                updateState({ displayed: [...state.displayed, notification] });
            }
        },
        async schedule(notification) {
            if (notification.timestamp <= Date.now()) {
                throw new RangeError(`timestamp ${notification.timestamp} must be in the future`);
            }
            updateState({ scheduled: [...omitById(state.scheduled, notification.id), notification] });
        },
        async cancel(id) {
            updateState({ scheduled: omitById(state.scheduled, id) });
        },
        onPress: pressListeners.subscribe,

        // Controls
        /** Returns every notification displayed so far, including repeats of one id. */
        getDisplayed: () => state.displayed,
        getScheduled: () => state.scheduled,
        setPermission: (nextPermission) => updateState({ permission: nextPermission }),
        setPromptAnswer: (answer) => updateState({ promptAnswer: answer }),
        press: (data) => pressListeners.emit(data)
    };
}
