import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors, sizes, spacing } from 'assets/theme';
import { Text } from 'ui/primitives/Text';

/**
 * A labelled switch.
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
            <View style={styles.titles}>
                <Text weight='medium'>{title}</Text>
                {Boolean(description) && (
                    <Text variant='caption' color={colors.textSecondary}>
                        {description}
                    </Text>
                )}
            </View>
            <Switch aria-label={title} value={value} onValueChange={onValueChange} disabled={disabled} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 }
});
