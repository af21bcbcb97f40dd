import { act, render, screen } from '@testing-library/react-native';
import 'stores/i18n';
import { Countdown } from '../Countdown';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('ticks without re-rendering its parent', () => {
    const Parent = jest.fn(() => <Countdown until={90_000} />);
    render(<Parent />);

    act(() => jest.advanceTimersByTime(2000));

    expect(screen.getByText('1m 28s')).toBeOnTheScreen();
    expect(Parent).toHaveBeenCalledTimes(1);
});
