import { radii } from 'assets/theme';
import { Skeleton } from 'ui/components/Skeleton';

/** The content of PriceCard while the price loads. */
export function PriceCardSkeleton() {
    return (
        <>
            <Skeleton width='50%' height={12} />
            <Skeleton width='55%' height={34} />
            <Skeleton height={146} radius={radii.md} />
            <Skeleton height={32} radius={radii.pill} />
        </>
    );
}
