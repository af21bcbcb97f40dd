import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCompleteSignIn, useStartSignIn } from 'api/auth';
import { colors, spacing } from 'assets/theme';
import { useServices } from 'stores/services';
import { closeSignIn, useSessionStore } from 'stores/session';
import { showToast } from 'stores/toast';
import { BottomSheet } from 'ui/components/BottomSheet';
import { useErrorMessage } from 'ui/hooks/useErrorMessage';
import { Text } from 'ui/primitives/Text';

/** The publisher's sign-in page in a sheet. Any screen opens it with openSignIn. */
export function SignInSheet() {
    const isOpen = useSessionStore((state) => state.isSignInOpen);
    return isOpen ? <OpenSignInSheet /> : null;
}

function closeWithMessage(message) {
    closeSignIn();
    showToast(message);
}

function OpenSignInSheet() {
    const { t } = useTranslation();
    const { SignInView } = useServices();
    const getErrorMessage = useErrorMessage();
    const { mutate: startSignIn, data: attempt, error: startError } = useStartSignIn();
    const { mutate: completeSignIn, isIdle, isSuccess, error: exchangeError } = useCompleteSignIn();
    const error = startError ?? exchangeError;

    useEffect(() => startSignIn(), [startSignIn]);

    useEffect(() => {
        if (isSuccess) {
            closeSignIn();
        } else if (error) {
            closeWithMessage(getErrorMessage(error, 'welcome'));
        }
    }, [error, getErrorMessage, isSuccess]);

    // Once the code is being redeemed, the sign-in can no longer be cancelled.
    const cancelSignIn = () => isIdle && closeWithMessage(t('welcome.cancelled'));

    return (
        <BottomSheet visible fullHeight scrollable={false} title={t('welcome.sheetTitle')} onClose={cancelSignIn}>
            {attempt && isIdle ? (
                <View style={styles.page}>
                    <SignInView
                        authorizeUrl={attempt.authorizeUrl}
                        onCode={(code) => completeSignIn({ code, verifier: attempt.verifier })}
                        onCancel={cancelSignIn}
                        onError={(code) => closeWithMessage(t([`welcome.errors.${code}`, 'welcome.failed']))}
                    />
                </View>
            ) : (
                <View style={styles.progress}>
                    <ActivityIndicator size='large' color={colors.accent} />
                    <Text color={colors.textSecondary}>{t(attempt ? 'welcome.finishing' : 'welcome.opening')}</Text>
                </View>
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg }
});
