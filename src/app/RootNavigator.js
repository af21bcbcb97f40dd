import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TabBar } from 'app/TabBar';
import { useSessionStore } from 'stores/session';
import { useSettingsStore } from 'stores/settings';
import { CharacterScreen } from 'ui/screens/Character/CharacterScreen';
import { HomeScreen } from 'ui/screens/Home/HomeScreen';
import { MarketScreen } from 'ui/screens/Market/MarketScreen';
import { PrivacyScreen } from 'ui/screens/Privacy/PrivacyScreen';
import { SavedBuildsScreen } from 'ui/screens/SavedBuilds/SavedBuildsScreen';
import { SettingsScreen } from 'ui/screens/Settings/SettingsScreen';
import { TalentsScreen } from 'ui/screens/Talents/TalentsScreen';
import { VaultScreen } from 'ui/screens/Vault/VaultScreen';
import { WeeklyResetScreen } from 'ui/screens/WeeklyReset/WeeklyResetScreen';
import { WelcomeScreen } from 'ui/screens/Welcome/WelcomeScreen';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props) => <TabBar {...props} />;

function TabNavigator() {
    const isSignedIn = useSessionStore((state) => state.session !== null);
    return (
        <Tabs.Navigator
            initialRouteName={isSignedIn ? 'Home' : 'Talents'}
            backBehavior='initialRoute'
            screenOptions={SCREEN_OPTIONS}
            tabBar={renderTabBar}
        >
            <Tabs.Screen name='Home' component={HomeScreen} />
            <Tabs.Screen name='Talents' component={TalentsScreen} />
            <Tabs.Screen name='Vault' component={VaultScreen} />
            <Tabs.Screen name='Market' component={MarketScreen} />
            <Tabs.Screen name='Settings' component={SettingsScreen} />
        </Tabs.Navigator>
    );
}

/** Shows Welcome until the player signs in or continues as a guest, and again after sign-out. */
export function RootNavigator() {
    const isSignedIn = useSessionStore((state) => state.session !== null);
    const isGuest = useSettingsStore((settings) => settings.isGuest);
    return (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {isSignedIn || isGuest ? (
                <>
                    <Stack.Screen name='Tabs' component={TabNavigator} />
                    <Stack.Screen name='WeeklyReset' component={WeeklyResetScreen} />
                    <Stack.Screen name='Character' component={CharacterScreen} />
                    <Stack.Screen name='SavedBuilds' component={SavedBuildsScreen} />
                </>
            ) : (
                <Stack.Screen name='Welcome' component={WelcomeScreen} />
            )}
            <Stack.Screen name='Privacy' component={PrivacyScreen} />
        </Stack.Navigator>
    );
}
