import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from 'services/network';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

test.each([
    { isConnected: true, expected: true },
    { isConnected: false, expected: false },
    { isConnected: null, expected: true }
])('reports isConnected $isConnected as online $expected', ({ isConnected, expected }) => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
});

test('turns off the reachability requests to a third party', () => {
    createNetwork();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
});
