import { BellIcon as BoldBellIcon } from '@solar-icons/react-native/bold/bell';
import { BellIcon } from '@solar-icons/react-native/linear/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from 'assets/theme';
import { useSession } from 'stores/session';
import { useVaultSettingsStore } from 'stores/vaultSettings';
import { BottomSheet } from 'ui/components/BottomSheet';
import { IconButton } from 'ui/components/IconButton';
import { GuestPrompt } from 'ui/widgets/GuestPrompt';
import { ReminderSettings } from 'ui/widgets/ReminderSettings';

/** The bell that opens the vault reminder's settings. It is filled while the reminder is on. */
export function ReminderButton() {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const isSignedIn = useSession() !== null;
    const isEnabled = useVaultSettingsStore((settings) => settings.isReminderEnabled) && isSignedIn;

    return (
        <>
            <IconButton
                icon={isEnabled ? BoldBellIcon : BellIcon}
                color={isEnabled ? colors.accent : colors.text}
                label={t(isEnabled ? 'vault.reminder.buttonOn' : 'vault.reminder.buttonOff')}
                onPress={() => setIsOpen(true)}
            />
            <BottomSheet visible={isOpen} title={t('vault.reminder.title')} onClose={() => setIsOpen(false)}>
                {isSignedIn ? (
                    <ReminderSettings />
                ) : (
                    <GuestPrompt
                        compact
                        glyph='ringing-bell'
                        title={t('vault.reminder.guestTitle')}
                        message={t('vault.reminder.guestMessage')}
                    />
                )}
            </BottomSheet>
        </>
    );
}
