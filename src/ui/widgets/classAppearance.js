import { classColors, colors } from 'assets/theme';

/** Keyed by the publisher's playable class id. */
const CLASS_APPEARANCES = {
    1: { color: classColors.warrior, glyph: 'crossed-swords' },
    2: { color: classColors.paladin, glyph: 'winged-shield' },
    3: { color: classColors.hunter, glyph: 'bow-arrow' },
    4: { color: classColors.rogue, glyph: 'daggers' },
    5: { color: classColors.priest, glyph: 'holy-symbol' },
    6: { color: classColors.deathKnight, glyph: 'death-skull' },
    7: { color: classColors.shaman, glyph: 'lightning-helix' },
    8: { color: classColors.mage, glyph: 'flame' },
    9: { color: classColors.warlock, glyph: 'warlock-eye' },
    10: { color: classColors.monk, glyph: 'high-punch' },
    11: { color: classColors.druid, glyph: 'oak-leaf' },
    12: { color: classColors.demonHunter, glyph: 'bat-blade' },
    13: { color: classColors.evoker, glyph: 'dragon-head' }
};

/** Returns the colour of a class, or the text colour for an unknown `classId`. */
export function getClassColor(classId) {
    return CLASS_APPEARANCES[classId]?.color ?? colors.text;
}

/** Returns the glyph name of a class, or a neutral glyph for an unknown `classId`. */
export function getClassGlyph(classId) {
    return CLASS_APPEARANCES[classId]?.glyph ?? 'visored-helm';
}
