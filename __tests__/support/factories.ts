import {computeDestinationPoint} from 'geolib';
import type {ClockEvent} from '../../domain/clockEvent';
import type {LocationFix} from '../../domain/location';
import type {ClockEntry, SignoffEntry} from '../../domain/queueEntry';
import type {
  Agency,
  Authorization,
  Caregiver,
  Client,
  ClockSummary,
  Visit,
} from '../../domain/records';
import type {Signoff} from '../../domain/signoff';

export const HOME = {lat: 42.6526, lng: -73.7562};

export function createAgency(fields: Partial<Agency> = {}): Agency {
  return {
    id: 'agency-1',
    name: 'Hudson Valley Home Care',
    timezone: 'America/New_York',
    payrollWeekStartDay: 0,
    allowUnscheduled: true,
    geofenceMeters: 150,
    minAccuracyMeters: 100,
    subscriptionActive: true,
    phoneNumber: '(518) 555-0142',
    ...fields,
  };
}

export function createCaregiver(fields: Partial<Caregiver> = {}): Caregiver {
  return {
    id: 'caregiver-1',
    agencyId: 'agency-1',
    displayName: 'Maria Lopez',
    authSubject: 'user-1',
    isLiveIn: false,
    active: true,
    username: null,
    ...fields,
  };
}

export function createClient(fields: Partial<Client> = {}): Client {
  return {
    id: 'client-1',
    agencyId: 'agency-1',
    displayName: 'Eleanor Whitfield',
    address: '418 Alder Street, Albany, NY 12203',
    ...HOME,
    liveInCaregiverIds: [],
    assignedCaregiverIds: ['caregiver-1'],
    liveInStartDate: null,
    ...fields,
  };
}

export function createAuthorization(fields: Partial<Authorization> = {}): Authorization {
  return {
    id: 'authorization-1',
    clientId: 'client-1',
    serviceCode: 'T1019',
    serviceName: 'Personal care',
    validFrom: '2026-01-01',
    validTo: '2027-12-31',
    ...fields,
  };
}

/** Scheduled for Monday 2027-01-11, 9:00 to 11:00 in New York. */
export function createVisit(fields: Partial<Visit> = {}): Visit {
  return {
    id: 'visit-1',
    agencyId: 'agency-1',
    caregiverId: 'caregiver-1',
    clientId: 'client-1',
    serviceCode: 'T1019',
    scheduledStart: Date.parse('2027-01-11T09:00-05:00'),
    scheduledEnd: Date.parse('2027-01-11T11:00-05:00'),
    source: 'scheduled',
    state: 'scheduled',
    evvStatus: 'none',
    clockInId: null,
    clockOutId: null,
    durationMinutes: null,
    careNotes: null,
    clientName: null,
    clockInSummary: null,
    clockOutSummary: null,
    ...fields,
  };
}

export function createClockSummary(fields: Partial<ClockSummary> = {}): ClockSummary {
  return {
    deviceTime: Date.parse('2027-01-11T09:00-05:00'),
    ...HOME,
    accuracyM: 20,
    distanceM: 0,
    exceptionReason: null,
    timeExceptionReason: null,
    exceptionNote: null,
    exceptionCodes: [],
    ...fields,
  };
}

export function createOpenVisit({
  clockInTime = '2027-01-11T09:00-05:00',
  ...fields
}: Partial<Visit> & {clockInTime?: string} = {}): Visit {
  const deviceTime = Date.parse(clockInTime);
  return createVisit({
    scheduledStart: deviceTime,
    scheduledEnd: deviceTime + 120 * 60_000,
    state: 'in_progress',
    evvStatus: 'pending',
    clockInId: 'event-in',
    clockInSummary: createClockSummary({deviceTime}),
    ...fields,
  });
}

export function createCompletedVisit({
  clockInTime = '2027-01-11T09:00-05:00',
  durationMinutes = 120,
  ...fields
}: Partial<Visit> & {clockInTime?: string; durationMinutes?: number} = {}): Visit {
  const clockOutTime = Date.parse(clockInTime) + durationMinutes * 60_000;
  return createOpenVisit({
    clockInTime,
    scheduledEnd: clockOutTime,
    state: 'completed',
    evvStatus: 'verified',
    clockOutId: 'event-out',
    clockOutSummary: createClockSummary({deviceTime: clockOutTime}),
    durationMinutes,
    ...fields,
  });
}

/** Returns a fix `distanceM` metres north of HOME. */
export function createFix(distanceM = 40, accuracyM = 20): LocationFix {
  const {latitude, longitude} = computeDestinationPoint(HOME, distanceM, 0);
  return {lat: latitude, lng: longitude, accuracyM, isMockLocation: false};
}

export function createClockEvent(fields: Partial<ClockEvent> = {}): ClockEvent {
  return {
    id: 'event-in',
    agencyId: 'agency-1',
    caregiverId: 'caregiver-1',
    visitId: 'visit-1',
    type: 'in',
    deviceTime: Date.parse('2027-01-11T09:00-05:00'),
    ...createFix(),
    exceptionReason: null,
    timeExceptionReason: null,
    exceptionNote: null,
    manualVisit: null,
    ...fields,
  };
}

export function createSignoff(fields: Partial<Signoff> = {}): Signoff {
  return {
    id: 'signoff-1',
    agencyId: 'agency-1',
    caregiverId: 'caregiver-1',
    clientId: 'client-1',
    day: '2027-01-11',
    signedAt: Date.parse('2027-01-11T20:00-05:00'),
    ...HOME,
    ...fields,
  };
}

export function createClockEntry(
  event: Partial<ClockEvent> = {},
  fields: Partial<ClockEntry> = {},
): ClockEntry {
  const record = createClockEvent(event);
  return {
    collection: 'clockEvents',
    record,
    distanceM: 40,
    visitSnapshot: {
      ...createVisit({id: record.visitId, clientName: 'Eleanor Whitfield'}),
      serviceName: 'Personal care',
    },
    sortKey: record.deviceTime,
    rejectReason: null,
    isNoticeDismissed: false,
    ...fields,
  };
}

export function createSignoffEntry(
  signoff: Partial<Signoff> = {},
  fields: Partial<SignoffEntry> = {},
): SignoffEntry {
  const record = createSignoff(signoff);
  return {
    collection: 'liveInSignoffs',
    record,
    clientName: 'Eleanor Whitfield',
    sortKey: record.signedAt,
    rejectReason: null,
    isNoticeDismissed: false,
    ...fields,
  };
}
