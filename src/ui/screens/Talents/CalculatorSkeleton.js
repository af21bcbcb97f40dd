import { StyleSheet, View } from 'react-native';
import { radii, spacing } from 'assets/theme';
import { Skeleton } from 'ui/components/Skeleton';

const PILL_COUNT = 3;
const NODE_COUNTS_BY_ROW = [1, 2, 3, 4, 3, 4, 3, 4, 3];
const NODE_SIZE = 38;

/** The shape of the pills and a tree, shown while the trees load. */
export function CalculatorSkeleton() {
    return (
        <View style={styles.rows}>
            <View style={styles.pills}>
                {Array.from({ length: PILL_COUNT }, (_, index) => (
                    <Skeleton key={index} width='32%' height={38} radius={radii.pill} />
                ))}
            </View>
            {NODE_COUNTS_BY_ROW.map((nodeCount, row) => (
                <View key={row} style={styles.nodes}>
                    {Array.from({ length: nodeCount }, (_, index) => (
                        <Skeleton key={index} width={NODE_SIZE} height={NODE_SIZE} radius={radii.pill} />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { gap: spacing.card },
    pills: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 3 },
    nodes: { flexDirection: 'row', justifyContent: 'center', gap: 52 }
});
