import { CopyrightIcon } from '@solar-icons/react-native/linear/copyright';
import { InfoCircleIcon } from '@solar-icons/react-native/linear/info-circle';
import { ShieldCheckIcon } from '@solar-icons/react-native/linear/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from 'assets/theme';
import { useServices } from 'stores/services';
import { useSession } from 'stores/session';
import { Screen } from 'ui/components/Screen';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { SectionTitle } from 'ui/components/SectionTitle';
import { SettingRow } from 'ui/components/SettingRow';
import { Text } from 'ui/primitives/Text';
import { NotificationSettingsRow } from 'ui/widgets/NotificationSettingsRow';
import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';
import { CreditsSheet } from './CreditsSheet';
import { PreferenceRows } from './PreferenceRows';

/** The account, the languages and region, notifications, and the legal notices. */
export function SettingsScreen({ navigation }) {
    const { t } = useTranslation();
    const { device } = useServices();
    const session = useSession();
    const [isCreditsOpen, setIsCreditsOpen] = useState(false);

    return (
        <Screen>
            <ScreenHeader title={t('common.tabs.Settings')} />
            <ScreenScrollView>
                <AccountCard session={session} />
                <SectionTitle title={t('settings.preferences')} />
                <View>
                    <PreferenceRows />
                    <NotificationSettingsRow isLast />
                </View>
                <SectionTitle title={t('settings.about')} />
                <View>
                    <SettingRow
                        isFirst
                        icon={ShieldCheckIcon}
                        title={t('privacy.title')}
                        onPress={() => navigation.navigate('Privacy')}
                    />
                    <SettingRow
                        icon={CopyrightIcon}
                        title={t('settings.credits.title')}
                        onPress={() => setIsCreditsOpen(true)}
                    />
                    <SettingRow
                        isLast
                        icon={InfoCircleIcon}
                        title={t('settings.version')}
                        value={device.getAppVersion()}
                    />
                </View>
                {session && <AccountActions />}
                <Text variant='caption' color={colors.textSecondary} align='center'>
                    {t('common.notice')}
                </Text>
            </ScreenScrollView>
            <CreditsSheet visible={isCreditsOpen} onClose={() => setIsCreditsOpen(false)} />
        </Screen>
    );
}
