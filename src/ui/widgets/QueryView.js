import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from 'assets/theme';
import { useIsOnline } from 'stores/network';
import { EmptyState } from 'ui/components/EmptyState';
import { SkeletonRows } from 'ui/components/SkeletonRows';
import { useErrorMessage } from 'ui/hooks/useErrorMessage';
import { GuestPrompt } from 'ui/widgets/GuestPrompt';
import { QueryBanner } from 'ui/widgets/QueryBanner';

/**
 * Renders a query in every state. With data it renders QueryBanner and `children(data)`, as siblings in the
 * parent's layout. Without data it renders QueryPlaceholder.
 *
 * @param {object} props Also accepts the props of QueryPlaceholder.
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {(data: any) => import('react').ReactNode} props.children
 * @param {boolean} [props.showBanner] Set to false when the screen already shows a banner.
 * @param {object} [props.bannerStyle]
 */
export function QueryView({ query, showBanner = true, bannerStyle, children, ...placeholderProps }) {
    if (query.data === undefined) {
        return <QueryPlaceholder query={query} {...placeholderProps} />;
    }
    return (
        <>
            {showBanner && <QueryBanner query={query} style={bannerStyle} />}
            {children(query.data)}
        </>
    );
}

/**
 * The loading, offline, expired or error state of a query that has no data.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {import('react').ReactNode} [props.skeleton] The default is a card of rows.
 * @param {string} [props.errorArea] The locale area that translates this query's error codes.
 * @param {boolean} [props.compact] See EmptyState.
 */
export function QueryPlaceholder({ query, skeleton = <SkeletonRows />, errorArea, compact }) {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const isOnline = useIsOnline();
    const { error, isFetching, refetch } = query;

    if (!isOnline && !isFetching) {
        return (
            <EmptyState
                compact={compact}
                glyph='unplugged'
                title={t('common.states.offlineTitle')}
                message={t('common.states.offlineMessage')}
            />
        );
    }
    if (!error) {
        return (
            <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
                {skeleton}
            </View>
        );
    }
    if (error.kind === 'expired') {
        return (
            <GuestPrompt
                compact={compact}
                glyph='sands-of-time'
                title={t('common.states.expiredTitle')}
                message={t('common.states.expiredMessage')}
            />
        );
    }
    return (
        <EmptyState
            compact={compact}
            glyph='cracked-shield'
            title={t('common.states.errorTitle')}
            message={getErrorMessage(error, errorArea)}
            actionLabel={t('common.retry')}
            onAction={() => refetch()}
        />
    );
}

const styles = StyleSheet.create({
    skeleton: { gap: spacing.md }
});
