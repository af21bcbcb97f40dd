import { expect, test } from '../support';

function createScreenDriver({ page, t }) {
    const waitUntilLoaded = () => expect(page.getByLabel(t('common.loading'), { exact: true })).toHaveCount(0);
    return {
        waitUntilLoaded,
        open: (name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click(),
        close: () => page.getByRole('button', { name: t('common.back'), exact: true }).click(),
        closeSheet: () => page.getByRole('button', { name: t('common.close') }).click({ position: { x: 10, y: 10 } }),
        selectTab: (tab) =>
            page
                .getByRole('tab', { name: t(`character.tabs.${tab}`), exact: true })
                .last()
                .click(),
        openSlot: (slot) =>
            page.getByRole('button', { name: new RegExp(`^${t(`character.gear.slots.${slot}`)}, `) }).click()
    };
}

test('current game', async ({ page, app, t, capture }) => {
    const screen = createScreenDriver({ page, t });
    await app.signIn('Spec account');
    await screen.open('Thornhide');
    await screen.waitUntilLoaded();
    await capture('overview');

    await screen.selectTab('mythicPlus');
    await capture('mythic-plus', { fullHeight: true });

    await screen.selectTab('raids');
    await capture('raids', { fullHeight: true });
    await page.getByRole('button', { expanded: false }).first().click();
    await capture('raids-expanded');

    await screen.selectTab('gear');
    await capture('gear', { fullHeight: true });
    await screen.openSlot('HEAD');
    await capture('item-sheet');
    await screen.closeSheet();
    await screen.openSlot('WRIST');
    await capture('item-sheet-empty-socket');
});

test('Forever', async ({ page, app, t, capture }) => {
    const screen = createScreenDriver({ page, t });
    await app.signIn('Spec account');
    await screen.open('Brann');
    for (const tab of ['gear', 'stats', 'professions', 'honor', 'reputation', 'talents']) {
        await screen.selectTab(tab);
        await screen.waitUntilLoaded();
        await capture(`forever-${tab}`, { fullHeight: true });
    }
    await page.getByRole('group').getByRole('button').nth(5).click();
    await capture('forever-talent-sheet');
});

test('loading, failed and offline', async ({ page, app, t, capture, control }) => {
    const screen = createScreenDriver({ page, t });
    await app.signIn('Spec account');
    await expect(page.getByRole('button', { name: /^Brann/ })).toBeVisible();
    await control('idle');

    await control('faults', { match: 'emberlyn/equipment', hang: true });
    await screen.open('Emberlyn');
    await capture('overview-loading');
    await screen.selectTab('gear');
    await capture('gear-loading');
    await control('faults/clear');
    await screen.waitUntilLoaded();
    await screen.close();

    await control('faults', { match: 'thornhide/equipment', body: '<html>' });
    await screen.open('Thornhide');
    await expect(page.getByText(t('character.sections.gear.failed'))).toBeVisible();
    await capture('overview-failed-section');
    await screen.selectTab('gear');
    await capture('gear-failed');
    await screen.close();

    await app.setOnline(false);
    await screen.open('Emberlyn');
    await screen.selectTab('gear');
    await capture('gear-offline');
    await screen.close();
    await screen.open('Brann');
    await expect(page.getByText(t('common.states.offlineTitle'))).toBeVisible();
    await capture('offline-never-opened');
});

test('server failure and unavailable character', async ({ page, app, t, capture }) => {
    const screen = createScreenDriver({ page, t });
    await page.route('**/characters/*emberlyn?*', (route) => route.abort());
    await page.route('**/characters/*thornhide?*', async (route) => {
        const response = await route.fetch();
        const { characterId, line } = await response.json();
        await route.fulfill({ response, json: { characterId, line, status: 'unavailable' } });
    });
    await app.signIn('Spec account');

    await screen.open('Emberlyn');
    await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
    await capture('overview-failed');
    await screen.close();

    await screen.open('Thornhide');
    await expect(page.getByText(t('character.status.unavailable.message'))).toBeVisible();
    await capture('unavailable');
});

test('empty and missing', async ({ page, app, t, capture, control }) => {
    const screen = createScreenDriver({ page, t });
    await control('characters/add', {
        accountId: 1,
        characters: [
            {
                name: 'Sprout',
                level: 12,
                classId: 5,
                itemLevel: 14,
                missingResources: ['/equipment', '/character-media']
            },
            { name: 'Tidewyn', level: 80, classId: 7, specId: 264, itemLevel: 190, guild: 'The Long Vigil' },
            { name: 'Bankling', level: 3 },
            { name: 'Torga', surname: 'Redhoof', line: 'forever', rulesetId: 3, level: 23 }
        ]
    });
    await app.signIn('Spec account');

    await screen.open('Sprout');
    await screen.waitUntilLoaded();
    await capture('overview-no-spec');
    await screen.selectTab('mythicPlus');
    await capture('mythic-plus-no-runs');
    await screen.selectTab('gear');
    await capture('gear-missing');
    await screen.close();

    await screen.open('Tidewyn');
    await screen.waitUntilLoaded();
    await capture('overview-leveling');
    await screen.close();

    await screen.open('Bankling');
    await capture('no-profile');
    await screen.close();

    await screen.open('Torga');
    await screen.selectTab('honor');
    await screen.waitUntilLoaded();
    await capture('forever-honor-empty');
});
