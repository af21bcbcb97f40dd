import { expect, test } from '../support';

const DAY_MS = 86_400_000;
const ROW_NAMES = ['raid', 'dungeons', 'world'];

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getBoardLine = (page, t, name) =>
    page.getByRole('button', { name: new RegExp(`^${name}, [^,]+, ${t('vault.rows.raid')} `) });

async function captureRowSheet({ page, t, capture }, rowName, fileName) {
    await page.getByRole('button', { name: new RegExp(`^${t(`vault.rows.${rowName}`)}, `) }).click();
    await expect(page.getByText(t('vault.sheet.accuracy'))).toBeVisible();
    await capture(fileName, { fullHeight: true });
    await getButton(page, t('common.close')).click();
}

test('Vault tab', async ({ app, page, t, capture, control }) => {
    await app.signIn('Rich account');
    await app.openTab('Vault');
    await expect(getBoardLine(page, t, 'Azurathiel')).toBeVisible();
    await control('idle');
    await capture('tab', { fullHeight: true });

    await getButton(page, t('vault.sort.title')).click();
    await capture('sort');
    await getButton(page, t('common.close')).click();

    await getBoardLine(page, t, 'Thornhide').click();
    await expect(page.getByText(t('vault.accuracy.exact'))).toBeVisible();
    await capture('character', { fullHeight: true });
    for (const rowName of ROW_NAMES) {
        await captureRowSheet({ page, t, capture }, rowName, `sheet-${rowName}`);
    }
});

test('edit count', async ({ app, page, t, capture }) => {
    await app.signIn('Spec account');
    await app.openTab('Vault');
    await expect(getBoardLine(page, t, 'Thornhide')).toBeVisible();
    await expect(getBoardLine(page, t, 'Emberlyn')).toBeVisible();
    await capture('first-week');

    await getBoardLine(page, t, 'Emberlyn').click();
    const editButton = getButton(page, t('vault.edit.title', { row: t('vault.rows.world') }));
    await editButton.click();
    await getButton(page, t('vault.edit.increase')).click({ clickCount: 3 });
    await capture('edit');
    await getButton(page, t('common.save')).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await capture('character-edited', { fullHeight: true });

    await app.setOnline(false);
    await editButton.click();
    await capture('edit-offline');
});

test('counts against a baseline', async ({ app, page, t, capture, control }) => {
    await app.signIn('Rich account');
    await app.openTab('Vault');
    // Ironbrand has not played this week, so its first load is its baseline.
    await getBoardLine(page, t, 'Ironbrand').click();
    await control('idle');
    const runs = [{ keyLevel: 7 }, { keyLevel: 5 }, { keyLevel: 4 }, { isHeroic: true }];
    await control('characters/play', {
        id: 'us-argent-dawn-ironbrand',
        runs: runs.map((run) => ({ dungeonId: 249, ...run })),
        delves: [{ tier: 6 }, { tier: 6 }, { tier: 7 }]
    });
    await control('clock', { advanceMs: 3_600_000 });
    await control('jobs', { name: 'vault-recheck' });
    await expect(page.getByText(t('vault.accuracy.estimated')).first()).toBeVisible();
    await capture('character-estimated', { fullHeight: true });
    await captureRowSheet({ page, t, capture }, 'dungeons', 'sheet-repeats');
});

test('after the reset, offline', async ({ app, page, t, capture }) => {
    await app.signIn('Spec account');
    await app.openTab('Vault');
    await expect(getBoardLine(page, t, 'Thornhide')).toBeVisible();
    await expect
        .poll(async () => JSON.stringify(await app.callService('storage', 'getEntries')))
        .toContain('raidKills\\":5');
    await app.setOnline(false);
    await page.clock.install({ time: Date.now() + 7 * DAY_MS });
    await app.restart();
    await app.openTab('Vault');
    await expect(page.getByText(t('vault.waiting.title'))).toBeVisible();
    await capture('reset-offline', { fullHeight: true });

    await getBoardLine(page, t, 'Emberlyn').click();
    await capture('character-reset', { fullHeight: true });
});

test('unknown season', async ({ app, page, t, capture, control }) => {
    await control('season', { id: 19, start: Date.now() - 60 * DAY_MS });
    await app.signIn('Spec account');
    await app.openTab('Vault');
    await getBoardLine(page, t, 'Emberlyn').click();
    await capture('character-unknown-season', { fullHeight: true });
});

test('loading and failed', async ({ app, page, t, capture }) => {
    let release;
    const released = new Promise((resolve) => {
        release = resolve;
    });
    await page.route(`${app.apiUrl}/characters?*`, async (route) => {
        await released;
        await route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } });
    });
    await app.signIn('Spec account');
    await app.openTab('Vault');
    await capture('loading');

    release();
    await expect(page.getByText(t('common.states.errorTitle')).last()).toBeVisible();
    await capture('failed');
});

test('empty', async ({ app, page, t, capture }) => {
    await app.signIn('Empty account');
    await app.openTab('Vault');
    await expect(page.getByText(t('vault.empty.title'))).toBeVisible();
    await capture('empty');
});

test('guest', async ({ app, page, t, capture }) => {
    await app.continueAsGuest();
    await app.openTab('Vault');
    await capture('guest');

    await app.openTab('Home');
    await getButton(page, t('vault.reminder.buttonOff')).click();
    await capture('reminder-guest');
});

test('reminder', async ({ app, page, t, capture, control }) => {
    await app.signIn('Rich account');
    await control('idle');
    await getButton(page, t('vault.reminder.buttonOff')).click();
    await capture('reminder-off');

    await page.getByRole('switch').click();
    await capture('reminder-on');

    await app.callService('notifications', 'setPermission', 'denied');
    await page.getByRole('switch').click();
    await page.getByRole('switch').click();
    await expect(page.getByText(t('vault.reminder.denied'))).toBeVisible();
    await capture('reminder-denied');
});
