import { BellIcon as BoldBellIcon } from '@solar-icons/react-native/bold/bell';
import { BellIcon } from '@solar-icons/react-native/linear/bell';
import { BellOffIcon } from '@solar-icons/react-native/linear/bell-off';
import { BellRingIcon } from '@solar-icons/react-native/linear/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { getTargetDistance, isTargetReached } from 'domain/alerts';
import { COPPER_PER_GOLD } from 'domain/money';
import { Badge } from 'ui/components/Badge';
import { Button } from 'ui/components/Button';
import { CardRow } from 'ui/components/CardRow';
import { useFormat } from 'ui/hooks/useFormat';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { MoneyAmount } from 'ui/widgets/MoneyAmount';

const STATE_APPEARANCES = {
    active: { icon: BoldBellIcon, color: colors.accentPink },
    triggered: { icon: BellRingIcon, color: colors.warning },
    disabled: { icon: BellOffIcon, color: colors.textSecondary }
};

/**
 * One alert. A press opens it for editing, and one that is not active has a button that activates it.
 *
 * @param {object} props Also accepts `isFirst` and `isLast`.
 * @param {import('domain/alerts').PriceAlert} props.alert
 * @param {number} [props.priceCopper]
 * @param {boolean} props.isEditable
 * @param {boolean} props.isActivating
 * @param {() => void} props.onEdit
 * @param {() => void} props.onActivate
 */
export function AlertRow({ alert, priceCopper, isEditable, isActivating, onEdit, onActivate, ...position }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const detail = useAlertDetail(alert, priceCopper);
    const { icon, color } = STATE_APPEARANCES[alert.state];
    const isActive = alert.state === 'active';
    const stateName = t(`market.alerts.states.${alert.state}`);
    const description = t(`market.alerts.description.${alert.direction}`, { amount: formatNumber(alert.targetGold) });
    const activateLabel = isActive ? null : t(`market.alerts.activate.${alert.state}`);

    return (
        <CardRow
            label={[description, stateName, detail].filter(Boolean).join(', ')}
            onPress={isEditable ? onEdit : undefined}
            trailing={
                activateLabel && (
                    <Button
                        variant='text'
                        label={activateLabel}
                        accessibilityLabel={`${activateLabel}, ${description}`}
                        disabled={!isEditable}
                        loading={isActivating}
                        onPress={onActivate}
                        style={styles.activateButton}
                    />
                )
            }
            {...position}
        >
            <Icon icon={icon} color={color} />
            <View style={styles.titles}>
                <AlertTitle alert={alert} />
                <Text variant='caption' color={colors.textSecondary}>
                    {!isActive && <Text color={color}>{stateName}</Text>}
                    {!isActive && detail && ' · '}
                    {detail}
                </Text>
            </View>
            {isActive && <Badge label={stateName} color={colors.positive} />}
        </CardRow>
    );
}

/**
 * Replaces the list while there is no alert.
 *
 * @param {{title: string, message: string}} props
 */
export function EmptyAlertRow({ title, message }) {
    return (
        <CardRow isFirst isLast>
            <Icon icon={BellIcon} color={colors.accentPink} />
            <View style={styles.titles}>
                <Text weight='medium'>{title}</Text>
                <Text variant='caption' color={colors.textSecondary}>
                    {message}
                </Text>
            </View>
        </CardRow>
    );
}

/** English puts the direction before the amount and Korean after it. */
function AlertTitle({ alert: { direction, targetGold } }) {
    const { t, i18n } = useTranslation();
    const directionName = <Text>{t(`market.alerts.directions.${direction}`)}</Text>;
    const isAmountFirst = i18n.language === 'ko';
    return (
        <View style={styles.title}>
            {!isAmountFirst && directionName}
            <MoneyAmount copper={targetGold * COPPER_PER_GOLD} />
            {isAmountFirst && directionName}
        </View>
    );
}

function useAlertDetail(alert, priceCopper) {
    const { t } = useTranslation();
    const { formatPercent, formatRecentTime } = useFormat();
    if (alert.state === 'triggered') {
        return formatRecentTime(alert.lastFiredAt);
    }
    if (alert.state === 'disabled' || priceCopper === undefined) {
        return null;
    }
    const distance = getTargetDistance(alert, priceCopper);
    return isTargetReached(alert, priceCopper)
        ? t('market.alerts.waiting')
        : t('market.alerts.distance', { percent: formatPercent(distance, distance < 1 ? 1 : 0) });
}

const styles = StyleSheet.create({
    titles: { flex: 1 },
    title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
    activateButton: { paddingHorizontal: 6 }
});
