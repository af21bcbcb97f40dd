import { act, screen } from '@testing-library/react-native';
import { renderScreen } from 'dev/testing/renderApp';
import { DAY_MS, MINUTE_MS } from 'domain/time';
import { WEEK_MS } from 'domain/week';
import { WeeklyResetScreen } from '../WeeklyResetScreen';

const WEEK_START = new Date(2027, 0, 7, 8, 0).getTime();

const AFFIXES = [
    { id: 148, name: 'Voidbound', description: 'An emissary appears.', startingLevel: 5, maxLevel: 11 },
    { id: 9, name: 'Tyrannical', description: 'Bosses are stronger.', startingLevel: 7, maxLevel: null }
];

function renderWeeklyReset(affixWeekStart = WEEK_START) {
    const routes = {
        'GET /week': { weekStart: WEEK_START, nextResetAt: WEEK_START + WEEK_MS },
        'GET /affixes': { weekStart: affixWeekStart, fetchedAt: Date.now(), affixes: AFFIXES }
    };
    return renderScreen(<WeeklyResetScreen />, { routes });
}

beforeEach(() => jest.useFakeTimers({ now: WEEK_START + DAY_MS }));
afterEach(() => jest.useRealTimers());

test.each(['Voidbound', 'An emissary appears.', '+5 to +11', 'From +7'])(
    'shows "%s" among the affixes',
    async (text) => {
        await renderWeeklyReset();

        expect(await screen.findByText(text)).toBeOnTheScreen();
    }
);

test("lists four resets from the server's week, not the default schedule", async () => {
    await renderWeeklyReset();
    await screen.findByLabelText('Thursday 14 January, 08:00');

    const actual = screen.getAllByText(/^Thursday/).map((text) => text.props.children);

    expect(actual).toEqual([
        'Thursday 14 January',
        'Thursday 21 January',
        'Thursday 28 January',
        'Thursday 4 February'
    ]);
});

test('marks the affixes of an earlier week', async () => {
    await renderWeeklyReset(WEEK_START - WEEK_MS);

    expect(await screen.findByText(/from an earlier week/)).toBeOnTheScreen();
});

test('moves to the next week when the reset passes', async () => {
    jest.setSystemTime(WEEK_START + WEEK_MS - MINUTE_MS);
    await renderWeeklyReset();
    await screen.findByText('Thursday 14 January');

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.getByText('Thursday 11 February')).toBeOnTheScreen();
});
