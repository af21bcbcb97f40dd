import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/**
 * A disc of light that fades to its edge. It is positioned absolutely.
 *
 * @param {{color: string, opacity: number, size: number, style?: object}} props `opacity` applies at the centre.
 */
export function Glow({ color, opacity, size, style }) {
    const gradientId = useId();
    const radius = size / 2;
    return (
        <View style={[styles.layer, style]}>
            <Svg width={size} height={size}>
                <Defs>
                    <RadialGradient id={gradientId} cx={radius} cy={radius} r={radius} gradientUnits='userSpaceOnUse'>
                        <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                        <Stop offset={1} stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', pointerEvents: 'none' }
});
