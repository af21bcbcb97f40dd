import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Banner } from 'ui/components/Banner';
import { Card } from 'ui/components/Card';
import { useFormat } from 'ui/hooks/useFormat';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';

/**
 * The progress of the server's load of a market, or its failure. It renders nothing for a market that is ready.
 *
 * @param {{status?: import('api/auctions').MarketStatus, style?: object}} props
 */
export function MarketStatusNotice({ status, style }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();

    if (status?.prices === 'failed' || status?.catalog === 'failed') {
        const failedPart = status.prices === 'failed' ? 'prices' : 'catalog';
        return <Banner message={t(`auctions.status.${failedPart}.failed`)} style={style} />;
    }
    if (status?.prices !== 'loading' && status?.catalog !== 'loading') {
        return null;
    }
    return (
        <View aria-live='polite' style={style}>
            <Card style={styles.card}>
                <LoadStep isDone={status.prices === 'ready'} title={t(`auctions.status.prices.${status.prices}`)} />
                <LoadStep
                    isDone={status.catalog === 'ready'}
                    title={t(`auctions.status.catalog.${status.catalog}`)}
                    caption={t('auctions.status.catalog.progress', { quantity: formatNumber(status.catalogItemCount) })}
                />
            </Card>
        </View>
    );
}

function LoadStep({ isDone, title, caption }) {
    return (
        <View style={styles.step}>
            {isDone ? (
                <Icon icon={CheckCircleIcon} size={20} color={colors.positive} />
            ) : (
                <ActivityIndicator aria-hidden color={colors.accent} />
            )}
            <View style={styles.stepText}>
                <Text weight='medium' color={isDone ? colors.textSecondary : colors.text}>
                    {title}
                </Text>
                {!isDone && Boolean(caption) && (
                    <Text variant='caption' color={colors.textSecondary}>
                        {caption}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    stepText: { flex: 1 }
});
