import { StyleSheet, View } from 'react-native';
import { radii, spacing } from 'assets/theme';
import { Skeleton } from 'ui/components/Skeleton';
import { Text } from 'ui/primitives/Text';
import { getClassColor, getClassGlyph } from 'ui/widgets/classAppearance';
import { GameIcon } from 'ui/widgets/GameIcon';
import { PickerCard } from './PickerCard';

const TILE_HEIGHT = 94;
const SKELETON_TILE_COUNT = 12;

/**
 * The classes as tiles, three to a row.
 * @param {{classes: object[], selectedId?: number, onSelect: (playableClass: object) => void}} props
 */
export function ClassGrid({ classes, selectedId, onSelect }) {
    return (
        <View role='radiogroup' style={styles.grid}>
            {classes.map((playableClass) => {
                const { id, name } = playableClass;
                const color = getClassColor(id);
                return (
                    <View key={id} style={styles.cell}>
                        <PickerCard
                            label={name}
                            color={color}
                            isSelected={id === selectedId}
                            onPress={() => onSelect(playableClass)}
                            style={styles.tile}
                        >
                            <GameIcon kind='class' id={id} glyph={getClassGlyph(id)} color={color} size={48} />
                            <Text variant='caption' weight='semibold' color={color} align='center' numberOfLines={2}>
                                {name}
                            </Text>
                        </PickerCard>
                    </View>
                );
            })}
        </View>
    );
}

/** The shape of ClassGrid while the classes load. */
export function ClassGridSkeleton() {
    return (
        <View style={styles.grid}>
            {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
                <View key={index} style={styles.cell}>
                    <Skeleton height={TILE_HEIGHT} radius={radii.lg} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '33.33%', padding: spacing.xs },
    tile: {
        flexGrow: 1,
        minHeight: TILE_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        padding: spacing.xs
    }
});
