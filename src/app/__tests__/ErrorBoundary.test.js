import { fireEvent, render, screen } from '@testing-library/react-native';
import { setUpEnvironment } from 'dev/testing/renderApp';
import { Text } from 'ui/primitives/Text';
import { AppProviders } from '../AppProviders';

afterEach(() => jest.restoreAllMocks());

test('shows a recovery screen after a rendering error, and renders the app again on Reload', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let isBroken = true;
    function Content() {
        if (isBroken) {
            throw new Error('Simulated rendering error');
        }
        return <Text>Recovered</Text>;
    }
    const { services } = await setUpEnvironment();
    render(
        <AppProviders services={services}>
            <Content />
        </AppProviders>
    );

    const reloadButton = await screen.findByRole('button', { name: 'Reload' });
    isBroken = false;
    fireEvent.press(reloadButton);

    expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
