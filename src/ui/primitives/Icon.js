import { View } from 'react-native';
import { colors } from 'assets/theme';

/**
 * A decorative Solar icon.
 *
 * @param {{icon: import('react').ElementType, size?: number, color?: string}} props
 */
export function Icon({ icon: SolarIcon, size = 22, color = colors.text }) {
    return (
        <View>
            <SolarIcon size={size} color={color} />
        </View>
    );
}
