import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAffixes, useWeek } from 'api/gamedata';
import { colors, radii, sizes, spacing } from 'assets/theme';
import { Chip } from 'ui/components/Chip';
import { Skeleton } from 'ui/components/Skeleton';
import { Text } from 'ui/primitives/Text';
import { AffixIcon } from 'ui/widgets/AffixIcon';

const SKELETON_WIDTHS = [110, 100, 96];

/** This week's affixes as chips. When there are none to show it is left out, and Weekly Reset gives the reason. */
export function AffixStrip({ onPress }) {
    const { t } = useTranslation();
    const { weekStart } = useWeek();
    const { data, isLoading } = useAffixes();

    if (!isLoading && !data?.affixes.length) {
        return null;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.content}
        >
            {isLoading &&
                SKELETON_WIDTHS.map((width) => <Skeleton key={width} width={width} height={32} radius={radii.pill} />)}
            {data?.weekStart < weekStart && (
                <Text variant='caption' weight='medium' color={colors.warning}>
                    {t('home.oldAffixes')}
                </Text>
            )}
            {data?.affixes.map((affix) => (
                <Chip
                    key={affix.id}
                    label={affix.name}
                    leading={<AffixIcon affixId={affix.id} size={20} />}
                    onPress={onPress}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { marginHorizontal: -spacing.screen },
    content: { minHeight: sizes.touchTarget, alignItems: 'center', gap: 6, paddingHorizontal: spacing.screen }
});
