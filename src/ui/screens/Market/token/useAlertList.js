import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAlert, useSaveAlert } from 'api/alerts';
import { isTargetReached, MAX_ALERTS_PER_REGION } from 'domain/alerts';
import { openSignIn, useSession } from 'stores/session';
import { useRegion } from 'stores/settings';
import { showToast } from 'stores/toast';
import { useErrorMessage } from 'ui/hooks/useErrorMessage';
import { useNotificationPermission } from 'ui/hooks/useNotificationPermission';

/**
 * The actions on the list of alerts, and the state of its sheet. The sheet's actions reject with the API's error,
 * which the form displays.
 *
 * @param {import('domain/alerts').PriceAlert[]} alerts
 * @param {number} [priceCopper]
 */
export function useAlertList(alerts, priceCopper) {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const region = useRegion();
    const session = useSession();
    const { requestPermission } = useNotificationPermission();
    const saveMutation = useSaveAlert();
    const deleteMutation = useDeleteAlert();
    const draftRef = useRef(null);
    /** Null while the sheet is closed. `alertId` is null for a new alert. */
    const [sheet, setSheet] = useState(null);
    const editedAlert = alerts.find(({ id }) => id === sheet?.alertId);

    const closeSheet = () => setSheet(null);
    const showError = (error) => showToast(getErrorMessage(error, 'market'));

    async function saveActiveAlert(input) {
        const saved = await saveMutation.mutateAsync({ ...input, region, state: 'active' });
        const isWaiting = priceCopper !== undefined && isTargetReached(saved, priceCopper);
        showToast(t(isWaiting ? `market.alerts.alreadyPast.${saved.direction}` : 'market.alerts.saved'));
        requestPermission();
    }

    /** The server refuses every change of an expired session, so the player signs in before typing anything. */
    const requireSession = (action) => (session.isExpired ? () => openSignIn() : action);

    function openNewAlert() {
        if (alerts.length >= MAX_ALERTS_PER_REGION) {
            showToast(t('market.errors.alert_limit_reached'));
        } else {
            setSheet({ alertId: null });
        }
    }

    async function saveForm(target) {
        await saveActiveAlert({ ...editedAlert, ...target });
        draftRef.current = null;
        closeSheet();
    }

    async function disableEditedAlert() {
        await saveMutation.mutateAsync({ ...editedAlert, state: 'disabled' });
        closeSheet();
    }

    async function deleteEditedAlert() {
        const { targetGold, direction, state } = await deleteMutation.mutateAsync(editedAlert);
        const restored = { region, targetGold, direction, state: state === 'active' ? 'active' : 'disabled' };
        closeSheet();
        showToast(t('market.alerts.deleted'), {
            actionLabel: t('common.undo'),
            onAction: () => saveMutation.mutateAsync(restored).catch(showError)
        });
    }

    return {
        draftRef,
        editedAlert,
        // The sheet closes when its alert is deleted on another phone.
        isSheetOpen: sheet !== null && (sheet.alertId === null || editedAlert !== undefined),
        activatingId: saveMutation.isPending ? saveMutation.variables.id : undefined,
        openNewAlert: requireSession(openNewAlert),
        openAlert: requireSession((alert) => setSheet({ alertId: alert.id })),
        closeSheet,
        activateAlert: requireSession((alert) => saveActiveAlert(alert).catch(showError)),
        saveForm,
        disableEditedAlert,
        deleteEditedAlert
    };
}
