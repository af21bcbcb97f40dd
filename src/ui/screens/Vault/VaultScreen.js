import { SortVerticalIcon } from '@solar-icons/react-native/linear/sort-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BOARD_SORT_ORDERS } from 'stores/vaultSettings';
import { Countdown } from 'ui/components/Countdown';
import { IconButton } from 'ui/components/IconButton';
import { OptionSheet } from 'ui/components/OptionSheet';
import { Screen } from 'ui/components/Screen';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { GuestPrompt } from 'ui/widgets/GuestPrompt';
import { useVaultScreen } from './useVaultScreen';
import { VaultList } from './VaultList';

/** The Vault tab: every character's slots this week. */
export function VaultScreen() {
    const { t } = useTranslation();
    const model = useVaultScreen();
    const [isSortOpen, setIsSortOpen] = useState(false);
    const { characters, totals } = model;

    const formatSubtitle = (countdown) =>
        t(characters.length > 0 ? 'vault.subtitle' : 'vault.resetsIn', { ...totals, countdown });

    return (
        <Screen>
            <ScreenHeader
                title={t('vault.title')}
                subtitle={<Countdown until={model.nextReset} formatText={formatSubtitle} />}
            >
                {characters.length > 1 && (
                    <IconButton
                        icon={SortVerticalIcon}
                        label={t('vault.sort.title')}
                        onPress={() => setIsSortOpen(true)}
                    />
                )}
            </ScreenHeader>
            {model.isGuest ? (
                <ScreenScrollView>
                    <GuestPrompt title={t('vault.guest.title')} message={t('vault.guest.message')} />
                </ScreenScrollView>
            ) : (
                <VaultList model={model} />
            )}
            <OptionSheet
                visible={isSortOpen}
                onClose={() => setIsSortOpen(false)}
                title={t('vault.sort.title')}
                options={BOARD_SORT_ORDERS.map((value) => ({ value, label: t(`vault.sort.${value}`) }))}
                value={model.sortOrder}
                onChange={model.setSortOrder}
            />
        </Screen>
    );
}
