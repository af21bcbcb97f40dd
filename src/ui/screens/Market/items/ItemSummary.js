import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Text } from 'ui/primitives/Text';
import { getItemColor } from './ItemIcon';

/** The longest word that fits beside the price on a 360 dp screen. */
const MAX_INLINE_WORD_LENGTH = 14;

/**
 * The text of an item row: the name in its quality's colour and its captions, beside the figures in `children`.
 * A name that would break inside a word, as German ones do, gets the whole width above the figures.
 *
 * @param {{item: import('domain/auctions').AuctionItem, name: string, captions: (string | null)[]}} props
 */
export function ItemSummary({ item, name, captions, children }) {
    const { fontScale } = useWindowDimensions();
    const hasLongWord = name.split(' ').some((word) => word.length * fontScale > MAX_INLINE_WORD_LENGTH);
    const title = (
        <Text weight='semibold' color={getItemColor(item)} numberOfLines={3}>
            {name}
        </Text>
    );

    return (
        <View style={styles.column}>
            {hasLongWord && title}
            <View style={styles.row}>
                <View style={styles.column}>
                    {!hasLongWord && title}
                    {captions.filter(Boolean).map((caption) => (
                        <Text key={caption} variant='caption' color={colors.textSecondary}>
                            {caption}
                        </Text>
                    ))}
                </View>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm }
});
