import { fireEvent, screen } from '@testing-library/react-native';
import {
    createBuild,
    findHeader,
    getNode,
    press,
    renderCalculator,
    submitBuildName
} from 'dev/testing/renderCalculator';
import { useBuildsStore } from 'stores/builds';

const listBuilds = () => Object.values(useBuildsStore.getState());

const renderSavedBuild = (build) => renderCalculator({ builds: [build], draft: { ...build, buildId: build.id } });

async function saveAs(name) {
    await press('Save');
    await submitBuildName(name);
}

it('stores the fields of a new build', async () => {
    await renderCalculator();
    fireEvent.press(getNode('Blink'));

    await saveAs(' AoE ');

    await findHeader('Sunfury · AoE');
    const generatedFields = { id: expect.any(String), createdAt: expect.any(Number), updatedAt: expect.any(Number) };
    expect(listBuilds()).toEqual([createBuild(generatedFields)]);
});

it('refuses a name of spaces', async () => {
    await renderCalculator();

    await saveAs('   ');

    expect(await screen.findByText('Give the build a name.')).toBeOnTheScreen();
    expect(listBuilds()).toEqual([]);
});

it('replaces the open build when the name is kept', async () => {
    await renderSavedBuild(createBuild());
    fireEvent.press(getNode('Warding'));

    await saveAs('AoE');

    await findHeader('Sunfury · AoE');
    expect(listBuilds().map((build) => build.nodes.length)).toEqual([2]);
});

it('keeps the open build when saving under another name', async () => {
    await renderSavedBuild(createBuild());
    fireEvent.press(getNode('Warding'));

    await saveAs('Raid');

    await findHeader('Sunfury · Raid');
    expect(listBuilds().map((build) => build.nodes.length)).toEqual([1, 2]);
});

it('counts an undo after saving as an edit', async () => {
    await renderSavedBuild(createBuild());
    fireEvent.press(getNode('Warding'));
    await saveAs('AoE');
    await findHeader('Sunfury · AoE');

    await press('Undo');

    expect(await findHeader('Sunfury · AoE, edited')).toBeOnTheScreen();
});

it('says so, and stays edited, when the device refuses the write', async () => {
    const { services } = await renderCalculator();
    fireEvent.press(getNode('Blink'));
    services.storage.setFaults({ write: true });

    await saveAs('AoE');

    expect(await screen.findByText(/^Couldn't save to this phone/)).toBeOnTheScreen();
    expect(await findHeader('Sunfury · AoE, edited')).toBeOnTheScreen();
});

describe('a build from before a patch', () => {
    const build = createBuild({
        nodes: [
            { nodeId: 102, rank: 1 },
            { nodeId: 999, rank: 1 }
        ]
    });
    const warning = '1 talent changed in a patch and was left out.';

    it('opens without the missing node and with a warning', async () => {
        await renderSavedBuild(build);

        expect(screen.getByText(warning)).toBeOnTheScreen();
        expect(screen.getByRole('tab', { name: 'Class 1/5' })).toBeOnTheScreen();
    });

    it('stays unchanged in storage while it is edited', async () => {
        await renderSavedBuild(build);

        fireEvent.press(getNode('Warding'));

        expect(listBuilds()).toEqual([build]);
    });

    it('loses the missing node and the warning when it is saved', async () => {
        await renderSavedBuild(build);

        await saveAs('AoE');

        await screen.findByText('Saved “AoE”.');
        expect(listBuilds()[0].nodes).toEqual([{ nodeId: 102, rank: 1 }]);
        expect(screen.queryByText(warning)).toBeNull();
    });
});
