import { expect, FIRE_SPEC_ID, test } from '../CalculatorDriver';

const FROST_SPEC_ID = 64;
const HOLY_PALADIN_SPEC_ID = 65;
const RESTORATION_DRUID_SPEC_ID = 105;

test('pickers', async ({ app, calculator, capture, page }) => {
    await app.continueAsGuest();
    const talents = await calculator.fetchTalents(FIRE_SPEC_ID);
    await expect(page.getByRole('radio', { name: talents.className, exact: true })).toBeVisible();
    await capture('pick-class');
    await calculator.pickOption(talents.className);
    await capture('pick-spec');
    await calculator.pickOption(talents.specName);
    await expect(page.getByRole('radio', { name: talents.heroTrees[1].name })).toBeVisible();
    await capture('pick-hero-tree');
    await calculator.pickOption(talents.heroTrees[1].name);
    await capture('empty');
    await calculator.openPicker(talents);
    await capture('picker-sheet');
});

test('editing', async ({ app, calculator, capture, page }) => {
    await app.continueAsGuest();
    const { specTree, heroTrees } = await calculator.pickSpec(FIRE_SPEC_ID);
    await calculator.getTab('hero', 0).click();
    await calculator.spendPoints(heroTrees[1], 6);
    await capture('hero-tree');
    await calculator.getTab('spec', 0).click();
    await calculator.spendPoints(specTree, 16);
    await capture('spec-tree', { fullHeight: true });

    const twoRankNode = specTree.nodes.find((node) => node.maxRank === 2);
    const sheetNodes = {
        rank: twoRankNode,
        choice: specTree.nodes.find((node) => node.kind === 'choice'),
        apex: specTree.nodes.at(-1)
    };
    await calculator.getNode(specTree, specTree.nodes[0]).click();
    await capture('sheet-ability');
    await calculator.closeSheet();
    for (const [name, node] of Object.entries(sheetNodes)) {
        await calculator.longPressNode(specTree, node);
        await capture(`sheet-${name}`);
        await calculator.closeSheet();
    }

    await calculator.getButton('talents.reset.action').click();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await capture('reset-dialog');
    await calculator.getButton('common.cancel').click();
    await calculator.getNode(specTree, specTree.nodes.at(-2)).click();
    await capture('refusal');
});

test('search', async ({ app, calculator, capture, page }) => {
    await app.continueAsGuest();
    const { specTree } = await calculator.pickSpec(FIRE_SPEC_ID);
    const { name } = specTree.nodes.at(-4).talents[0];
    await calculator.getButton('talents.search.title').click();
    await capture('search-start');
    await page.getByRole('searchbox').fill('zzz');
    await capture('search-no-match');
    await page.getByRole('searchbox').fill(name.split(' ')[0]);
    await capture('search-matches');
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('dialog').getByRole('button', { name }).first().click();
    await calculator.closeSheet();
    await capture('search-found');
});

test('widest trees', async ({ app, calculator, capture }) => {
    await app.continueAsGuest();
    const druid = await calculator.pickSpec(RESTORATION_DRUID_SPEC_ID);
    await capture('wide-druid-class', { fullHeight: true });
    await calculator.getTab('spec', 0).click();
    await calculator.spendPoints(druid.specTree, 22);
    await capture('wide-druid-spec', { fullHeight: true });

    await calculator.openPicker(druid);
    await calculator.getButton('talents.picker.back').click();
    await calculator.pickSpec(HOLY_PALADIN_SPEC_ID);
    await capture('discard-dialog');
    await calculator.getButton('talents.discard.confirm').click();
    await calculator.getTab('spec', 0).click();
    await capture('wide-paladin-spec', { fullHeight: true });
});

test('saved builds', async ({ app, calculator, capture, page }) => {
    await app.continueAsGuest();
    await calculator.getButton('talents.saved.title').click();
    await capture('saved-empty');
    await calculator.getButton('talents.saved.emptyAction').click();

    const mage = await calculator.pickSpec(FIRE_SPEC_ID);
    await calculator.spendPoints(mage.classTree, 5);
    await calculator.getButton('common.save').click();
    await page.getByRole('textbox').press('Enter');
    await capture('save-error');
    await calculator.closeSheet();
    await calculator.saveBuild('AoE');
    await app.restart();
    await calculator.getButton('common.save').click();
    await capture('save-again');
    await calculator.closeSheet();

    await calculator.openPicker(mage);
    await calculator.getButton('talents.picker.back').click();
    const druid = await calculator.pickSpec(RESTORATION_DRUID_SPEC_ID);
    await calculator.spendPoints(druid.classTree, 3);
    await calculator.saveBuild('Mythic raid healing, heavy movement week');
    await capture('long-name');
    await app.restart();
    await calculator.getButton('talents.saved.title').click();
    await capture('saved-list');
    const openActions = () => calculator.getButton('talents.saved.actions', { name: 'AoE' }).click();
    await openActions();
    await capture('saved-actions');
    await calculator.getButton('talents.saved.rename').click();
    await capture('saved-rename');
    await calculator.closeSheet();
    await openActions();
    await calculator.getButton('common.delete').click();
    await capture('saved-delete');
});

test('import and export', async ({ app, calculator, capture, page }) => {
    await app.continueAsGuest();
    const frost = await calculator.pickSpec(FROST_SPEC_ID);
    await calculator.getButton('talents.transfer.title').click();
    await capture('transfer');
    await calculator.getButton('talents.transfer.copy').click();
    const frostCode = await app.callService('clipboard', 'getText');
    await calculator.openPicker(frost);
    await calculator.getButton('talents.picker.back').click();
    await calculator.pickSpec(FIRE_SPEC_ID);
    await app.restart();

    await calculator.getButton('talents.transfer.title').click();
    await page.getByRole('textbox').fill(frostCode.slice(0, 40));
    await calculator.getButton('talents.transfer.import').click();
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    await capture('import-error');
    await page.getByRole('textbox').fill(frostCode);
    await calculator.getButton('talents.transfer.import').click();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await capture('import-switch');
});

test('offline and error', async ({ app, calculator, capture, control, page, t }) => {
    await app.continueAsGuest();
    const mage = await calculator.pickSpec(FIRE_SPEC_ID);
    await app.setOnline(false);
    await capture('offline');
    await calculator.openPicker(mage);
    await calculator.pickOption((await calculator.fetchTalents(FROST_SPEC_ID)).specName);
    await expect(page.getByText(t('common.states.offlineTitle'))).toBeVisible();
    await capture('offline-new-spec');
    await control('faults', { match: 'playable-specialization/62', status: 500 });
    await app.setOnline(true);
    await calculator.getButton('talents.picker.back').click();
    await page.getByRole('dialog').getByRole('radio').first().click();
    await expect(calculator.getButton('common.retry')).toBeVisible();
    await capture('error');
});

test('offline in another data language', async ({ app, calculator, capture, page, t }) => {
    await app.continueAsGuest();
    const { classTree } = await calculator.pickSpec(FIRE_SPEC_ID);
    await calculator.spendPoints(classTree, 5);
    await app.setOnline(false);
    await app.openTab('Settings');
    await page.getByRole('button', { name: t('settings.dataLanguage') }).click();
    await page.getByRole('radio', { name: t('settings.languages.fr') }).click();
    await app.openTab('Talents');
    await expect(page.getByText(t('talents.missingText.banner'))).toBeVisible();
    await capture('offline-without-text');
});

test('a loadout from before a patch', async ({ app, calculator, capture, control }) => {
    await control('talents/loadouts', { state: 'outdated' });
    await control('faults', { match: '/talent-tree/', hang: true });
    await app.signIn();
    await calculator.loadCharacter('Emberlyn');
    await capture('loading');
    await control('faults/clear');
    await expect(calculator.getTab('class', 34)).toBeVisible();
    await capture('loaded-outdated');
    await calculator.getButton('talents.dropped.dismiss').click();
    await calculator.getTab('spec', 34).click();
    await capture('loaded');
});

test('a loadout without a hero tree', async ({ app, calculator, capture, page }) => {
    await page.route('**/loadout?*', async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), heroTreeId: null } });
    });
    await app.signIn();
    await calculator.loadCharacter('Emberlyn');
    await calculator.getTab('hero', 0).click();
    await capture('hero-tree-not-chosen');
});

test('a character without a loadout', async ({ app, calculator, capture, control }) => {
    await control('talents/loadouts', { state: 'missing' });
    await app.signIn();
    await calculator.loadCharacter('Emberlyn');
    await expect(calculator.getButton('talents.loadoutMissing.action')).toBeVisible();
    await capture('loadout-missing');
});
