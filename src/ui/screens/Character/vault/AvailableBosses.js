import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from 'assets/theme';
import { listAvailableRaids } from 'domain/vaultActivities';
import { SectionTitle } from 'ui/components/SectionTitle';
import { Skeleton } from 'ui/components/Skeleton';
import { Text } from 'ui/primitives/Text';
import { QueryView } from 'ui/widgets/QueryView';

/**
 * The season's bosses that the raid row has not counted this week.
 *
 * @param {object} props
 * @param {import('domain/vault').VaultRow} props.row
 * @param {ReturnType<typeof import('api/vault').useVaultContent>} props.contentQuery
 */
export function AvailableBosses({ row, contentQuery }) {
    const { t } = useTranslation();
    // The server lists no raids in a season that its data does not cover.
    if (contentQuery.data?.raids.length === 0) {
        return null;
    }
    return (
        <>
            <SectionTitle title={t('vault.sheet.available')} />
            <QueryView compact query={contentQuery} showBanner={false} skeleton={<Skeleton height={56} />}>
                {(content) => <RaidList raids={listAvailableRaids(row, content)} />}
            </QueryView>
        </>
    );
}

function RaidList({ raids }) {
    const { t } = useTranslation();
    if (raids.length === 0) {
        return <Text color={colors.textSecondary}>{t('vault.sheet.allKilled')}</Text>;
    }
    return raids.map((raid) => (
        <View key={raid.id} style={styles.raid}>
            <Text variant='caption' weight='semibold' color={colors.raid}>
                {raid.name}
            </Text>
            <View style={styles.bosses}>
                {raid.bosses.map((boss) => (
                    <View key={boss.id} style={styles.boss}>
                        <Text variant='caption'>{boss.name}</Text>
                    </View>
                ))}
            </View>
        </View>
    ));
}

const styles = StyleSheet.create({
    raid: { gap: 6 },
    bosses: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    boss: {
        maxWidth: '100%',
        paddingHorizontal: spacing.md,
        paddingVertical: 6,
        borderRadius: radii.sm,
        backgroundColor: colors.fill
    }
});
