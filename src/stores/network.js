import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsOnline = () => onlineManager.isOnline();

/** Returns whether the device has a connection. The query cache reads the same state. */
export function useIsOnline() {
    return useSyncExternalStore(onlineManager.subscribe, getIsOnline);
}
