import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Text } from 'ui/primitives/Text';

afterEach(() => jest.restoreAllMocks());

test('keeps a Korean word on one line on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    render(<Text>금고</Text>);

    expect(screen.getByText('금\u2060고')).toBeOnTheScreen();
});

test('leaves the wrapping of Korean to iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    render(<Text>금고</Text>);

    expect(screen.getByText('금고')).toHaveProp('lineBreakStrategyIOS', 'hangul-word');
});
