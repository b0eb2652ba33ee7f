import {computeDestinationPoint} from 'geolib';
import type {Coordinates, LocationFix} from '../../domain/location';

const NORTHEAST_BEARING_DEGREES = 45;
/** The radius that geolib's `getDistance` uses. `computeDestinationPoint` defaults to another. */
const EARTH_RADIUS_M = 6_378_137;

/** The home of every client that the agency console creates without coordinates. */
export const DEFAULT_HOME: Coordinates = {lat: 42.6648, lng: -73.7925};

/** Returns a fix for which `calculateDistanceM` to `home` is exactly `distanceM`. */
export function createFixNear(home: Coordinates, distanceM = 40, accuracyM = 20): LocationFix {
  const {latitude, longitude} = computeDestinationPoint(
    {lat: home.lat, lng: home.lng},
    distanceM,
    NORTHEAST_BEARING_DEGREES,
    EARTH_RADIUS_M,
  );
  return {lat: latitude, lng: longitude, accuracyM, isMockLocation: false};
}
