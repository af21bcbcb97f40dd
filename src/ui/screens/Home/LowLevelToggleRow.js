import { AltArrowDownIcon } from '@solar-icons/react-native/linear/alt-arrow-down';
import { AltArrowUpIcon } from '@solar-icons/react-native/linear/alt-arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from 'assets/theme';
import { CardRow } from 'ui/components/CardRow';
import { Icon } from 'ui/primitives/Icon';
import { Text } from 'ui/primitives/Text';

/** Shows and hides the characters below the level cap. It also accepts the props of CardRow. */
export function LowLevelToggleRow({ count, maxLevel, isExpanded, ...rowProps }) {
    const { t } = useTranslation();
    const label = t('home.lowLevel', { count, maxLevel });
    return (
        <CardRow label={label} aria-expanded={isExpanded} {...rowProps}>
            <Text weight='medium' color={colors.accent} style={styles.label}>
                {label}
            </Text>
            <Icon icon={isExpanded ? AltArrowUpIcon : AltArrowDownIcon} size={18} color={colors.accent} />
        </CardRow>
    );
}

const styles = StyleSheet.create({
    label: { flex: 1 }
});
