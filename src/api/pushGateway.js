import { createApiClient } from 'api/client';
import { setLivePushToken } from 'api/live';
import { authorizeWithPushToken, createPushRegistration } from 'api/pushRegistration';
import { createFormatter } from 'domain/format';
import { splitCopper } from 'domain/money';
import { isEventDisplayed, markEventDisplayed } from 'stores/displayedEvents';
import { i18n } from 'stores/i18n';
import { useServices } from 'stores/services';

/** @typedef {import('api/schema').components['schemas']['AlertEvent']} AlertEvent */

/**
 * @typedef {object} PushGateway Delivers fired alerts without a push vendor. Its operations run one at a time.
 * @property {() => Promise<void>} register Makes the push token match the current account, or revokes it for a guest.
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermission
 * @property {(listener: (notification: object) => void) => () => void} onMessage Calls `listener` once for each
 *     displayed event, until the returned function is called.
 * @property {(event: AlertEvent) => Promise<void>} receiveEvent Delivers an event from the socket.
 * @property {() => Promise<void>} fetchEvents Delivers the events that the server still holds for this device.
 */

export const TOKEN_ALERT_TYPE = 'tokenAlert';
const EVENTS_PATH = '/push-events';

const gatewaysByServices = new WeakMap();

/**
 * Returns the one gateway of `services`, which the app and the background task share.
 *
 * @returns {PushGateway}
 */
export function getPushGateway(services) {
    if (!gatewaysByServices.has(services)) {
        gatewaysByServices.set(services, createPushGateway(services));
    }
    return gatewaysByServices.get(services);
}

/** @returns {PushGateway} */
export function usePushGateway() {
    return getPushGateway(useServices());
}

function createPushGateway({ apiUrl, secureStorage, notifications }) {
    const api = createApiClient(apiUrl);
    const registration = createPushRegistration(api, secureStorage);
    const listeners = new Set();
    let lastOperation = Promise.resolve();

    function enqueueOperation(operation) {
        lastOperation = lastOperation.then(operation, operation);
        return lastOperation;
    }

    async function register() {
        try {
            await registration.update();
        } finally {
            setLivePushToken(await registration.getPushToken());
        }
    }

    /** Displays before it acknowledges, so an interruption cannot lose an event. */
    async function displayEvent(event) {
        if (isEventDisplayed(event.id)) {
            return;
        }
        const notification = buildNotification(event);
        await notifications.display(notification);
        await markEventDisplayed(event.id);
        listeners.forEach((listener) => listener(notification));
    }

    async function deliverEvents(loadEvents) {
        const pushToken = await registration.getPushToken();
        if (!pushToken) {
            return;
        }
        const authorization = authorizeWithPushToken(pushToken);
        try {
            const events = await loadEvents(authorization);
            for (const event of events) {
                await displayEvent(event);
            }
            await Promise.all(events.map((event) => api.delete(`${EVENTS_PATH}/${event.id}`, authorization)));
        } catch (error) {
            if (error.status !== 401) {
                throw error;
            }
            await registration.discardToken();
            await register();
        }
    }

    const requestEvents = async (authorization) => (await api.get(EVENTS_PATH, authorization)).data.events;

    return {
        register: () => enqueueOperation(register),
        getPermission: () => notifications.getPermission(),
        onMessage(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        receiveEvent: (event) => enqueueOperation(() => deliverEvents(() => [event])),
        fetchEvents: () => enqueueOperation(() => deliverEvents(requestEvents))
    };
}

/** The notification has the event's id, so the system replaces it if the app is stopped before it stores the id. */
function buildNotification({ id, region, direction, targetGold, priceCopper, firedAt }) {
    const t = i18n.getFixedT(i18n.language);
    const { formatNumber, formatRecentTime } = createFormatter(i18n.language, t);
    return {
        id,
        title: t(`market.notifications.heading.${direction}`, {
            region: t(`common.regions.${region}`),
            target: formatNumber(targetGold)
        }),
        body: t('market.notifications.body', {
            price: formatNumber(splitCopper(priceCopper).gold),
            time: formatRecentTime(firedAt)
        }),
        channel: { id: 'token-alerts', name: t('market.notifications.channel') },
        data: { type: TOKEN_ALERT_TYPE, region }
    };
}
