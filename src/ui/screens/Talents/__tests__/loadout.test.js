import { screen } from '@testing-library/react-native';
import { createProblem, renderScreen, setUpEnvironment } from 'dev/testing/renderApp';
import { press, TALENT_ROUTES } from 'dev/testing/renderCalculator';
import { openDraft } from 'stores/talentDraft';
import { TalentsScreen } from '../TalentsScreen';

const LOADOUT_ROUTE = 'GET /characters/eu-realm-mirel/loadout';
const loadout = { specId: 63, heroTreeId: 39, nodes: [{ nodeId: 203, rank: 4 }] };

function renderLoadout(response, services) {
    return renderScreen(<TalentsScreen />, {
        services,
        session: true,
        params: { characterId: 'eu-realm-mirel' },
        routes: { ...TALENT_ROUTES, [LOADOUT_ROUTE]: response }
    });
}

it("opens the character's loadout", async () => {
    await renderLoadout(loadout);

    expect(await screen.findByRole('tab', { name: 'Spec 4/34' })).toBeOnTheScreen();
});

it('drops a choice on a node that has no choice, with a warning', async () => {
    await renderLoadout({ ...loadout, nodes: [{ nodeId: 102, rank: 1, talentId: 1021 }] });

    expect(await screen.findByText('1 talent changed in a patch and was left out.')).toBeOnTheScreen();
});

it('explains that the character has no loadout', async () => {
    await renderLoadout(createProblem(404, 'loadout_missing'));

    expect(await screen.findByText('No talents to load')).toBeOnTheScreen();
});

it('loads on Retry after a server error', async () => {
    const { server } = await renderLoadout(createProblem(503));
    await screen.findByRole('button', { name: 'Retry' });
    server.routes[LOADOUT_ROUTE] = loadout;

    await press('Retry');

    expect(await screen.findByRole('tab', { name: 'Spec 4/34' })).toBeOnTheScreen();
});

it('keeps unsaved points when the player declines to replace them', async () => {
    const { services } = await setUpEnvironment();
    openDraft({ specId: 63, heroTreeId: 39, nodes: [{ nodeId: 102, rank: 1 }], isEdited: true });
    await renderLoadout(loadout, services);

    await press('Keep editing');

    expect(await screen.findByRole('tab', { name: 'Class 1/5' })).toBeOnTheScreen();
});
