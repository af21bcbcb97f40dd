/** @typedef {{time: number, value: number}} ChartPoint */

/** A reference value widens the value range by at most that range's own size, or by this fraction of the low. */
const MIN_REFERENCE_MARGIN = 0.03;

/**
 * Maps a range of values linearly onto a range of pixels. A range of zero length maps to the middle.
 * @param {[number, number]} domain
 * @param {[number, number]} range
 * @returns {(value: number) => number}
 */
export function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
    return (value) => {
        const fraction = domainEnd === domainStart ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
        return rangeStart + fraction * (rangeEnd - rangeStart);
    };
}

/**
 * Returns the lowest and the highest value of a non-empty list.
 * @param {number[]} values
 * @returns {[number, number]}
 */
export function getExtent(values) {
    return [Math.min(...values), Math.max(...values)];
}

/**
 * Returns the value range to draw. A distant reference value is left out, because it would flatten the line.
 * @param {[number, number]} extent The extent of the plotted values.
 * @param {number[]} referenceValues
 */
export function getValueDomain([low, high], referenceValues) {
    const margin = Math.max(high - low, low * MIN_REFERENCE_MARGIN);
    const isNear = (value) => value >= low - margin && value <= high + margin;
    return getExtent([low, high, ...referenceValues.filter(isNear)]);
}

/**
 * Reduces points to at most maxCount. The first, the last, the lowest and the highest point always remain.
 * @param {ChartPoint[]} points Ordered by time.
 * @param {number} maxCount At least 4.
 */
export function downsamplePoints(points, maxCount) {
    if (points.length <= maxCount) {
        return points;
    }
    const bucketSize = Math.ceil(points.length / Math.floor((maxCount - 2) / 2));
    const kept = new Set([points[0], points[points.length - 1]]);
    for (let start = 0; start < points.length; start += bucketSize) {
        const bucket = points.slice(start, start + bucketSize).sort((a, b) => a.value - b.value);
        kept.add(bucket[0]).add(bucket[bucket.length - 1]);
    }
    return points.filter((point) => kept.has(point));
}

/**
 * Returns the point whose x is nearest to the given x.
 * @template {{x: number}} Point
 * @param {Point[]} points Not empty.
 * @param {number} x
 */
export function findNearestPoint(points, x) {
    return points.reduce((nearest, point) => (Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest));
}

/**
 * Groups lines that are less than minGap apart, so that their labels can share a row instead of overlapping.
 * @template {{y: number}} Line
 * @param {Line[]} lines
 * @param {number} minGap
 * @returns {Line[][]} The groups and their lines, from top to bottom.
 */
export function groupAdjacentLines(lines, minGap) {
    const groups = [];
    for (const line of [...lines].sort((a, b) => a.y - b.y)) {
        const lastGroup = groups[groups.length - 1];
        if (lastGroup && line.y - lastGroup[0].y < minGap) {
            lastGroup.push(line);
        } else {
            groups.push([line]);
        }
    }
    return groups;
}
