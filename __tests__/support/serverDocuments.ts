// Firestore documents as the console and the phone write them. Both SDKs store a Date as a Timestamp.
import {getAgencyDay, MINUTE_MS} from '../../domain/calendar';
import {createFixNear, DEFAULT_HOME} from '../../dev/standIns/locationFixes';

const START_TIME = Date.now();
const TIMEZONE = 'America/New_York';

export interface Owner {
  agencyId: string;
  caregiverId: string;
  clientId: string;
}

/** Returns a time relative to the start of the test file, since `serverTime` is the real time. */
export function getRelativeTime(offsetMinutes: number) {
  return new Date(START_TIME + offsetMinutes * MINUTE_MS);
}

export function buildAgencyDocument(overrides = {}) {
  return {
    name: 'Hudson Valley Home Care',
    timezone: TIMEZONE,
    payrollWeekStartDay: 0,
    allowUnscheduled: true,
    ...overrides,
  };
}

export function buildCaregiverDocument({agencyId, caregiverId}: Owner, overrides = {}) {
  return {
    agencyId,
    displayName: 'Maria Lopez',
    authSubject: `uid-${caregiverId}`,
    isLiveIn: true,
    active: true,
    ...overrides,
  };
}

export function buildClientDocument({agencyId, caregiverId}: Owner, overrides = {}) {
  return {
    agencyId,
    displayName: 'Eleanor Whitfield',
    address: '418 Alder Street',
    ...DEFAULT_HOME,
    assignedCaregiverIds: [caregiverId],
    liveInCaregiverIds: [caregiverId],
    ...overrides,
  };
}

export function buildAuthorizationDocument({clientId}: Owner, overrides = {}) {
  return {
    clientId,
    serviceCode: 'T1019',
    serviceName: 'Personal care',
    validFrom: '2000-01-01',
    validTo: '2999-12-31',
    ...overrides,
  };
}

/** The visit is scheduled for the last ten hours. */
export function buildVisitDocument({agencyId, caregiverId, clientId}: Owner, overrides = {}) {
  return {
    agencyId,
    caregiverId,
    clientId,
    serviceCode: 'T1019',
    scheduledStart: getRelativeTime(-600),
    scheduledEnd: getRelativeTime(0),
    source: 'scheduled',
    state: 'scheduled',
    evvStatus: 'none',
    ...overrides,
  };
}

export function buildClockEventDocument({agencyId, caregiverId}: Owner, overrides = {}) {
  return {
    agencyId,
    caregiverId,
    visitId: 'visit-1',
    type: 'in',
    deviceTime: getRelativeTime(-120),
    uploadAttemptTime: new Date(),
    ...createFixNear(DEFAULT_HOME),
    exceptionReason: null,
    timeExceptionReason: null,
    exceptionNote: null,
    manualVisit: null,
    syncState: 'queued',
    ...overrides,
  };
}

export function buildSignoffDocument({agencyId, caregiverId, clientId}: Owner, overrides = {}) {
  return {
    agencyId,
    caregiverId,
    clientId,
    day: getAgencyDay(START_TIME, TIMEZONE),
    signedAt: getRelativeTime(0),
    ...DEFAULT_HOME,
    syncState: 'queued',
    ...overrides,
  };
}
