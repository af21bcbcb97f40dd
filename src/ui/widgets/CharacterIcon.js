import { getClassColor, getClassGlyph } from 'ui/widgets/classAppearance';
import { GameIcon } from 'ui/widgets/GameIcon';

/**
 * A character's portrait over the glyph of its class.
 *
 * @param {{character: import('api/characters').Character, size?: number}} props
 */
export function CharacterIcon({ character, size }) {
    return (
        <GameIcon
            kind='portrait'
            id={character.portraitId}
            glyph={getClassGlyph(character.classId)}
            color={getClassColor(character.classId)}
            size={size}
        />
    );
}
