import fc from 'fast-check';
import { alertFormSchema, getTargetDistance, isTargetReached, parseGold, suggestTargetGold } from '../alerts';

const parseTarget = (targetGold) => alertFormSchema.safeParse({ direction: 'below', targetGold });

describe('parseGold', () => {
    it.each(['200000', '200,000', '200 000', '200.000', ' 200000 ', '200\u202f000', '２００，０００'])(
        'reads "%s" as 200000',
        (text) => {
            expect(parseGold(text)).toBe(200000);
        }
    );

    it.each(['200.5', '1,5', '0.500', '200,000.500', '20,00', '-5', '1e5', 'gold'])('refuses "%s"', (text) => {
        expect(parseGold(text)).toBeNull();
    });

    it('reads back every target as five locales format it', () => {
        const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ru-RU', 'ko-KR');
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 10_000_000 }), locales, (gold, locale) => {
                expect(parseGold(gold.toLocaleString(locale))).toBe(gold);
            }),
            { seed: 7 }
        );
    });
});

describe('alertFormSchema', () => {
    it.each([
        ['1', 1],
        ['10,000,000', 10000000]
    ])('accepts the limit "%s"', (text, expected) => {
        expect(parseTarget(text).data.targetGold).toBe(expected);
    });

    it.each([
        [' ', 'market.form.targetRequired'],
        ['0', 'market.form.targetOutOfRange'],
        ['10,000,001', 'market.form.targetOutOfRange'],
        ['199.5', 'market.form.targetNotWhole'],
        ['cheap', 'market.form.targetNotWhole']
    ])('refuses "%s" with %s', (text, expected) => {
        expect(parseTarget(text).error.issues[0].message).toBe(expected);
    });
});

describe('isTargetReached', () => {
    it.each([
        ['below', 2_000_000_001, false],
        ['below', 2_000_000_000, true],
        ['above', 1_999_999_999, false],
        ['above', 2_000_000_000, true]
    ])('for %s 200,000 gold at %d copper is %s', (direction, priceCopper, expected) => {
        expect(isTargetReached({ direction, targetGold: 200_000 }, priceCopper)).toBe(expected);
    });
});

describe('getTargetDistance', () => {
    it('is relative to the current price', () => {
        expect(getTargetDistance({ targetGold: 200_000 }, 2_500_000_000)).toBe(0.2);
    });
});

describe('suggestTargetGold', () => {
    it('rounds to three significant digits', () => {
        expect(suggestTargetGold(2_143_800_000, 'below', 0.05)).toBe(204_000);
    });

    it('stays within the highest target', () => {
        expect(suggestTargetGold(99_000_000_000, 'above', 0.1)).toBe(10_000_000);
    });
});
