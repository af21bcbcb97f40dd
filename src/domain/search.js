const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text) {
    return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().trim();
}

/** Returns whether `text` contains `searchText`, ignoring case, accents and surrounding spaces. */
export function matchesSearch(text, searchText) {
    return normalizeText(text).includes(normalizeText(searchText));
}
