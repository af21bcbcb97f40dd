import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../time';
import { getDailyChange, mergeHistory, selectPoints } from '../tokenHistory';

const NOW = 100 * DAY_MS;
const createSnapshot = (updatedAt, priceCopper) => ({ region: 'eu', updatedAt, priceCopper });

describe('mergeHistory', () => {
    it('keeps an entry that the server does not list', () => {
        expect(mergeHistory([[NOW - 2, 10]], [createSnapshot(NOW - 1, 20)], NOW)).toEqual([
            [NOW - 2, 10],
            [NOW - 1, 20]
        ]);
    });

    it('drops an entry that is older than 30 days', () => {
        expect(mergeHistory([[NOW - 30 * DAY_MS - 1, 10]], [], NOW)).toEqual([]);
    });

    it('gives the same result for snapshots that are repeated or out of order', () => {
        const timeLists = fc.array(fc.integer({ min: NOW - 50, max: NOW }));
        fc.assert(
            fc.property(timeLists, (times) => {
                const snapshots = times.map((time) => createSnapshot(time, time * 2));
                const expected = mergeHistory([], snapshots, NOW);

                expect(mergeHistory(expected, snapshots.reverse(), NOW)).toEqual(expected);
            }),
            { seed: 7 }
        );
    });
});

describe('selectPoints', () => {
    it('returns the latest price alone for an empty history', () => {
        expect(selectPoints([], createSnapshot(NOW, 2_250_000_000), DAY_MS)).toEqual([
            { time: NOW, value: 2_250_000_000 }
        ]);
    });

    it('returns each entry of the duration once', () => {
        const entries = [
            [NOW - DAY_MS - 1, 1],
            [NOW - DAY_MS, 2],
            [NOW, 3]
        ];

        expect(selectPoints(entries, createSnapshot(NOW, 3), DAY_MS).map(({ value }) => value)).toEqual([2, 3]);
    });
});

describe('getDailyChange', () => {
    it('compares with the price 24 hours earlier', () => {
        const entries = [
            [NOW - 2 * DAY_MS, 50],
            [NOW - DAY_MS, 200]
        ];

        expect(getDailyChange(entries, createSnapshot(NOW, 150))).toEqual({
            ratio: -0.25,
            since: NOW - DAY_MS,
            isFullDay: true
        });
    });

    it('marks a history that is shorter than a day', () => {
        expect(getDailyChange([[NOW - HOUR_MS, 100]], createSnapshot(NOW, 110)).isFullDay).toBe(false);
    });

    it('is null without an earlier price', () => {
        expect(getDailyChange([[NOW, 100]], createSnapshot(NOW, 100))).toBeNull();
    });
});
