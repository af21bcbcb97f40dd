import { useTranslation } from 'react-i18next';
import { useIsOnline } from 'stores/network';
import { Banner } from 'ui/components/Banner';
import { QueryBanner } from 'ui/widgets/QueryBanner';

/** Says why the roster is not current: the app cannot reach the server, or the server cannot reach the publisher. */
export function RosterBanner({ query, onRetry, style }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const roster = query.data;

    if (!isOnline || query.error) {
        return <QueryBanner query={query} updatedAt={roster?.updatedAt} style={style} />;
    }
    if (!roster?.failure || roster.characters.length === 0 || roster.pendingCount > 0) {
        return null;
    }
    const message = t(roster.failure === 'quota_exhausted' ? 'home.quotaFailure' : 'home.publisherFailure');
    return <Banner message={message} actionLabel={t('common.retry')} onAction={onRetry} style={style} />;
}
