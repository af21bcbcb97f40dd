import moment from 'moment';
import 'moment/locale/ko';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from 'domain/time';

const RECENT_DAY_COUNT = 6;

/** Constructing an Intl.NumberFormat is slow on Hermes, so each one is kept. */
const numberFormats = new Map();

function getNumberFormat(language, fractionDigits) {
    const key = `${language}:${fractionDigits}`;
    if (!numberFormats.has(key)) {
        const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
        numberFormats.set(key, new Intl.NumberFormat(language, options));
    }
    return numberFormats.get(key);
}

/**
 * Creates the formatters of one interface language. Times are epoch milliseconds, shown in the device's time zone.
 *
 * @param {string} language
 * @param {(key: string, values?: object) => string} t Translates into `language`.
 */
export function createFormatter(language, t) {
    const formatNumber = (value, fractionDigits = 0) => getNumberFormat(language, fractionDigits).format(value);
    const formatPattern = (time, name) =>
        moment(time)
            .locale(language)
            .format(t(`common.datePatterns.${name}`));

    return {
        /** "2,874" */
        formatNumber,
        /** "2.4%" for a ratio of 0.024. */
        formatPercent: (ratio, fractionDigits = 1) => `${formatNumber(ratio * 100, fractionDigits)}%`,
        /** "09:40" */
        formatTime: (time) => formatPattern(time, 'time'),
        /** "Wednesday" */
        formatWeekday: (time) => formatPattern(time, 'weekday'),
        /** "Wednesday 04:00" */
        formatWeekdayTime: (time) => formatPattern(time, 'weekdayTime'),
        /** "24 March" */
        formatDate: (time) => formatPattern(time, 'date'),
        /** "24 Mar" */
        formatShortDate: (time) => formatPattern(time, 'shortDate'),
        /** "24 Mar 05:00" */
        formatDateTime: (time) => formatPattern(time, 'dateTime'),

        /** The shortest unambiguous form of a past time: "09:40" today, then with its weekday, then with its date. */
        formatRecentTime(time, now = Date.now()) {
            if (moment(time).isSame(now, 'day')) {
                return formatPattern(time, 'time');
            }
            return formatPattern(time, now - time < RECENT_DAY_COUNT * DAY_MS ? 'weekdayTime' : 'dateTime');
        },

        /** The two largest units of a duration: "2d 14h", "3h 20m" or "4m 5s". */
        formatCountdown(durationMs) {
            const remainingMs = Math.max(0, durationMs);
            const parts = {
                days: Math.floor(remainingMs / DAY_MS),
                hours: Math.floor((remainingMs % DAY_MS) / HOUR_MS),
                minutes: Math.floor((remainingMs % HOUR_MS) / MINUTE_MS),
                seconds: Math.floor((remainingMs % MINUTE_MS) / SECOND_MS)
            };
            const largestUnit = ['days', 'hours'].find((unit) => parts[unit] > 0) ?? 'minutes';
            return t(`common.countdown.${largestUnit}`, parts);
        }
    };
}
