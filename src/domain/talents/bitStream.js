// A loadout string holds 6 bits per character, least significant first, so a base64 decoder cannot read it.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

export const BITS_PER_CHARACTER = 6;

/**
 * Returns whether every character of text belongs to the loadout alphabet.
 * @param {string} text
 * @returns {boolean}
 */
export function isBitText(text) {
    return [...text].every((character) => ALPHABET.includes(character));
}

/**
 * Returns the lowest width bits of value, least significant first.
 * @param {number} value
 * @param {number} width
 * @returns {number[]}
 */
export function toBits(value, width) {
    return Array.from({ length: width }, (_, index) => Math.floor(value / 2 ** index) % 2);
}

/**
 * Returns the value of bits, which are least significant first.
 * @param {number[]} bits
 * @returns {number}
 */
export function fromBits(bits) {
    return bits.reduce((value, bit, index) => value + bit * 2 ** index, 0);
}

/**
 * Returns the bits of text, which must satisfy isBitText.
 * @param {string} text
 * @returns {number[]}
 */
export function decodeBits(text) {
    return [...text].flatMap((character) => toBits(ALPHABET.indexOf(character), BITS_PER_CHARACTER));
}

/**
 * Returns bits as text. The last character is padded with zero bits.
 * @param {number[]} bits
 * @returns {string}
 */
export function encodeBits(bits) {
    let text = '';
    for (let offset = 0; offset < bits.length; offset += BITS_PER_CHARACTER) {
        text += ALPHABET[fromBits(bits.slice(offset, offset + BITS_PER_CHARACTER))];
    }
    return text;
}
