import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { useIsOnline } from 'stores/network';
import { openSignIn } from 'stores/session';
import { Button } from 'ui/components/Button';
import { Card } from 'ui/components/Card';
import { Text } from 'ui/primitives/Text';
import { GameIcon } from 'ui/widgets/GameIcon';

const STATUS_COLORS = { guest: colors.textSecondary, expired: colors.warning, signedIn: colors.positive };

function getStatus(session) {
    if (!session) {
        return 'guest';
    }
    return session.isExpired ? 'expired' : 'signedIn';
}

/**
 * Who is signed in, with a sign-in button for a guest or an expired session.
 *
 * @param {{session: import('stores/session').Session | null}} props
 */
export function AccountCard({ session }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const status = getStatus(session);
    return (
        <Card style={styles.card}>
            <View style={styles.identity}>
                <GameIcon glyph='visored-helm' color={session ? colors.accentPink : colors.violet} size={52} />
                <View style={styles.names}>
                    <Text variant='heading' numberOfLines={1}>
                        {session?.battletag ?? t('settings.account.guestName')}
                    </Text>
                    <Text variant='caption' color={STATUS_COLORS[status]}>
                        {t(`settings.account.status.${status}`)}
                    </Text>
                </View>
            </View>
            {status !== 'signedIn' && <Button label={t('common.signIn')} onPress={openSignIn} disabled={!isOnline} />}
            {status !== 'signedIn' && !isOnline && (
                <Text variant='caption' color={colors.warning} align='center'>
                    {t('common.signInOffline')}
                </Text>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    names: { flex: 1 }
});
