import { useTranslation } from 'react-i18next';
import { useIsOnline } from 'stores/network';
import { openSignIn } from 'stores/session';
import { Banner } from 'ui/components/Banner';
import { useFormat } from 'ui/hooks/useFormat';

/**
 * Says why the cached data of `query` is not current: offline, an expired session or a failed refresh.
 * It renders nothing while the data is current or absent.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {number} [props.updatedAt] The age of the data, when the server reports one.
 */
export function QueryBanner({ query, updatedAt, style }) {
    const { t } = useTranslation();
    const { formatRecentTime } = useFormat();
    const isOnline = useIsOnline();
    const { data, error, dataUpdatedAt, isFetching, refetch } = query;

    const isReconnecting = isFetching && error?.kind === 'offline';
    if (data === undefined || (isOnline && (!error || isReconnecting))) {
        return null;
    }
    const time = formatRecentTime(updatedAt ?? dataUpdatedAt);
    if (!isOnline) {
        return <Banner message={t('common.banners.offline', { time })} style={style} />;
    }
    if (error.kind === 'expired') {
        return (
            <Banner
                message={t('common.banners.expired', { time })}
                actionLabel={t('common.signIn')}
                onAction={openSignIn}
                style={style}
            />
        );
    }
    return (
        <Banner
            message={t('common.banners.failed', { time })}
            actionLabel={t('common.retry')}
            onAction={() => refetch()}
            loading={isFetching}
            style={style}
        />
    );
}
