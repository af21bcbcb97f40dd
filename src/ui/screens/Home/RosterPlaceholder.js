import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from 'stores/network';
import { useSession } from 'stores/session';
import { useRegion, useSettingsStore } from 'stores/settings';
import { Button } from 'ui/components/Button';
import { getRowPosition } from 'ui/components/CardRow';
import { EmptyState } from 'ui/components/EmptyState';
import { SectionTitle } from 'ui/components/SectionTitle';
import { GuestPrompt } from 'ui/widgets/GuestPrompt';
import { QueryPlaceholder } from 'ui/widgets/QueryView';
import { LoadingCharacterRow } from './CharacterRow';

const SKELETON_ROW_COUNT = 4;

/** What Home shows when its list has no rows. */
export function RosterPlaceholder({ query, actions, filterText }) {
    const { t } = useTranslation();
    const session = useSession();

    if (!session) {
        return <GuestPrompt compact title={t('home.guest.title')} message={t('home.guest.message')} />;
    }
    if (!query.data) {
        return <QueryPlaceholder compact query={query} skeleton={<RosterSkeleton />} />;
    }
    if (query.data.characters.length === 0) {
        return <EmptyRoster roster={query.data} actions={actions} />;
    }
    const reason = filterText.trim() === '' ? 'allHidden' : 'noMatches';
    return (
        <EmptyState
            compact
            glyph='spyglass'
            title={t(`home.${reason}.title`, { text: filterText.trim() })}
            message={t(`home.${reason}.message`)}
        />
    );
}

function RosterSkeleton() {
    const { t } = useTranslation();
    return (
        <>
            <SectionTitle title={t('home.groups.current')} />
            <View>
                {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
                    <LoadingCharacterRow key={index} {...getRowPosition(index, SKELETON_ROW_COUNT)} />
                ))}
            </View>
        </>
    );
}

function EmptyRoster({ roster, actions }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const region = useRegion();
    const [otherRegion] = roster.otherRegions;
    const refreshProps = { disabled: !isOnline, loading: actions.isDiscovering };

    if (otherRegion) {
        const otherRegionName = t(`common.regions.${otherRegion.region}`);
        return (
            <EmptyState
                compact
                glyph='spyglass'
                title={t('home.otherRegion.title', { region: t(`common.regions.${region}`) })}
                message={t('home.otherRegion.message', { count: otherRegion.count, region: otherRegionName })}
                actionLabel={t('home.otherRegion.action', { region: otherRegionName })}
                onAction={() => useSettingsStore.save({ region: otherRegion.region })}
            >
                <Button variant='text' label={t('common.refresh')} onPress={actions.discover} {...refreshProps} />
            </EmptyState>
        );
    }

    const isOutage = roster.failure && roster.failure !== 'publisher_forbidden';
    return (
        <EmptyState
            compact
            glyph={isOutage ? 'cracked-shield' : 'spyglass'}
            title={t(isOutage ? 'common.states.errorTitle' : 'home.empty.title')}
            message={t(isOutage ? `common.errors.${roster.failure}` : 'home.empty.message')}
            actionLabel={t('common.refresh')}
            onAction={actions.discover}
            actionProps={refreshProps}
        />
    );
}
