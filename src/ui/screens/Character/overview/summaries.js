import { useTranslation } from 'react-i18next';
import { useWeek } from 'api/gamedata';
import { colors } from 'assets/theme';
import { countGearWarnings } from 'domain/gear';
import { summarizeRuns } from 'domain/mythicPlus';
import { countWeekKills, findBestProgress } from 'domain/raids';
import { SLOTS_PER_VAULT } from 'domain/vault';
import { Text } from 'ui/primitives/Text';
import { GearWarnings } from 'ui/screens/Character/gear/GearWarnings';
import { describeDifficulty } from 'ui/screens/Character/raids/difficulties';

/** @typedef {import('api/schema').components['schemas']} Schemas */

function Summary({ headline, detail }) {
    return (
        <>
            <Text variant='heading'>{headline}</Text>
            {Boolean(detail) && (
                <Text variant='caption' color={colors.textSecondary}>
                    {detail}
                </Text>
            )}
        </>
    );
}

/** @param {{vault: Schemas['VaultStatus'] | null}} props */
export function VaultSummary({ vault }) {
    const { t } = useTranslation();

    if (!vault) {
        return <Text color={colors.textSecondary}>{t('character.overview.noVault')}</Text>;
    }
    return (
        <Summary
            headline={t('character.overview.vaultSlots', { unlocked: vault.slotsUnlocked, total: SLOTS_PER_VAULT })}
            detail={t('character.overview.vaultDetail')}
        />
    );
}

/** @param {{mythicPlus: Schemas['MythicPlus']}} props */
export function MythicPlusSummary({ mythicPlus }) {
    const { t } = useTranslation();
    const { weekStart } = useWeek();
    const { weekRuns, bestTimedLevel } = summarizeRuns(mythicPlus, weekStart);
    const unplayedCount = mythicPlus.unplayedDungeons.length;

    if (mythicPlus.bestRuns.length + weekRuns.length === 0) {
        return <Text color={colors.textSecondary}>{t('character.sections.mythicPlus.empty')}</Text>;
    }
    const details = [
        t('character.overview.weekRuns', { count: weekRuns.length }),
        unplayedCount > 0 && t('character.overview.unplayed', { count: unplayedCount })
    ];
    return (
        <Summary
            headline={
                bestTimedLevel
                    ? t('character.overview.bestKey', { level: bestTimedLevel })
                    : t('character.overview.noTimedKey')
            }
            detail={details.filter(Boolean).join(' · ')}
        />
    );
}

/** @param {{raids: Schemas['Raid'][]}} props */
export function RaidsSummary({ raids }) {
    const { t } = useTranslation();
    const { weekStart } = useWeek();
    const seasonRaids = raids.filter((raid) => raid.isCurrentSeason);
    const raid = seasonRaids.find(findBestProgress);

    if (!raid) {
        return <Text color={colors.textSecondary}>{t('character.overview.noSeasonKills')}</Text>;
    }
    const progress = findBestProgress(raid);
    const weekKillCount = countWeekKills(seasonRaids, weekStart);
    const details = [raid.name, weekKillCount > 0 && t('character.raids.weekKills', { count: weekKillCount })];
    return (
        <Summary
            headline={`${progress.killed}/${progress.total} ${describeDifficulty(progress, t).name}`}
            detail={details.filter(Boolean).join(' · ')}
        />
    );
}

/** @param {{items: Schemas['GearItem'][]}} props */
export function GearSummary({ items }) {
    const { t } = useTranslation();
    const { missingEnchantCount, emptySocketCount } = countGearWarnings(items);
    const set = items.find((item) => item.set)?.set;
    const equipped = t('character.overview.equippedItems', { count: items.length });

    if (items.length === 0) {
        return <Text color={colors.textSecondary}>{t('character.sections.gear.empty')}</Text>;
    }
    return (
        <>
            <Summary
                headline={set ? t('character.overview.setPieces', set) : equipped}
                detail={set && missingEnchantCount + emptySocketCount === 0 && equipped}
            />
            <GearWarnings items={items} />
        </>
    );
}
