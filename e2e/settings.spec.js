import { expect, test } from './support';

async function openSettings({ app, page }) {
    await app.signIn('Spec account');
    await expect(page.getByText(/^US · updated/)).toBeVisible();
    await app.openTab('Settings');
}

async function confirmAction(page, rowName, buttonName) {
    await page.getByRole('button', { name: rowName }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
    await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
}

async function readAccessToken(app) {
    return JSON.parse(await app.callService('secureStorage', 'getItem', 'session')).accessToken;
}

async function getRosterStatus({ request, server }, accessToken) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return (await request.get(`${server.apiUrl}/characters?region=us`, { headers })).status();
}

test('leaves no character data in device storage after sign-out', async ({ app, page }) => {
    const readStoredText = async () => JSON.stringify(await app.callService('storage', 'getEntries'));
    await openSettings({ app, page });
    await app.openTab('Home');
    await page.getByRole('button', { name: /^Emberlyn/ }).click();
    await expect.poll(readStoredText).toContain('/characters/us-');
    await page.getByRole('button', { name: 'Back' }).click();
    await app.openTab('Settings');

    await confirmAction(page, 'Sign out', 'Sign out');

    await expect.poll(readStoredText).not.toMatch(/emberlyn|thornhide|brann/i);
});

test('revokes the token of an offline sign-out once online', async ({ app, page, request, server }) => {
    await openSettings({ app, page });
    const accessToken = await readAccessToken(app);
    await app.setOnline(false);
    await confirmAction(page, 'Sign out', 'Sign out');

    await app.setOnline(true);

    await expect.poll(() => getRosterStatus({ request, server }, accessToken)).toBe(401);
});

test('deletes the account on the server', async ({ app, page, request, server }) => {
    await openSettings({ app, page });
    const accessToken = await readAccessToken(app);

    await confirmAction(page, 'Delete account', 'Delete');

    expect(await getRosterStatus({ request, server }, accessToken)).toBe(401);
});

test('shows the roster in German under English menus', async ({ app, page }) => {
    await openSettings({ app, page });

    await page.getByRole('button', { name: /^Game data language/ }).click();
    await page.getByRole('radio', { name: 'German' }).click();
    await app.openTab('Home');

    await expect(page.getByRole('button', { name: /^Emberlyn/ })).toContainText('Feuer-Magier');
    await expect(page.getByRole('heading', { name: 'This week' })).toBeVisible();
});
