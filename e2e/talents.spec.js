import { expect, FIRE_SPEC_ID, test } from './CalculatorDriver';

test('acceptance check 2: a guest build is listed after a restart', async ({ app, calculator, page }) => {
    await app.continueAsGuest();
    const { classTree } = await calculator.pickSpec(FIRE_SPEC_ID);
    await calculator.spendPoints(classTree, 5);
    await calculator.saveBuild('AoE');
    const savedBuild = page.getByRole('button', { name: /^AoE, Fire Mage, 5 points/ });

    await calculator.getButton('talents.saved.title').click();
    await expect(savedBuild).toBeVisible();

    await app.restart();
    await calculator.getButton('talents.saved.title').click();
    await expect(savedBuild).toBeVisible();
});

test('acceptance check 3: a node without its parent stays at rank 0', async ({ app, calculator, page }) => {
    await app.continueAsGuest();
    const { specTree } = await calculator.pickSpec(FIRE_SPEC_ID);
    const [root] = specTree.nodes;
    const child = specTree.nodes.find((node) => node.parentIds.includes(root.id));
    await calculator.getTab('spec', 0).click();

    await calculator.getNode(specTree, child).click();

    await expect(page.getByRole('alert').last()).toContainText(`needs ${root.talents[0].name} first`);
    await expect(calculator.getNode(specTree, child)).toHaveAccessibleName(/rank 0 of/);
});

test('acceptance check 5: Load talents fills the trees of the spec', async ({ app, calculator, page }) => {
    await app.signIn();

    await calculator.loadCharacter('Emberlyn');

    await expect(page.getByRole('button', { name: /^Fire Mage, / })).toBeVisible();
    await expect(calculator.getTab('class', 34)).toBeVisible();
    await expect(calculator.getTab('hero', 13)).toBeVisible();
    await expect(calculator.getTab('spec', 34)).toBeVisible();
});

test('a long-press shows the text and removes one rank', async ({ app, calculator, page }) => {
    await app.continueAsGuest();
    const { specTree } = await calculator.pickSpec(FIRE_SPEC_ID);
    const [root] = specTree.nodes;
    await calculator.getTab('spec', 0).click();
    await calculator.spendPoints(specTree, 1);

    await calculator.longPressNode(specTree, root);

    await expect(page.getByRole('dialog', { name: root.talents[0].name })).toContainText('Rank 0 of 1');
});

test('a saved build opens offline after a restart', async ({ app, calculator, page }) => {
    await app.continueAsGuest();
    const { classTree } = await calculator.pickSpec(FIRE_SPEC_ID);
    await calculator.spendPoints(classTree, 2);
    await calculator.saveBuild('Raid');
    await calculator.getButton('talents.reset.action').click();
    await app.setOnline(false);
    await app.restart();

    await calculator.getButton('talents.saved.title').click();
    await page.getByRole('button', { name: /^Raid, / }).click();

    await expect(calculator.getTab('class', 2)).toBeVisible();
});

test('builds survive sign-out', async ({ app, calculator, page }) => {
    await app.signIn();
    await calculator.loadCharacter('Emberlyn');
    await calculator.saveBuild('Raid');
    await app.openTab('Settings');
    await calculator.getButton('settings.signOut.action').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(calculator.getButton('welcome.continueAsGuest')).toBeVisible();

    await app.continueAsGuest();
    await calculator.getButton('talents.saved.title').click();

    await expect(page.getByRole('button', { name: /^Raid, Fire Mage, 81 points/ })).toBeVisible();
});

test('an exported string imports as the same build', async ({ app, calculator }) => {
    await app.signIn();
    await calculator.loadCharacter('Emberlyn');
    await calculator.getButton('talents.transfer.title').click();
    await calculator.getButton('talents.transfer.copy').click();
    await calculator.getButton('talents.reset.action').click();
    await expect(calculator.getTab('spec', 0)).toBeVisible();

    await calculator.getButton('talents.transfer.title').click();
    await calculator.getButton('talents.transfer.paste').click();
    await calculator.getButton('talents.transfer.import').click();

    await expect(calculator.getTab('class', 34)).toBeVisible();
    await expect(calculator.getTab('hero', 13)).toBeVisible();
    await expect(calculator.getTab('spec', 34)).toBeVisible();
});
