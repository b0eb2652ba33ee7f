import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {createNativeLocation} from '../../src/services/device/nativeLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const NOW = Date.parse('2027-01-11T14:00:00Z');
const HOUR_MS = 3_600_000;
const TIMEOUT = {status: 'failed', problem: 'timeout'};

function startFix(controller = new AbortController()) {
  return createNativeLocation().getFix(controller.signal, 100);
}

function emitPosition({latitude = 40.7, accuracy = 20, timestamp = Date.now(), ...rest} = {}) {
  const [onPosition] = jest.mocked(Geolocation.watchPosition).mock.lastCall;
  onPosition({coords: {latitude, longitude: -74, accuracy}, timestamp, ...rest});
}

function emitError(code, message) {
  const [, onError] = jest.mocked(Geolocation.watchPosition).mock.lastCall;
  onError({code, message});
}

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
});

it('configures foreground location from Play services', () => {
  createNativeLocation();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });
});

it('requests high-accuracy positions that are not cached', () => {
  startFix();

  expect(jest.mocked(Geolocation.watchPosition).mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    maximumAge: 0,
    distanceFilter: 0,
    interval: 1000,
  });
});

it('resolves with the first accurate position', async () => {
  const result = startFix();

  emitPosition({accuracy: 100, mocked: false});

  expect(await result).toEqual({
    status: 'located',
    fix: {lat: 40.7, lng: -74, accuracyM: 100, isMockLocation: false},
  });
});

it('marks a mocked position', async () => {
  const result = startFix();

  emitPosition({mocked: true});

  expect((await result).fix.isMockLocation).toBe(true);
});

it('skips the cached position that iOS delivers first', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const result = startFix();

  emitPosition({latitude: 40.7, timestamp: NOW - 2 * HOUR_MS});
  emitPosition({latitude: 40.7045});

  expect((await result).fix.lat).toBe(40.7045);
});

it('times out when iOS delivers only a cached position', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const result = startFix();

  emitPosition({timestamp: NOW - 5_001});
  jest.advanceTimersByTime(20_000);

  expect(await result).toEqual(TIMEOUT);
});

it("accepts an Android position when the phone's clock is an hour fast", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const result = startFix();

  emitPosition({timestamp: NOW - HOUR_MS});

  expect((await result).status).toBe('located');
});

it.each([
  ['a negative accuracy', {accuracy: -1}],
  ['a latitude out of range', {latitude: -180}],
  ['a latitude that is not a number', {latitude: NaN}],
])('skips a position with %s', async (_description, invalidValues) => {
  const result = startFix();

  emitPosition(invalidValues);
  emitPosition({latitude: 40.8, accuracy: 30});

  expect((await result).fix).toMatchObject({lat: 40.8, accuracyM: 30});
});

it('waits for an accurate position after a cell tower position', async () => {
  const result = startFix();

  emitPosition({accuracy: 1414});
  jest.advanceTimersByTime(19_999);
  emitPosition({accuracy: 12});

  expect((await result).fix.accuracyM).toBe(12);
});

it('waits for a position that meets a stricter accuracy target', async () => {
  const result = createNativeLocation().getFix(new AbortController().signal, 30);

  emitPosition({accuracy: 65});
  emitPosition({accuracy: 25});

  expect((await result).fix.accuracyM).toBe(25);
});

it('resolves with the best inaccurate position after 20 seconds', async () => {
  const result = startFix();

  emitPosition({accuracy: 900});
  emitPosition({accuracy: 101});
  emitPosition({accuracy: 400});
  jest.advanceTimersByTime(20_000);

  expect((await result).fix.accuracyM).toBe(101);
});

it.each([
  [1, 'User denied access to location services.', 'denied'],
  [2, 'Location not available (FusedLocationProvider/settings).', 'services_off'],
  [2, 'No location provider available.', 'services_off'],
  [4, 'Location services are disabled.', 'services_off'],
])('reports error %d "%s" as %s', async (code, message, problem) => {
  const result = startFix();

  emitError(code, message);

  expect(await result).toEqual({status: 'failed', problem});
});

it.each([
  [2, 'Location not available (FusedLocationProvider).'],
  [2, 'Unable to retrieve location.'],
  [3, 'Provider gps is temporarily unavailable.'],
])('keeps waiting after the transient error %d "%s"', async (code, message) => {
  const result = startFix();

  emitError(code, message);
  emitPosition();

  expect((await result).status).toBe('located');
});

it('discards an inaccurate position when aborted', async () => {
  const controller = new AbortController();
  const result = startFix(controller);

  emitPosition({accuracy: 400});
  controller.abort();

  expect(await result).toEqual(TIMEOUT);
});

it('starts no watch when already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  expect(await startFix(controller)).toEqual(TIMEOUT);
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

it.each([
  ['a fix', () => emitPosition()],
  ['an error', () => emitError(1, 'User denied access to location services.')],
  ['the timeout', () => jest.advanceTimersByTime(20_000)],
  ['an abort', controller => controller.abort()],
])('releases the provider and the timer after %s', (_description, endWatch) => {
  const controller = new AbortController();
  startFix(controller);

  endWatch(controller);

  expect(jest.mocked(Geolocation.clearWatch).mock.calls).toEqual([[1000]]);
  expect(jest.getTimerCount()).toBe(0);
});

it('does not clear a later watch with the same id when aborted after its fix', () => {
  const controller = new AbortController();
  startFix(controller);
  emitPosition();
  startFix();

  controller.abort();

  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});
