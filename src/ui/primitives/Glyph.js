import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { glyphs } from 'assets/glyphs';
import { colors } from 'assets/theme';

/**
 * A decorative game-icons.net glyph.
 *
 * @param {{name: keyof typeof glyphs, size?: number, color?: string, style?: object}} props
 */
export function Glyph({ name, size = 24, color = colors.text, style }) {
    return (
        <View style={style}>
            <Svg width={size} height={size} viewBox='0 0 512 512'>
                <Path d={glyphs[name]} fill={color} />
            </Svg>
        </View>
    );
}
