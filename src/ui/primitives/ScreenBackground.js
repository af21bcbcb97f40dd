import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from 'assets/theme';

/** The indigo ground with its two glows, as a layer behind a screen's content. */
export function ScreenBackground() {
    const id = useId();
    const { width, height } = useWindowDimensions();
    const glows = [
        { id: `${id}-violet`, color: colors.violet, opacity: 0.19, cx: 0, cy: 0, r: height * 0.5 },
        { id: `${id}-pink`, color: colors.accentPink, opacity: 0.11, cx: width, cy: height * 0.55, r: height * 0.55 }
    ];
    return (
        <View style={[StyleSheet.absoluteFill, styles.layer]}>
            <Svg width={width} height={height}>
                <Defs>
                    {glows.map(({ color, opacity, ...geometry }) => (
                        <RadialGradient key={geometry.id} gradientUnits='userSpaceOnUse' {...geometry}>
                            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                            <Stop offset={1} stopColor={color} stopOpacity={0} />
                        </RadialGradient>
                    ))}
                </Defs>
                {glows.map((glow) => (
                    <Rect key={glow.id} width={width} height={height} fill={`url(#${glow.id})`} />
                ))}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { backgroundColor: colors.background, overflow: 'hidden', pointerEvents: 'none' }
});
