import { expect } from '@playwright/test';

/** @typedef {'Spec account' | 'Rich account' | 'Empty account'} AccountName */

/** Operates the app and the simulated phone around it. */
export class AppDriver {
    /**
     * @param {object} dependencies
     * @param {import('@playwright/test').Page} dependencies.page
     * @param {import('i18next').TFunction} dependencies.t
     * @param {Awaited<ReturnType<import('./startConnection').startConnection>>} dependencies.connection
     * @param {string} dependencies.previewUrl
     * @param {string} dependencies.permission The notification permission on a fresh install.
     */
    constructor({ page, t, connection, previewUrl, permission }) {
        this.page = page;
        this.t = t;
        this.connection = connection;
        this.previewUrl = previewUrl;
        this.permission = permission;
        /** The address that the app calls, for use with `page.route`. */
        this.apiUrl = connection.url;
    }

    /** Starts the app. */
    async open() {
        const query = new URLSearchParams({ apiUrl: this.apiUrl, permission: this.permission });
        if (!this.connection.isOnline()) {
            query.set('offline', 'true');
        }
        await this.page.goto(`${this.previewUrl}/?${query}`);
    }

    /** Ends the app's process and starts it again. Storage, the keychain and notifications remain. */
    async restart() {
        await this.open();
    }

    /**
     * Starts the app and signs in from Welcome.
     * @param {AccountName} accountName
     */
    async signIn(accountName = 'Spec account') {
        await this.open();
        await this.page.getByRole('button', { name: this.t('common.signIn'), exact: true }).click();
        await this.completeSignIn(accountName);
        await expect(this.getTab('Home')).toBeVisible();
    }

    /**
     * Picks a link on the stand-in publisher's page, in a sign-in sheet that is already open.
     * @param {AccountName | 'Cancel'} linkName
     */
    async completeSignIn(linkName) {
        await this.page.frameLocator('iframe').getByRole('link', { name: linkName }).click();
        await expect(this.page.locator('iframe')).toHaveCount(0);
    }

    /** Starts the app and continues as a guest, which opens Talents. */
    async continueAsGuest() {
        await this.open();
        await this.page.getByRole('button', { name: this.t('welcome.continueAsGuest') }).click();
        await expect(this.getTab('Talents')).toBeVisible();
    }

    /** @param {'Home' | 'Talents' | 'Vault' | 'Market' | 'Settings'} name */
    getTab(name) {
        return this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`), exact: true }).last();
    }

    /** @param {'Home' | 'Talents' | 'Vault' | 'Market' | 'Settings'} name */
    async openTab(name) {
        await this.getTab(name).click();
    }

    /** Turns airplane mode off or on. The setting outlives a restart. */
    async setOnline(isOnline) {
        this.connection.setOnline(isOnline);
        await this.page.evaluate((value) => window.services?.network.setOnline(value), isOnline);
    }

    /**
     * Calls a method or a control of a stand-in in dev/services.
     * @example await app.callService('notifications', 'getDisplayed')
     */
    callService(serviceName, methodName, ...args) {
        return this.page.evaluate((call) => window.services[call.serviceName][call.methodName](...call.args), {
            serviceName,
            methodName,
            args
        });
    }
}
