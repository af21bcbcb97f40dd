import { Chart2Icon as BoldChartIcon } from '@solar-icons/react-native/bold/chart-2';
import { Home2Icon as BoldHomeIcon } from '@solar-icons/react-native/bold/home-2';
import { SettingsIcon as BoldSettingsIcon } from '@solar-icons/react-native/bold/settings';
import { StructureIcon as BoldStructureIcon } from '@solar-icons/react-native/bold/structure';
import { Chart2Icon } from '@solar-icons/react-native/linear/chart-2';
import { Home2Icon } from '@solar-icons/react-native/linear/home-2';
import { SettingsIcon } from '@solar-icons/react-native/linear/settings';
import { StructureIcon } from '@solar-icons/react-native/linear/structure';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, spacing } from 'assets/theme';
import { SLOTS_PER_VAULT } from 'domain/vault';
import { Glow } from 'ui/primitives/Glow';
import { Gradient } from 'ui/primitives/Gradient';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';
import { Touchable } from 'ui/primitives/Touchable';

const TAB_ICONS = {
    Home: { idle: Home2Icon, selected: BoldHomeIcon },
    Talents: { idle: StructureIcon, selected: BoldStructureIcon },
    Market: { idle: Chart2Icon, selected: BoldChartIcon },
    Settings: { idle: SettingsIcon, selected: BoldSettingsIcon }
};

const BAR_HEIGHT = 62;
const VAULT_BUTTON_SIZE = 58;
const VAULT_BUTTON_RISE = 17;

/**
 * The five tabs, with the raised Vault button in the middle.
 *
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 */
export function TabBar({ state, navigation, insets }) {
    const { t } = useTranslation();

    function selectTab(route) {
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
        }
    }

    return (
        <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => {
                const isSelected = index === state.index;
                const color = isSelected ? colors.accent : colors.textSecondary;
                const label = t(`common.tabs.${route.name}`);
                const icons = TAB_ICONS[route.name];
                return (
                    <Touchable
                        key={route.key}
                        role='tab'
                        label={label}
                        aria-selected={isSelected}
                        onPress={() => selectTab(route)}
                        style={[styles.tab, !icons && styles.raisedTab]}
                    >
                        {icons ? (
                            <Icon icon={isSelected ? icons.selected : icons.idle} size={24} color={color} />
                        ) : (
                            <VaultButton />
                        )}
                        <Text variant='micro' color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

function VaultButton() {
    return (
        <View style={styles.vaultButtonArea}>
            <Glow color={colors.violet} opacity={0.9} size={VAULT_BUTTON_SIZE + 30} />
            <View style={styles.vaultButton}>
                <Gradient colors={gradients.accent} radius={radii.pill} />
                <View style={styles.vaultGrid}>
                    {Array.from({ length: SLOTS_PER_VAULT }, (_, index) => (
                        <View key={index} style={styles.vaultCell} />
                    ))}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        paddingHorizontal: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.tabBar
    },
    tab: { flex: 1, minHeight: BAR_HEIGHT, alignItems: 'center', justifyContent: 'flex-end', gap: 3, paddingBottom: 7 },
    raisedTab: { minHeight: BAR_HEIGHT + VAULT_BUTTON_RISE, marginTop: -VAULT_BUTTON_RISE, gap: 0 },
    vaultButtonArea: { alignItems: 'center', justifyContent: 'center' },
    vaultButton: {
        width: VAULT_BUTTON_SIZE,
        height: VAULT_BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 4,
        borderColor: colors.tabBar,
        backgroundColor: colors.tabBar
    },
    vaultGrid: { width: 25, flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
    vaultCell: { width: 6, height: 6, borderRadius: 1.5, backgroundColor: colors.textOnAccent }
});
