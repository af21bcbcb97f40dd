import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { MINUTE_MS } from 'domain/time';
import { WEEK_MS } from 'domain/week';
import { Card } from 'ui/components/Card';
import { Countdown } from 'ui/components/Countdown';
import { ProgressBar } from 'ui/components/ProgressBar';
import { useFormat } from 'ui/hooks/useFormat';
import { useNow } from 'ui/hooks/useNow';
import { Glyph } from 'ui/primitives/Glyph';
import { Text } from 'ui/primitives/Text';

/** The countdown, above a bar that shows how much of the week has passed. */
export function CountdownCard({ weekStart, nextReset }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormat();
    const now = useNow(MINUTE_MS);
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <View>
                    <Text variant='caption' color={colors.textSecondary}>
                        {t('home.reset.title')}
                    </Text>
                    <Countdown until={nextReset} variant='display' />
                </View>
                <Glyph name='sands-of-time' size={48} color={colors.accentPink} />
            </View>
            <ProgressBar progress={(now - weekStart) / WEEK_MS} label={t('reset.weekProgress')} />
            <View style={styles.row}>
                {[weekStart, nextReset].map((time) => (
                    <Text key={time} variant='caption' color={colors.textSecondary}>
                        {formatDateTime(time)}
                    </Text>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
});
