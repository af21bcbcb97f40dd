import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useReducer } from 'react';
import { useApiQuery } from 'api/queries';
import { DAY_MS, HOUR_MS } from 'domain/time';
import { DEFAULT_RESETS, getWeek } from 'domain/week';
import { useRegion } from 'stores/settings';

/** @typedef {import('api/schema').components['schemas']['Affix']} Affix */

const WEEK_STALE_TIME_MS = HOUR_MS;
const AFFIXES_STALE_TIME_MS = HOUR_MS;
const CLASSES_STALE_TIME_MS = DAY_MS;

/**
 * Returns the current vault week, and re-renders at the reset. It uses the default schedule until the server has
 * reported a week, so it always has a value.
 *
 * @returns {{weekStart: number, nextReset: number}}
 */
export function useWeek() {
    const region = useRegion();
    const { data } = useApiQuery({ path: '/week', isPublic: true, isLocalized: false, staleTime: WEEK_STALE_TIME_MS });
    const [renderCount, rerender] = useReducer((count) => count + 1, 0);
    const { weekStart, nextReset } = getWeek(data?.weekStart ?? DEFAULT_RESETS[region], Date.now());

    useEffect(() => {
        const timer = setTimeout(rerender, nextReset - Date.now());
        // Timers do not run while the app is suspended.
        const unsubscribe = focusManager.subscribe(rerender);
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, [nextReset, renderCount]);

    return useMemo(() => ({ weekStart, nextReset }), [weekStart, nextReset]);
}

/** Reads `{weekStart, fetchedAt, affixes}`. An earlier `weekStart` than this week's marks old affixes. */
export function useAffixes() {
    const { weekStart } = useWeek();
    return useApiQuery({
        path: '/affixes',
        isPublic: true,
        staleTime: (query) => (query.state.data?.weekStart < weekStart ? 0 : AFFIXES_STALE_TIME_MS)
    });
}

/** Reads `{classes}`, each with its specializations. */
export function useClasses() {
    return useApiQuery({ path: '/classes', isPublic: true, staleTime: CLASSES_STALE_TIME_MS });
}
