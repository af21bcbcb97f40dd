import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

/**
 * Starts listening for presses on the app's notifications. A press that starts the app arrives before any
 * component has mounted, so it is held for the first subscribers.
 * @returns {(listener: (data: Record<string, string>) => void) => () => void} Subscribes to presses.
 */
export function listenForPresses() {
    const listeners = new Set();
    let pendingNotification = null;

    function deliverPendingPress() {
        if (pendingNotification && listeners.size > 0) {
            const data = pendingNotification.data ?? {};
            pendingNotification = null;
            listeners.forEach((listener) => listener(data));
        }
    }

    async function handleEvent({ type, detail }) {
        if (type === EventType.PRESS) {
            pendingNotification = detail.notification;
            deliverPendingPress();
        }
    }

    async function deliverLaunchPress() {
        // iOS reports the press that started the app as an event. Android reports it once, to this call.
        const launch = await (Platform.OS === 'android' ? notifee.getInitialNotification() : null);
        pendingNotification ??= launch?.notification;
        deliverPendingPress();
    }

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);

    return (listener) => {
        listeners.add(listener);
        deliverLaunchPress();
        return () => {
            listeners.delete(listener);
        };
    };
}
