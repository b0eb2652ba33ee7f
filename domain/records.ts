import * as z from 'zod';
import {isKnownTimezone} from './calendar';
import {
  daySchema,
  defaultToNull,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  serviceCodeSchema,
  timeSchema,
} from './fields';

export const agencySchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string().refine(isKnownTimezone),
  payrollWeekStartDay: z.int().min(0).max(6),
  allowUnscheduled: z.boolean(),
  geofenceMeters: z.number().positive().default(150),
  minAccuracyMeters: z.number().positive().default(100),
  subscriptionActive: z.boolean().default(true),
  phoneNumber: defaultToNull(z.string()),
});
export type Agency = z.infer<typeof agencySchema>;

export const caregiverSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  displayName: z.string(),
  authSubject: z.string(),
  isLiveIn: z.boolean(),
  active: z.boolean(),
  username: defaultToNull(z.string()),
});
export type Caregiver = z.infer<typeof caregiverSchema>;

export const clientSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  displayName: z.string(),
  address: z.string(),
  // Unusable coordinates give the exception code client_location_missing and block nothing.
  lat: latitudeSchema.nullable().catch(null),
  lng: longitudeSchema.nullable().catch(null),
  liveInCaregiverIds: z.array(z.string()).default([]),
  assignedCaregiverIds: z.array(z.string()).default([]),
  liveInStartDate: defaultToNull(daySchema),
});
export type Client = z.infer<typeof clientSchema>;

export const authorizationSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  serviceCode: serviceCodeSchema,
  serviceName: z.string(),
  validFrom: daySchema,
  validTo: daySchema,
});
export type Authorization = z.infer<typeof authorizationSchema>;

/** Reasons and codes are read as plain strings, so that a newer server's values hide no visit. */
const clockSummarySchema = z.object({
  deviceTime: timeSchema,
  lat: defaultToNull(z.number()),
  lng: defaultToNull(z.number()),
  accuracyM: defaultToNull(z.number()),
  distanceM: defaultToNull(z.number()),
  exceptionReason: defaultToNull(z.string()),
  timeExceptionReason: defaultToNull(z.string()),
  exceptionNote: defaultToNull(z.string()),
  exceptionCodes: z.array(z.string()).default([]),
});
export type ClockSummary = z.infer<typeof clockSummarySchema>;

export const visitSchema = z.object({
  id: idSchema,
  agencyId: idSchema,
  caregiverId: idSchema,
  clientId: idSchema,
  serviceCode: z.string(),
  scheduledStart: defaultToNull(timeSchema),
  scheduledEnd: defaultToNull(timeSchema),
  source: z.enum(['scheduled', 'manual']),
  state: z.enum(['scheduled', 'in_progress', 'completed', 'missed', 'cancelled']),
  evvStatus: z.enum(['none', 'pending', 'verified', 'exception']),
  clockInId: defaultToNull(z.string()),
  clockOutId: defaultToNull(z.string()),
  durationMinutes: defaultToNull(z.int().min(0)),
  careNotes: defaultToNull(z.string()),
  clientName: defaultToNull(z.string()),
  clockInSummary: defaultToNull(clockSummarySchema),
  clockOutSummary: defaultToNull(clockSummarySchema),
});
export type Visit = z.infer<typeof visitSchema>;
