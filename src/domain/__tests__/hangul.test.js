import fc from 'fast-check';
import { joinHangulWords } from '../hangul';

const showJoiners = (text) => joinHangulWords(text).replaceAll('\u2060', '+');

test('joins the syllables of each word, and not the words', () => {
    expect(showJoiners('위대한 금고')).toBe('위+대+한 금+고');
});

test('keeps a number with its counter', () => {
    expect(showJoiners('12칸')).toBe('12+칸');
});

test('leaves text without Hangul unchanged', () => {
    expect(joinHangulWords('Great Vault 宏伟宝库')).toBe('Great Vault 宏伟宝库');
});

test('adds nothing but joiners', () => {
    const text = fc.string({ unit: fc.constantFrom('금', '고', 'a', '1', ' ', '\n', '$', '😀') });

    fc.assert(
        fc.property(text, (value) => {
            expect(joinHangulWords(value).replaceAll('\u2060', '')).toBe(value);
        }),
        { seed: 1 }
    );
});
