import { useTranslation } from 'react-i18next';
import { useAffixes, useWeek } from 'api/gamedata';
import { useRegion } from 'stores/settings';
import { Screen } from 'ui/components/Screen';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { SectionTitle } from 'ui/components/SectionTitle';
import { QueryBanner } from 'ui/widgets/QueryBanner';
import { QueryView } from 'ui/widgets/QueryView';
import { AffixList } from './AffixList';
import { CountdownCard } from './CountdownCard';
import { ResetList } from './ResetList';

/** This week's affixes and the next resets in the device's time zone. */
export function WeeklyResetScreen({ navigation }) {
    const { t } = useTranslation();
    const region = useRegion();
    const { weekStart, nextReset } = useWeek();
    const affixQuery = useAffixes();

    return (
        <Screen edges={['top', 'bottom']}>
            <ScreenHeader
                title={t('reset.title')}
                subtitle={t(`common.regionNames.${region}`)}
                onBack={navigation.goBack}
            />
            <ScreenScrollView>
                <QueryBanner query={affixQuery} updatedAt={affixQuery.data?.fetchedAt} />
                <CountdownCard weekStart={weekStart} nextReset={nextReset} />
                <SectionTitle title={t('reset.affixes.title')} />
                <QueryView compact query={affixQuery} showBanner={false}>
                    {(data) => <AffixList affixes={data.affixes} isOutdated={data.weekStart < weekStart} />}
                </QueryView>
                <SectionTitle title={t('reset.upcoming.title')} />
                <ResetList nextReset={nextReset} />
            </ScreenScrollView>
        </Screen>
    );
}
