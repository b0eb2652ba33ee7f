import type {GeolocationError} from '@react-native-community/geolocation';
import type {LocationProblem} from './types';

const PROBLEM_BY_CODE: Partial<Record<number, LocationProblem>> = {
  1: 'denied',
  // Codes 4 and 5 are added to the iOS module in patches/.
  4: 'services_off',
  5: 'approximate_only',
};

/** Code 2 also stands for a brief loss of signal, so only the message identifies these causes. */
const PROBLEM_BY_MESSAGE: Partial<Record<string, LocationProblem>> = {
  'Location not available (FusedLocationProvider/settings).': 'services_off',
  'No location provider available.': 'services_off',
  'This application is not authorized to use location services': 'denied',
};

/** Returns null for a transient error, after which the provider can still deliver a position. */
export function getLocationProblem(error: GeolocationError): LocationProblem | null {
  return PROBLEM_BY_CODE[error.code] ?? PROBLEM_BY_MESSAGE[error.message] ?? null;
}
