import { expect, test } from './support';

test.describe('on a device set to en-GB', () => {
    test.use({ locale: 'en-GB' });

    test('acceptance check 1: a fresh install selects the EU region', async ({ app, page }) => {
        await app.open();

        await expect(page.getByRole('tab', { selected: true })).toHaveText('EU');
    });
});

test("stays on Welcome with a toast after Cancel on the publisher's page", async ({ app, page }) => {
    await app.open();

    await page.getByRole('button', { name: 'Sign in' }).click();
    await app.completeSignIn('Cancel');

    await expect(page.getByText('Sign-in cancelled.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
});

test('lets a guest sign in from Home', async ({ app, page }) => {
    await app.continueAsGuest();
    await app.openTab('Home');

    await page.getByRole('button', { name: 'Sign in' }).click();
    await app.completeSignIn('Spec account');

    await expect(page.getByRole('button', { name: /^Emberlyn/ })).toBeVisible();
});
