import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from 'assets/theme';
import { dismissToast, useToastStore } from 'stores/toast';
import { Text } from 'ui/primitives/Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
const TAB_BAR_CLEARANCE = 84;

/**
 * Displays the toast that showToast set, in front of any sheet.
 *
 * @param {{isTabBarVisible: boolean}} props
 */
export function ToastHost({ isTabBarVisible }) {
    const toast = useToastStore((state) => state.toast);
    const insets = useSafeAreaInsets();
    if (!toast) {
        return null;
    }
    const clearance = (isTabBarVisible ? TAB_BAR_CLEARANCE : spacing.sm) + (toast.clearance ?? 0);
    return (
        <Snackbar
            key={toast.id}
            visible
            duration={toast.onAction ? DURATION_WITH_ACTION_MS : DURATION_MS}
            onDismiss={() => dismissToast(toast.id)}
            action={toast.onAction && { label: toast.actionLabel, onPress: toast.onAction }}
            wrapperStyle={{ paddingBottom: insets.bottom + clearance }}
            style={styles.toast}
        >
            <Text role='alert'>{toast.message}</Text>
        </Snackbar>
    );
}

const styles = StyleSheet.create({
    toast: { marginHorizontal: spacing.screen, borderRadius: radii.md, borderWidth: 1, borderColor: colors.outline }
});
