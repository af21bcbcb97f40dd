import { zodResolver } from '@hookform/resolvers/zod';
import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirmAlertEmail, useDeleteAlertEmail, useSaveAlertEmail } from 'api/alertEmail';
import { colors, spacing } from 'assets/theme';
import { addressFormSchema, codeFormSchema } from 'domain/alertEmail';
import { showToast } from 'stores/toast';
import { Banner } from 'ui/components/Banner';
import { Button } from 'ui/components/Button';
import { TextField } from 'ui/components/TextField';
import { useErrorMessage } from 'ui/hooks/useErrorMessage';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { useDraftForm } from './useDraftForm';

/**
 * The step of the email setup that matches the subscription: the address, its code, or the confirmed address.
 *
 * @param {object} props
 * @param {import('api/schema').components['schemas']['AlertEmail']} props.subscription
 * @param {{current: object | null}} props.draftRef Keeps the typed address while the sheet is closed.
 * @param {() => void} props.onDone
 */
export function EmailSteps({ subscription: { status, address }, draftRef, onDone }) {
    const [isChangingAddress, setIsChangingAddress] = useState(false);

    if (status === 'none' || isChangingAddress) {
        return <AddressStep address={address} draftRef={draftRef} onSent={() => setIsChangingAddress(false)} />;
    }
    const Step = status === 'pending' ? CodeStep : ConfirmedStep;
    return <Step address={address} onChangeAddress={() => setIsChangingAddress(true)} onDone={onDone} />;
}

function AddressStep({ address = '', draftRef, onSent }) {
    const { t } = useTranslation();
    const saveMutation = useSaveAlertEmail();
    const { control, handleSubmit } = useDraftForm(addressFormSchema, { address }, draftRef);
    const submitForm = handleSubmit((values) => saveMutation.mutate(values.address, { onSuccess: onSent }));

    return (
        <>
            <Text color={colors.textSecondary}>{t('market.email.introduction')}</Text>
            <TextField
                control={control}
                name='address'
                label={t('market.email.address')}
                inputMode='email'
                autoComplete='email'
                autoCapitalize='none'
                autoCorrect={false}
                autoFocus
                onSubmitEditing={submitForm}
            />
            <ErrorBanner error={saveMutation.error} />
            <Button label={t('market.email.sendCode')} loading={saveMutation.isPending} onPress={submitForm} />
        </>
    );
}

function CodeStep({ address, onChangeAddress }) {
    const { t } = useTranslation();
    const confirmMutation = useConfirmAlertEmail();
    const resendMutation = useSaveAlertEmail();
    const { control, handleSubmit } = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });

    const submitForm = handleSubmit(({ code }) => {
        resendMutation.reset();
        confirmMutation.mutate(code);
    });

    function resendCode() {
        confirmMutation.reset();
        resendMutation.mutate(address);
    }

    return (
        <>
            <Text color={colors.textSecondary}>{t('market.email.codeSent', { address })}</Text>
            <TextField
                control={control}
                name='code'
                label={t('market.email.code')}
                inputMode='numeric'
                autoComplete='one-time-code'
                autoFocus
                onSubmitEditing={submitForm}
            />
            <ErrorBanner error={confirmMutation.error ?? resendMutation.error} />
            {resendMutation.isSuccess && <Banner tone='info' message={t('market.email.resent')} />}
            <Button label={t('market.email.confirm')} loading={confirmMutation.isPending} onPress={submitForm} />
            <View style={styles.links}>
                <Button
                    variant='text'
                    label={t('market.email.resend')}
                    loading={resendMutation.isPending}
                    onPress={resendCode}
                />
                <Button variant='text' label={t('market.email.changeAddress')} onPress={onChangeAddress} />
            </View>
        </>
    );
}

function ConfirmedStep({ address, onChangeAddress, onDone }) {
    const { t } = useTranslation();
    const deleteMutation = useDeleteAlertEmail(() => {
        showToast(t('market.email.removedToast'));
        onDone();
    });

    return (
        <>
            <View style={styles.confirmation}>
                <Icon icon={CheckCircleIcon} size={44} color={colors.positive} />
                <Text variant='heading' align='center'>
                    {t('market.email.confirmedTitle')}
                </Text>
                <Text color={colors.textSecondary} align='center'>
                    {t('market.email.confirmed', { address })}
                </Text>
            </View>
            <ErrorBanner error={deleteMutation.error} />
            <Button variant='secondary' label={t('market.email.changeAddress')} onPress={onChangeAddress} />
            <Button
                variant='danger'
                label={t('market.email.remove')}
                loading={deleteMutation.isPending}
                onPress={() => deleteMutation.mutate()}
            />
        </>
    );
}

function ErrorBanner({ error }) {
    const getErrorMessage = useErrorMessage();
    return error && <Banner tone='error' message={getErrorMessage(error, 'market')} />;
}

const styles = StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
    confirmation: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md }
});
