import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, qualityColors } from 'assets/theme';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { FigureCard } from 'ui/screens/Character/FigureCard';
import { GearSummary, MythicPlusSummary, RaidsSummary, VaultSummary } from 'ui/screens/Character/overview/summaries';
import { SectionSummaryCard, SummaryCard } from 'ui/screens/Character/overview/SummaryCard';
import { QueryPlaceholder } from 'ui/widgets/QueryView';
import { VaultGrid } from 'ui/widgets/VaultGrid';

/**
 * The figures of the roster row, and a card that summarizes and opens each other tab.
 *
 * @param {object} props
 * @param {import('api/characters').Character} props.character
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {(tab: string) => void} props.onSelectTab
 */
export function OverviewTab({ character, query, onSelectTab }) {
    const { vault } = character;
    const cardProps = { query, onSelectTab };

    return (
        <>
            <ProfileCard character={character} />
            <SummaryCard
                tab='vault'
                glyph='locked-chest'
                color={colors.world}
                trailing={vault && <VaultGrid vault={vault} />}
                onSelectTab={onSelectTab}
            >
                <VaultSummary vault={vault} />
            </SummaryCard>
            {query.error && !query.data ? (
                <QueryPlaceholder query={query} compact />
            ) : (
                <>
                    <SectionSummaryCard tab='mythicPlus' glyph='dungeon-gate' color={colors.dungeons} {...cardProps}>
                        {(mythicPlus) => <MythicPlusSummary mythicPlus={mythicPlus} />}
                    </SectionSummaryCard>
                    <SectionSummaryCard tab='raids' glyph='dragon-head' color={colors.raid} {...cardProps}>
                        {(raids) => <RaidsSummary raids={raids} />}
                    </SectionSummaryCard>
                    <SectionSummaryCard tab='gear' glyph='chest-armor' color={colors.violet} {...cardProps}>
                        {(items) => <GearSummary items={items} />}
                    </SectionSummaryCard>
                </>
            )}
        </>
    );
}

function ProfileCard({ character }) {
    const { t } = useTranslation();
    const { formatNumber, formatRecentTime } = useFormat();
    const { itemLevel, mplusScore, specName, level, raceName, guildName, lastLogoutAt } = character;
    const facts = [t('character.overview.levelAndRace', { level, raceName }).trim(), guildName && `<${guildName}>`];

    return (
        <FigureCard
            label={t('character.itemLevel')}
            value={itemLevel === null ? null : formatNumber(itemLevel)}
            tiles={[
                {
                    label: t(specName ? 'character.overview.spec' : 'character.overview.noSpec'),
                    value: specName || null
                },
                {
                    label: t('character.overview.score'),
                    value: mplusScore === null ? null : formatNumber(Math.round(mplusScore)),
                    color: qualityColors.EPIC
                }
            ]}
        >
            <View>
                <Text variant='caption' weight='medium'>
                    {facts.filter(Boolean).join(' · ')}
                </Text>
                {lastLogoutAt !== null && (
                    <Text variant='caption' color={colors.textSecondary}>
                        {t('character.overview.lastLogout', { time: formatRecentTime(lastLogoutAt) })}
                    </Text>
                )}
            </View>
        </FigureCard>
    );
}
