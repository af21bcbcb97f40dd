import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { getClassColor } from 'ui/widgets/classAppearance';
import { SpecIcon } from 'ui/widgets/SpecIcon';
import { PickerCard } from './PickerCard';

/**
 * The specializations of a class.
 * @param {{playableClass: object, selectedId?: number, onSelect: (spec: object) => void}} props
 */
export function SpecCards({ playableClass, selectedId, onSelect }) {
    const color = getClassColor(playableClass.id);
    return (
        <View role='radiogroup' style={styles.list}>
            {playableClass.specs.map((spec) => (
                <PickerCard
                    key={spec.id}
                    label={spec.name}
                    color={color}
                    isSelected={spec.id === selectedId}
                    onPress={() => onSelect(spec)}
                    style={styles.card}
                >
                    <SpecIcon classId={playableClass.id} specId={spec.id} size={60} />
                    <View style={styles.names}>
                        <Text variant='heading'>{spec.name}</Text>
                        <Text variant='caption' color={color}>
                            {playableClass.name}
                        </Text>
                    </View>
                    <Icon icon={AltArrowRightIcon} size={20} color={colors.textSecondary} />
                </PickerCard>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.card, padding: spacing.card },
    names: { flex: 1 }
});
