import { DangerTriangleIcon } from '@solar-icons/react-native/linear/danger-triangle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from 'assets/theme';
import { countGearWarnings } from 'domain/gear';
import { Badge } from 'ui/components/Badge';
import { rowStyles } from 'ui/screens/Character/rowStyles';

/**
 * Badges that count the missing enchants and empty sockets of `items`. It renders nothing without either.
 *
 * @param {{items: import('domain/gear').GearItem[]}} props
 */
export function GearWarnings({ items }) {
    const { t } = useTranslation();
    const { missingEnchantCount, emptySocketCount } = countGearWarnings(items);
    const labels = [
        missingEnchantCount > 0 && t('character.gear.missingEnchants', { count: missingEnchantCount }),
        emptySocketCount > 0 && t('character.gear.emptySockets', { count: emptySocketCount })
    ].filter(Boolean);

    if (labels.length === 0) {
        return null;
    }
    return (
        <View style={rowStyles.wrappingLine}>
            {labels.map((label) => (
                <Badge key={label} label={label} color={colors.warning} icon={DangerTriangleIcon} />
            ))}
        </View>
    );
}
