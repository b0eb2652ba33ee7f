import Geolocation from '@react-native-community/geolocation';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {logError} from '../logger';
import {getLocationProblem} from './geolocationErrors';
import type {LocationProblem} from './types';

/** The library's own request counts an approximate grant as success, so it is not used here. */
async function requestAndroidPermission(): Promise<LocationProblem | null> {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PermissionsAndroid.PERMISSIONS;
  try {
    // Android 12 ignores a request for fine location that omits coarse location.
    const statuses = await PermissionsAndroid.requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
      return null;
    }
    return statuses[ACCESS_COARSE_LOCATION] === 'granted' ? 'approximate_only' : 'denied';
  } catch (error) {
    logError('Cannot request the location permission', error);
    return 'denied';
  }
}

function requestIosPermission(): Promise<LocationProblem | null> {
  return new Promise(resolve => {
    Geolocation.requestAuthorization(
      () => resolve(null),
      error => resolve(getLocationProblem(error) ?? 'denied'),
    );
  });
}

export function requestLocationPermission(): Promise<LocationProblem | null> {
  return Platform.OS === 'android' ? requestAndroidPermission() : requestIosPermission();
}

export function openLocationSettings(problem: LocationProblem): Promise<void> {
  // iOS has no public link to the Location Services switch, only to the app's own page.
  if (Platform.OS === 'android' && problem === 'services_off') {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }
  return Linking.openSettings();
}
