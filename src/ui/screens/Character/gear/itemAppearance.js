import { colors, qualityColors } from 'assets/theme';

const SLOT_GLYPHS = {
    HEAD: 'visored-helm',
    NECK: 'gem-pendant',
    SHOULDER: 'spiked-shoulder-armor',
    BACK: 'cape',
    CHEST: 'chest-armor',
    WRIST: 'bracers',
    HANDS: 'gloves',
    WAIST: 'belt-armor',
    LEGS: 'leg-armor',
    FEET: 'boots',
    FINGER_1: 'ring',
    FINGER_2: 'ring',
    TRINKET_1: 'crystal-shine',
    TRINKET_2: 'crystal-shine',
    MAIN_HAND: 'broadsword',
    OFF_HAND: 'round-shield',
    RANGED: 'bow-arrow',
    AMMO: 'quiver'
};

/** Returns the glyph name of a publisher slot type. The shirt, the tabard and unknown slots share one. */
export function getSlotGlyph(slot) {
    return SLOT_GLYPHS[slot] ?? 't-shirt';
}

/** Returns the colour of a publisher quality type, or the text colour for an unknown one. */
export function getQualityColor(quality) {
    return qualityColors[quality] ?? colors.text;
}

/** Returns the media kind of the items of a game line, whose ids overlap with the other line's. */
export function getItemMediaKind(line) {
    return line === 'forever' ? 'forever-item' : 'item';
}

/**
 * Returns the name of a slot in the interface language, or the publisher's name for a slot that the app does not know.
 *
 * @param {{slot: string, slotName?: string}} item
 * @param {import('i18next').TFunction} t
 */
export function formatSlotName({ slot, slotName }, t) {
    return t(`character.gear.slots.${slot}`, { defaultValue: slotName });
}
