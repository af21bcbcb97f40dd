import { expect, test } from './support';

const SPEC_ACCOUNT_ID = 1;

const getRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function signInAndLoad({ app, page }, accountName) {
    await app.signIn(accountName);
    await expect(page.getByText(/^US · updated/)).toBeVisible();
}

test('acceptance check 4: Home shows both groups with 3 rows', async ({ app, page }) => {
    await signInAndLoad({ app, page }, 'Spec account');

    await expect(page.getByRole('heading', { name: 'Current game' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Forever' })).toBeVisible();
    await expect(page.getByRole('button', { name: /, item level \d+/ })).toHaveText([/Emberlyn/, /Thornhide/, /Brann/]);
});

test('acceptance check 11: Home reopens offline with its characters and the banner', async ({ app, page }) => {
    await signInAndLoad({ app, page }, 'Spec account');

    await app.setOnline(false);
    await app.restart();

    await expect(page.getByText(/^Offline – updated .*\d\d:\d\d$/)).toBeVisible();
    await expect(getRow(page, 'Emberlyn')).toContainText('5/9');
});

test('shows the loaded rows while another is still loading', async ({ app, page, control }) => {
    await control('faults', { match: '/thornhide', hang: true });

    await app.signIn('Spec account');

    await expect(page.getByText('Loading 2 of 3 characters')).toBeVisible();
    await expect(getRow(page, 'Emberlyn')).toBeVisible();
    await control('faults/clear');
    await expect(getRow(page, 'Thornhide')).toBeVisible();
});

test('receives a row over the socket when polling gets no answer', async ({ app, page, control }) => {
    await control('faults', { match: '/thornhide', hang: true });
    await app.signIn('Spec account');
    await expect(page.getByText('Loading 2 of 3 characters')).toBeVisible();
    await page.route(`${app.apiUrl}/characters?*`, () => {});

    await control('faults/clear');

    await expect(getRow(page, 'Thornhide')).toBeVisible();
});

test('receives a row by polling when the socket never opens', async ({ app, page, control }) => {
    await page.addInitScript('window.WebSocket = class { close() {} };');
    await control('faults', { match: '/thornhide', hang: true });
    await app.signIn('Spec account');
    await expect(page.getByText('Loading 2 of 3 characters')).toBeVisible();

    await control('faults/clear');

    await expect(getRow(page, 'Thornhide')).toBeVisible();
});

test('hides an unavailable character on the server too', async ({ app, page, control }) => {
    await control('characters/missing', { id: 'us-argent-dawn-thornhide' });
    await signInAndLoad({ app, page }, 'Spec account');
    await expect(getRow(page, 'Thornhide')).toContainText('Unavailable');

    await Promise.all([page.waitForResponse(/preferences$/), getButton(page, 'Hide Thornhide').click()]);
    const [response] = await Promise.all([
        page.waitForResponse((candidate) => candidate.status() === 202),
        getButton(page, 'Refresh').click()
    ]);

    expect((await response.json()).characters).toContainEqual(
        expect.objectContaining({ name: 'Thornhide', hidden: true })
    );
    await expect(getRow(page, 'Thornhide')).toHaveCount(0);
});

test('finds a character that was created after the sign-in', async ({ app, page, control }) => {
    await signInAndLoad({ app, page }, 'Spec account');
    await control('characters/add', { accountId: SPEC_ACCOUNT_ID, characters: [{ name: 'Newleaf', level: 12 }] });

    await getButton(page, 'Look for new characters').click();

    await expect(getRow(page, 'Newleaf')).toContainText('Level 12');
});

test('finds a collapsed character by name on a long roster', async ({ app, page }) => {
    await signInAndLoad({ app, page }, 'Rich account');

    await getButton(page, 'Find a character').click();
    await page.getByRole('searchbox').fill('herb');

    await expect(getRow(page, 'Herbmule')).toContainText('Level 3');
    await expect(getRow(page, 'Emberlyn')).toHaveCount(0);
});

test('shows the empty state for an account without characters', async ({ app, page }) => {
    await app.signIn('Empty account');

    await expect(page.getByText('No characters found on this account')).toBeVisible();
});

test('signs in again after the session expires', async ({ app, page, control }) => {
    await signInAndLoad({ app, page }, 'Spec account');
    await control('sessions/expire');
    await getButton(page, 'Refresh').click();

    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign in' }).click();
    await app.completeSignIn('Spec account');

    await expect(getRow(page, 'Emberlyn')).toBeVisible();
    await expect(page.getByText(/session.* expired/i)).toHaveCount(0);
});

test.describe('in a region where the account has no characters', () => {
    test.use({ locale: 'en-KR' });

    test('offers a region that has some', async ({ app, page }) => {
        await app.signIn('Spec account');

        await page.getByRole('button', { name: /^Switch to/ }).click();

        await expect(getRow(page, 'Emberlyn')).toBeVisible();
    });
});
