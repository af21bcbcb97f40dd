import { act, screen, waitFor } from '@testing-library/react-native';
import { useCharacters } from 'api/characters';
import { pressButton } from 'dev/testing/pressButton';
import { createProblem, renderScreen } from 'dev/testing/renderApp';
import { buildVaultCharacter, buildVaultRoster, buildVaultRow } from 'dev/testing/vaultFixtures';
import { VaultTab } from 'ui/screens/Character/vault/VaultTab';

const EDIT_PATH = '/characters/eu-draenor-emberlyn/vault/edits/world';
const CONTENT = {
    raids: [
        {
            id: 1320,
            name: 'The Venomous Abyss',
            bosses: [
                { id: 1, name: 'First Boss' },
                { id: 2, name: 'Second Boss' }
            ]
        }
    ],
    dungeons: [{ id: 1, instanceId: 1041, name: "Kings' Rest" }]
};

function FirstCharacterVault() {
    const character = useCharacters().data?.characters[0];
    return character ? <VaultTab character={character} /> : null;
}

function renderVaultTab(character, routes) {
    return renderScreen(<FirstCharacterVault />, {
        session: true,
        routes: { 'GET /characters': buildVaultRoster([character]), 'GET /vault/content': CONTENT, ...routes }
    });
}

/** Builds a character with one row that has `count` activities and `changes` applied. */
function buildCharacterWithRow(rowName, count, changes) {
    const character = buildVaultCharacter('Emberlyn', { [rowName]: count });
    Object.assign(character.vault.rows[rowName], changes);
    return character;
}

const buildEditedCharacter = () =>
    buildCharacterWithRow('world', 2, { accuracy: 'edited', observedCount: 0, activities: [] });

test("describes each slot's reward or progress", async () => {
    await renderVaultTab(buildVaultCharacter('Emberlyn', { raid: 3 }));

    expect(await screen.findByRole('button', { name: /^Raid/ })).toHaveAccessibleName(
        'Raid, 3 bosses. Slot 1: Heroic, item level 318. Slot 2: locked, 3 of 4. Slot 3: locked, 3 of 6'
    );
});

test('shows an unlocked slot without an item level in an unknown season', async () => {
    const character = buildVaultCharacter('Emberlyn', { raid: 2 });
    delete character.vault.rows.raid.slots[0].itemLevel;
    await renderVaultTab(character);

    expect(await screen.findByRole('button', { name: /Slot 1: Heroic\. Slot 2/ })).toBeOnTheScreen();
});

test('says since when a lower bound has been tracked', async () => {
    const trackedSince = new Date(2027, 0, 8, 12).getTime();
    await renderVaultTab(buildCharacterWithRow('world', 1, { accuracy: 'lowerBound', trackedSince }));

    expect(await screen.findByText(/tracked since Friday/i)).toBeOnTheScreen();
});

test('says when an estimate lacks the last session', async () => {
    await renderVaultTab(buildCharacterWithRow('world', 1, { accuracy: 'estimated', isIncomplete: true }));

    expect(await screen.findByText('Last session not loaded yet')).toBeOnTheScreen();
});

test('explains a character below the level cap', async () => {
    await renderVaultTab({ ...buildVaultCharacter('Sprout'), level: 34, vault: null });

    expect(await screen.findByText('The vault opens at level 90')).toBeOnTheScreen();
});

describe('row sheet', () => {
    test('lists each boss once, as counted or as still available', async () => {
        await renderVaultTab(buildVaultCharacter('Emberlyn', { raid: 1 }));

        await pressButton(/^Raid/);

        expect(await screen.findByLabelText('First Boss, Heroic, Item level 318')).toBeOnTheScreen();
        expect(screen.getAllByText(/ Boss$/).map((text) => text.props.children)).toEqual(['First Boss', 'Second Boss']);
    });

    test('says what raises a slot', async () => {
        const { slots } = buildVaultRow('dungeons', 4);
        slots[1].upgrade = { count: 1, difficulty: 'MYTHIC', level: 10, itemLevel: 318 };
        await renderVaultTab(buildCharacterWithRow('dungeons', 4, { slots }));

        await pressButton(/^Dungeons/);

        expect(await screen.findByText('One more +10 raises slot 2 to 318')).toBeOnTheScreen();
    });

    test('merges equal delves into one line', async () => {
        const activities = Array(3).fill({ kind: 'delve', level: 8 });
        await renderVaultTab(buildCharacterWithRow('world', 3, { activities }));

        await pressButton(/^World/);

        expect(await screen.findByLabelText('Delve ×3, Tier 8')).toBeOnTheScreen();
    });

    test('names the world activities that are not counted', async () => {
        await renderVaultTab(buildVaultCharacter('Emberlyn'));

        await pressButton(/^World/);

        expect(await screen.findByText(/can't see ritual sites/)).toBeOnTheScreen();
    });

    test('does not advise an edit of a full row', async () => {
        await renderVaultTab(buildVaultCharacter('Emberlyn', { world: 8 }));

        await pressButton(/^World/);

        expect(await screen.findByText(/can't see ritual sites/)).not.toHaveTextContent(/Use Edit count/);
    });

    test('still lists the counted runs when their names fail to load', async () => {
        await renderVaultTab(buildVaultCharacter('Emberlyn', { dungeons: 1 }), {
            'GET /vault/content': createProblem(503)
        });

        await pressButton(/^Dungeons/);

        expect(await screen.findByLabelText('Mythic+ dungeon, +10, Item level 318')).toBeOnTheScreen();
    });
});

describe('edit count', () => {
    async function saveTwoWorldActivities() {
        await pressButton('Edit count: World');
        await pressButton('Increase count');
        await pressButton('Increase count');
        await pressButton('Save');
    }

    test('saves the raised count for this week', async () => {
        const edited = buildEditedCharacter();
        const { server } = await renderVaultTab(buildVaultCharacter('Emberlyn'));
        server.routes[`PUT ${EDIT_PATH}`] = () => {
            server.routes['GET /characters'] = buildVaultRoster([edited]);
            return edited.vault;
        };

        await saveTwoWorldActivities();

        expect(await screen.findByText('Edited by you · 0 seen')).toBeOnTheScreen();
        expect(server.getRequests(`PUT ${EDIT_PATH}`)[0].body).toEqual({ count: 2, weekStart: edited.vault.weekStart });
    });

    test('undoes an edit', async () => {
        const { server } = await renderVaultTab(buildEditedCharacter(), {
            [`DELETE ${EDIT_PATH}`]: buildVaultCharacter('Emberlyn').vault
        });

        await pressButton('Edit count: World');
        await pressButton('Undo my edit');

        await waitFor(() => expect(server.getRequests(`DELETE ${EDIT_PATH}`)).toHaveLength(1));
    });

    test('cannot go below the observed count', async () => {
        await renderVaultTab(buildVaultCharacter('Emberlyn', { world: 3 }));

        await pressButton('Edit count: World');

        expect(await screen.findByRole('button', { name: 'Decrease count' })).toBeDisabled();
    });

    test('shows a refusal and keeps the entered count', async () => {
        await renderVaultTab(buildVaultCharacter('Emberlyn'), {
            [`PUT ${EDIT_PATH}`]: createProblem(409, 'vault_week_ended')
        });

        await saveTwoWorldActivities();

        expect(await screen.findByText("The week has reset, so that edit wasn't saved.")).toBeOnTheScreen();
        expect(screen.getByText('2 activities')).toBeOnTheScreen();
    });

    test('cannot be saved while offline', async () => {
        const { services } = await renderVaultTab(buildVaultCharacter('Emberlyn'));
        await pressButton('Edit count: World');
        await pressButton('Increase count');

        act(() => services.network.setOnline(false));

        expect(await screen.findByText('You need a connection to edit a count.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });
});
