import { expect, test } from '../support';

const TEN_MINUTES_MS = 600_000;

test.use({ locale: 'en-GB' });

const getRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function waitForRoster(page) {
    await expect(getRow(page, 'Emberlyn')).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('a long roster and its controls', async ({ app, page, t, capture }) => {
    const closeSheet = () =>
        page
            .getByRole('dialog')
            .getByRole('button', { name: t('common.close') })
            .click();
    await app.signIn('Rich account');
    await waitForRoster(page);
    await capture('roster');

    await getButton(page, t('home.sort.action')).click();
    await capture('sort');
    await closeSheet();

    await getRow(page, 'Solvéra').click({ delay: 800 });
    await capture('character-actions');
    await getButton(page, t('home.actions.pin')).click();
    await expect(getButton(page, t('home.manage.title'))).toBeAttached();
    await capture('roster-full', { fullHeight: true });

    await getButton(page, t('home.lowLevel', { count: 38, maxLevel: 90 })).click();
    await getRow(page, 'Ashgrove').scrollIntoViewIfNeeded();
    await capture('low-levels');
    await getButton(page, t('home.lowLevel', { count: 38, maxLevel: 90 })).click();

    await getButton(page, t('home.manage.title')).click();
    await getButton(page, t('home.actions.hideNamed', { name: 'Nightjar' })).click();
    await capture('manage');
    await closeSheet();

    await getButton(page, t('home.filter.label')).click();
    await page.getByRole('searchbox').fill('or');
    await capture('filter');
    await page.getByRole('searchbox').fill('xyz');
    await capture('filter-empty');
});

test('loading and failures with cached data', async ({ app, page, t, control, capture }) => {
    await control('characters/missing', { id: 'eu-argent-dawn-thornhide' });
    await control('faults', { match: '/thornhide', hang: true });
    await app.signIn('Spec account');
    await expect(getRow(page, 'Emberlyn')).toBeVisible();
    await capture('loading');
    await control('faults/clear');
    await waitForRoster(page);

    await app.setOnline(false);
    await capture('offline');
    await app.setOnline(true);

    await control('faults', { match: '/character/', status: 503 });
    await control('clock', { advanceMs: TEN_MINUTES_MS });
    await getButton(page, t('common.refresh')).click();
    await getButton(page, t('common.retry')).scrollIntoViewIfNeeded();
    await capture('publisher-outage');

    await control('sessions/expire');
    await getButton(page, t('common.retry')).click();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await capture('expired-dialog');
    await getButton(page, t('common.states.notNow')).click();
    await capture('expired');
});

test('no roster yet', async ({ app, page, t, capture }) => {
    const heldRequests = [];
    await page.route(`${app.apiUrl}/characters?*`, (route) => heldRequests.push(route));
    await app.signIn('Empty account');
    await expect.poll(() => heldRequests.length).toBeGreaterThan(0);
    await capture('skeleton');

    await heldRequests[0].abort();
    await expect(getButton(page, t('common.retry'))).toBeVisible();
    await capture('error');

    await page.unrouteAll();
    await getButton(page, t('common.retry')).click();
    await expect(page.getByText(t('home.empty.title'))).toBeVisible();
    await capture('empty');
});

test('a guest, and Weekly Reset', async ({ app, page, t, capture }) => {
    await app.continueAsGuest();
    await app.openTab('Home');
    await expect(page.getByText(t('home.guest.title'))).toBeVisible();
    await capture('guest');

    await page.getByText(t('home.reset.title')).click();
    await expect(page.getByText(t('reset.affixes.fromLevel', { from: 12 }))).toBeVisible();
    await capture('weekly-reset', { fullHeight: true });

    await app.setOnline(false);
    await capture('weekly-reset-offline');
});

test('the error boundary', async ({ app, page, t, capture }) => {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await page.route(`${app.apiUrl}/affixes?*`, (route) => route.fulfill({ headers, json: { affixes: [null] } }));
    await app.continueAsGuest();
    await app.openTab('Home');
    await expect(page.getByText(t('common.states.crashTitle'))).toBeVisible();
    await capture('crash');
});

test.describe('in a region without characters', () => {
    test.use({ locale: 'en-KR' });

    test('the offer of another region', async ({ app, page, t, capture }) => {
        await app.signIn('Spec account');
        await expect(getButton(page, t('common.refresh'))).toBeVisible();
        await capture('other-region');
    });
});
