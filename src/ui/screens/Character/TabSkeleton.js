import { StyleSheet } from 'react-native';
import { spacing } from 'assets/theme';
import { Card } from 'ui/components/Card';
import { Skeleton } from 'ui/components/Skeleton';
import { SkeletonRows } from 'ui/components/SkeletonRows';

/** The loading shape of a tab that has a summary card above its rows. */
export function TabSkeleton() {
    return (
        <>
            <CardSkeleton />
            <SkeletonRows count={6} />
        </>
    );
}

/** The loading shape of a summary card. */
export function CardSkeleton() {
    return (
        <Card style={styles.card}>
            <Skeleton width='30%' height={12} />
            <Skeleton width='45%' height={34} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md }
});
