import { useTranslation } from 'react-i18next';
import { useIsOnline } from 'stores/network';
import { Banner } from 'ui/components/Banner';
import { EmptyState } from 'ui/components/EmptyState';
import { useFormat } from 'ui/hooks/useFormat';
import { QueryPlaceholder } from 'ui/widgets/QueryView';

const isEmptyList = (list) => list.length === 0;

/**
 * Renders one section of the detail query in each of its states, as siblings in the parent's layout.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {string} props.name The section's key in the response, and in `character.sections` of the locale files.
 * @param {string} props.glyph Illustrates the missing and empty states.
 * @param {import('react').ReactNode} [props.skeleton]
 * @param {(data: any) => boolean} [props.isEmpty] The default is true for an empty list.
 * @param {object} [props.bannerStyle]
 * @param {(data: any) => import('react').ReactNode} [props.children]
 */
export function SectionView({ query, name, glyph, skeleton, isEmpty = isEmptyList, bannerStyle, children }) {
    const { t } = useTranslation();
    const { formatRecentTime } = useFormat();
    const isOnline = useIsOnline();
    const section = query.data?.[name];
    const retry = () => query.refetch();

    if (!section || section.state === 'loading' || (section.state === 'failed' && !isOnline)) {
        return <QueryPlaceholder query={query} skeleton={skeleton} />;
    }
    if (section.state !== 'ready') {
        const isFailed = section.state === 'failed';
        return (
            <EmptyState
                glyph={isFailed ? 'cracked-shield' : glyph}
                title={t(`character.sections.${name}.${section.state}`)}
                message={t(`character.sectionMessages.${section.state}`)}
                actionLabel={t('common.retry')}
                onAction={isFailed ? retry : undefined}
                actionProps={{ loading: query.isFetching }}
            />
        );
    }
    return (
        <>
            {/* The screen's QueryBanner already reports being offline and a failed query. */}
            {section.isStale && isOnline && !query.error && (
                <Banner
                    message={t('common.banners.failed', {
                        time: formatRecentTime(section.fetchedAt ?? query.dataUpdatedAt)
                    })}
                    actionLabel={t('common.retry')}
                    onAction={retry}
                    style={bannerStyle}
                />
            )}
            {isEmpty(section.data) ? (
                <EmptyState
                    glyph={glyph}
                    title={t(`character.sections.${name}.empty`)}
                    message={t(`character.sections.${name}.emptyMessage`)}
                />
            ) : (
                children?.(section.data)
            )}
        </>
    );
}
