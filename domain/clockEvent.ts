import * as z from 'zod';
import {
  CLOCK_IN_TIME_REASONS,
  LATE_CLOCK_OUT_REASON,
  LOCATION_REASONS,
  NO_FIX_REASON,
} from './codes';
import {
  defaultToNull,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  serviceCodeSchema,
  timeSchema,
  uploadResultSchema,
} from './fields';
import {MAX_NOTE_LENGTH} from './limits';
import {accuracySchema, type LocationFix} from './location';
import type {ClockSummary} from './records';

const manualVisitSchema = z.object({
  clientId: idSchema,
  serviceCode: serviceCodeSchema,
});
export type ManualVisit = z.infer<typeof manualVisitSchema>;

/** What the caregiver confirmed. It never changes afterwards. */
export const clockEventSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  caregiverId: idSchema,
  visitId: idSchema,
  type: z.enum(['in', 'out']),
  deviceTime: timeSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accuracyM: accuracySchema.nullable(),
  isMockLocation: z.boolean(),
  exceptionReason: z.enum([...LOCATION_REASONS, NO_FIX_REASON]).nullable(),
  timeExceptionReason: z.enum([...CLOCK_IN_TIME_REASONS, LATE_CLOCK_OUT_REASON]).nullable(),
  exceptionNote: z.string().max(MAX_NOTE_LENGTH).nullable(),
  manualVisit: manualVisitSchema.nullable(),
});
export type ClockEvent = z.infer<typeof clockEventSchema>;
export type ClockType = ClockEvent['type'];

/** A document of `clockEvents`, before or after the server has processed it. */
export const clockEventDocumentSchema = clockEventSchema.extend({
  ...uploadResultSchema.shape,
  uploadAttemptTime: timeSchema,
  distanceM: defaultToNull(z.number()),
});
export type ClockEventDocument = z.infer<typeof clockEventDocumentSchema>;

export function getEventFix({lat, lng, accuracyM, isMockLocation}: ClockEvent): LocationFix | null {
  if (lat === null || lng === null || accuracyM === null) {
    return null;
  }
  return {lat, lng, accuracyM, isMockLocation};
}

export function summarizeClockEvent(
  event: ClockEvent,
  distanceM: number | null,
  exceptionCodes: string[],
): ClockSummary {
  return {
    deviceTime: event.deviceTime,
    lat: event.lat,
    lng: event.lng,
    accuracyM: event.accuracyM,
    distanceM,
    exceptionReason: event.exceptionReason,
    timeExceptionReason: event.timeExceptionReason,
    exceptionNote: event.exceptionNote,
    exceptionCodes,
  };
}
