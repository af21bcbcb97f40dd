import { StyleSheet, View } from 'react-native';
import { radii, spacing } from 'assets/theme';
import { CardRow, getRowPosition } from 'ui/components/CardRow';
import { Skeleton } from 'ui/components/Skeleton';

/**
 * A card of loading rows.
 *
 * @param {{count?: number, tileSize?: number}} props
 */
export function SkeletonRows({ count = 4, tileSize }) {
    return (
        <View>
            {Array.from({ length: count }, (_, index) => (
                <SkeletonRow key={index} tileSize={tileSize} {...getRowPosition(index, count)} />
            ))}
        </View>
    );
}

/** A loading card row: a tile, two lines, then its children. It accepts the props of CardRow. */
export function SkeletonRow({ tileSize = 44, children, ...rowProps }) {
    return (
        <CardRow {...rowProps}>
            <Skeleton width={tileSize} height={tileSize} radius={radii.md} />
            <View style={styles.lines}>
                <Skeleton width='45%' />
                <Skeleton width='70%' height={10} />
            </View>
            {children}
        </CardRow>
    );
}

const styles = StyleSheet.create({
    lines: { flex: 1, gap: spacing.sm }
});
