import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from 'assets/theme';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { getClassColor } from 'ui/widgets/classAppearance';
import { TalentIcon } from 'ui/widgets/talents/TalentIcon';
import { TalentText } from 'ui/widgets/talents/TalentText';
import { PickerCard } from './PickerCard';

const PREVIEW_NODE_COUNT = 7;

/**
 * The hero trees of a spec, each introduced by the talent that it grants.
 * @param {object} props
 * @param {import('domain/talents/build').SpecTalents} props.talents
 * @param {number | null} [props.selectedId]
 * @param {(heroTreeId: number) => void} props.onSelect
 */
export function HeroTreeCards({ talents, selectedId, onSelect }) {
    const color = getClassColor(talents.classId);
    return (
        <View role='radiogroup' style={styles.list}>
            {talents.heroTrees.map((tree) => {
                const [rootTalent, ...otherTalents] = tree.nodes.map((node) => node.talents[0]);
                return (
                    <PickerCard
                        key={tree.id}
                        label={tree.name}
                        color={color}
                        isSelected={tree.id === selectedId}
                        onPress={() => onSelect(tree.id)}
                        style={styles.card}
                    >
                        <View style={styles.header}>
                            <TalentIcon talent={rootTalent} color={color} size={60} style={styles.roundIcon} />
                            <View style={styles.names}>
                                <Text variant='heading'>{tree.name}</Text>
                                <Text variant='caption' color={color}>
                                    {rootTalent.name}
                                </Text>
                            </View>
                            <Icon icon={AltArrowRightIcon} size={20} color={colors.textSecondary} />
                        </View>
                        <TalentText talent={rootTalent} rank={1} variant='caption' numberOfLines={4} />
                        <View style={styles.preview}>
                            {otherTalents.slice(0, PREVIEW_NODE_COUNT).map((talent) => (
                                <TalentIcon
                                    key={talent.id}
                                    talent={talent}
                                    color={color}
                                    size={30}
                                    style={styles.roundIcon}
                                />
                            ))}
                        </View>
                    </PickerCard>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
    card: { gap: spacing.md, padding: spacing.card },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
    names: { flex: 1 },
    preview: { flexDirection: 'row', gap: spacing.sm },
    roundIcon: { borderRadius: radii.pill }
});
