import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from 'assets/theme';
import { MAX_ALERTS_PER_REGION } from 'domain/alerts';
import { useIsOnline } from 'stores/network';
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
 * The signed-in player's alerts and the ways in which they arrive.
 *
 * @param {{query: import('@tanstack/react-query').UseQueryResult, priceCopper?: number}} props
 */
export function AlertSection({ query, priceCopper }) {
    const { t } = useTranslation();
    const alerts = query.data?.alerts;
    return (
        <>
            <SectionTitle
                title={t('market.alerts.title')}
                detail={alerts && t('market.alerts.count', { used: alerts.length, limit: MAX_ALERTS_PER_REGION })}
            />
            {alerts ? (
                <AlertList alerts={alerts} priceCopper={priceCopper} />
            ) : (
                <QueryPlaceholder compact query={query} skeleton={<SkeletonRows count={2} />} />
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
                {alerts.length === 0 && <EmptyAlertRow />}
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
            <Button label={t('market.alerts.add')} onPress={list.openNewAlert} disabled={!isOnline} />
            {!isOnline && (
                <Text variant='caption' color={colors.warning} align='center'>
                    {t('market.alerts.offline')}
                </Text>
            )}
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
