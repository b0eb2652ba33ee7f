import {findManualVisitRejection} from './assignment';
import {getAgencyDay} from './calendar';
import {getEventFix, summarizeClockEvent, type ClockEvent} from './clockEvent';
import type {ClockRejectReason, ExceptionCode} from './codes';
import {MAX_CLOCK_SKEW_MS} from './limits';
import {assessLocation} from './location';
import {getAgencyClient, type RecordRead} from './recordRead';
import type {Agency, Authorization, Client, Visit} from './records';
import {isWithinClockInWindow} from './visitTiming';
import {applyClockEvent, createManualVisit, findVisitStateRejection} from './visitTransition';

export type UploadedClockEvent = ClockEvent & {uploadAttemptTime: number};

export type VisitActivity = Pick<Visit, 'id' | 'state' | 'clockInSummary' | 'clockOutSummary'>;

export interface ClockEventRecords {
  agency: RecordRead<Agency>;
  /** The document at `event.visitId`. */
  visit: RecordRead<Visit>;
  /** The client of `event.manualVisit`, or else of the visit. */
  client: RecordRead<Client>;
  /** For a manual clock-in, at least the client's authorizations that cover the event's day. */
  authorizations: Authorization[];
  /** The caregiver's visits: at least one that is open, and one that overlaps, if any exists. */
  caregiverVisits: VisitActivity[];
}

export type ClockEventEvaluation =
  | {syncState: 'rejected'; rejectReason: ClockRejectReason}
  | {syncState: 'sent'; distanceM: number | null; exceptionCodes: ExceptionCode[]; visit: Visit};

function isOwnVisit(visit: RecordRead<Visit>, event: ClockEvent): boolean {
  if (visit.status === 'missing') {
    return false;
  }
  const {agencyId, caregiverId} = visit.status === 'parsed' ? visit.record : visit.fields;
  return agencyId === event.agencyId && caregiverId === event.caregiverId;
}

type VisitResolution = {visit: Visit; agency: Agency} | {rejectReason: ClockRejectReason};

/** Returns the visit immediately before the event, or why the event cannot apply to it. */
function resolveVisit(event: ClockEvent, records: ClockEventRecords): VisitResolution {
  const manualVisit = event.type === 'in' ? event.manualVisit : null;
  if (manualVisit === null && !isOwnVisit(records.visit, event)) {
    return {rejectReason: 'visit_not_found'};
  }
  if (records.agency.status !== 'parsed') {
    return {rejectReason: 'invalid_record'};
  }
  const agency = records.agency.record;
  if (manualVisit === null) {
    if (records.visit.status !== 'parsed') {
      return {rejectReason: 'invalid_record'};
    }
    const rejectReason = findVisitStateRejection(records.visit.record, event);
    return rejectReason ? {rejectReason} : {visit: records.visit.record, agency};
  }
  if (records.visit.status !== 'missing') {
    return {rejectReason: 'visit_already_exists'};
  }
  const rejectReason = findManualVisitRejection({
    agency,
    caregiverId: event.caregiverId,
    client: getAgencyClient(records.client, agency.id),
    authorizations: records.authorizations,
    serviceCode: manualVisit.serviceCode,
    day: getAgencyDay(event.deviceTime, agency.timezone),
  });
  return rejectReason ? {rejectReason} : {visit: createManualVisit(event, manualVisit), agency};
}

/** Touching ends do not overlap. */
function hasOverlap(visit: Visit, clockOutTime: number, otherVisits: VisitActivity[]): boolean {
  const clockInTime = visit.clockInSummary?.deviceTime;
  return (
    clockInTime !== undefined &&
    otherVisits.some(
      ({state, clockInSummary, clockOutSummary}) =>
        state === 'completed' &&
        clockInSummary !== null &&
        clockOutSummary !== null &&
        clockInSummary.deviceTime < clockOutTime &&
        clockInTime < clockOutSummary.deviceTime,
    )
  );
}

/** An old `deviceTime` alone is no skew: the event may have waited in the phone's queue. */
function hasClockSkew(event: UploadedClockEvent, serverTime: number, visit: Visit): boolean {
  const precedesClockIn =
    event.type === 'out' &&
    visit.clockInSummary !== null &&
    event.deviceTime < visit.clockInSummary.deviceTime;
  return (
    Math.abs(event.uploadAttemptTime - serverTime) > MAX_CLOCK_SKEW_MS ||
    event.deviceTime - serverTime > MAX_CLOCK_SKEW_MS ||
    precedesClockIn
  );
}

function listTimeAndReasonCodes(
  event: UploadedClockEvent,
  serverTime: number,
  visit: Visit,
  otherVisits: VisitActivity[],
): ExceptionCode[] {
  const codes: ExceptionCode[] = [];
  if (event.type === 'in' && !isWithinClockInWindow(visit, event.deviceTime)) {
    codes.push('outside_window');
  }
  if (visit.state === 'missed') {
    codes.push('visit_marked_missed');
  }
  if (event.type === 'out' && hasOverlap(visit, event.deviceTime, otherVisits)) {
    codes.push('overlapping_visit');
  }
  if (hasClockSkew(event, serverTime, visit)) {
    codes.push('clock_skew');
  }
  if (event.exceptionReason !== null || event.timeExceptionReason !== null) {
    codes.push('exception_reason_present');
  }
  return codes;
}

function getFinalEvvStatus({clockInSummary, clockOutSummary}: Visit): Visit['evvStatus'] {
  const isVerified = [clockInSummary, clockOutSummary].every(
    summary => summary?.exceptionCodes.length === 0,
  );
  return isVerified ? 'verified' : 'exception';
}

/** The server's decision on one clock event. `serverTime` is when the event reached the server. */
export function evaluateClockEvent(
  event: UploadedClockEvent,
  serverTime: number,
  records: ClockEventRecords,
): ClockEventEvaluation {
  const resolution = resolveVisit(event, records);
  if ('rejectReason' in resolution) {
    return {syncState: 'rejected', rejectReason: resolution.rejectReason};
  }
  const {visit, agency} = resolution;
  const otherVisits = records.caregiverVisits.filter(({id}) => id !== visit.id);
  if (event.type === 'in' && otherVisits.some(({state}) => state === 'in_progress')) {
    return {syncState: 'rejected', rejectReason: 'other_visit_in_progress'};
  }

  const client = getAgencyClient(records.client, agency.id);
  const {distanceM, exceptionCodes: locationCodes} = assessLocation(
    getEventFix(event),
    client,
    agency,
  );
  const exceptionCodes = [
    ...locationCodes,
    ...listTimeAndReasonCodes(event, serverTime, visit, otherVisits),
  ];
  const summary = summarizeClockEvent(event, distanceM, exceptionCodes);
  const nextVisit = applyClockEvent(visit, event, summary);
  return {
    syncState: 'sent',
    distanceM,
    exceptionCodes,
    visit:
      event.type === 'in'
        ? {...nextVisit, clientName: client?.displayName ?? visit.clientName}
        : {...nextVisit, evvStatus: getFinalEvvStatus(nextVisit)},
  };
}
