import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from 'assets/theme';
import { Badge } from 'ui/components/Badge';

const BADGE_HEIGHT = 21;

/**
 * Marks a closed gate with the points that it still needs.
 * @param {{missingPoints: number, y: number}} props
 */
export function GateBadge({ missingPoints, y }) {
    const { t } = useTranslation();
    return (
        <View
            accessible
            aria-label={t('talents.gate.label', { count: missingPoints })}
            style={[styles.badge, { top: y - BADGE_HEIGHT / 2 }]}
        >
            <Badge
                icon={LockKeyholeIcon}
                color={colors.raid}
                label={t('talents.gate.badge', { count: missingPoints })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        right: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.background,
        pointerEvents: 'none'
    }
});
