import { createNotifications } from 'dev/services/notifications';

const NOTIFICATION = { id: 'alert-1', title: 'Token', body: 'Below 200,000 gold' };

test('displays nothing without permission', async () => {
    const notifications = createNotifications({ permission: 'denied' });

    await notifications.display(NOTIFICATION);

    expect(notifications.getDisplayed()).toEqual([]);
});

test('does not prompt again after a denial', async () => {
    const notifications = createNotifications({ permission: 'denied', promptAnswer: 'granted' });

    expect(await notifications.requestPermission()).toBe('denied');
});

test('keeps scheduled notifications across a restart', async () => {
    const entries = new Map();
    await createNotifications({ entries }).schedule({ ...NOTIFICATION, timestamp: Date.now() + 3_600_000 });

    expect(createNotifications({ entries }).getScheduled()).toMatchObject([{ id: 'alert-1' }]);
});
