import { getClassColor, getClassGlyph } from 'ui/widgets/classAppearance';
import { GameIcon } from 'ui/widgets/GameIcon';

/**
 * The picture of a specialization, over its class's glyph.
 * @param {{classId?: number, specId: number, size?: number}} props
 */
export function SpecIcon({ classId, specId, size }) {
    return (
        <GameIcon kind='spec' id={specId} glyph={getClassGlyph(classId)} color={getClassColor(classId)} size={size} />
    );
}
