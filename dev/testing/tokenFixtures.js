/** Returns a token snapshot of the EU region, 214,380 gold and current unless `changes` say otherwise. */
export function createSnapshot(changes) {
    return { region: 'eu', priceCopper: 2_143_800_000, updatedAt: Date.now(), ...changes };
}

/** Returns an active alert for below 200,000 gold. */
export function createAlert(changes) {
    return {
        id: 'alert-1',
        region: 'eu',
        targetGold: 200_000,
        direction: 'below',
        state: 'active',
        lastFiredAt: null,
        version: 1,
        ...changes
    };
}

/** Returns the event of createAlert's alert firing at 199,000 gold. */
export function createAlertEvent(changes) {
    return {
        id: 'event-1',
        alertId: 'alert-1',
        region: 'eu',
        targetGold: 200_000,
        direction: 'below',
        priceCopper: 1_990_000_000,
        firedAt: Date.now(),
        ...changes
    };
}

/** Returns the fake server's routes for the Token tab and for alert delivery, with `overrides` applied. */
export function createTokenRoutes(overrides) {
    return {
        'GET /token': createSnapshot(),
        'GET /token/history': { snapshots: [] },
        'GET /alerts': { alerts: [] },
        'PUT /alerts': ({ body }) => createAlert(body),
        'GET /alert-email': { status: 'unavailable' },
        'PUT /push-token': { pushToken: 'push-token-1' },
        'DELETE /push-token': undefined,
        'GET /push-events': { events: [] },
        'DELETE /push-events/event-1': undefined,
        ...overrides
    };
}
