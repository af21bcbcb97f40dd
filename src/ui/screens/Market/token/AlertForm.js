import { BellOffIcon } from '@solar-icons/react-native/linear/bell-off';
import { TrashBinTrashIcon } from '@solar-icons/react-native/linear/trash-bin-trash';
import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { ALERT_DIRECTIONS, alertFormSchema, isTargetReached, suggestTargetGold } from 'domain/alerts';
import { splitCopper } from 'domain/money';
import { useIsOnline } from 'stores/network';
import { Banner } from 'ui/components/Banner';
import { Button } from 'ui/components/Button';
import { Chip } from 'ui/components/Chip';
import { SegmentedControl } from 'ui/components/SegmentedControl';
import { TextField } from 'ui/components/TextField';
import { useErrorMessage } from 'ui/hooks/useErrorMessage';
import { useFormat } from 'ui/hooks/useFormat';
import { Text } from 'ui/primitives/Text';
import { useDraftForm } from './useDraftForm';

const SUGGESTED_PERCENTAGES = [2, 5, 10, 15];

/**
 * Sets a new alert's target, or edits, turns off or deletes `alert`.
 *
 * @param {object} props
 * @param {import('domain/alerts').PriceAlert} [props.alert]
 * @param {number} [props.priceCopper]
 * @param {{current: object | null}} props.draftRef Keeps the input for a new alert while the sheet is closed.
 * @param {(target: import('domain/alerts').AlertTarget) => Promise<void>} props.onSave
 * @param {() => Promise<void>} props.onDisable
 * @param {() => Promise<void>} props.onDelete
 */
export function AlertForm({ alert, priceCopper, draftRef, onSave, onDisable, onDelete }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const getErrorMessage = useErrorMessage();
    const isOnline = useIsOnline();
    const { control, handleSubmit, setValue } = useDraftForm(
        alertFormSchema,
        { direction: alert?.direction ?? 'below', targetGold: alert ? formatNumber(alert.targetGold) : '' },
        alert ? undefined : draftRef
    );
    const action = useMutation({ mutationFn: (performAction) => performAction() });
    const values = useWatch({ control });
    const target = alertFormSchema.safeParse(values).data;
    const hasPrice = priceCopper !== undefined;
    const isDisabled = !isOnline || action.isPending;
    const submitForm = handleSubmit((validTarget) => !isDisabled && action.mutate(() => onSave(validTarget)));

    return (
        <>
            <View>
                <Text variant='caption' weight='medium' color={colors.textSecondary} aria-hidden>
                    {t('market.form.direction')}
                </Text>
                <SegmentedControl
                    stretch
                    label={t('market.form.direction')}
                    options={ALERT_DIRECTIONS.map((value) => ({
                        value,
                        label: t(`market.alerts.directions.${value}`)
                    }))}
                    value={values.direction}
                    onChange={(direction) => setValue('direction', direction)}
                />
            </View>
            <TextField
                control={control}
                name='targetGold'
                label={t('market.form.target')}
                hint={
                    hasPrice && t('market.form.currentPrice', { amount: formatNumber(splitCopper(priceCopper).gold) })
                }
                inputMode='numeric'
                maxLength={16}
                autoFocus={!alert}
                onSubmitEditing={submitForm}
            />
            {hasPrice && (
                <TargetSuggestions
                    priceCopper={priceCopper}
                    direction={values.direction}
                    onSelect={(gold) => setValue('targetGold', formatNumber(gold), { shouldValidate: true })}
                />
            )}
            {hasPrice && target && isTargetReached(target, priceCopper) && (
                <Banner tone='info' message={t(`market.alerts.alreadyPast.${target.direction}`)} />
            )}
            {!isOnline && <Banner message={t('market.alerts.offline')} />}
            {isOnline && action.error && <Banner tone='error' message={getErrorMessage(action.error, 'market')} />}
            <Button
                label={t(`market.form.submit.${alert?.state ?? 'new'}`)}
                disabled={!isOnline}
                loading={action.isPending}
                onPress={submitForm}
            />
            {alert && (
                <View style={styles.actions}>
                    {alert.state === 'active' && (
                        <Button
                            variant='secondary'
                            icon={BellOffIcon}
                            label={t('market.alerts.disable')}
                            disabled={isDisabled}
                            onPress={() => action.mutate(onDisable)}
                            style={styles.action}
                        />
                    )}
                    <Button
                        variant='danger'
                        icon={TrashBinTrashIcon}
                        label={t('common.delete')}
                        disabled={isDisabled}
                        onPress={() => action.mutate(onDelete)}
                        style={styles.action}
                    />
                </View>
            )}
        </>
    );
}

function TargetSuggestions({ priceCopper, direction, onSelect }) {
    const { t } = useTranslation();
    return (
        <View style={styles.suggestions}>
            {SUGGESTED_PERCENTAGES.map((percent) => (
                <Chip
                    key={percent}
                    label={`${direction === 'above' ? '+' : '−'}${percent}%`}
                    accessibilityLabel={t(`market.form.suggestion.${direction}`, { percent })}
                    onPress={() => onSelect(suggestTargetGold(priceCopper, direction, percent / 100))}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    suggestions: { flexDirection: 'row', gap: spacing.sm, marginVertical: -6 },
    actions: { flexDirection: 'row', gap: spacing.md },
    action: { flex: 1 }
});
