import {getDistance} from 'geolib';
import * as z from 'zod';
import type {ExceptionCode} from './codes';
import {latitudeSchema, longitudeSchema} from './fields';
import {MAX_ACCURACY_METERS} from './limits';
import type {Agency, Client} from './records';

export const accuracySchema = z.number().min(0).max(MAX_ACCURACY_METERS);

export const locationFixSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: accuracySchema,
  isMockLocation: z.boolean(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationAssessment {
  /** Whole metres from the client's home, or null without a fix or client coordinates. */
  distanceM: number | null;
  exceptionCodes: ExceptionCode[];
}

/** Returns null for missing coordinates and for (0, 0), which is what a failed geocode stores. */
export function getClientCoordinates(client: Client | null): Coordinates | null {
  if (client === null || client.lat === null || client.lng === null) {
    return null;
  }
  return client.lat === 0 && client.lng === 0 ? null : {lat: client.lat, lng: client.lng};
}

/** Returns the great-circle distance in whole metres. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to);
}

export function assessLocation(
  fix: LocationFix | null,
  client: Client | null,
  agency: Pick<Agency, 'geofenceMeters' | 'minAccuracyMeters'>,
): LocationAssessment {
  const home = getClientCoordinates(client);
  const distanceM = fix && home ? calculateDistanceM(fix, home) : null;
  const exceptionCodes: ExceptionCode[] = [];
  if (fix === null) {
    exceptionCodes.push('location_unavailable');
  }
  if (home === null) {
    exceptionCodes.push('client_location_missing');
  }
  if (distanceM !== null && distanceM > agency.geofenceMeters) {
    exceptionCodes.push('outside_geofence');
  }
  if (fix !== null && fix.accuracyM > agency.minAccuracyMeters) {
    exceptionCodes.push('low_accuracy');
  }
  if (fix?.isMockLocation) {
    exceptionCodes.push('mock_location');
  }
  return {distanceM, exceptionCodes};
}
