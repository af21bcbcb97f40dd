import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, withAlpha } from 'assets/theme';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';
import { TalentIcon } from './TalentIcon';
import { formatTalentFacts, TalentText } from './TalentText';

const MARKER_SIZE = 24;

/**
 * One option of a choice node.
 * @param {{talent: import('domain/talents/rules').Talent, isSelected: boolean, onPress?: () => void}} props
 */
export function ChoiceOption({ talent, isSelected, iconKind, onPress }) {
    const facts = formatTalentFacts(talent);
    return (
        <Touchable
            role='radio'
            label={talent.name}
            accessibilityHint={talent.descriptions[0]}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.option, isSelected && styles.selectedOption]}
        >
            <View style={styles.header}>
                <TalentIcon talent={talent} kind={iconKind} size={40} />
                <View style={styles.titles}>
                    <Text variant='heading'>{talent.name}</Text>
                    {facts !== '' && (
                        <Text variant='caption' color={colors.textSecondary}>
                            {facts}
                        </Text>
                    )}
                </View>
                {isSelected ? (
                    <Icon icon={CheckCircleIcon} size={MARKER_SIZE} color={colors.gold} />
                ) : (
                    <View style={styles.emptyMarker} />
                )}
            </View>
            <TalentText talent={talent} rank={1} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    option: {
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.lg,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.fill
    },
    selectedOption: { borderColor: colors.gold, backgroundColor: withAlpha(colors.gold, 0.08) },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
    emptyMarker: {
        width: MARKER_SIZE - 4,
        height: MARKER_SIZE - 4,
        margin: 2,
        borderRadius: radii.pill,
        borderWidth: 1.5,
        borderColor: colors.outline
    }
});
