import { expect } from '@playwright/test';

/** Operates the Token tab and the stand-in publisher's EU price. */
export class TokenDriver {
    /** Takes the fixtures of the same names. */
    constructor({ page, t, app, control }) {
        Object.assign(this, { page, t, app, control });
    }

    /** Signs in and opens the Token tab. */
    async openSignedIn() {
        await this.app.signIn('Empty account');
        await this.app.openTab('Market');
        await expect(this.getButton('market.alerts.add')).toBeVisible();
    }

    /** Returns the button whose label is the translation of `key`. */
    getButton(key) {
        return this.page.getByRole('button', { name: this.t(key), exact: true });
    }

    /** Returns the text field whose label is the translation of `key`. */
    getField(key) {
        return this.page.getByRole('textbox', { name: this.t(key) });
    }

    /** Returns the row of the alert, such as ('below', '200,000'). */
    getAlertRow(direction, amount) {
        const description = this.t(`market.alerts.description.${direction}`, { amount });
        return this.page.getByRole('button', { name: new RegExp(`^${description}`) });
    }

    /** Saves a new alert and waits for its row. */
    async addAlert(direction, amount) {
        await this.getButton('market.alerts.add').click();
        await this.page.getByRole('radio', { name: this.t(`market.alerts.directions.${direction}`) }).click();
        await this.getField('market.form.target').fill(amount);
        await this.getButton('market.form.submit.new').click();
        await expect(this.page.getByRole('dialog')).toHaveCount(0);
        await expect(this.getAlertRow(direction, amount)).toBeVisible();
    }

    /** Makes the publisher report a price, and returns when the server has polled it and sent what it had to. */
    async reportPrice(priceCopper) {
        await this.control('token', { region: 'eu', priceCopper });
        await this.control('jobs', { name: 'token-price' });
        await this.control('idle');
    }

    /** Requests a confirmation code from the open email sheet, and returns it from the local SMTP receiver. */
    async requestEmailCode(address) {
        await this.getField('market.email.address').fill(address);
        await this.getButton('market.email.sendCode').click();
        await expect(this.getField('market.email.code')).toBeVisible();
        const [{ subject }] = await this.control('mail', { recipient: address });
        return subject.match(/\d{6}/)[0];
    }

    /** Returns the titles of the notifications displayed since the installation, including repeats. */
    async listNotificationTitles() {
        return (await this.app.callService('notifications', 'getDisplayed')).map(({ title }) => title);
    }
}

/** The fixture `token`, for `test.extend`. */
export const tokenFixture = {
    token: async ({ page, t, app, control }, use) => {
        await use(new TokenDriver({ page, t, app, control }));
    }
};
