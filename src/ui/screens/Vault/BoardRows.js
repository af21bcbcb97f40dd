import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from 'assets/theme';
import { countUnlockedSlots, SLOTS_PER_ROW, VAULT_ROW_NAMES } from 'domain/vault';
import { CardRow } from 'ui/components/CardRow';
import { SectionTitle } from 'ui/components/SectionTitle';
import { Skeleton } from 'ui/components/Skeleton';
import { Text } from 'ui/primitives/Text';
import { getClassColor } from 'ui/widgets/classAppearance';
import { UnlockGlow } from 'ui/widgets/UnlockGlow';
import { sectionStyles } from './styles';

const CELL_RADIUS = radii.sm - 2;
const MAX_CELL_FONT_SCALE = 1.15;
const MAX_SKELETON_ROW_COUNT = 4;
const LOCKED_SLOTS = Array.from({ length: SLOTS_PER_ROW }, () => ({ isUnlocked: false }));

/** The board's title and its first row, which names the columns. */
export function BoardHeader() {
    const { t } = useTranslation();
    return (
        <View style={sectionStyles.section}>
            <SectionTitle title={t('vault.board.title')} />
            <View aria-hidden>
                <CardRow isFirst style={[styles.line, styles.header]}>
                    <View style={styles.name} />
                    {VAULT_ROW_NAMES.map((rowName) => (
                        <View key={rowName} style={styles.group}>
                            <Text variant='micro' color={colors[rowName]} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
                                {t(`vault.rows.${rowName}`)}
                            </Text>
                        </View>
                    ))}
                </CardRow>
            </View>
        </View>
    );
}

/**
 * The board's last rows, for characters that are still loading.
 *
 * @param {{count: number}} props At most MAX_SKELETON_ROW_COUNT are shown.
 */
export function BoardSkeletonRows({ count }) {
    const rowCount = Math.min(count, MAX_SKELETON_ROW_COUNT);
    return Array.from({ length: rowCount }, (_, index) => (
        <CardRow key={index} isLast={index === rowCount - 1} style={styles.line}>
            <View style={styles.name}>
                <Skeleton width='80%' />
            </View>
            {VAULT_ROW_NAMES.map((rowName) => (
                <SlotCells key={rowName} slots={LOCKED_SLOTS} color={colors[rowName]} />
            ))}
        </CardRow>
    ));
}

/**
 * One character's nine slots.
 *
 * @param {object} props
 * @param {import('api/characters').Character} props.character
 * @param {boolean} props.showsRealm
 * @param {boolean} props.isLast
 * @param {(character: import('api/characters').Character) => void} props.onOpen
 */
export const BoardRow = memo(function BoardRow({ character, showsRealm, isLast, onOpen }) {
    const { t } = useTranslation();
    const { rows } = character.vault;
    const describeRow = (rowName) =>
        t('vault.board.rowLabel', {
            row: t(`vault.rows.${rowName}`),
            unlocked: countUnlockedSlots(rows[rowName]),
            total: SLOTS_PER_ROW
        });
    const label = [character.name, character.realmName, ...VAULT_ROW_NAMES.map(describeRow)].join(', ');

    return (
        <CardRow label={label} isLast={isLast} onPress={() => onOpen(character)} style={styles.line}>
            <View style={styles.name}>
                <Text
                    weight='semibold'
                    color={getClassColor(character.classId)}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    minimumFontScale={0.75}
                    style={styles.nameText}
                >
                    {character.name}
                </Text>
                {showsRealm && (
                    <Text variant='micro' color={colors.textSecondary} numberOfLines={1}>
                        {character.realmName}
                    </Text>
                )}
            </View>
            {VAULT_ROW_NAMES.map((rowName) => (
                <SlotCells key={rowName} slots={rows[rowName].slots} color={colors[rowName]} />
            ))}
        </CardRow>
    );
});

function SlotCells({ slots, color }) {
    const { t } = useTranslation();
    const formatSlot = ({ level, difficulty }) =>
        level ?? (difficulty ? t(`vault.difficultyInitials.${difficulty}`) : '?');
    return (
        <View style={styles.group}>
            {slots.map((slot, index) => (
                <View key={index} style={[styles.cell, slot.isUnlocked && { backgroundColor: color }]}>
                    <UnlockGlow isUnlocked={slot.isUnlocked} color={color} radius={CELL_RADIUS} />
                    {slot.isUnlocked && (
                        <Text
                            variant='micro'
                            weight='bold'
                            color={colors.textOnAccent}
                            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                        >
                            {formatSlot(slot)}
                        </Text>
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { minHeight: sizes.touchTarget + 2, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 0 },
    header: { minHeight: 0, paddingTop: spacing.md, paddingBottom: spacing.sm },
    name: { flex: 1.2, marginRight: -spacing.xs },
    nameText: { fontSize: 14 },
    group: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 2 },
    cell: {
        flex: 1,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CELL_RADIUS,
        backgroundColor: colors.fillStrong
    }
});
