import { View } from 'react-native';
import { colors, radii } from 'assets/theme';

/**
 * A block that stands in for content while it loads.
 *
 * @param {{width?: number | string, height?: number, radius?: number, style?: object}} props
 */
export function Skeleton({ width = '100%', height = 14, radius = radii.sm, style }) {
    return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.fillStrong }, style]} />;
}
