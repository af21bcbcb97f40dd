import { useQuery } from '@tanstack/react-query';
import { usePushGateway } from 'api/pushGateway';
import { useServices } from 'stores/services';

/**
 * Reads the notification permission. Every caller shares one query, which is read again when the app returns to the
 * foreground, as it does from the system settings.
 *
 * @returns {{permission?: 'granted' | 'denied' | 'undetermined', requestPermission: () => Promise<void>}}
 *     `requestPermission` prompts only a player who has not been asked yet.
 */
export function useNotificationPermission() {
    const { notifications } = useServices();
    const gateway = usePushGateway();
    const { data: permission, refetch } = useQuery({
        queryKey: ['notificationPermission'],
        queryFn: gateway.getPermission,
        networkMode: 'always',
        staleTime: 0
    });

    async function requestPermission() {
        if ((await gateway.getPermission()) === 'undetermined') {
            await notifications.requestPermission();
        }
        await refetch();
    }

    return { permission, requestPermission };
}
