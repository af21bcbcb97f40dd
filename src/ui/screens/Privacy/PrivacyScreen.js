import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { Card } from 'ui/components/Card';
import { Screen } from 'ui/components/Screen';
import { ScreenHeader } from 'ui/components/ScreenHeader';
import { ScreenScrollView } from 'ui/components/ScreenScrollView';
import { Text } from 'ui/primitives/Text';

const SECTION_KEYS = ['server', 'device', 'guests', 'sharing', 'retention', 'choices', 'children'];

/** The privacy policy. docs/privacy.md publishes the same text. */
export function PrivacyScreen({ navigation }) {
    const { t } = useTranslation();
    return (
        <Screen edges={['top', 'bottom']}>
            <ScreenHeader title={t('privacy.title')} onBack={navigation.goBack} />
            <ScreenScrollView>
                <Text style={styles.paragraph}>{t('privacy.summary')}</Text>
                {SECTION_KEYS.map((key) => (
                    <Card key={key} style={styles.section}>
                        <Text variant='heading' role='heading'>
                            {t(`privacy.sections.${key}.title`)}
                        </Text>
                        <Text color={colors.textSecondary} style={styles.paragraph}>
                            {t(`privacy.sections.${key}.text`)}
                        </Text>
                    </Card>
                ))}
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.xs },
    paragraph: { lineHeight: 22 }
});
