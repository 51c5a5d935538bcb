import NetInfo from '@react-native-community/netinfo';
import { createNativeCoreAdapters } from './native-core-adapters';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-sqlite/kv-store', () => ({}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('a NetInfo state whose isConnected is %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce((handleState) => handleState({ isConnected }));

  createNativeCoreAdapters('https://api.example.com').network.subscribeToConnection(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('NetInfo sends no reachability request', () => {
  createNativeCoreAdapters('https://api.example.com');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
