import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from 'assets/theme';
import { MAX_ALERTS_PER_REGION } from 'domain/alerts';
import { useIsOnline } from 'stores/network';
import { openSignIn, useSession } from 'stores/session';
import { BottomSheet } from 'ui/components/BottomSheet';
import { Button } from 'ui/components/Button';
import { getRowPosition } from 'ui/components/CardRow';
import { SectionTitle } from 'ui/components/SectionTitle';
import { SkeletonRows } from 'ui/components/SkeletonRows';
import { Text } from 'ui/primitives/Text';
import { NotificationsOffBanner } from 'ui/widgets/NotificationsOffBanner';
import { QueryPlaceholder } from 'ui/widgets/QueryView';
import { AlertForm } from './AlertForm';
import { AlertRow, EmptyAlertRow } from './AlertRow';
import { EmailSection } from './EmailSection';
import { useAlertList } from './useAlertList';

/**
 * The player's alerts and the ways in which they arrive. A guest gets the sign-in prompt.
 *
 * @param {{query: import('@tanstack/react-query').UseQueryResult, priceCopper?: number}} props
 */
export function AlertSection({ query, priceCopper }) {
    const { t } = useTranslation();
    const isGuest = useSession() === null;
    const alerts = query.data?.alerts;
    return (
        <>
            <SectionTitle
                title={t('market.alerts.title')}
                detail={alerts && t('market.alerts.count', { used: alerts.length, limit: MAX_ALERTS_PER_REGION })}
            />
            {isGuest && <SignInPrompt />}
            {alerts && <AlertList alerts={alerts} priceCopper={priceCopper} />}
            {!isGuest && !alerts && <QueryPlaceholder compact query={query} skeleton={<SkeletonRows count={2} />} />}
        </>
    );
}

/** It has the layout of the empty list, which keeps the button on a small screen. GuestPrompt is too tall for that. */
function SignInPrompt() {
    const { t } = useTranslation();
    return (
        <>
            <EmptyAlertRow title={t('market.alerts.guestTitle')} message={t('market.alerts.guestMessage')} />
            <OnlineButton label={t('common.signIn')} offlineMessage={t('common.signInOffline')} onPress={openSignIn} />
        </>
    );
}

function OnlineButton({ label, offlineMessage, onPress }) {
    const isOnline = useIsOnline();
    return (
        <>
            <Button label={label} onPress={onPress} disabled={!isOnline} />
            {!isOnline && (
                <Text variant='caption' color={colors.warning} align='center'>
                    {offlineMessage}
                </Text>
            )}
        </>
    );
}

function AlertList({ alerts, priceCopper }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const list = useAlertList(alerts, priceCopper);

    return (
        <>
            <NotificationsOffBanner />
            <View>
                {alerts.length === 0 && (
                    <EmptyAlertRow title={t('market.alerts.emptyTitle')} message={t('market.alerts.emptyMessage')} />
                )}
                {alerts.map((alert, index) => (
                    <AlertRow
                        key={alert.id}
                        alert={alert}
                        priceCopper={priceCopper}
                        isEditable={isOnline}
                        isActivating={list.activatingId === alert.id}
                        onEdit={() => list.openAlert(alert)}
                        onActivate={() => list.activateAlert(alert)}
                        {...getRowPosition(index, alerts.length)}
                    />
                ))}
            </View>
            <OnlineButton
                label={t('market.alerts.add')}
                offlineMessage={t('market.alerts.offline')}
                onPress={list.openNewAlert}
            />
            <EmailSection />
            <Text variant='caption' color={colors.textSecondary} align='center'>
                {t('market.notifications.delayNote')}
            </Text>
            <BottomSheet
                visible={list.isSheetOpen}
                onClose={list.closeSheet}
                title={t(list.editedAlert ? 'market.form.editTitle' : 'market.form.addTitle')}
            >
                <AlertForm
                    alert={list.editedAlert}
                    priceCopper={priceCopper}
                    draftRef={list.draftRef}
                    onSave={list.saveForm}
                    onDisable={list.disableEditedAlert}
                    onDelete={list.deleteEditedAlert}
                />
            </BottomSheet>
        </>
    );
}
