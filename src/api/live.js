import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { openLiveSocket } from 'api/liveSocket';
import { useIsOnline } from 'stores/network';
import { useServices } from 'stores/services';
import { useSession } from 'stores/session';
import { useRegion } from 'stores/settings';

const useLiveStore = create(() => ({ pushToken: null }));

const listeners = new Set();

/** Keeps the event socket open while the device is online. The app calls it once. */
export function useLiveConnection() {
    const { apiUrl } = useServices();
    const isOnline = useIsOnline();
    const region = useRegion();
    const session = useSession();
    const accessToken = session && !session.isExpired ? session.accessToken : undefined;
    const pushToken = useLiveStore((state) => state.pushToken ?? undefined);

    useEffect(() => {
        if (!isOnline) {
            return undefined;
        }
        return openLiveSocket({
            apiUrl,
            subscription: { accessToken, pushToken, region },
            onEvent: (event) => listeners.forEach((listener) => listener(event))
        });
    }, [accessToken, apiUrl, isOnline, pushToken, region]);
}

/**
 * Calls `listener` with the data of each server event of `type` while the component is mounted.
 * The type "ready" is sent on every connection: events from before it were missed.
 *
 * @param {string} type
 * @param {(data: any) => void} listener
 */
export function useLiveEvent(type, listener) {
    const onEvent = useEffectEvent(listener);
    useEffect(() => {
        const filterEvent = (event) => event.type === type && onEvent(event.data);
        listeners.add(filterEvent);
        return () => listeners.delete(filterEvent);
    }, [type]);
}

/** Adds the events of this device's `pushToken` to the socket, or removes them for null. */
export function setLivePushToken(pushToken) {
    useLiveStore.setState({ pushToken });
}
