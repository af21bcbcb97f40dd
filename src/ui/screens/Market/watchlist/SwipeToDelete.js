import { TrashBinTrashIcon } from '@solar-icons/react-native/linear/trash-bin-trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from 'assets/theme';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';

const ACTION_WIDTH = 80;

/**
 * A pressable row that a swipe to the left opens to a Delete button. Screen readers get Delete as a custom action.
 *
 * @param {{onPress: () => void, onDelete: () => void, style?: object}} props `style` applies to the row.
 */
export function SwipeToDelete({ onPress, onDelete, style, children }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <Swipeable
            overshootRight={false}
            containerStyle={styles.container}
            onSwipeableOpenStartDrag={() => setIsOpen(true)}
            onSwipeableClose={() => setIsOpen(false)}
            renderRightActions={(_progress, translation) => (
                <DeleteAction translation={translation} isVisible={isOpen} onPress={onDelete} />
            )}
        >
            <Touchable
                accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
                onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
                onPress={isOpen ? undefined : onPress}
                style={style}
            >
                {children}
            </Touchable>
        </Swipeable>
    );
}

function DeleteAction({ translation, isVisible, onPress }) {
    const { t } = useTranslation();
    // The row is translucent, so the button slides in beside it instead of lying beneath it.
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translation.value + ACTION_WIDTH }] }));
    return (
        <Animated.View aria-hidden={!isVisible} style={slideStyle}>
            <Touchable label={t('common.delete')} onPress={onPress} style={styles.action}>
                <Icon icon={TrashBinTrashIcon} />
                <Text variant='caption' weight='medium'>
                    {t('common.delete')}
                </Text>
            </Touchable>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    action: {
        flex: 1,
        width: ACTION_WIDTH,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.danger
    }
});
