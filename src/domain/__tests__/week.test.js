import fc from 'fast-check';
import { DEFAULT_RESETS, getWeek, listResets, WEEK_MS } from '../week';

test.each([
    ['us', '2027-01-12T15:00:00Z'],
    ['tw', '2027-01-12T15:00:00Z'],
    ['eu', '2027-01-13T04:00:00Z'],
    ['kr', '2027-01-14T23:00:00Z']
])('schedules the next %s reset for %s', (region, expected) => {
    const { nextReset } = getWeek(DEFAULT_RESETS[region], Date.parse('2027-01-10T12:00:00Z'));

    expect(nextReset).toBe(Date.parse(expected));
});

test('starts the new week at the instant of the reset', () => {
    const reset = Date.parse('2027-01-13T04:00:00Z');

    expect(getWeek(DEFAULT_RESETS.eu, reset).weekStart).toBe(reset);
});

test('returns the week that contains now, for a past or future known reset', () => {
    const timeArbitrary = fc.integer({ min: 0, max: 4e12 });
    const property = fc.property(timeArbitrary, timeArbitrary, (knownReset, now) => {
        const { weekStart, nextReset } = getWeek(knownReset, now);
        return weekStart <= now && now < nextReset && (weekStart - knownReset) % WEEK_MS === 0;
    });

    expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
});

test('moves the local reset time when daylight saving starts', () => {
    const { nextReset } = getWeek(DEFAULT_RESETS.eu, Date.parse('2027-03-22T12:00:00Z'));

    const actual = listResets(nextReset, 2).map((time) =>
        new Date(time).toLocaleString('sv-SE', { timeZone: 'Europe/Berlin' })
    );

    expect(actual).toEqual(['2027-03-24 05:00:00', '2027-03-31 06:00:00']);
});
