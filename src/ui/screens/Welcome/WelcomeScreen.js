import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { REGIONS } from 'domain/locale';
import { useIsOnline } from 'stores/network';
import { openSignIn } from 'stores/session';
import { useRegion, useSettingsStore } from 'stores/settings';
import { Banner } from 'ui/components/Banner';
import { Button } from 'ui/components/Button';
import { PillTabs } from 'ui/components/PillTabs';
import { Screen } from 'ui/components/Screen';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { SectionTitle } from 'ui/components/SectionTitle';
import { Text } from 'ui/primitives/Text';
import { Logo } from './Logo';

/** The first screen: the region, sign-in or guest, and the unofficial notice. */
export function WelcomeScreen({ navigation }) {
    const { t } = useTranslation();
    const region = useRegion();
    const isOnline = useIsOnline();

    return (
        <Screen edges={['top', 'bottom']}>
            <ScreenScrollView contentContainerStyle={styles.content}>
                <View style={styles.hero}>
                    <Logo />
                    <Text variant='display' role='heading' style={styles.name}>
                        {t('common.appName')}
                    </Text>
                    <Text color={colors.textSecondary} align='center' style={styles.tagline}>
                        {t('welcome.tagline')}
                    </Text>
                </View>
                <View style={styles.region}>
                    <SectionTitle title={t('welcome.region')} />
                    <PillTabs
                        options={REGIONS.map((value) => ({ value, label: t(`common.regions.${value}`) }))}
                        value={region}
                        onChange={(value) => useSettingsStore.save({ region: value })}
                    />
                </View>
                {!isOnline && <Banner message={t('common.signInOffline')} />}
                <Button label={t('common.signIn')} onPress={openSignIn} disabled={!isOnline} />
                <Button
                    variant='secondary'
                    label={t('welcome.continueAsGuest')}
                    onPress={() => useSettingsStore.save({ region, isGuest: true })}
                />
                <View style={styles.footer}>
                    <Text variant='caption' color={colors.textSecondary} align='center'>
                        {t('common.notice')}
                    </Text>
                    <Button variant='text' label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
                </View>
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: spacing.xs },
    hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xl },
    name: { marginTop: 32, fontSize: 44, lineHeight: 56 },
    tagline: { fontSize: 17, lineHeight: 24 },
    region: { marginBottom: spacing.sm },
    footer: { alignItems: 'center', marginTop: spacing.xs }
});
