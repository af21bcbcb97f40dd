import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from 'dev/testing/renderApp';
import { createCharacter, createRoster } from 'dev/testing/rosterFixtures';
import { CharacterScreen } from 'ui/screens/Character/CharacterScreen';

export const RETAIL_DETAIL_ROUTE = 'GET /characters/eu-draenor-emberlyn';

/** Returns a section that has loaded `data`. */
export function createSection(data, changes) {
    return { state: 'ready', fetchedAt: Date.now(), data, ...changes };
}

/** Returns an epic item without stats, enchant or sockets. */
export function createGearItem(slot, name, changes) {
    return {
        slot,
        slotName: slot,
        itemId: 1,
        name,
        quality: 'EPIC',
        itemLevel: 315,
        isWeapon: false,
        properties: [],
        stats: [],
        effects: [],
        enchant: null,
        isEnchantMissing: false,
        sockets: [],
        ...changes
    };
}

/** Returns a timed +12 that has just ended. */
export function createRun(dungeonId, dungeonName, changes) {
    const result = { keyLevel: 12, timed: true, score: 368.4, durationMs: 1_721_000, completedAt: Date.now() };
    return { dungeonId, dungeonName, ...result, ...changes };
}

const TOTALS = {
    primaryStat: 'intellect',
    strength: 276,
    agility: 382,
    intellect: 2418,
    stamina: 21930,
    crit: { percent: 18.2, rating: 582 },
    haste: { percent: 27.9, rating: 892 },
    mastery: { percent: 21.4, rating: 684 },
    versatility: { percent: 6.1, rating: 329 }
};

/** Returns the detail of a current-game character with one item and no progress, with `sections` replaced. */
export function createRetailDetail(sections) {
    return {
        characterId: 'eu-draenor-emberlyn',
        line: 'retail',
        status: 'available',
        gear: createSection([createGearItem('HEAD', 'Ember Crown')]),
        totals: createSection(TOTALS),
        mythicPlus: createSection({ rating: null, bestRuns: [], weekRuns: [], unplayedDungeons: [] }),
        raids: createSection([]),
        ...sections
    };
}

/**
 * Renders the Character screen of Emberlyn, a Fire Mage, and waits for its header.
 *
 * @param {object} options Also accepts the options of renderScreen.
 * @param {unknown} options.detail The route value of the detail request.
 * @param {object} [options.character] Changes to the roster row.
 * @param {string} [options.tab]
 */
export async function renderCharacter({ detail, character, tab, ...options }) {
    const row = createCharacter('Emberlyn', character);
    const environment = await renderScreen(<CharacterScreen />, {
        session: true,
        params: { characterId: row.id, tab },
        routes: { 'GET /characters': createRoster([row]), [RETAIL_DETAIL_ROUTE]: detail },
        ...options
    });
    await screen.findByRole('heading', { name: 'Emberlyn' });
    return environment;
}

/** Renders `tab` of Emberlyn as a Forever hunter whose detail has `sections`. */
export function renderForeverCharacter(tab, sections) {
    return renderCharacter({
        tab,
        character: { line: 'forever', level: 60, classId: 3, className: 'Hunter', rulesetName: 'Normal' },
        detail: { line: 'forever', status: 'available', ...sections }
    });
}

/** Presses the tab pill called `name`. */
export function selectTab(name) {
    fireEvent.press(screen.getByRole('tab', { name }));
}
