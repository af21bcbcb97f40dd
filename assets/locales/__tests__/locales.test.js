import { en } from 'assets/locales/en';
import { ko } from 'assets/locales/ko';

function flattenTexts(tree, prefix = '') {
    return Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`)
    );
}

/** Korean has one plural form, so only the general form of each text is compared. */
function getTextsByKey(locale) {
    const texts = flattenTexts(locale).filter(([key]) => !key.endsWith('_one'));
    return Object.fromEntries(texts.map(([key, text]) => [key.replace(/_other$/, ''), text]));
}

function getPlaceholdersByKey(locale) {
    const listPlaceholders = (text) => [...new Set(text.match(/{{\w+/g))].sort();
    return Object.entries(getTextsByKey(locale)).map(([key, text]) => [key, listPlaceholders(text)]);
}

test('has every text in both languages', () => {
    expect(Object.keys(getTextsByKey(ko)).sort()).toEqual(Object.keys(getTextsByKey(en)).sort());
});

test('uses the same placeholders in both languages', () => {
    expect(Object.fromEntries(getPlaceholdersByKey(ko))).toEqual(Object.fromEntries(getPlaceholdersByKey(en)));
});
