import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';
import { renderScreen } from 'dev/testing/renderApp';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { OptionSheet } from '../OptionSheet';

afterEach(() => jest.restoreAllMocks());

test("closes on Android's back button and consumes the press", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderScreen(<BottomSheet visible title='Details' onClose={onClose} />);
    await screen.findByText('Details');

    const results = await act(async () => addEventListener.mock.calls.map(([, listener]) => listener()));

    expect(results).toContain(true);
    expect(onClose).toHaveBeenCalledTimes(1);
});

test('hides the screen behind it from screen readers', async () => {
    await renderScreen(
        <View>
            <Button label='Behind' />
            <BottomSheet visible title='Details' />
        </View>
    );
    await screen.findByText('Details');

    expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
});

test('filters the options of a searchable sheet', async () => {
    const options = [
        { value: 1, label: 'Aggra (Português)' },
        { value: 2, label: 'Draenor' }
    ];
    await renderScreen(<OptionSheet visible title='Realm' searchLabel='Find a realm' options={options} />);

    fireEvent.changeText(await screen.findByLabelText('Find a realm'), 'portugues');

    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByRole('radio', { name: 'Aggra (Português)' })).toBeOnTheScreen();
});
