import { createAuctionItem } from 'dev/testing/auctionFixtures';
import { findDefaultRealmSlug, getQualifier, hasOutlierPrice, mergePages, parseSearchText } from 'domain/auctions';

describe('parseSearchText', () => {
    it.each([
        [' ORE ', 'ORE'],
        ['iron   ore', 'iron ore'],
        ["o'r", "o'r"],
        ['광석', '광석'],
        ['矿石', '矿石']
    ])('sends %p as %p', (text, expected) => {
        expect(parseSearchText(text)).toBe(expected);
    });

    it.each(['', '   ', '%', ' or ', '광', 'ㄱㅅ', 'e\u0301e\u0301'])('holds back %p', (text) => {
        expect(parseSearchText(text)).toBeNull();
    });
});

describe('getQualifier', () => {
    const listQualifiers = (...changes) => {
        const items = changes.map((change, index) => createAuctionItem({ itemId: index + 1, ...change }));
        return items.map((item) => getQualifier(item, items));
    };

    it('leaves a unique name alone', () => {
        expect(listQualifiers({}, { itemName: 'Tin Ore' })).toEqual([null, null]);
    });

    it('uses the item level where it is unique, and the id elsewhere', () => {
        expect(listQualifiers({ itemLevel: 70 }, { itemLevel: 80 }, { itemLevel: 80 })).toEqual([
            'itemLevel',
            'itemId',
            'itemId'
        ]);
    });
});

it('lists an item once when a new snapshot moves it to the next page', () => {
    const pages = [
        [1, 2],
        [2, 3]
    ].map((ids) => ({ items: ids.map((itemId) => createAuctionItem({ itemId })) }));

    expect(mergePages(pages).map(({ itemId }) => itemId)).toEqual([1, 2, 3]);
});

it.each([
    [400, 3_960_400, true],
    [400, 44_000, false],
    [400, null, false]
])('judges a lowest price of %p with a cost of 100 of %p an outlier: %p', (priceCopper, costOf100Copper, expected) => {
    expect(hasOutlierPrice({ priceCopper, costOf100Copper })).toBe(expected);
});

it('defaults to the realm of the current-game character with the highest level, then item level', () => {
    const characters = [
        { line: 'forever', level: 99, itemLevel: 999, realmSlug: '' },
        { line: 'retail', level: 80, itemLevel: 400, realmSlug: 'kazzak' },
        { line: 'retail', level: 90, itemLevel: null, realmSlug: 'hyjal' },
        { line: 'retail', level: 90, itemLevel: 300, realmSlug: 'draenor' }
    ];

    expect(findDefaultRealmSlug(characters)).toBe('draenor');
});
