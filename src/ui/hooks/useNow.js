import { useEffect, useState } from 'react';

/**
 * Returns the time in epoch milliseconds, and re-renders the calling component every `intervalMs`.
 *
 * @param {number} intervalMs
 */
export function useNow(intervalMs) {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs]);
    return now;
}
