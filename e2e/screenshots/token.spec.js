import { test as baseTest, expect } from '../support';
import { tokenFixture } from '../support/TokenDriver';

const test = baseTest.extend(tokenFixture);
const CORS_HEADERS = { 'access-control-allow-origin': '*' };

test.use({ locale: 'en-GB' });

const formatGold = (gold) => (Math.round(gold / 1000) * 1000).toLocaleString('en');
const waitForToastToClose = (page) => expect(page.getByRole('alert')).toHaveCount(0);

test('price, alerts and their sheet', async ({ page, app, t, token, capture, request }) => {
    const { priceCopper } = await (await request.get(`${app.apiUrl}/token?region=eu`)).json();
    const priceGold = priceCopper / 10_000;
    await token.openSignedIn();
    await expect(page.getByRole('img', { name: t('market.price.periodDay') })).toBeVisible();
    await capture('no-alerts', { fullHeight: true });

    await token.getButton('market.alerts.add').click();
    await capture('form');
    await token.getField('market.form.target').fill('199.5');
    await token.getButton('market.form.submit.new').click();
    await capture('form-invalid');
    await token.getField('market.form.target').fill('400,000');
    await capture('form-already-past');
    await token.getButton('common.close').last().click();

    await token.addAlert('below', '200,000');
    await token.addAlert('above', formatGold(priceGold + 1000));
    await token.reportPrice(priceCopper + 20_000_000);
    await waitForToastToClose(page);
    await capture('alerts');

    await page.getByRole('radio', { name: t('market.chart.ranges.day') }).click();
    await page.getByTestId('chart-plot').hover({ position: { x: 110, y: 60 } });
    await page.mouse.down();
    await capture('readout');
    await page.mouse.up();

    await token.addAlert('above', '10,000,000');
    await token.addAlert('below', '201,500');
    await token.addAlert('below', '150,000');
    await token.getAlertRow('below', '150,000').click();
    await waitForToastToClose(page);
    await capture('form-edit');
    await token.getButton('market.alerts.disable').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByRole('radio', { name: t('market.chart.ranges.month') }).click();
    await token.getButton('market.alerts.add').click();
    await capture('limit', { fullHeight: true });

    await waitForToastToClose(page);
    await app.setOnline(false);
    await capture('offline', { fullHeight: true });
});

test('email', async ({ page, t, token, capture, control }) => {
    await token.openSignedIn();
    await page.getByRole('button', { name: t('market.email.title') }).click();
    await capture('email-address');
    const code = await token.requestEmailCode('player@example.com');
    await token.getField('market.email.code').fill(code === '000000' ? '000001' : '000000');
    await token.getButton('market.email.confirm').click();
    await expect(page.getByText(t('market.errors.email_code_wrong'))).toBeVisible();
    await capture('email-code');
    await token.getField('market.email.code').fill(code);
    await token.getButton('market.email.confirm').click();
    await expect(page.getByText(t('market.email.confirmedTitle'))).toBeVisible();
    await capture('email-confirmed');

    const [mail] = await control('mail', { recipient: 'player@example.com' });
    await page.goto(mail.text.match(/http\S+/)[0]);
    await capture('email-unsubscribe');
});

test('guest, with and without a price', async ({ page, app, t, capture }) => {
    const answerPrice = (handler) => page.route(`${app.apiUrl}/token?*`, handler);
    const createProblem = (status, code) => (route) => route.fulfill({ status, headers: CORS_HEADERS, json: { code } });
    const openMarket = async () => {
        await app.restart();
        await app.openTab('Market');
    };
    await page.route(`${app.apiUrl}/token/history?*`, (route) =>
        route.fulfill({ headers: CORS_HEADERS, json: { snapshots: [] } })
    );
    await app.continueAsGuest();

    await answerPrice(() => {});
    await openMarket();
    await capture('loading');

    await answerPrice(createProblem(503, 'publisher_unavailable'));
    await openMarket();
    await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
    await capture('error');

    await answerPrice(createProblem(404, 'token_price_unknown'));
    await openMarket();
    await expect(page.getByText(t('market.price.unknownTitle'))).toBeVisible();
    await capture('no-price');

    await answerPrice((route) => route.continue());
    await openMarket();
    await expect(page.getByText(t('market.chart.firstPoint'))).toBeVisible();
    await capture('one-point');

    await page.unrouteAll();
    await openMarket();
    await expect(page.getByRole('img', { name: t('market.price.periodDay') })).toBeVisible();
    await capture('guest');
});

test.describe('with notifications denied', () => {
    test.use({ notificationPermission: 'denied' });

    test('notifications off and expired session', async ({ page, app, token, capture, control }) => {
        await token.openSignedIn();
        await token.addAlert('below', '200,000');
        await waitForToastToClose(page);
        await capture('notifications-off', { fullHeight: true });

        await control('sessions/expire');
        await app.restart();
        await token.getButton('common.states.notNow').click();
        await app.openTab('Market');
        await expect(token.getButton('common.signIn').last()).toBeVisible();
        await capture('expired');
    });
});
