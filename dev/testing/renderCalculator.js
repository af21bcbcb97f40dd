import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp, setUpEnvironment } from 'dev/testing/renderApp';
import { fireTalents, frostTalents, mageClasses } from 'dev/testing/talentFixtures';
import { useBuildsStore } from 'stores/builds';
import { openDraft } from 'stores/talentDraft';

export const TALENT_ROUTES = {
    'GET /classes': mageClasses,
    'GET /talents/63': fireTalents,
    'GET /talents/64': frostTalents
};

/** Returns a saved Fire build with one point in Blink. */
export function createBuild(overrides) {
    return {
        id: 'build-1',
        name: 'AoE',
        classId: 8,
        specId: 63,
        heroTreeId: 39,
        nodes: [{ nodeId: 102, rank: 1 }],
        source: 'manual',
        createdAt: 1000,
        updatedAt: 1000,
        ...overrides
    };
}

/**
 * Opens the app as a guest on a Fire draft.
 * @param {{draft?: object, builds?: object[], routes?: object}} [options] `draft` overrides fields of the draft.
 */
export async function renderCalculator({ draft, builds = [], routes } = {}) {
    const { services } = await setUpEnvironment();
    openDraft({ specId: 63, heroTreeId: 39, ...draft });
    await useBuildsStore.save(Object.fromEntries(builds.map((build) => [build.id, build])));
    const environment = await renderApp({
        services,
        settings: { isGuest: true },
        routes: { ...TALENT_ROUTES, ...routes }
    });
    await screen.findByRole('tab', { name: /^Class/ });
    return environment;
}

/** Returns the node whose name starts with `name`. */
export function getNode(name) {
    return screen.getByRole('button', { name: new RegExp(`^${name}[^,]*, (rank|granted)`) });
}

/** Finds the header of the open build by its subtitle, such as "Sunfury · AoE". */
export function findHeader(subtitle) {
    return screen.findByRole('button', { name: new RegExp(`, ${subtitle}\\. Change specialization$`) });
}

/** Presses the last element with `role` and `name`, which is the one in the topmost sheet or dialog. */
export async function press(name, role = 'button') {
    const elements = await screen.findAllByRole(role, { name });
    await fireEventAsync.press(elements.at(-1));
}

/** Submits the name sheet with `name`. */
export async function submitBuildName(name) {
    fireEvent.changeText(await screen.findByLabelText('Build name'), name);
    await press('Save');
}
