import { expect } from '@playwright/test';

/** Operates the Auctions and Watchlist tabs. */
export class AuctionsPage {
    /** @param {{app: import('./AppDriver').AppDriver}} fixtures */
    constructor({ app }) {
        this.app = app;
        this.page = app.page;
        this.t = app.t;
        this.searchField = this.page.getByRole('searchbox', { name: this.t('auctions.search.label') });
        this.loadMoreButton = this.getButton(this.t('auctions.search.loadMore'));
    }

    /** @param {string | RegExp} name */
    getButton(name) {
        return this.page.getByRole('button', { name, exact: true });
    }

    /** Returns the search result or the watched item whose label starts with `itemName`. */
    getRow(itemName) {
        return this.getButton(new RegExp(`^${itemName}[, ]`)).first();
    }

    /** @param {'auctions' | 'watchlist'} name */
    async openTab(name) {
        await this.app.openTab('Market');
        await this.page.getByRole('tab', { name: this.t(`market.tabs.${name}`) }).click();
    }

    /** @param {'retail' | 'forever'} line */
    async selectLine(line) {
        await this.page.getByRole('radio', { name: this.t(`auctions.lines.${line}`) }).click();
    }

    /** @param {'realm' | 'ruleset' | 'faction'} name */
    async openPicker(name) {
        await this.getButton(new RegExp(`^${this.t(`auctions.pickers.${name}`)}: `)).click();
    }

    /** Closes the open sheet with its button. */
    async closeSheet() {
        await this.page
            .getByRole('dialog')
            .getByRole('button', { name: this.t('common.close') })
            .click();
    }

    /** Chooses `optionLabel` in a picker. */
    async pickOption(pickerName, optionLabel) {
        await this.openPicker(pickerName);
        await this.page.getByRole('radio', { name: optionLabel, exact: true }).click();
    }

    /** Searches and waits until the results have all names and prices. */
    async searchItems(text) {
        const readyResponse = this.page.waitForResponse(async (response) => {
            const url = new URL(response.url());
            if (url.pathname !== '/auctions' || url.searchParams.get('q') !== text.trim() || !response.ok()) {
                return false;
            }
            const { status } = await response.json();
            return status.prices === 'ready' && status.catalog === 'ready';
        });
        await this.searchField.fill(text);
        await readyResponse;
    }

    /** Stars the result with the label `name`. */
    async watchItem(name) {
        await this.getButton(this.t('auctions.item.watch', { name })).click();
        await expect(this.getButton(this.t('auctions.item.unwatch', { name }))).toBeVisible();
    }

    /** Scrolls the virtualized results until `locator` is rendered and in view. */
    async scrollTo(locator) {
        const { width, height } = this.page.viewportSize();
        await this.page.mouse.move(width / 2, height * 0.6);
        await expect(async () => {
            await this.page.mouse.wheel(0, 3000);
            await expect(locator).toBeInViewport({ timeout: 500 });
        }).toPass({ intervals: [0] });
    }

    /** Swipes the row of a watched item to the left. */
    async swipeRow(row) {
        const { x, y, width, height } = await row.boundingBox();
        await this.page.mouse.move(x + width - 40, y + height / 2);
        await this.page.mouse.down();
        await this.page.mouse.move(x + width - 200, y + height / 2, { steps: 10 });
        await this.page.mouse.up();
    }
}
