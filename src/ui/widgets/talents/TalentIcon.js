import { colors } from 'assets/theme';
import { GameIcon } from 'ui/widgets/GameIcon';

// A talent keeps one of these until its picture loads, so that an offline tree does not repeat one glyph.
const FALLBACK_GLYPHS = [
    'aura',
    'beams-aura',
    'burning-meteor',
    'crystal-shine',
    'energy-arrow',
    'fire-ray',
    'fluffy-wing',
    'healing',
    'hourglass',
    'ice-bolt',
    'lightning-trio',
    'magic-shield',
    'magic-swirl',
    'star-swirl',
    'sword-wound',
    'triple-claws',
    'vortex'
];

/**
 * The picture of a talent.
 * @param {object} props Also accepts the props of GameIcon.
 * @param {import('domain/talents/rules').Talent} props.talent
 * @param {'spell' | 'forever-spell'} [props.kind]
 */
export function TalentIcon({ talent, kind = 'spell', color = colors.gold, ...iconProps }) {
    const glyph = FALLBACK_GLYPHS[talent.spellId % FALLBACK_GLYPHS.length];
    return <GameIcon kind={kind} id={talent.spellId} glyph={glyph} color={color} {...iconProps} />;
}
