import { CloseCircleIcon } from '@solar-icons/react-native/linear/close-circle';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, gradients, radii, spacing } from 'assets/theme';
import { IconButton } from 'ui/components/IconButton';
import { ModalLayer } from 'ui/components/ModalLayer';
import { Gradient } from 'ui/primitives/Gradient';
import { Text } from 'ui/primitives/Text';

const SLIDE_DISTANCE = 320;
const DISMISS_DRAG_DISTANCE = 80;

/**
 * A sheet that rises over the screen and stays above the keyboard. The backdrop, a drag on its handle and
 * Android's back button all call `onClose`. Its children are mounted only while it is visible.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} [props.title] Adds a heading and a close button.
 * @param {string} [props.label] Names a sheet without a title for screen readers.
 * @param {boolean} [props.scrollable] Set to false when the children bring their own list and margins.
 * @param {boolean} [props.fullHeight]
 */
export function BottomSheet({ visible, ...sheetProps }) {
    // A keyboard that is already open would cover the sheet. The sheet's own fields mount after this.
    useLayoutEffect(() => {
        if (visible) {
            Keyboard.dismiss();
        }
    }, [visible]);

    if (!visible) {
        return null;
    }
    return (
        <ModalLayer>
            <OpenSheet {...sheetProps} />
        </ModalLayer>
    );
}

function OpenSheet({ onClose, title, label, scrollable = true, fullHeight = false, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { backdropStyle, sheetStyle, dragGesture } = useSheetMotion(onClose);

    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [onClose]);

    return (
        <KeyboardAvoidingView behavior='padding' style={[styles.overlay, { paddingTop: insets.top }]}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
                <Pressable
                    role='button'
                    aria-label={t('common.close')}
                    aria-hidden={Boolean(title)}
                    onPress={onClose}
                    style={styles.fill}
                />
            </Animated.View>
            <Animated.View
                role='dialog'
                aria-label={title ?? label}
                onAccessibilityEscape={onClose}
                style={[styles.sheet, fullHeight && styles.fill, { paddingBottom: insets.bottom }, sheetStyle]}
            >
                <Gradient colors={gradients.sheet} direction='vertical' />
                <GestureDetector gesture={dragGesture}>
                    <View collapsable={false} style={styles.handleArea}>
                        <View style={styles.handle} />
                    </View>
                </GestureDetector>
                {Boolean(title) && (
                    <View style={styles.header}>
                        <Text variant='heading' role='heading' style={styles.title}>
                            {title}
                        </Text>
                        <IconButton
                            plain
                            icon={CloseCircleIcon}
                            color={colors.textSecondary}
                            label={t('common.close')}
                            onPress={onClose}
                        />
                    </View>
                )}
                {scrollable ? (
                    <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
            </Animated.View>
        </KeyboardAvoidingView>
    );
}

function useSheetMotion(onClose) {
    const openProgress = useSharedValue(0);
    const dragOffset = useSharedValue(0);

    useEffect(() => {
        openProgress.value = withTiming(1, { duration: durations.normal });
    }, [openProgress]);

    const dragGesture = usePanGesture({
        runOnJS: true,
        onUpdate: (event) => {
            dragOffset.value = Math.max(0, event.translationY);
        },
        onDeactivate: (event) => {
            dragOffset.value = withTiming(0, { duration: durations.fast });
            if (event.translationY > DISMISS_DRAG_DISTANCE) {
                onClose();
            }
        }
    });

    const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.value }));
    const sheetStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - openProgress.value) * SLIDE_DISTANCE + dragOffset.value }]
    }));
    return { backdropStyle, sheetStyle, dragGesture };
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    overlay: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
    backdrop: { backgroundColor: colors.backdrop },
    sheet: {
        flexShrink: 1,
        marginTop: spacing.xl,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        overflow: 'hidden'
    },
    handleArea: { height: 26, alignItems: 'center', justifyContent: 'center' },
    handle: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.textSecondary, opacity: 0.5 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: -spacing.sm,
        paddingLeft: spacing.screen,
        paddingRight: spacing.sm,
        paddingBottom: spacing.xs
    },
    title: { flex: 1, fontSize: 19, lineHeight: 24 },
    content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen }
});
