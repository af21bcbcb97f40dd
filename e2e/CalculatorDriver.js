import { expect, test as baseTest } from './support';

export const FIRE_SPEC_ID = 63;

const LOCALES = { en: 'en_US', de: 'de_DE', ko: 'ko_KR' };

/** Operates the talent calculator. It reads names from the server, so it works with invented and recorded trees. */
class CalculatorDriver {
    constructor({ page, t, fetchJson }) {
        Object.assign(this, { page, t, fetchJson });
    }

    fetchTalents(specId) {
        return this.fetchJson(`/talents/${specId}`);
    }

    /** Returns the button whose label is the translation of `key`. */
    getButton(key, values) {
        return this.page.getByRole('button', { name: this.t(key, values), exact: true }).last();
    }

    pickOption(name) {
        return this.page.getByRole('radio', { name, exact: true }).last().click();
    }

    /** Walks through the picker from its class step, and returns the trees of the spec. */
    async pickSpec(specId) {
        const talents = await this.fetchTalents(specId);
        await this.pickOption(talents.className);
        await this.pickOption(talents.specName);
        await this.pickOption(talents.heroTrees[1].name);
        return talents;
    }

    openPicker(talents) {
        return this.page.getByRole('button', { name: new RegExp(`${talents.specName}.${talents.className}`) }).click();
    }

    /** @param {'class' | 'hero' | 'spec'} kind */
    getTab(kind, spent) {
        return this.page.getByRole('tab', { name: this.t(`talents.tabs.${kind}`, { spent, limit: '' }) });
    }

    getNode(tree, node) {
        return this.page.getByRole('group', { name: tree.name }).getByRole('button').nth(tree.nodes.indexOf(node));
    }

    /** Spends points from the top of `tree` down, taking the first option of each choice. */
    async spendPoints(tree, pointCount) {
        const ranks = tree.nodes.filter((node) => !node.granted).flatMap((node) => Array(node.maxRank).fill(node));
        for (const node of ranks.slice(0, pointCount)) {
            await this.getNode(tree, node).click();
            if (node.kind === 'choice') {
                await this.page.getByRole('dialog').getByRole('radio').first().click();
            }
        }
    }

    async longPressNode(tree, node) {
        await this.getNode(tree, node).hover();
        await this.page.mouse.down();
        await expect(this.page.getByRole('dialog')).toBeVisible();
        await this.page.mouse.up();
    }

    closeSheet() {
        return this.getButton('common.close').click({ position: { x: 20, y: 20 } });
    }

    async saveBuild(name) {
        await this.getButton('common.save').click();
        await this.page.getByRole('textbox', { name: this.t('talents.name.label') }).fill(name);
        await this.page
            .getByRole('dialog')
            .getByRole('button', { name: this.t('common.save'), exact: true })
            .click();
        await expect(this.page.getByRole('dialog')).toHaveCount(0);
    }

    /** Goes from Home to a character and presses "Load talents". */
    async loadCharacter(name) {
        await this.page.getByRole('button', { name }).last().click();
        await this.getButton('character.loadTalents').click();
    }
}

/** Playwright's `test`, with a `calculator` fixture. */
export const test = baseTest.extend({
    calculator: async ({ page, t, server, request, dataLanguage }, use) => {
        const params = { region: 'us', locale: LOCALES[dataLanguage ?? 'en'] };
        const fetchJson = async (path) => (await request.get(server.apiUrl + path, { params })).json();
        await use(new CalculatorDriver({ page, t, fetchJson }));
    }
});

export { expect };
