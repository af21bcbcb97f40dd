import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiClientContext, createApiClient } from 'api/client';
import { createQueryCache, QueryCacheContext, useQueryCache } from 'api/queryCache';
import { ErrorBoundary } from 'app/ErrorBoundary';
import { navigationTheme, paperTheme } from 'app/libraryThemes';
import { colors } from 'assets/theme';
import { loadDeviceState } from 'stores/deviceState';
import { ServicesContext } from 'stores/services';
import { ModalHost } from 'ui/components/ModalLayer';
import { ToastHost } from 'ui/components/ToastHost';

/** Loads the device's state, then renders its children inside every context that a screen needs. */
export function AppProviders({ services, children }) {
    const [apiClient] = useState(() => createApiClient(services.apiUrl));
    const [queryCache] = useState(() => createQueryCache(services.storage));
    const [isLoaded, setIsLoaded] = useState(false);

    useEffect(() => {
        loadDeviceState(services).then(() => setIsLoaded(true));
    }, [services]);

    useEffect(() => services.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [services]);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => {
            focusManager.setFocused(state === 'active');
        });
        return () => subscription.remove();
    }, []);

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar barStyle='light-content' />
            {isLoaded && (
                <ServicesContext value={services}>
                    <ApiClientContext value={apiClient}>
                        <QueryCacheContext value={queryCache}>
                            <QueryClientProvider client={queryCache.queryClient}>
                                <InterfaceProviders>{children}</InterfaceProviders>
                            </QueryClientProvider>
                        </QueryCacheContext>
                    </ApiClientContext>
                </ServicesContext>
            )}
        </GestureHandlerRootView>
    );
}

/** ModalHost is inside the navigation container, so a sheet can navigate. Toasts are above both. */
function InterfaceProviders({ children }) {
    const { removeAllQueries } = useQueryCache();
    const navigationRef = useNavigationContainerRef();
    const [isTabBarVisible, setIsTabBarVisible] = useState(false);
    const trackTabBar = () => setIsTabBarVisible(navigationRef.getRootState().routes.at(-1).name === 'Tabs');

    return (
        <SafeAreaProvider>
            <ThemeProvider theme={paperTheme}>
                <ErrorBoundary onReset={removeAllQueries}>
                    <NavigationContainer
                        ref={navigationRef}
                        theme={navigationTheme}
                        onReady={trackTabBar}
                        onStateChange={trackTabBar}
                    >
                        <ModalHost>{children}</ModalHost>
                    </NavigationContainer>
                </ErrorBoundary>
                <ToastHost isTabBarVisible={isTabBarVisible} />
            </ThemeProvider>
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background }
});
