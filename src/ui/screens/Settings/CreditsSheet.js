import { DatabaseIcon } from '@solar-icons/react-native/linear/database';
import { MagicWand3Icon } from '@solar-icons/react-native/linear/magic-wand-3';
import { TextSquareIcon } from '@solar-icons/react-native/linear/text-square';
import { WidgetIcon } from '@solar-icons/react-native/linear/widget';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { colors } from 'assets/theme';
import { showToast } from 'stores/toast';
import { BottomSheet } from 'ui/components/BottomSheet';
import { getRowPosition } from 'ui/components/CardRow';
import { SettingRow } from 'ui/components/SettingRow';
import { Text } from 'ui/primitives/Text';

const CREDITS = [
    { key: 'data', icon: DatabaseIcon, url: 'https://develop.battle.net' },
    { key: 'glyphs', icon: MagicWand3Icon, url: 'https://game-icons.net/about.html' },
    { key: 'icons', icon: WidgetIcon, url: 'https://www.figma.com/community/file/1166831539721848736' },
    { key: 'font', icon: TextSquareIcon, url: 'https://fonts.google.com/specimen/Hind+Vadodara' }
];

/** The source of the game data, and the authors and licences of the icons and the font. */
export function CreditsSheet({ visible, onClose }) {
    const { t } = useTranslation();
    const openLink = (url) => Linking.openURL(url).catch(() => showToast(t('settings.credits.linkFailed')));
    return (
        <BottomSheet visible={visible} onClose={onClose} title={t('settings.credits.title')}>
            <View>
                {CREDITS.map(({ key, icon, url }, index) => (
                    <SettingRow
                        key={key}
                        role='link'
                        icon={icon}
                        title={t(`settings.credits.${key}.title`)}
                        description={t(`settings.credits.${key}.description`)}
                        onPress={() => openLink(url)}
                        {...getRowPosition(index, CREDITS.length)}
                    />
                ))}
            </View>
            <Text variant='caption' color={colors.textSecondary}>
                {t('settings.credits.trademarks')}
            </Text>
        </BottomSheet>
    );
}
