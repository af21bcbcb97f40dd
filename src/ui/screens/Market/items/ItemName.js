import { StyleSheet, View } from 'react-native';
import { colors } from 'assets/theme';
import { Text } from 'ui/primitives/Text';
import { getItemColor } from './ItemIcon';

/**
 * The text column of an item row: the name in its quality's colour, over up to two captions.
 *
 * @param {{item: import('domain/auctions').AuctionItem, name: string, captions: (string | null)[]}} props
 */
export function ItemName({ item, name, captions }) {
    return (
        <View style={styles.column}>
            <Text weight='semibold' color={getItemColor(item)} numberOfLines={3}>
                {name}
            </Text>
            {captions.filter(Boolean).map((caption) => (
                <Text key={caption} variant='caption' color={colors.textSecondary}>
                    {caption}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1 }
});
