import fc from 'fast-check';
import { formatRunDuration, summarizeRuns } from 'domain/mythicPlus';

describe('formatRunDuration', () => {
    it.each([
        [1_721_999, '28:41'],
        [5000, '0:05'],
        [3_725_000, '1:02:05']
    ])('formats %d ms as %s', (durationMs, expected) => {
        expect(formatRunDuration(durationMs)).toBe(expected);
    });

    it('keeps every whole second', () => {
        const parseSeconds = (text) => text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);

        fc.assert(
            fc.property(fc.nat(36_000), (seconds) => {
                expect(parseSeconds(formatRunDuration(seconds * 1000))).toBe(seconds);
            }),
            { seed: 1 }
        );
    });
});

describe('summarizeRuns', () => {
    it('drops the runs of a week that has ended since the response', () => {
        const weekRuns = [{ completedAt: 999 }, { completedAt: 1000 }];

        expect(summarizeRuns({ bestRuns: [], weekRuns }, 1000).weekRuns).toEqual([{ completedAt: 1000 }]);
    });

    it('has no best key when every run was over time', () => {
        const bestRuns = [{ keyLevel: 12, timed: false }];

        expect(summarizeRuns({ bestRuns, weekRuns: [] }, 0).bestTimedLevel).toBeNull();
    });
});
