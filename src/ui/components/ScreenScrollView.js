import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from 'assets/theme';

/** The screen margins for a list's contentContainerStyle. The bottom padding clears the raised tab button. */
export const screenContentStyle = { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: 40 };

/** The colours of every RefreshControl. */
export const refreshControlColors = {
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.sheet
};

/**
 * A screen's scrolling content, with the screen margins, a gap between children and optional pull to refresh.
 *
 * @param {{onRefresh?: () => void, isRefreshing?: boolean}} props Also accepts the props of ScrollView.
 */
export function ScreenScrollView({ onRefresh, isRefreshing = false, contentContainerStyle, ...scrollViewProps }) {
    return (
        <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={[screenContentStyle, styles.content, contentContainerStyle]}
            refreshControl={
                onRefresh && (
                    <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} {...refreshControlColors} />
                )
            }
            {...scrollViewProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md }
});
