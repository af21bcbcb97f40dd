import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from 'assets/theme';
import { countUnlockedSlots, SLOTS_PER_ROW, VAULT_ROW_NAMES } from 'domain/vault';
import { Card } from 'ui/components/Card';
import { SectionTitle } from 'ui/components/SectionTitle';
import { Skeleton } from 'ui/components/Skeleton';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';
import { getClassColor } from 'ui/widgets/classAppearance';
import { UnlockGlow } from 'ui/widgets/UnlockGlow';
import { sectionStyles } from './styles';

const CELL_RADIUS = radii.sm - 2;
const MAX_CELL_FONT_SCALE = 1.15;
const LOCKED_SLOTS = Array.from({ length: SLOTS_PER_ROW }, () => ({ isUnlocked: false }));

/**
 * One line of nine slots for each character, then a skeleton line for each one that is still loading.
 *
 * @param {object} props
 * @param {import('api/characters').Character[]} props.characters
 * @param {number} props.loadingCount
 * @param {(character: import('api/characters').Character) => void} [props.onOpenCharacter]
 */
export function VaultBoard({ characters, loadingCount, onOpenCharacter }) {
    const { t } = useTranslation();
    const hasNamesake = (character) =>
        characters.some(({ id, name }) => name === character.name && id !== character.id);

    return (
        <View style={sectionStyles.section}>
            <SectionTitle title={t('vault.board.title')} />
            <Card padded={false} style={styles.card}>
                <View aria-hidden style={styles.header}>
                    <View style={styles.name} />
                    {VAULT_ROW_NAMES.map((rowName) => (
                        <View key={rowName} style={styles.group}>
                            <Text variant='micro' color={colors[rowName]} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
                                {t(`vault.rows.${rowName}`)}
                            </Text>
                        </View>
                    ))}
                </View>
                {characters.map((character) => (
                    <CharacterLine
                        key={character.id}
                        character={character}
                        showsRealm={hasNamesake(character)}
                        onPress={() => onOpenCharacter(character)}
                    />
                ))}
                {Array.from({ length: loadingCount }, (_, index) => (
                    <View key={index} style={styles.line}>
                        <View style={styles.name}>
                            <Skeleton width='80%' />
                        </View>
                        {VAULT_ROW_NAMES.map((rowName) => (
                            <SlotCells key={rowName} slots={LOCKED_SLOTS} color={colors[rowName]} />
                        ))}
                    </View>
                ))}
            </Card>
            {characters.length > 0 && (
                <Text variant='caption' color={colors.textSecondary}>
                    {t('vault.board.legend')}
                </Text>
            )}
        </View>
    );
}

function CharacterLine({ character, showsRealm, onPress }) {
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
        <Touchable label={label} onPress={onPress} style={styles.line}>
            <View style={styles.name}>
                <Text
                    weight='semibold'
                    color={getClassColor(character.classId)}
                    numberOfLines={1}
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
        </Touchable>
    );
}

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
    card: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
    header: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
    line: {
        minHeight: sizes.touchTarget + 2,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        borderTopWidth: 1,
        borderColor: colors.border
    },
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
