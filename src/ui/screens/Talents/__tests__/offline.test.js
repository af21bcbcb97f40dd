import { act, screen } from '@testing-library/react-native';
import { createProblem, renderApp } from 'dev/testing/renderApp';
import {
    createBuild,
    getNode,
    press,
    renderCalculator,
    submitBuildName,
    TALENT_ROUTES
} from 'dev/testing/renderCalculator';
import { useBuildsStore } from 'stores/builds';

const MISSING_TEXT_MESSAGE = "Talent names and text aren't downloaded in this language yet.";

/** Opens a saved build in English in the EU, and starts the app again, offline, with `settings`. */
async function restartOffline(settings) {
    const build = createBuild();
    const { services } = await renderCalculator({ builds: [build], draft: { ...build, buildId: build.id } });
    screen.unmount();
    services.network.setOnline(false);
    await renderApp({ services, settings, routes: TALENT_ROUTES });
    await screen.findByRole('tab', { name: 'Class 1/5' });
    return services;
}

it('opens a build with its text after a change of region', async () => {
    await restartOffline({ region: 'kr' });

    expect(getNode('Blink')).toBeOnTheScreen();
    expect(screen.queryByText(MISSING_TEXT_MESSAGE)).toBeNull();
});

describe('after a change of data language', () => {
    it('opens a build without the text of the previous language', async () => {
        await restartOffline({ dataLanguage: 'de' });

        expect(screen.getByText(MISSING_TEXT_MESSAGE)).toBeOnTheScreen();
        expect(screen.queryByLabelText(/Blink|Fire|Mage|Sunfury/)).toBeNull();
    });

    it('saves an edit', async () => {
        await restartOffline({ dataLanguage: 'de' });
        await press(/^Talent 2-1,/);

        await press('Save');
        await submitBuildName('AoE');

        await screen.findByText('Saved “AoE”.');
        expect(useBuildsStore.getState()['build-1'].nodes.map(({ nodeId }) => nodeId)).toEqual([102, 103]);
    });

    it('loads the text when the connection returns', async () => {
        const services = await restartOffline({ dataLanguage: 'de' });

        act(() => services.network.setOnline(true));

        expect(await screen.findByRole('button', { name: /^Blink/ })).toBeOnTheScreen();
    });
});

it('does not use a stored copy of a spec that the game has removed', async () => {
    const { services } = await renderCalculator();
    screen.unmount();

    await renderApp({
        services,
        settings: { region: 'kr' },
        routes: { 'GET /talents/63': createProblem(404, 'spec_not_found') }
    });

    expect(await screen.findByText('The game no longer has this specialization.')).toBeOnTheScreen();
});
