import { Image, StyleSheet, View } from 'react-native';
import { useMediaUrl } from 'api/media';
import { colors, withAlpha } from 'assets/theme';
import { Glyph } from 'ui/primitives/Glyph';
import { Gradient } from 'ui/primitives/Gradient';

/**
 * A publisher picture over a tinted glyph tile. The tile shows until the picture loads, and when there is none.
 *
 * @param {object} props
 * @param {import('api/media').MediaKind} [props.kind]
 * @param {number | string | null} [props.id] Without it, only the tile is drawn.
 * @param {string} props.glyph
 * @param {string} [props.color]
 * @param {number} [props.size]
 */
export function GameIcon({ kind, id, glyph, color = colors.violet, size = 44, style }) {
    const uri = useMediaUrl(kind, id);
    const frame = { width: size, height: size, borderRadius: size * 0.26, borderColor: withAlpha(color, 0.6) };
    return (
        <View aria-hidden style={[styles.tile, frame, style]}>
            <Gradient colors={[withAlpha(color, 0.36), withAlpha(colors.background, 0.6)]} direction='diagonal' />
            <Glyph name={glyph} size={size * 0.62} color={color} />
            {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, overflow: 'hidden' }
});
