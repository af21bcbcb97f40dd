import fc from 'fast-check';
import { listCoins, splitCopper } from '../money';

test('splits a price above 32 bits exactly', () => {
    expect(splitCopper(100_000_009_999)).toEqual({ gold: 10_000_000, silver: 99, copper: 99 });
});

test('loses no copper in a split', () => {
    const property = fc.property(fc.integer({ min: 0, max: 1e14 }), (price) => {
        const { gold, silver, copper } = splitCopper(price);
        expect(gold * 10_000 + silver * 100 + copper).toBe(price);
    });
    fc.assert(property, { seed: 1 });
});

test('omits denominations of zero', () => {
    expect(listCoins(40_005)).toEqual([
        { unit: 'gold', amount: 4 },
        { unit: 'copper', amount: 5 }
    ]);
});

test('lists a price of zero as copper', () => {
    expect(listCoins(0)).toEqual([{ unit: 'copper', amount: 0 }]);
});
