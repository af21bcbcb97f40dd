import { expect, test } from '../support';

test('Settings with its sheets and dialogs', async ({ app, page, t, capture }) => {
    const openRow = (key) => page.getByRole('button', { name: new RegExp(`^${t(key)}`) }).click();
    await app.signIn('Spec account');
    await app.openTab('Settings');
    await capture('signed-in', { fullHeight: true });

    const sheetKeys = {
        'ui-language': 'settings.uiLanguage',
        'data-language': 'settings.dataLanguage',
        region: 'settings.region',
        credits: 'settings.credits.title'
    };
    for (const [name, key] of Object.entries(sheetKeys)) {
        await openRow(key);
        await capture(name);
        await page
            .getByRole('dialog')
            .getByRole('button', { name: t('common.close') })
            .click();
    }

    const dialogKeys = { 'sign-out': 'settings.signOut.action', 'delete-account': 'settings.deleteAccount.action' };
    for (const [name, key] of Object.entries(dialogKeys)) {
        await openRow(key);
        await capture(name);
        await page
            .getByRole('alertdialog')
            .getByRole('button', { name: t('common.cancel') })
            .click();
    }

    await openRow('privacy.title');
    await expect(page.getByText(t('privacy.summary'))).toBeVisible();
    await capture('privacy');
});

test('Settings for a guest', async ({ app, page, t, capture }) => {
    await app.continueAsGuest();
    await app.openTab('Settings');
    await expect(page.getByText(t('settings.account.status.guest'))).toBeVisible();
    await capture('guest');
});
