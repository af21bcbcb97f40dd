import fc from 'fast-check';
import {
    createScale,
    downsamplePoints,
    findNearestPoint,
    getExtent,
    getValueDomain,
    groupAdjacentLines
} from '../chartGeometry';

const series = fc
    .array(fc.integer({ min: 1, max: 1000 }), { minLength: 1, maxLength: 400, size: 'max' })
    .map((values) => values.map((value, time) => ({ time, value })));
const maxCounts = fc.integer({ min: 4, max: 100 });
const assertProperty = (predicate) => fc.assert(fc.property(series, maxCounts, predicate), { seed: 7 });

describe('createScale', () => {
    it('maps onto a descending pixel range', () => {
        expect(createScale([100, 200], [80, 0])(175)).toBe(20);
    });

    it('centers a constant value', () => {
        expect(createScale([100, 100], [80, 0])(100)).toBe(40);
    });
});

describe('getValueDomain', () => {
    it('includes a nearby reference value', () => {
        expect(getValueDomain([210, 230], [200])).toEqual([200, 230]);
    });

    it('leaves out a distant reference value', () => {
        expect(getValueDomain([210, 230], [1, 10000])).toEqual([210, 230]);
    });
});

describe('downsamplePoints', () => {
    it('returns at most maxCount points', () => {
        assertProperty((points, maxCount) => {
            expect(downsamplePoints(points, maxCount).length).toBeLessThanOrEqual(maxCount);
        });
    });

    it.each(['value', 'time'])('keeps the extent of %s', (field) => {
        const getFieldExtent = (points) => getExtent(points.map((point) => point[field]));
        assertProperty((points, maxCount) => {
            expect(getFieldExtent(downsamplePoints(points, maxCount))).toEqual(getFieldExtent(points));
        });
    });
});

describe('findNearestPoint', () => {
    it('returns the last point for an x beyond the chart', () => {
        expect(findNearestPoint([{ x: 0 }, { x: 40 }], 500)).toEqual({ x: 40 });
    });
});

describe('groupAdjacentLines', () => {
    it('groups only the lines whose labels would overlap', () => {
        expect(groupAdjacentLines([{ y: 60 }, { y: 10 }, { y: 18 }], 14)).toEqual([
            [{ y: 10 }, { y: 18 }],
            [{ y: 60 }]
        ]);
    });
});
