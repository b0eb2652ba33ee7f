import {createFixNear, DEFAULT_HOME} from '../../dev/standIns/locationFixes';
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

export function buildAgency(fields: Partial<Agency> = {}): Agency {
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

export function buildCaregiver(fields: Partial<Caregiver> = {}): Caregiver {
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

export function buildClient(fields: Partial<Client> = {}): Client {
  return {
    id: 'client-1',
    agencyId: 'agency-1',
    displayName: 'Eleanor Whitfield',
    address: '418 Alder Street, Albany, NY 12203',
    ...DEFAULT_HOME,
    liveInCaregiverIds: [],
    assignedCaregiverIds: ['caregiver-1'],
    liveInStartDate: null,
    ...fields,
  };
}

export function buildAuthorization(fields: Partial<Authorization> = {}): Authorization {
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
export function buildVisit(fields: Partial<Visit> = {}): Visit {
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

export function buildClockSummary(fields: Partial<ClockSummary> = {}): ClockSummary {
  return {
    deviceTime: Date.parse('2027-01-11T09:00-05:00'),
    ...DEFAULT_HOME,
    accuracyM: 20,
    distanceM: 0,
    exceptionReason: null,
    timeExceptionReason: null,
    exceptionNote: null,
    exceptionCodes: [],
    ...fields,
  };
}

export function buildOpenVisit({
  clockInTime = '2027-01-11T09:00-05:00',
  ...fields
}: Partial<Visit> & {clockInTime?: string} = {}): Visit {
  const deviceTime = Date.parse(clockInTime);
  return buildVisit({
    scheduledStart: deviceTime,
    scheduledEnd: deviceTime + 120 * 60_000,
    state: 'in_progress',
    evvStatus: 'pending',
    clockInId: 'event-in',
    clockInSummary: buildClockSummary({deviceTime}),
    ...fields,
  });
}

export function buildCompletedVisit({
  clockInTime = '2027-01-11T09:00-05:00',
  durationMinutes = 120,
  ...fields
}: Partial<Visit> & {clockInTime?: string; durationMinutes?: number} = {}): Visit {
  const clockOutTime = Date.parse(clockInTime) + durationMinutes * 60_000;
  return buildOpenVisit({
    clockInTime,
    scheduledEnd: clockOutTime,
    state: 'completed',
    evvStatus: 'verified',
    clockOutId: 'event-out',
    clockOutSummary: buildClockSummary({deviceTime: clockOutTime}),
    durationMinutes,
    ...fields,
  });
}

export function buildFix(distanceM?: number, accuracyM?: number): LocationFix {
  return createFixNear(DEFAULT_HOME, distanceM, accuracyM);
}

export function buildClockEvent(fields: Partial<ClockEvent> = {}): ClockEvent {
  return {
    id: 'event-in',
    agencyId: 'agency-1',
    caregiverId: 'caregiver-1',
    visitId: 'visit-1',
    type: 'in',
    deviceTime: Date.parse('2027-01-11T09:00-05:00'),
    ...buildFix(),
    exceptionReason: null,
    timeExceptionReason: null,
    exceptionNote: null,
    manualVisit: null,
    ...fields,
  };
}

export function buildSignoff(fields: Partial<Signoff> = {}): Signoff {
  return {
    id: 'signoff-1',
    agencyId: 'agency-1',
    caregiverId: 'caregiver-1',
    clientId: 'client-1',
    day: '2027-01-11',
    signedAt: Date.parse('2027-01-11T20:00-05:00'),
    ...DEFAULT_HOME,
    ...fields,
  };
}

export function buildClockEntry(
  event: Partial<ClockEvent> = {},
  fields: Partial<ClockEntry> = {},
): ClockEntry {
  const record = buildClockEvent(event);
  return {
    collection: 'clockEvents',
    record,
    distanceM: 40,
    visitSnapshot: {
      ...buildVisit({id: record.visitId, clientName: 'Eleanor Whitfield'}),
      serviceName: 'Personal care',
    },
    sortKey: record.deviceTime,
    rejectReason: null,
    isNoticeDismissed: false,
    ...fields,
  };
}

export function buildSignoffEntry(
  signoff: Partial<Signoff> = {},
  fields: Partial<SignoffEntry> = {},
): SignoffEntry {
  const record = buildSignoff(signoff);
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

/** Returns the server's read of a document that exists and is valid. */
export function buildRecordRead<Value>(record: Value) {
  return {status: 'parsed', record};
}
