import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors, sizes, spacing, withAlpha } from 'assets/theme';
import { Text } from 'ui/primitives/Text';

const TRACK_COLORS = { false: colors.selected, true: withAlpha(colors.accent, 0.5) };

/**
 * A labelled switch. The switch is smaller than a touch target, so its text toggles it too.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.description]
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onValueChange
 */
export function SwitchRow({ title, description, value, onValueChange, disabled }) {
    return (
        <View style={styles.row}>
            <Pressable
                accessible={false}
                tabIndex={-1}
                disabled={disabled}
                onPress={() => onValueChange(!value)}
                style={styles.titles}
            >
                <Text weight='medium'>{title}</Text>
                {Boolean(description) && (
                    <Text variant='caption' color={colors.textSecondary}>
                        {description}
                    </Text>
                )}
            </Pressable>
            <Switch
                aria-label={title}
                value={value}
                onValueChange={onValueChange}
                disabled={disabled}
                thumbColor={value ? colors.accent : colors.textSecondary}
                trackColor={TRACK_COLORS}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 }
});
