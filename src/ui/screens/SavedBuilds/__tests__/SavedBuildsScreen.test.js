import { screen } from '@testing-library/react-native';
import { renderApp } from 'dev/testing/renderApp';
import { createBuild, press, renderCalculator, submitBuildName, TALENT_ROUTES } from 'dev/testing/renderCalculator';

const builds = [createBuild(), createBuild({ id: 'build-2', name: 'Raid', specId: 64, updatedAt: 2000 })];

async function openSavedBuilds(options) {
    const environment = await renderCalculator({ builds, ...options });
    await press('Saved builds');
    return environment;
}

async function listBuildNames() {
    const rows = await screen.findAllByRole('button', { name: /, (Fire|Frost) Mage, / });
    return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

it('says what to do when there is no build', async () => {
    await openSavedBuilds({ builds: [] });

    expect(await screen.findByText('No saved builds yet')).toBeOnTheScreen();
});

it('lists the newest build first', async () => {
    await openSavedBuilds();

    expect(await listBuildNames()).toEqual(['Raid', 'AoE']);
});

it('opens a build in the calculator', async () => {
    await openSavedBuilds();

    await press(/^Raid, /);

    expect(await screen.findByRole('button', { name: /^Frost Mage, Sunfury · Raid/ })).toBeOnTheScreen();
});

it('asks before a build replaces unsaved points', async () => {
    await openSavedBuilds({ draft: { nodes: [{ nodeId: 103, rank: 1 }], isEdited: true } });

    await press(/^Raid, /);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('renames a build', async () => {
    await openSavedBuilds();

    await press('Rename or delete AoE');
    await press('Rename');
    await submitBuildName('Cleave');

    expect(await screen.findByRole('button', { name: /^Cleave, Fire Mage/ })).toBeOnTheScreen();
});

it('deletes a build after a confirmation', async () => {
    await openSavedBuilds();

    await press('Rename or delete AoE');
    await press('Delete');
    await screen.findByText('Delete “AoE”?');
    await press('Delete');

    expect(await listBuildNames()).toEqual(['Raid']);
});

it('keeps the other builds when one is damaged on the device', async () => {
    const { services } = await renderCalculator({ builds });
    screen.unmount();
    await services.storage.setItem('store/builds/build-1', '{"version":1,"val');
    await renderApp({ services, routes: TALENT_ROUTES });

    await press('Saved builds');

    expect(await listBuildNames()).toEqual(['Raid']);
});
