import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBackground } from 'ui/primitives/ScreenBackground';

/**
 * The root of a screen: the background, and padding for the system bars.
 *
 * @param {{edges?: ('top' | 'bottom')[]}} props A screen without the tab bar also needs the bottom edge.
 */
export function Screen({ edges = ['top'], children }) {
    const insets = useSafeAreaInsets();
    const padding = {
        paddingTop: edges.includes('top') ? insets.top : 0,
        paddingBottom: edges.includes('bottom') ? insets.bottom : 0
    };
    return (
        <View style={[styles.screen, padding]}>
            <ScreenBackground />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 }
});
