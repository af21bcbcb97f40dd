import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from 'assets/theme';
import { listCoins } from 'domain/money';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';

/**
 * A price as gold, silver and copper coins. Screen readers hear "38 gold 50 silver".
 *
 * @param {{copper: number, variant?: string, color?: string, style?: object}} props `variant` is that of Text.
 */
export function MoneyAmount({ copper, variant = 'body', color, style }) {
    const { formatNumber } = useFormat();
    const formatMoney = useMoneyText();
    return (
        <View accessible role='img' aria-label={formatMoney(copper)} style={[styles.amount, style]}>
            {listCoins(copper).map(({ unit, amount }) => (
                <View key={unit} style={styles.part}>
                    <Text variant={variant} weight='semibold' color={color}>
                        {formatNumber(amount)}
                    </Text>
                    <View style={[styles.coin, { backgroundColor: colors[unit] }]} />
                </View>
            ))}
        </View>
    );
}

/**
 * Returns the function that writes a price in words, for labels and sentences.
 *
 * @returns {(copper: number) => string}
 */
export function useMoneyText() {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    return (copper) =>
        listCoins(copper)
            .map(({ unit, amount }) => t(`common.money.${unit}`, { amount: formatNumber(amount) }))
            .join(' ');
}

const styles = StyleSheet.create({
    amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1 },
    part: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    coin: { width: 9, height: 9, borderRadius: radii.pill }
});
