/**
 * Copies glyphs from the game-icons.net set into assets/glyphs/<area>.json, so that the app bundles only those it uses.
 *
 * Usage: node scripts/add-glyphs.js <area> <name>...
 */
const fs = require('node:fs');
const path = require('node:path');
const { icons } = require('@iconify-json/game-icons/icons.json');

const GLYPH_DIRECTORY = path.join(__dirname, '..', 'assets', 'glyphs');

function extractPathData(name) {
    if (!icons[name]) {
        throw new Error(`game-icons has no glyph named "${name}"`);
    }
    return [...icons[name].body.matchAll(/ d="([^"]+)"/g)].map((match) => match[1]).join(' ');
}

const [area, ...names] = process.argv.slice(2);
const glyphFile = path.join(GLYPH_DIRECTORY, `${area}.json`);
const allNames = new Set([...Object.keys(JSON.parse(fs.readFileSync(glyphFile, 'utf8'))), ...names]);
const glyphs = Object.fromEntries([...allNames].sort().map((name) => [name, extractPathData(name)]));
fs.writeFileSync(glyphFile, `${JSON.stringify(glyphs, null, 4)}\n`);
