const WORD_JOINER = '\u2060';

/** Matches a character that is followed by another of the same word, where at least one of the two is Hangul. */
const BREAK_OPPORTUNITY = /[가-힣](?=\S)|\S(?=[가-힣])/g;

/**
 * Returns `text` with an invisible word joiner wherever a line could break inside a Korean word.
 *
 * @param {string} text
 */
export function joinHangulWords(text) {
    return text.replace(BREAK_OPPORTUNITY, `$&${WORD_JOINER}`);
}
