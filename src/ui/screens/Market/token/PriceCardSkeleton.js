import { StyleSheet, View } from 'react-native';
import { radii, spacing } from 'assets/theme';
import { Skeleton } from 'ui/components/Skeleton';

/** The content of PriceCard while the price loads. */
export function PriceCardSkeleton() {
    return (
        <>
            <Skeleton width='50%' height={12} />
            <Skeleton width='55%' height={34} />
            <HistorySkeleton />
        </>
    );
}

/** The chart and its range control while a device without a history loads one. */
export function HistorySkeleton({ style }) {
    return (
        <View style={[styles.history, style]}>
            <Skeleton height={146} radius={radii.md} />
            <Skeleton height={32} radius={radii.pill} />
        </View>
    );
}

const styles = StyleSheet.create({
    history: { gap: spacing.md }
});
