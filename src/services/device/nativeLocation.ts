import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {locationFixSchema, type LocationFix} from '../../../domain/location';
import {getLocationProblem} from './geolocationErrors';
import {openLocationSettings, requestLocationPermission} from './locationPermission';
import {LOCATION_TIMEOUT_MS, type LocationResult, type LocationService} from './types';

/** Core Location dates a new position from its measurement, which can precede the request. */
const MAX_IOS_POSITION_AGE_MS = 5_000;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  maximumAge: 0,
  // The defaults, 100 m and 10 s, would withhold a better position from a phone that is not moving.
  distanceFilter: 0,
  interval: 1_000,
};

const TIMEOUT_RESULT: LocationResult = {status: 'failed', problem: 'timeout'};

/**
 * iOS delivers its cached position first, whatever `maximumAge` says. Android honours `maximumAge`,
 * and its timestamp is satellite time, which cannot be compared with a phone clock that is wrong.
 */
function isCachedPosition(position: GeolocationResponse): boolean {
  return Platform.OS === 'ios' && Date.now() - position.timestamp > MAX_IOS_POSITION_AGE_MS;
}

/** Returns null for an invalid position, which iOS marks with a negative accuracy. */
function parseFix(position: GeolocationResponse): LocationFix | null {
  const result = locationFixSchema.safeParse({
    lat: position.coords.latitude,
    lng: position.coords.longitude,
    accuracyM: position.coords.accuracy,
    // Both native modules send `mocked`, but the library's types omit it.
    isMockLocation: 'mocked' in position && position.mocked === true,
  });
  return result.success ? result.data : null;
}

/** Uses a watch because `getCurrentPosition` cannot be cancelled, and on Android never times out. */
function watchForFix(signal: AbortSignal, targetAccuracyM: number): Promise<LocationResult> {
  if (signal.aborted) {
    return Promise.resolve(TIMEOUT_RESULT);
  }
  return new Promise(resolve => {
    let bestFix: LocationFix | null = null;
    const watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
    const timer = setTimeout(handleTimeout, LOCATION_TIMEOUT_MS);
    signal.addEventListener('abort', handleAbort);

    function finishWatch(result: LocationResult): void {
      Geolocation.clearWatch(watchId);
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
      resolve(result);
    }

    function handlePosition(position: GeolocationResponse): void {
      const fix = parseFix(position);
      if (fix === null || isCachedPosition(position)) {
        return;
      }
      // A first position often comes from a cell tower, and is then only a fallback.
      if (fix.accuracyM <= targetAccuracyM) {
        finishWatch({status: 'located', fix});
      } else if (bestFix === null || fix.accuracyM <= bestFix.accuracyM) {
        bestFix = fix;
      }
    }

    function handleError(error: GeolocationError): void {
      const problem = getLocationProblem(error);
      if (problem !== null) {
        finishWatch({status: 'failed', problem});
      }
    }

    function handleTimeout(): void {
      finishWatch(bestFix === null ? TIMEOUT_RESULT : {status: 'located', fix: bestFix});
    }

    function handleAbort(): void {
      finishWatch(TIMEOUT_RESULT);
    }
  });
}

export function createNativeLocation(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The default provider is raw GPS, which often gets no fix indoors.
    locationProvider: 'playServices',
  });
  return {
    requestPermission: requestLocationPermission,
    getFix: watchForFix,
    openSettings: openLocationSettings,
  };
}
