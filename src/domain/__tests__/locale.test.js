import fc from 'fast-check';
import { getDataLocale, getLocaleDefaults, joinSpecAndClass, REGIONS } from '../locale';

test.each([
    ['en_GB', 'eu'],
    ['en-US', 'us'],
    ['de-DE-u-ca-gregory', 'eu'],
    ['pt-BR', 'us'],
    ['pt-PT', 'eu'],
    ['fr-CA', 'us'],
    ['es-419', 'us'],
    ['en-KR', 'kr'],
    ['ko', 'kr'],
    ['de', 'eu'],
    ['zh-Hant-TW', 'tw'],
    ['zh-Hant-HK', 'tw'],
    ['ja-JP', 'us'],
    ['', 'us']
])('maps the device locale "%s" to the region %s', (deviceLocale, expected) => {
    expect(getLocaleDefaults(deviceLocale).region).toBe(expected);
});

test('gives a region for any device locale', () => {
    const property = fc.property(fc.string(), (text) => {
        expect(REGIONS).toContain(getLocaleDefaults(text).region);
    });
    fc.assert(property, { seed: 1 });
});

test('gives a German device English menus and German game data', () => {
    expect(getLocaleDefaults('de-AT')).toEqual({ region: 'eu', uiLanguage: 'en', dataLanguage: 'de' });
});

test.each([
    ['en', 'us', 'en_US'],
    ['en', 'eu', 'en_GB'],
    ['zh', 'tw', 'zh_TW'],
    ['zh', 'kr', 'zh_CN'],
    ['pt', 'eu', 'pt_BR']
])('maps the data language %s in %s to %s', (language, region, expected) => {
    expect(getDataLocale(language, region)).toBe(expected);
});

test.each([
    ['en', 'Fire', 'Mage', 'Fire Mage'],
    ['de', 'Feuer', 'Magier', 'Feuer-Magier'],
    ['fr', 'Feu', 'Mage', 'Mage Feu'],
    ['ru', 'Огонь', 'Маг', 'Маг (Огонь)'],
    ['ko', '화염', '마법사', '화염 마법사']
])('joins a spec and its class in the word order of %s', (dataLanguage, specName, className, expected) => {
    expect(joinSpecAndClass({ specName, className }, dataLanguage)).toBe(expected);
});

test('names only the class of a character without a spec', () => {
    expect(joinSpecAndClass({ specName: '', className: 'Magier' }, 'de')).toBe('Magier');
});
