import { Logout2Icon } from '@solar-icons/react-native/linear/logout-2';
import { TrashBinTrashIcon } from '@solar-icons/react-native/linear/trash-bin-trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteAccount, useSignOut } from 'api/auth';
import { colors } from 'assets/theme';
import { useIsOnline } from 'stores/network';
import { showToast } from 'stores/toast';
import { ConfirmDialog } from 'ui/components/ConfirmDialog';
import { SectionTitle } from 'ui/components/SectionTitle';
import { SettingRow } from 'ui/components/SettingRow';
import { useErrorMessage } from 'ui/hooks/useErrorMessage';

/** Sign out and Delete account, each behind a confirmation. */
export function AccountActions() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const getErrorMessage = useErrorMessage();
    const signOut = useSignOut();
    const deleteAccount = useDeleteAccount();
    const [dialogName, setDialogName] = useState(null);
    const closeDialog = () => setDialogName(null);

    async function confirmDeletion() {
        try {
            await deleteAccount.mutateAsync();
            showToast(t('settings.deleteAccount.done'));
        } catch (error) {
            closeDialog();
            showToast(getErrorMessage(error));
        }
    }

    return (
        <>
            <SectionTitle title={t('settings.account.title')} />
            <View>
                <SettingRow
                    isFirst
                    isAction
                    icon={Logout2Icon}
                    title={t('settings.signOut.action')}
                    onPress={() => setDialogName('signOut')}
                />
                <SettingRow
                    isLast
                    isAction
                    icon={TrashBinTrashIcon}
                    color={colors.negative}
                    title={t('settings.deleteAccount.action')}
                    description={isOnline ? undefined : t('settings.deleteAccount.offline')}
                    disabled={!isOnline}
                    onPress={() => setDialogName('deleteAccount')}
                />
            </View>
            <ConfirmDialog
                visible={dialogName === 'signOut'}
                title={t('settings.signOut.title')}
                message={t('settings.signOut.message')}
                confirmLabel={t('settings.signOut.action')}
                loading={signOut.isPending}
                onConfirm={() => signOut.mutate()}
                onCancel={closeDialog}
            />
            <ConfirmDialog
                destructive
                visible={dialogName === 'deleteAccount'}
                title={t('settings.deleteAccount.title')}
                message={t('settings.deleteAccount.message')}
                confirmLabel={t('common.delete')}
                loading={deleteAccount.isPending}
                onConfirm={confirmDeletion}
                onCancel={closeDialog}
            />
        </>
    );
}
