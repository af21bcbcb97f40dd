import { PinListIcon } from '@solar-icons/react-native/linear/pin-list';
import { RefreshIcon } from '@solar-icons/react-native/linear/refresh';
import { UserPlusRoundedIcon } from '@solar-icons/react-native/linear/user-plus-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from 'assets/theme';
import { useIsOnline } from 'stores/network';
import { SettingRow } from 'ui/components/SettingRow';

/** The card below the roster. It also offers the actions of the pull and long-press gestures as buttons. */
export function RosterActions({ roster, actions, onManage }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const hiddenCount = roster.characters.filter((character) => character.hidden).length;
    return (
        <View style={styles.card}>
            <SettingRow
                isFirst
                icon={PinListIcon}
                title={t('home.manage.title')}
                value={hiddenCount > 0 ? t('home.manage.hiddenCount', { count: hiddenCount }) : undefined}
                disabled={!isOnline}
                onPress={onManage}
            />
            <SettingRow
                isAction
                icon={UserPlusRoundedIcon}
                title={t('home.discover.action')}
                disabled={!isOnline}
                loading={actions.isDiscovering}
                onPress={actions.discover}
            />
            <SettingRow
                isLast
                isAction
                icon={RefreshIcon}
                title={t('common.refresh')}
                disabled={!isOnline}
                loading={actions.isRefreshing}
                onPress={actions.refresh}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { marginTop: spacing.xl }
});
