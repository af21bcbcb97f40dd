import { expect, test } from '../support';

test('Welcome and the sign-in sheet', async ({ app, page, t, capture }) => {
    await app.open();
    const signInButton = page.getByRole('button', { name: t('common.signIn'), exact: true });
    await expect(signInButton).toBeVisible();
    await capture('default');

    await app.setOnline(false);
    await expect(signInButton).toBeDisabled();
    await capture('offline');

    await app.setOnline(true);
    await signInButton.click();
    await expect(page.frameLocator('iframe').getByRole('link', { name: 'Spec account' })).toBeVisible();
    await capture('sign-in');

    await app.completeSignIn('Cancel');
    await expect(page.getByText(t('welcome.cancelled'))).toBeVisible();
    await capture('cancelled');
});
