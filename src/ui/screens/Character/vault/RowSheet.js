import { CheckCircleIcon } from '@solar-icons/react-native/linear/check-circle';
import { DoubleAltArrowUpIcon } from '@solar-icons/react-native/linear/double-alt-arrow-up';
import { EyeClosedIcon } from '@solar-icons/react-native/linear/eye-closed';
import { LockKeyholeMinimalisticUnlockedIcon } from '@solar-icons/react-native/linear/lock-keyhole-minimalistic-unlocked';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, withAlpha } from 'assets/theme';
import { countUnlockedSlots, isRowEditable } from 'domain/vault';
import { BottomSheet } from 'ui/components/BottomSheet';
import { SectionTitle } from 'ui/components/SectionTitle';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { formatGrade, formatRowCount } from 'ui/widgets/vaultText';
import { ActivityList } from './ActivityList';
import { AvailableBosses } from './AvailableBosses';
import { useRowAccuracy } from './useRowAccuracy';

/**
 * What would unlock or raise a row's slots, what it counted, and how sure that is.
 *
 * @param {object} props
 * @param {import('domain/vault').VaultStatus} props.vault
 * @param {import('domain/vault').VaultRowName} props.rowName
 * @param {ReturnType<typeof import('api/vault').useVaultContent>} props.contentQuery
 * @param {() => void} props.onClose
 */
export function RowSheet({ vault, rowName, contentQuery, onClose }) {
    const { t } = useTranslation();
    const accuracy = useRowAccuracy(vault, rowName);
    const row = vault.rows[rowName];
    const title = `${t(`vault.rows.${rowName}`)} · ${formatRowCount(t, rowName, row)}`;

    return (
        <BottomSheet visible title={title} onClose={onClose}>
            <NextSteps row={row} rowName={rowName} />
            {row.count > 0 && <ActivityList row={row} color={colors[rowName]} content={contentQuery.data} />}
            {rowName === 'raid' && <AvailableBosses row={row} contentQuery={contentQuery} />}
            <SectionTitle title={t('vault.sheet.accuracy')} />
            <Note icon={accuracy.icon} color={accuracy.color} title={accuracy.label} text={accuracy.explanation} />
            {rowName !== 'raid' && (
                <Note
                    icon={EyeClosedIcon}
                    color={colors.textSecondary}
                    title={t('vault.sheet.notCounted')}
                    text={[t(`vault.notCounted.${rowName}`), isRowEditable(row) && t('vault.notCounted.editAdvice')]
                        .filter(Boolean)
                        .join(' ')}
                />
            )}
        </BottomSheet>
    );
}

function listSteps(t, row, rowName) {
    const steps = [];
    if (row.remainingCount > 0) {
        const values = { count: row.remainingCount, number: countUnlockedSlots(row) + 1 };
        steps.push({ icon: LockKeyholeMinimalisticUnlockedIcon, text: t(`vault.unlockSteps.${rowName}`, values) });
    }
    row.slots.forEach(({ upgrade }, index) => {
        if (upgrade) {
            const values = { ...upgrade, grade: formatGrade(t, upgrade), number: index + 1 };
            steps.push({ icon: DoubleAltArrowUpIcon, text: t(`vault.upgradeSteps.${rowName}`, values) });
        }
    });
    return steps.length > 0 ? steps : [{ icon: CheckCircleIcon, text: t('vault.sheet.complete') }];
}

function NextSteps({ row, rowName }) {
    const { t } = useTranslation();
    const color = colors[rowName];
    return (
        <View style={[styles.steps, { backgroundColor: withAlpha(color, 0.12), borderColor: withAlpha(color, 0.35) }]}>
            {listSteps(t, row, rowName).map(({ icon, text }) => (
                <View key={text} style={styles.line}>
                    <Icon icon={icon} size={20} color={color} />
                    <Text weight='medium' style={styles.fill}>
                        {text}
                    </Text>
                </View>
            ))}
        </View>
    );
}

function Note({ icon, color, title, text }) {
    return (
        <View style={styles.line}>
            <Icon icon={icon} size={20} color={color} />
            <View style={styles.fill}>
                <Text weight='medium'>{title}</Text>
                <Text variant='caption' color={colors.textSecondary}>
                    {text}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    steps: { gap: spacing.md, padding: spacing.card, borderWidth: 1, borderRadius: radii.lg },
    line: { flexDirection: 'row', gap: spacing.md },
    fill: { flex: 1 }
});
