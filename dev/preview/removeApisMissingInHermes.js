// Removes the built-ins that Chromium has and a phone lacks, so that code which needs one fails in the preview too.
const MISSING_APIS = [
    [Array.prototype, ['toSorted']],
    [window.Crypto.prototype, ['getRandomValues', 'randomUUID']],
    [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
    [Map, ['groupBy']],
    [Object, ['groupBy']],
    [Promise, ['withResolvers']]
];

for (const [owner, names] of MISSING_APIS) {
    names.forEach((name) => delete owner[name]);
}
