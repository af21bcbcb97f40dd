import { expect, test } from './support';

async function openWeeklyReset({ app, page }) {
    await app.continueAsGuest();
    await app.openTab('Home');
    await page.getByRole('button', { name: /^Weekly reset/ }).click();
}

test('shows a guest the affixes with their key levels', async ({ app, page }) => {
    await openWeeklyReset({ app, page });

    await expect(page.getByText(/^From \+\d+$/).first()).toBeVisible();
    await expect(page.getByText('Tyrannical').last()).toBeVisible();
});

test.describe('in Berlin', () => {
    test.use({ locale: 'en-GB', timezoneId: 'Europe/Berlin' });

    test('moves the reset by an hour when daylight saving starts', async ({ app, page, control }) => {
        const now = Date.parse('2027-03-22T12:00:00Z');
        await control('clock', { now });
        await page.clock.setSystemTime(now);

        await openWeeklyReset({ app, page });

        await expect(page.getByLabel('Wednesday 24 March, 05:00')).toBeVisible();
        await expect(page.getByLabel('Wednesday 31 March, 06:00')).toBeVisible();
    });
});
