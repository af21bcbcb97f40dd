import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, sizes, spacing } from 'assets/theme';
import { Gradient } from 'ui/primitives/Gradient';
import { Touchable } from 'ui/primitives/Touchable';

/**
 * One row of a card. Each row draws its own part of the card, so rows can be the items of a virtualized list.
 *
 * @param {object} props With `onPress`, also accepts the props of Touchable.
 * @param {boolean} [props.isFirst]
 * @param {boolean} [props.isLast]
 * @param {() => void} [props.onPress]
 * @param {string} [props.label] Read by screen readers.
 * @param {import('react').ReactNode} [props.trailing] A control that is pressed separately from the row.
 * @param {object} [props.style] Applies to the content, which is a horizontal flex container.
 */
export function CardRow({ isFirst, isLast, onPress, label, trailing, style, children, ...touchableProps }) {
    const contentStyle = [styles.content, Boolean(trailing) && styles.contentBeforeTrailing, style];
    return (
        <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
            <Gradient colors={gradients.card} />
            {!isFirst && <View style={styles.divider} />}
            {onPress ? (
                <Touchable label={label} onPress={onPress} style={contentStyle} {...touchableProps}>
                    {children}
                </Touchable>
            ) : (
                <View accessible={Boolean(label)} aria-label={label} style={contentStyle}>
                    {children}
                </View>
            )}
            {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
        </View>
    );
}

/**
 * Returns the `isFirst` and `isLast` props of the row at `index`.
 *
 * @param {number} index
 * @param {number} rowCount
 */
export function getRowPosition(index, rowCount) {
    return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.border,
        overflow: 'hidden'
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
    divider: {
        position: 'absolute',
        top: 0,
        left: spacing.card,
        right: spacing.card,
        height: 1,
        backgroundColor: colors.border
    },
    content: {
        flex: 1,
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.md
    },
    contentBeforeTrailing: { paddingRight: spacing.xs },
    trailing: { justifyContent: 'center', paddingRight: spacing.sm }
});
