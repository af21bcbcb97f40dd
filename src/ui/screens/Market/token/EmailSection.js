import { LetterIcon } from '@solar-icons/react-native/linear/letter';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertEmail } from 'api/alertEmail';
import { useIsOnline } from 'stores/network';
import { BottomSheet } from 'ui/components/BottomSheet';
import { SettingRow } from 'ui/components/SettingRow';
import { EmailSteps } from './EmailSteps';

/** The row and the sheet of the email channel. It renders nothing when the server cannot send mail. */
export function EmailSection() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const subscription = useAlertEmail().data;
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const draftRef = useRef(null);

    if (!subscription || subscription.status === 'unavailable') {
        return null;
    }
    const { status, address } = subscription;
    const closeSheet = () => setIsSheetOpen(false);

    return (
        <>
            <SettingRow
                isFirst
                isLast
                icon={LetterIcon}
                title={t('market.email.title')}
                description={status === 'confirmed' ? address : t(`market.email.rowHint.${status}`)}
                value={t(`market.email.rowValue.${status}`)}
                onPress={isOnline ? () => setIsSheetOpen(true) : undefined}
            />
            <BottomSheet visible={isSheetOpen} onClose={closeSheet} title={t('market.email.title')}>
                <EmailSteps subscription={subscription} draftRef={draftRef} onDone={closeSheet} />
            </BottomSheet>
        </>
    );
}
