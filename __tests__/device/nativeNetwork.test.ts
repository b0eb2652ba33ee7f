import NetInfo from '@react-native-community/netinfo';
import {createNativeNetwork} from '../../src/services/device/nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const OFFLINE = {type: 'none', isConnected: false, isInternetReachable: false};
const WIFI = {type: 'wifi', isConnected: true, isInternetReachable: true};
const UNVALIDATED_WIFI = {...WIFI, isInternetReachable: false};
const CELLULAR = {...WIFI, type: 'cellular'};

function countReconnections(states) {
  const listener = jest.fn();
  createNativeNetwork().onReconnect(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  states.forEach(state => emitState(state));
  return listener.mock.calls.length;
}

it.each([
  ['a regained connection', [OFFLINE, CELLULAR]],
  ['a regained connection of unknown reachability', [OFFLINE, UNVALIDATED_WIFI]],
  ['a change from Wi-Fi to cellular', [WIFI, CELLULAR]],
  ['a completed Wi-Fi login', [UNVALIDATED_WIFI, WIFI]],
])('reports %s', (_description, states) => {
  expect(countReconnections(states)).toBe(1);
});

it.each([
  ['the initial state', [WIFI]],
  ['a repeated state', [WIFI, {...WIFI}]],
  ['a lost connection', [WIFI, UNVALIDATED_WIFI, OFFLINE]],
])('does not report %s', (_description, states) => {
  expect(countReconnections(states)).toBe(0);
});

it('removes its NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValue(removeListener);
  const unsubscribe = createNativeNetwork().onReconnect(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

it("turns off NetInfo's requests to a third party", () => {
  createNativeNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
