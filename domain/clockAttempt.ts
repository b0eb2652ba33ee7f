import {findManualVisitRejection, type ManualVisitRejection} from './assignment';
import {DAY_MS, getAgencyDay, HOUR_MS, MINUTE_MS} from './calendar';
import type {ClockType, ManualVisit} from './clockEvent';
import {assessLocation, type LocationAssessment, type LocationFix} from './location';
import type {Agency, Caregiver} from './records';
import {isWithinClockInWindow} from './visitTiming';
import {createManualVisit} from './visitTransition';
import {
  createVisitViewFactory,
  findOpenVisit,
  type ClientRecords,
  type VisitView,
} from './visitView';

const LATE_CLOCK_OUT_MS = HOUR_MS;

/** What the caregiver is about to confirm. `visitId` is a new id when `manualVisit` is set. */
export interface ClockTarget {
  type: ClockType;
  visitId: string;
  manualVisit: ManualVisit | null;
}

export type ClockBlocker =
  | {reason: 'visit_not_found' | 'visit_cancelled' | 'visit_changed' | ManualVisitRejection}
  | {reason: 'other_visit_in_progress'; openVisit: VisitView};

export type ClockAvailability =
  {visit: VisitView; blocker: null} | {visit: VisitView | null; blocker: ClockBlocker};

interface AccountRecords extends ClientRecords {
  agency: Agency;
  caregiver: Caregiver;
}

/** Returns the event that the visit's main button records, or null when there is none. */
export function getNextClockType(visit: VisitView): ClockType | null {
  if (visit.state === 'scheduled') {
    return 'in';
  }
  return visit.state === 'in_progress' ? 'out' : null;
}

function findTargetVisit(
  target: ClockTarget,
  visits: VisitView[],
  records: AccountRecords,
): VisitView | null {
  const visit = visits.find(({id}) => id === target.visitId) ?? null;
  if (visit !== null || target.manualVisit === null) {
    return visit;
  }
  const ids = {
    visitId: target.visitId,
    agencyId: records.agency.id,
    caregiverId: records.caregiver.id,
  };
  return createVisitViewFactory(records)(createManualVisit(ids, target.manualVisit));
}

export function checkClockAvailability(
  target: ClockTarget,
  visits: VisitView[],
  records: AccountRecords,
  time: number,
): ClockAvailability {
  const visit = findTargetVisit(target, visits, records);
  if (visit === null) {
    return {visit, blocker: {reason: 'visit_not_found'}};
  }
  if (getNextClockType(visit) !== target.type) {
    return {
      visit,
      blocker: {reason: visit.state === 'cancelled' ? 'visit_cancelled' : 'visit_changed'},
    };
  }
  const manualVisitRejection =
    target.manualVisit &&
    findManualVisitRejection({
      agency: records.agency,
      caregiverId: records.caregiver.id,
      client: visit.client,
      authorizations: records.authorizations,
      serviceCode: visit.serviceCode,
      day: getAgencyDay(time, records.agency.timezone),
    });
  if (manualVisitRejection) {
    return {visit, blocker: {reason: manualVisitRejection}};
  }
  const openVisit = findOpenVisit(visits);
  if (target.type === 'in' && openVisit !== null) {
    return {visit, blocker: {reason: 'other_visit_in_progress', openVisit}};
  }
  return {visit, blocker: null};
}

/** What Clock Confirm must show and ask before the event can be saved. */
export interface ClockRequirements extends LocationAssessment {
  hasFix: boolean;
  needsLocationReason: boolean;
  needsTimeReason: boolean;
  offersLateClockOutReason: boolean;
  unusualDuration: 'too_short' | 'too_long' | null;
}

/** Tests the elapsed time before rounding, so 30 s is too short although it counts as 1 minute. */
function findUnusualDuration(
  visit: VisitView,
  clockOutTime: number,
): ClockRequirements['unusualDuration'] {
  if (visit.clockInSummary === null) {
    return null;
  }
  const elapsedMs = clockOutTime - visit.clockInSummary.deviceTime;
  if (elapsedMs < MINUTE_MS) {
    return 'too_short';
  }
  return elapsedMs > DAY_MS ? 'too_long' : null;
}

export function getClockRequirements(
  type: ClockType,
  visit: VisitView,
  fix: LocationFix | null,
  agency: Agency,
  time: number,
): ClockRequirements {
  const location = assessLocation(fix, visit.client, agency);
  return {
    ...location,
    hasFix: fix !== null,
    needsLocationReason: location.exceptionCodes.includes('outside_geofence'),
    needsTimeReason: type === 'in' && !isWithinClockInWindow(visit, time),
    offersLateClockOutReason:
      type === 'out' &&
      visit.scheduledEnd !== null &&
      time > visit.scheduledEnd + LATE_CLOCK_OUT_MS,
    unusualDuration: type === 'out' ? findUnusualDuration(visit, time) : null,
  };
}

export function hasQuestions(requirements: ClockRequirements): boolean {
  return (
    requirements.needsLocationReason ||
    requirements.needsTimeReason ||
    requirements.offersLateClockOutReason ||
    requirements.unusualDuration !== null
  );
}
