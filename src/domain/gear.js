/** @typedef {import('api/schema').components['schemas']['GearItem']} GearItem */

const SHARED_SLOTS = [
    'HEAD',
    'NECK',
    'SHOULDER',
    'BACK',
    'CHEST',
    'WRIST',
    'HANDS',
    'WAIST',
    'LEGS',
    'FEET',
    'FINGER_1',
    'FINGER_2',
    'TRINKET_1',
    'TRINKET_2',
    'MAIN_HAND',
    'OFF_HAND'
];

/** In the order of the game's character sheet. */
const SLOTS_BY_LINE = { retail: SHARED_SLOTS, forever: [...SHARED_SLOTS, 'RANGED', 'AMMO'] };

/**
 * Lists every slot of `line`, empty or not, then any other slot with an item, such as the shirt.
 *
 * @param {GearItem[]} items
 * @param {'retail' | 'forever'} line
 * @returns {{slot: string, item: GearItem | undefined}[]}
 */
export function listGearSlots(items, line) {
    const slots = new Set([...SLOTS_BY_LINE[line], ...items.map((item) => item.slot)]);
    return [...slots].map((slot) => ({ slot, item: items.find((item) => item.slot === slot) }));
}

/** @param {GearItem} item */
export function countEmptySockets(item) {
    return item.sockets.filter((socket) => !socket.gem).length;
}

/** @param {GearItem[]} items */
export function countGearWarnings(items) {
    return {
        missingEnchantCount: items.filter((item) => item.isEnchantMissing).length,
        emptySocketCount: items.reduce((sum, item) => sum + countEmptySockets(item), 0)
    };
}
