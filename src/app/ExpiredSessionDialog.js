import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from 'stores/network';
import { openSignIn, useSession } from 'stores/session';
import { ConfirmDialog } from 'ui/components/ConfirmDialog';

/** Prompts for a new sign-in, once per expired session. After that, each screen's banner offers it. */
export function ExpiredSessionDialog() {
    const { t } = useTranslation();
    const session = useSession();
    const isOnline = useIsOnline();
    const [dismissedToken, setDismissedToken] = useState(null);
    const dismiss = () => setDismissedToken(session.accessToken);

    return (
        <ConfirmDialog
            visible={isOnline && Boolean(session?.isExpired) && session.accessToken !== dismissedToken}
            title={t('common.states.expiredTitle')}
            message={t('common.states.expiredMessage')}
            confirmLabel={t('common.signIn')}
            cancelLabel={t('common.states.notNow')}
            onCancel={dismiss}
            onConfirm={() => {
                dismiss();
                openSignIn();
            }}
        />
    );
}
