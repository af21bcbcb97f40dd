import { i18n } from 'stores/i18n';
import { createFormatter } from '../format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const formatters = {
    en: createFormatter('en', i18n.getFixedT('en')),
    ko: createFormatter('ko', i18n.getFixedT('ko'))
};

const WEDNESDAY_MORNING = new Date(2027, 0, 13, 9, 40).getTime();

test.each([
    ['en', 2 * DAY_MS + 14.9 * HOUR_MS, '2d 14h'],
    ['en', DAY_MS - 1, '23h 59m'],
    ['en', 4 * MINUTE_MS + 5000, '4m 5s'],
    ['en', -1, '0m 0s'],
    ['ko', 2 * DAY_MS + 14 * HOUR_MS, '2일 14시간']
])('formats a countdown in %s of %d ms as "%s"', (language, durationMs, expected) => {
    expect(formatters[language].formatCountdown(durationMs)).toBe(expected);
});

test.each([
    ['en', HOUR_MS, '09:40'],
    ['en', DAY_MS, 'Wednesday 09:40'],
    ['en', 7 * DAY_MS, '13 Jan 09:40'],
    ['ko', DAY_MS, '수요일 09:40'],
    ['ko', 7 * DAY_MS, '1월 13일 09:40']
])('formats a time in %s that is %d ms old as "%s"', (language, ageMs, expected) => {
    expect(formatters[language].formatRecentTime(WEDNESDAY_MORNING, WEDNESDAY_MORNING + ageMs)).toBe(expected);
});

test('rounds a number and groups its digits', () => {
    expect(formatters.en.formatNumber(2873.6)).toBe('2,874');
});

test('formats a ratio as a percentage', () => {
    expect(formatters.en.formatPercent(0.11)).toBe('11.0%');
});
