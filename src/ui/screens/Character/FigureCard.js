import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from 'assets/theme';
import { Card } from 'ui/components/Card';
import { Text } from 'ui/primitives/Text';

/** A longer value, such as the German name of a spec, is set smaller to fit its tile. */
const LONG_VALUE_LENGTH = 10;

/**
 * A tab's headline figure, with smaller figures in tiles beside it. Its children follow below.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string | null} props.value
 * @param {string} [props.color]
 * @param {{label: string, value: string | null, color?: string}[]} props.tiles A null value is drawn as a dash.
 */
export function FigureCard({ label, value, color, tiles, children }) {
    return (
        <Card style={styles.card}>
            <View style={styles.figures}>
                <View accessible style={styles.headline}>
                    <Text variant='caption' color={colors.textSecondary}>
                        {label}
                    </Text>
                    <Text variant='display' color={value === null ? colors.textSecondary : color} numberOfLines={1}>
                        {value ?? '–'}
                    </Text>
                </View>
                {tiles.map((tile) => (
                    <View key={tile.label} accessible style={styles.tile}>
                        <Text
                            variant='heading'
                            color={tile.value === null ? colors.textSecondary : tile.color}
                            align='center'
                            numberOfLines={2}
                            style={tile.value?.length > LONG_VALUE_LENGTH && styles.longValue}
                        >
                            {tile.value ?? '–'}
                        </Text>
                        <Text variant='micro' color={colors.textSecondary} align='center'>
                            {tile.label}
                        </Text>
                    </View>
                ))}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    figures: { flexDirection: 'row', gap: spacing.sm },
    longValue: { fontSize: 14, lineHeight: 18 },
    headline: { flexGrow: 1, justifyContent: 'center' },
    tile: {
        minWidth: 76,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.sm,
        borderRadius: radii.md,
        backgroundColor: colors.fill
    }
});
