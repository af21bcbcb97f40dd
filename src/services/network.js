import NetInfo from '@react-native-community/netinfo';

/** Creates the connectivity adapter. */
export function createNetwork() {
    // By default NetInfo polls a Google address on iOS. The app contacts no one but its own server.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        /**
         * Reports the current state and then each change. An unknown state counts as online.
         * @param {(isOnline: boolean) => void} listener
         * @returns {() => void} Unsubscribes.
         */
        subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false))
    };
}
