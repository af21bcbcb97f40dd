import { countGearWarnings, listGearSlots } from 'domain/gear';

it.each([
    ['retail', 16],
    ['forever', 18]
])('lists every slot of %s without any item', (line, expectedCount) => {
    expect(listGearSlots([], line)).toHaveLength(expectedCount);
});

it('lists a worn shirt last', () => {
    const shirt = { slot: 'SHIRT' };

    expect(listGearSlots([shirt, { slot: 'HEAD' }], 'retail').pop()).toEqual({ slot: 'SHIRT', item: shirt });
});

it('counts each empty socket of an item', () => {
    const items = [{ isEnchantMissing: true, sockets: [{}, { gem: {} }, {}] }];

    expect(countGearWarnings(items)).toEqual({ missingEnchantCount: 1, emptySocketCount: 2 });
});
