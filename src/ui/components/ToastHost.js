import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from 'assets/theme';
import { dismissToast, useToastStore } from 'stores/toast';
import { useIsModalOpen } from 'ui/components/ModalLayer';
import { Text } from 'ui/primitives/Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
const TAB_BAR_CLEARANCE = 84;

/**
 * Displays the toast that showToast set, above the keyboard, or at the top of the screen while a sheet is open.
 *
 * @param {{isTabBarVisible: boolean}} props
 */
export function ToastHost({ isTabBarVisible }) {
    const toast = useToastStore((state) => state.toast);
    // KeyboardAvoidingView stays mounted: it would miss a keyboard that opened before it.
    return (
        <KeyboardAvoidingView behavior='padding' style={[StyleSheet.absoluteFill, styles.layer]}>
            <View style={styles.layer}>
                {toast && <Toast key={toast.id} toast={toast} isTabBarVisible={isTabBarVisible} />}
            </View>
        </KeyboardAvoidingView>
    );
}

function Toast({ toast, isTabBarVisible }) {
    const { id, message, actionLabel, onAction, clearance = 0 } = toast;
    const insets = useSafeAreaInsets();
    const isModalOpen = useIsModalOpen();
    const paddingBottom = insets.bottom + (isTabBarVisible ? TAB_BAR_CLEARANCE : spacing.sm) + clearance;

    // TalkBack reads the Snackbar's live region. VoiceOver has no live regions.
    useEffect(() => {
        if (Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);

    return (
        <Snackbar
            visible
            duration={onAction ? DURATION_WITH_ACTION_MS : DURATION_MS}
            onDismiss={() => dismissToast(id)}
            action={onAction && { label: actionLabel, onPress: onAction, contentStyle: styles.action }}
            wrapperStyle={isModalOpen ? { top: insets.top } : { paddingBottom }}
            style={styles.toast}
        >
            <Text role='alert'>{message}</Text>
        </Snackbar>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1, pointerEvents: 'box-none' },
    action: { minHeight: sizes.touchTarget },
    toast: { marginHorizontal: spacing.screen, borderRadius: radii.md, borderWidth: 1, borderColor: colors.outline }
});
