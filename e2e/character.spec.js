import { expect, test } from './support';

const MAGE_ID = 'us-argent-dawn-emberlyn';

async function openCharacter(page, name, tab) {
    await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
    await page.getByRole('tab', { name: tab, exact: true }).click();
}

test('acceptance check 12: item names follow the data language while the menus stay in English', async ({
    page,
    app,
    t
}) => {
    await app.signIn('Spec account');
    await openCharacter(page, 'Emberlyn', 'Gear');
    await expect(page.getByText('Crown of Rising Embers')).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await app.openTab('Settings');
    await page.getByRole('button', { name: t('settings.dataLanguage') }).click();
    await page.getByRole('radio', { name: 'German' }).click();
    await app.openTab('Home');
    await openCharacter(page, 'Emberlyn', 'Gear');

    await expect(
        page.getByRole('button', { name: 'Head, Krone der aufsteigenden Glut, Item level 315, Rune der Vermeidung' })
    ).toBeVisible();
    await expect(page.getByText('Crown of Rising Embers')).toBeHidden();
    await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
});

test('a character that was opened before reopens offline after a restart', async ({ page, app }) => {
    await app.signIn('Spec account');
    await openCharacter(page, 'Emberlyn', 'Gear');
    await expect(page.getByText('Crown of Rising Embers')).toBeVisible();

    await app.setOnline(false);
    await app.restart();
    await openCharacter(page, 'Emberlyn', 'Gear');

    await expect(page.getByText('Crown of Rising Embers')).toBeVisible();
});

test('a missing equipment document empties only Gear', async ({ page, app, control }) => {
    await control('characters/missing', { id: MAGE_ID, resources: ['/equipment'] });
    await app.signIn('Spec account');

    await openCharacter(page, 'Emberlyn', 'Gear');
    await expect(page.getByText('No gear to show')).toBeVisible();

    await page.getByRole('tab', { name: 'Raids' }).click();
    await expect(page.getByText('The Venomous Abyss')).toBeVisible();
});

test("a Forever character's talent shows its text on a tap", async ({ page, app }) => {
    await app.signIn('Spec account');
    await openCharacter(page, 'Brann Stonebrow', 'Talents');
    await expect(page.getByText('31/20/0')).toBeVisible();

    await page.getByRole('group', { name: 'Beast Mastery' }).getByRole('button').first().click();

    await expect(page.getByRole('dialog')).toContainText('Your critical strikes can trigger');
});

test.describe('on a 360 dp phone', () => {
    test.use({ viewport: { width: 360, height: 780 } });

    test('the five tabs fit between the screen margins', async ({ page, app }) => {
        await app.signIn('Spec account');

        await openCharacter(page, 'Emberlyn', 'Gear');

        const tabList = page.getByRole('tablist').filter({ hasText: 'Overview' });
        expect(await tabList.boundingBox()).toMatchObject({ x: 20, width: 320 });
    });
});
