import NetInfo from '@react-native-community/netinfo';
import {createNativeNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const SERVER_URL = 'https://api.example.com';

function getReportedValues(emittedValues) {
  const listener = jest.fn();
  createNativeNetwork(SERVER_URL).subscribeToConnectivity(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emittedValues.forEach(isConnected => emitState({isConnected}));
  return listener.mock.calls.flat();
}

test('removes a trailing slash from the server URL', () => {
  expect(createNativeNetwork(`${SERVER_URL}/`).apiBaseUrl).toBe(SERVER_URL);
});

test('checks reachability against the health endpoint', () => {
  createNativeNetwork(SERVER_URL);
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({reachabilityUrl: `${SERVER_URL}/health`}),
  );
});

test('reports only changes of connectivity', () => {
  expect(getReportedValues([true, true, false, true])).toEqual([
    true,
    false,
    true,
  ]);
});

test('reports unknown connectivity as connected', () => {
  expect(getReportedValues([null])).toEqual([true]);
});
