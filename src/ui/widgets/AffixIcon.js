import { colors } from 'assets/theme';
import { GameIcon } from 'ui/widgets/GameIcon';

/** Keyed by affix id, for the affixes that apply every week. */
const AFFIX_APPEARANCES = {
    9: { glyph: 'crowned-skull', color: colors.raid },
    10: { glyph: 'castle', color: colors.accent },
    147: { glyph: 'hourglass', color: colors.positive }
};

const DEFAULT_APPEARANCE = { glyph: 'octopus', color: colors.accentPink };

/**
 * The picture of a keystone affix.
 *
 * @param {{affixId: number, size?: number}} props
 */
export function AffixIcon({ affixId, size }) {
    return <GameIcon kind='affix' id={affixId} size={size} {...(AFFIX_APPEARANCES[affixId] ?? DEFAULT_APPEARANCE)} />;
}
