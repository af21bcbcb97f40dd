import { useFormat } from 'ui/hooks/useFormat';
import { useNow } from 'ui/hooks/useNow';
import { Text } from 'ui/primitives/Text';

const TICK_INTERVAL_MS = 1000;

/**
 * The time left until an instant. It owns its timer, so a tick re-renders nothing else.
 *
 * @param {object} props Also accepts the props of Text.
 * @param {number} props.until Epoch milliseconds.
 * @param {(countdown: string) => string} [props.formatText] Puts the countdown into a sentence.
 */
export function Countdown({ until, formatText, ...textProps }) {
    const now = useNow(TICK_INTERVAL_MS);
    const countdown = useFormat().formatCountdown(until - now);
    return <Text {...textProps}>{formatText ? formatText(countdown) : countdown}</Text>;
}
