import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from 'assets/theme';
import { CardRow } from 'ui/components/CardRow';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';

/**
 * A card row with an icon, a title and the current value. It shows an arrow when it can be pressed.
 *
 * @param {object} props Also accepts the props of CardRow.
 * @param {import('react').ElementType} props.icon A Solar icon.
 * @param {string} props.title
 * @param {string} [props.description]
 * @param {string} [props.value]
 * @param {string} [props.color] Colours the icon and the title.
 * @param {boolean} [props.isAction] Omits the arrow, for a row that acts instead of opening something.
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 */
export function SettingRow({ icon, title, description, value, color, isAction, loading, disabled, ...rowProps }) {
    const showsArrow = Boolean(rowProps.onPress) && !isAction && !loading;
    return (
        <CardRow
            label={[title, value, description].filter(Boolean).join(', ')}
            disabled={disabled || loading}
            {...rowProps}
        >
            <Icon icon={icon} color={color ?? colors.violet} />
            <View style={styles.titles}>
                <Text weight='medium' color={color}>
                    {title}
                </Text>
                {Boolean(description) && (
                    <Text variant='caption' color={colors.textSecondary}>
                        {description}
                    </Text>
                )}
            </View>
            {Boolean(value) && (
                <Text color={colors.textSecondary} align='right' style={styles.value}>
                    {value}
                </Text>
            )}
            {loading && <ActivityIndicator color={colors.accent} />}
            {showsArrow && <Icon icon={AltArrowRightIcon} size={18} color={colors.textSecondary} />}
        </CardRow>
    );
}

const styles = StyleSheet.create({
    titles: { flex: 1 },
    value: { maxWidth: '35%' }
});
