import { test as baseTest, expect } from './support';
import { tokenFixture } from './support/TokenDriver';

const test = baseTest.extend(tokenFixture);
const LOW_PRICE_COPPER = 1_990_000_000;
const NOTIFICATION_TITLE = 'EU token fell below 200,000 gold';

test.use({ locale: 'en-GB' });

test('acceptance check 7: a token alert fires one notification and shows Triggered', async ({ page, token }) => {
    await token.openSignedIn();
    await token.addAlert('below', '200,000');

    await token.reportPrice(LOW_PRICE_COPPER);

    await expect(token.getAlertRow('below', '200,000')).toContainText('Triggered');
    await expect(page.getByRole('img', { name: '199,000 gold', exact: true })).toBeVisible();
    expect(await token.listNotificationTitles()).toEqual([NOTIFICATION_TITLE]);
});

test('acceptance check 8: a sixth alert in a region is refused with a message', async ({ page, token }) => {
    await token.openSignedIn();
    for (const amount of ['150,000', '160,000', '170,000', '180,000', '190,000']) {
        await token.addAlert('below', amount);
    }

    await token.getButton('market.alerts.add').click();

    await expect(page.getByRole('alert')).toHaveText('You can have 5 alerts per region. Delete one to add another.');
    await expect(page.getByText('5 of 5')).toBeVisible();
});

test('an alert that fires while the app is closed arrives at the next start, after the session expired', async ({
    page,
    app,
    control,
    token
}) => {
    await token.openSignedIn();
    await token.addAlert('below', '200,000');
    await page.goto('about:blank');
    await control('sessions/expire');
    await token.reportPrice(LOW_PRICE_COPPER);

    await app.restart();

    await expect.poll(() => token.listNotificationTitles()).toEqual([NOTIFICATION_TITLE]);
});

test('an alert whose acknowledgement is lost is not shown again after a restart', async ({ page, app, token }) => {
    const acknowledgementUrl = `${app.apiUrl}/push-events/*`;
    await token.openSignedIn();
    await token.addAlert('below', '200,000');
    await page.route(acknowledgementUrl, (route) => route.abort());
    await token.reportPrice(LOW_PRICE_COPPER);
    await expect(token.getAlertRow('below', '200,000')).toContainText('Triggered');
    await page.goto('about:blank');
    await page.unroute(acknowledgementUrl);
    const acknowledgement = page.waitForResponse(acknowledgementUrl);

    await app.restart();

    await acknowledgement;
    expect(await token.listNotificationTitles()).toEqual([NOTIFICATION_TITLE]);
});

test('an alert shows once when another instance stops between the commit and the send', async ({
    page,
    app,
    control,
    token
}) => {
    await token.openSignedIn();
    await token.addAlert('below', '200,000');
    await control('token', { region: 'eu', priceCopper: LOW_PRICE_COPPER });
    await control('token/poll-and-stop', { region: 'eu' });
    const acknowledgement = page.waitForResponse(`${app.apiUrl}/push-events/*`);

    await Promise.all([control('jobs', { name: 'token-price' }), control('jobs', { name: 'alert-push' })]);
    await control('jobs', { name: 'alert-push' });
    await acknowledgement;
    await app.restart();
    await app.openTab('Market');

    await expect(token.getAlertRow('below', '200,000')).toContainText('Triggered');
    expect(await token.listNotificationTitles()).toEqual([NOTIFICATION_TITLE]);
});

test('a confirmed address receives the alert, and its link unsubscribes', async ({ page, control, token }) => {
    const recipient = 'player@example.com';
    await token.openSignedIn();
    await token.addAlert('below', '200,000');
    await page.getByRole('button', { name: 'Alerts by email' }).click();
    const code = await token.requestEmailCode(recipient);
    await token.getField('market.email.code').fill(code);
    await token.getButton('market.email.confirm').click();
    await expect(page.getByText('Email alerts are on')).toBeVisible();

    await token.reportPrice(LOW_PRICE_COPPER);
    const [, alertMail] = await control('mail', { recipient });
    await page.goto(alertMail.text.match(/http\S+/)[0]);
    await page.getByRole('button', { name: 'Unsubscribe' }).click();

    expect(alertMail.subject).toBe('The EU WoW Token fell below 200,000 gold');
    await expect(page.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
});
