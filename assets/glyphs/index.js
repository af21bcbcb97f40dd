import auctions from './auctions.json';
import character from './character.json';
import core from './core.json';
import talents from './talents.json';
import token from './token.json';
import vault from './vault.json';

/** SVG path data on a 512 by 512 canvas, by game-icons.net name. Add to it with scripts/add-glyphs.js. */
export const glyphs = { ...core, ...vault, ...character, ...talents, ...token, ...auctions };
