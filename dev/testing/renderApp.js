import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { useLiveConnection } from 'api/live';
import { App } from 'app/App';
import { AppProviders } from 'app/AppProviders';
import { createStandInServices } from 'dev/services';
import { createFakeServer } from 'dev/testing/fakeServer';
import { loadDeviceState } from 'stores/deviceState';
import { saveSession } from 'stores/session';
import { useSettingsStore } from 'stores/settings';
import { useToastStore } from 'stores/toast';

export { createProblem } from 'dev/testing/fakeServer';

// Query results reach components from a timer, which is outside the test's own act scopes.
notifyManager.setNotifyFunction((notify) => act(notify));

export const TEST_SESSION = {
    region: 'eu',
    accessToken: 'test-access-token',
    expiresAt: Date.parse('2100-01-01T00:00:00Z'),
    accountId: '1',
    battletag: 'Tester#1234'
};

/**
 * @typedef {object} RenderOptions
 * @property {Record<string, unknown>} [routes] See createFakeServer.
 * @property {true | object} [session] Signs in with TEST_SESSION, or with these changes to it.
 * @property {object} [settings] Values for the settings store, such as `{isGuest: true, uiLanguage: 'ko'}`.
 * @property {object} [services] Pass the services of an unmounted render to simulate a restart.
 */

/**
 * Prepares the stores and the fake server without rendering. The default device locale is en-GB.
 *
 * @param {RenderOptions} [options]
 */
export async function setUpEnvironment({ routes = {}, session, settings = {}, services } = {}) {
    const deviceServices = services ?? createStandInServices({ locale: 'en-GB' });
    const server = createFakeServer(routes, () => onlineManager.isOnline());
    axios.defaults.adapter = server.adapter;
    global.WebSocket = server.WebSocket;

    onlineManager.setOnline(true);
    useToastStore.setState({ toast: null });
    await loadDeviceState(deviceServices);
    await useSettingsStore.save(settings);
    if (session) {
        await saveSession(deviceServices.secureStorage, { ...TEST_SESSION, ...session });
    }
    return { services: deviceServices, server };
}

async function renderWhenLoaded(options, createElement) {
    const environment = await setUpEnvironment(options);
    render(createElement(environment.services));
    await waitFor(() => screen.UNSAFE_getByType(NavigationContainer));
    return environment;
}

/**
 * Renders the whole app. Without `session` or `settings.isGuest` it opens on Welcome.
 *
 * @param {RenderOptions} [options]
 * @returns {Promise<{services: object, server: ReturnType<typeof createFakeServer>}>}
 */
export function renderApp(options) {
    return renderWhenLoaded(options, (services) => <App services={services} />);
}

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function SingleScreenNavigator({ element, params }) {
    useLiveConnection();
    return (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name='Test' initialParams={params}>
                {(screenProps) => <element.type {...screenProps} {...element.props} />}
            </Stack.Screen>
        </Stack.Navigator>
    );
}

/**
 * Renders one screen or component as the only route, with the `navigation` and `route` props.
 *
 * @param {import('react').ReactElement} element
 * @param {RenderOptions & {params?: object}} [options] `params` are the route's parameters.
 */
export function renderScreen(element, options = {}) {
    return renderWhenLoaded(options, (services) => (
        <AppProviders services={services}>
            <SingleScreenNavigator element={element} params={options.params} />
        </AppProviders>
    ));
}
