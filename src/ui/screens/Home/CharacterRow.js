import { PinIcon } from '@solar-icons/react-native/bold/pin';
import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { memo } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, qualityColors, spacing } from 'assets/theme';
import { getWaitingSlotCount, SLOTS_PER_VAULT } from 'domain/vault';
import { useIsOnline } from 'stores/network';
import { Button } from 'ui/components/Button';
import { CardRow } from 'ui/components/CardRow';
import { SkeletonRow } from 'ui/components/SkeletonRows';
import { useFormat } from 'ui/hooks/useFormat';
import { useSpecTitle } from 'ui/hooks/useSpecTitle';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { CharacterIcon } from 'ui/widgets/CharacterIcon';
import { getClassColor, getClassGlyph } from 'ui/widgets/classAppearance';
import { GameIcon } from 'ui/widgets/GameIcon';
import { VaultGrid } from 'ui/widgets/VaultGrid';

/** Below this width in dp, the slot count goes under the grid to leave room for the realm. */
const WIDE_SCREEN_WIDTH = 390;

/** One character of the roster: loading, unavailable or loaded. It re-renders only when its own props change. */
export const CharacterRow = memo(function CharacterRow(props) {
    const { character, isRosterLoading, isFirst, isLast } = props;
    if (isRosterLoading && character.pending && character.status === 'listed') {
        return <LoadingCharacterRow isFirst={isFirst} isLast={isLast} />;
    }
    return character.status === 'unavailable' ? <UnavailableRow {...props} /> : <LoadedRow {...props} />;
});

/** The skeleton of a row. It accepts the props of CardRow. */
export function LoadingCharacterRow(rowProps) {
    return (
        <SkeletonRow style={styles.loadingRow} {...rowProps}>
            <VaultGrid vault={null} />
        </SkeletonRow>
    );
}

function UnavailableRow({ character, onOpen, onHide, isFirst, isLast }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    return (
        <CardRow
            isFirst={isFirst}
            isLast={isLast}
            label={`${character.name}, ${t('home.row.unavailable')}`}
            onPress={() => onOpen(character)}
            style={styles.row}
            trailing={
                <Button
                    variant='text'
                    label={t('home.actions.hide')}
                    accessibilityLabel={t('home.actions.hideNamed', { name: character.name })}
                    disabled={!isOnline}
                    onPress={() => onHide(character)}
                />
            }
        >
            <GameIcon glyph={getClassGlyph(character.classId)} color={colors.textSecondary} style={styles.dimmed} />
            <View style={styles.details}>
                <Text variant='heading' color={colors.textSecondary} numberOfLines={1}>
                    {character.name}
                </Text>
                <Text variant='caption' color={colors.textSecondary}>
                    {t('home.row.unavailable')}
                </Text>
            </View>
        </CardRow>
    );
}

function LoadedRow({ character, maxLevel, onOpen, onShowActions, isFirst, isLast }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const formatSpecTitle = useSpecTitle();
    const { name, classId, realmName, rulesetName, pinned, vault } = character;
    const description = [formatSpecTitle(character), toUnbreakable(realmName || rulesetName)]
        .filter(Boolean)
        .join(' · ');
    const showsLevel = character.line === 'forever' || character.level < maxLevel;
    const levelText = showsLevel && t('home.row.level', { level: character.level });
    const note = getNote(character, t);
    const stats = [
        { key: 'itemLevel', value: character.itemLevel, color: colors.text },
        { key: 'score', value: character.mplusScore, color: qualityColors.EPIC }
    ].filter((stat) => stat.value > 0);

    const labelParts = [
        name,
        pinned && t('home.row.pinned'),
        description,
        levelText,
        ...stats.map(({ key, value }) => t(`home.row.${key}Label`, { value: formatNumber(value) })),
        vault && t('vault.slotsUnlockedLabel', { unlocked: vault.slotsUnlocked, total: SLOTS_PER_VAULT }),
        note
    ];

    return (
        <CardRow
            isFirst={isFirst}
            isLast={isLast}
            label={labelParts.filter(Boolean).join(', ')}
            onPress={() => onOpen(character)}
            onLongPress={() => onShowActions(character)}
            style={styles.row}
        >
            <CharacterIcon character={character} />
            <View style={styles.details}>
                <View style={styles.nameLine}>
                    <Text variant='heading' color={getClassColor(classId)} numberOfLines={1} style={styles.name}>
                        {name}
                    </Text>
                    {pinned && <Icon icon={PinIcon} size={13} color={colors.textSecondary} />}
                </View>
                <Text variant='caption' color={colors.textSecondary} numberOfLines={2}>
                    {description}
                </Text>
                <View style={styles.stats}>
                    {showsLevel && (
                        <Text variant='caption' color={colors.textSecondary}>
                            {levelText}
                        </Text>
                    )}
                    {stats.map(({ key, value, color }) => (
                        <Text key={key} variant='caption' color={colors.textSecondary}>
                            <Trans
                                i18nKey={`home.row.${key}`}
                                values={{ value: formatNumber(value) }}
                                components={{ value: <Text weight='semibold' color={color} /> }}
                            />
                        </Text>
                    ))}
                </View>
                {Boolean(note) && (
                    <Text variant='caption' weight='medium' color={colors.warning}>
                        {note}
                    </Text>
                )}
            </View>
            {vault ? (
                <VaultSummary vault={vault} />
            ) : (
                <Icon icon={AltArrowRightIcon} size={18} color={colors.textSecondary} />
            )}
        </CardRow>
    );
}

function VaultSummary({ vault }) {
    const isWide = useWindowDimensions().width >= WIDE_SCREEN_WIDTH;
    return (
        <View style={isWide ? styles.wideVault : styles.narrowVault}>
            <Text variant='caption' weight='semibold' color={colors.textSecondary}>
                <Text variant={isWide ? 'heading' : 'caption'} weight='semibold' color={colors.text}>
                    {vault.slotsUnlocked}
                </Text>
                /{SLOTS_PER_VAULT}
            </Text>
            <VaultGrid vault={vault} />
        </View>
    );
}

/** A line that is too long wraps before the realm's name, not inside it. */
function toUnbreakable(text) {
    return text.replaceAll(' ', '\u00A0');
}

function getNote({ failed, pending, vault }, t) {
    const waitingSlotCount = vault ? getWaitingSlotCount(vault) : 0;
    if (waitingSlotCount > 0) {
        return t('vault.slotsLastWeek', { count: waitingSlotCount });
    }
    return failed && !pending ? t('home.row.failed') : null;
}

const styles = StyleSheet.create({
    row: { paddingVertical: 11, gap: 10 },
    loadingRow: { minHeight: 78, gap: 10 },
    details: { flex: 1 },
    nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    name: { flexShrink: 1 },
    stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    wideVault: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    narrowVault: { flexDirection: 'column-reverse', alignItems: 'center', gap: 2, marginBottom: -2 },
    dimmed: { opacity: 0.6 }
});
