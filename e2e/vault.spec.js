import { expect, test } from './support';

const MINUTE_MS = 60_000;
const SATURDAY = Date.parse('2027-01-09T12:00:00Z');
const EU_RESET = Date.parse('2027-01-13T04:00:00Z');

async function openCharacterVault({ app, page }) {
    await app.openTab('Vault');
    await page.getByRole('button', { name: /^Emberlyn, .*World \d of 3$/ }).click();
}

test('acceptance check 6: 5 raid kills, 8 runs and 0 activities show 5 of 9', async ({ app, page }) => {
    await app.signIn('Spec account');

    await openCharacterVault({ app, page });

    await expect(page.getByText('5 of 9 slots unlocked')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Raid, 5 bosses/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Dungeons, At least 8 runs/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^World, None seen yet/ })).toBeVisible();
});

test('an edited count outlives a restart until it is undone', async ({ app, page }) => {
    await app.signIn('Spec account');
    await openCharacterVault({ app, page });
    await page.getByRole('button', { name: 'Edit count: Raid' }).click();
    await page.getByRole('button', { name: 'Increase count' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('6 of 9 slots unlocked')).toBeVisible();

    await app.restart();
    await openCharacterVault({ app, page });
    await expect(page.getByText('6 of 9 slots unlocked')).toBeVisible();
    await page.getByRole('button', { name: 'Edit count: Raid' }).click();
    await page.getByRole('button', { name: 'Undo my edit' }).click();

    await expect(page.getByText('5 of 9 slots unlocked')).toBeVisible();
});

test('the reminder is scheduled with the empty slots of each character', async ({ app, control, page }) => {
    await control('clock', { now: SATURDAY });
    await page.clock.setFixedTime(SATURDAY);
    await app.signIn('Spec account');

    await page.getByRole('button', { name: 'Vault reminder, off' }).click();
    await page.getByRole('switch', { name: 'Remind me before the reset' }).click();

    await expect
        .poll(() => app.callService('notifications', 'getScheduled'))
        .toContainEqual(
            expect.objectContaining({ body: expect.stringMatching(/^Empty slots: Emberlyn \(\d\), Thornhide \(\d\)$/) })
        );
});

test.describe('in EU', () => {
    test.use({ locale: 'en-GB' });

    test('a vault cached before the reset is empty when reopened offline after it', async ({ app, control, page }) => {
        await control('clock', { now: EU_RESET - 30 * MINUTE_MS });
        await page.clock.setFixedTime(EU_RESET - MINUTE_MS);
        await app.signIn('Spec account');
        await openCharacterVault({ app, page });
        await expect(page.getByText('5 of 9 slots unlocked')).toBeVisible();
        await expect
            .poll(async () => JSON.stringify(await app.callService('storage', 'getEntries')))
            .toContain('raidKills\\":5');
        await app.setOnline(false);

        await page.clock.setFixedTime(EU_RESET + MINUTE_MS);
        await app.restart();
        await openCharacterVault({ app, page });

        await expect(page.getByText('0 of 9 slots unlocked')).toBeVisible();
        await expect(page.getByText('5 slots last week. Collect the reward in the game.')).toBeVisible();
    });
});
