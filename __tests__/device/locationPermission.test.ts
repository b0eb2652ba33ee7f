import Geolocation from '@react-native-community/geolocation';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {
  openLocationSettings,
  requestLocationPermission,
} from '../../src/services/device/locationPermission';
import {logError} from '../../src/services/logger';

jest.mock('@react-native-community/geolocation', () => ({requestAuthorization: jest.fn()}));
jest.mock('../../src/services/logger');

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple');

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('requests fine and coarse location together', async () => {
    requestMultiple.mockResolvedValue({[FINE]: 'granted', [COARSE]: 'granted'});

    await requestLocationPermission();

    expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  it.each([
    ['granted', 'granted', null],
    ['denied', 'granted', 'approximate_only'],
    ['never_ask_again', 'granted', 'approximate_only'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'denied'],
  ])('reports fine=%s, coarse=%s as %s', async (fineStatus, coarseStatus, problem) => {
    requestMultiple.mockResolvedValue({[FINE]: fineStatus, [COARSE]: coarseStatus});

    expect(await requestLocationPermission()).toBe(problem);
  });

  it('logs a failed request and reports it as denied', async () => {
    const error = new Error('Tried to use permissions API while not attached to an Activity.');
    requestMultiple.mockRejectedValue(error);

    expect(await requestLocationPermission()).toBe('denied');
    expect(logError).toHaveBeenCalledWith('Cannot request the location permission', error);
  });

  it('opens the system location page when location is off', async () => {
    await openLocationSettings('services_off');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  it("opens the app's settings page after a denial", async () => {
    await openLocationSettings('denied');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  const requestAuthorization = jest.mocked(Geolocation.requestAuthorization);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('reports no problem after a grant', async () => {
    requestAuthorization.mockImplementation(onGrant => onGrant());

    expect(await requestLocationPermission()).toBeNull();
  });

  it.each([
    [1, 'User denied access to location services.', 'denied'],
    [2, 'This application is not authorized to use location services', 'denied'],
    [4, 'Location services are disabled.', 'services_off'],
    [5, 'Only approximate location is authorized.', 'approximate_only'],
  ])('reports error %d "%s" as %s', async (code, message, problem) => {
    requestAuthorization.mockImplementation((_onGrant, onError) => onError({code, message}));

    expect(await requestLocationPermission()).toBe(problem);
  });

  it("opens the app's settings page when location is off", async () => {
    await openLocationSettings('services_off');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
