import { AltArrowLeftIcon } from '@solar-icons/react-native/linear/alt-arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from 'assets/theme';
import { IconButton } from 'ui/components/IconButton';
import { Text } from 'ui/primitives/Text';

/**
 * A screen's title row, with the screen margins. Its children are the actions on the right.
 *
 * @param {{title: string, subtitle?: import('react').ReactNode, onBack?: () => void}} props
 */
export function ScreenHeader({ title, subtitle, onBack, children }) {
    const { t } = useTranslation();
    return (
        <View style={styles.header}>
            {onBack && <IconButton icon={AltArrowLeftIcon} label={t('common.back')} onPress={onBack} />}
            <View style={styles.titles}>
                <Text variant='title' role='heading' numberOfLines={1}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant='caption' color={colors.textSecondary} numberOfLines={1}>
                        {subtitle}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.screen,
        paddingVertical: spacing.md
    },
    titles: { flex: 1 }
});
