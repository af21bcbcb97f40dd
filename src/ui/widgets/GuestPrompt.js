import { useTranslation } from 'react-i18next';
import { colors } from 'assets/theme';
import { useIsOnline } from 'stores/network';
import { openSignIn } from 'stores/session';
import { EmptyState } from 'ui/components/EmptyState';
import { Text } from 'ui/primitives/Text';

/**
 * Asks for a sign-in in place of a feature that needs an account. The button is disabled while offline.
 *
 * @param {{glyph?: string, title: string, message: string, compact?: boolean}} props
 */
export function GuestPrompt({ glyph = 'locked-chest', ...emptyStateProps }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    return (
        <EmptyState
            glyph={glyph}
            actionLabel={t('common.signIn')}
            onAction={openSignIn}
            actionProps={{ disabled: !isOnline }}
            {...emptyStateProps}
        >
            {!isOnline && (
                <Text variant='caption' color={colors.warning} align='center'>
                    {t('common.signInOffline')}
                </Text>
            )}
        </EmptyState>
    );
}
