import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Text } from 'ui/primitives/Text';
import { getItemColor } from './ItemIcon';

/** The dp of the screen's width that the margins, the icon and the figures take, and those of an average letter. */
const RESERVED_WIDTH = 248;
const LETTER_WIDTH = 8;

/**
 * The text of an item row: the name in its quality's colour and its captions, beside the figures in `children`.
 * A name that would break inside a word, as German ones do, gets the whole width above the figures.
 *
 * @param {{item: import('domain/auctions').AuctionItem, name: string, captions: (string | null)[]}} props
 */
export function ItemSummary({ item, name, captions, children }) {
    const { width, fontScale } = useWindowDimensions();
    const hasLongWord = name.split(' ').some((word) => word.length * LETTER_WIDTH * fontScale > width - RESERVED_WIDTH);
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
