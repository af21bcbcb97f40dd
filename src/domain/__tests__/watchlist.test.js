import fc from 'fast-check';
import {
    COMMODITIES,
    createAuctionItem,
    createEntry,
    createFullWatchlist,
    DRAENOR,
    NORMAL_HORDE,
    SNAPSHOT_AT,
    UNLISTED
} from 'dev/testing/auctionFixtures';
import { DAY_MS, HOUR_MS } from 'domain/time';
import {
    applyPriceCheck,
    clearExpiredData,
    getChangeRatio,
    getRefusalReason,
    groupByMarket,
    watchItemSchema
} from 'domain/watchlist';

const GEAR = { itemId: 2, isCommodity: false };

function checkPrice(entry, changes, arePricesReady = true) {
    return applyPriceCheck(entry, createAuctionItem(changes), { checkedAt: entry.checkedAt + 1, arePricesReady });
}

describe('getRefusalReason', () => {
    it('refuses a commodity that was starred on another realm', () => {
        expect(getRefusalReason([createEntry({}, COMMODITIES)], createEntry({}, DRAENOR))).toBe('duplicate');
    });

    it.each([
        ['realm', DRAENOR, { ...DRAENOR, connectedRealmId: 1084 }],
        ['faction', NORMAL_HORDE, { ...NORMAL_HORDE, faction: 'neutral' }],
        ['ruleset', NORMAL_HORDE, { ...NORMAL_HORDE, ruleset: 'pvp' }],
        ['region', NORMAL_HORDE, { ...NORMAL_HORDE, region: 'us' }],
        ['line', NORMAL_HORDE, DRAENOR]
    ])('accepts the same gear for another %s', (_name, market, otherMarket) => {
        expect(getRefusalReason([createEntry(GEAR, market)], createEntry(GEAR, otherMarket))).toBeNull();
    });

    it('accepts a second pet species', () => {
        expect(getRefusalReason([createEntry({ petSpeciesId: 1 })], createEntry({ petSpeciesId: 2 }))).toBeNull();
    });

    it("counts a realm's items and the commodities towards one limit", () => {
        expect(getRefusalReason(createFullWatchlist(), createEntry(GEAR, DRAENOR))).toBe('full');
    });

    it('gives each faction its own limit', () => {
        const entry = createEntry({}, { ...NORMAL_HORDE, faction: 'alliance' });

        expect(getRefusalReason(createFullWatchlist(NORMAL_HORDE), entry)).toBeNull();
    });
});

describe('applyPriceCheck', () => {
    const nextSnapshot = { priceCopper: 45_000, snapshotAt: SNAPSHOT_AT + HOUR_MS };

    it('measures the change from the previous check', () => {
        expect(getChangeRatio(checkPrice(createEntry(), nextSnapshot))).toBe(-0.1);
    });

    it('keeps the change however often the same snapshot is checked', () => {
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 20 }), (checkCount) => {
                const checks = Array(checkCount).fill(nextSnapshot);
                const entry = checks.reduce((previous, changes) => checkPrice(previous, changes), createEntry());
                expect(getChangeRatio(entry)).toBe(-0.1);
            }),
            { seed: 1, numRuns: 20 }
        );
    });

    it('shows no change for a sold-out item', () => {
        expect(getChangeRatio(checkPrice(createEntry(), UNLISTED))).toBeNull();
    });

    it('compares a relisted item with its price before it sold out', () => {
        expect(getChangeRatio(checkPrice(checkPrice(createEntry(), UNLISTED), nextSnapshot))).toBe(-0.1);
    });

    it('keeps the last price while the market is loading', () => {
        expect(checkPrice(createEntry(), UNLISTED, false).lastPriceCopper).toBe(50_000);
    });
});

it('groups commodities first, then realms, then Forever', () => {
    const entries = [createEntry({}, NORMAL_HORDE), createEntry(GEAR, DRAENOR), createEntry({}, DRAENOR)];

    expect(groupByMarket(entries).map(({ key }) => key)).toEqual([
        'retail:::',
        'retail:::1403',
        'forever:normal:horde:'
    ]);
});

describe('clearExpiredData', () => {
    it('leaves an entry alone for 30 days', () => {
        const entry = createEntry();

        expect(clearExpiredData(entry, SNAPSHOT_AT + 29 * DAY_MS)).toBe(entry);
    });

    it("then keeps a valid entry without the publisher's data", () => {
        const entry = clearExpiredData(createEntry(), SNAPSHOT_AT + 30 * DAY_MS);

        expect(watchItemSchema.parse(entry)).toMatchObject({
            itemId: 1,
            itemName: '',
            lastPriceCopper: null,
            details: { quantity: 0 }
        });
    });
});
