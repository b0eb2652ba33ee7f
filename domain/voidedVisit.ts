import type {ClockType} from './clockEvent';
import type {ClockRejectReason} from './codes';
import type {ClockEntry} from './queueEntry';
import type {ClockSummary, Visit} from './records';
import type {VisitView} from './visitView';

// The agency can cancel, reassign or reset a visit after the server has accepted its events. Their
// time then stops counting, and the caregiver is told in the same way as of a rejection.

export function isWorkedVisit({state}: Visit): boolean {
  return state === 'in_progress' || state === 'completed';
}

/** `visit` is the server's record after an event was accepted, or undefined when it is gone. */
export function findVoidReason(visit: Visit | undefined): ClockRejectReason | null {
  if (visit === undefined) {
    return 'visit_not_found';
  }
  if (visit.state === 'cancelled') {
    return 'visit_cancelled';
  }
  return isWorkedVisit(visit) ? null : 'visit_not_scheduled';
}

/** Returns a rejected entry for each accepted event of `visit`, as it was before it was voided. */
export function createVoidedEntries(
  visit: VisitView,
  rejectReason: ClockRejectReason,
): ClockEntry[] {
  function createEntries(
    type: ClockType,
    id: string | null,
    summary: ClockSummary | null,
  ): ClockEntry[] {
    if (id === null || summary === null) {
      return [];
    }
    const {deviceTime, lat, lng, accuracyM, distanceM, exceptionNote} = summary;
    const {id: visitId, agencyId, caregiverId} = visit;
    const entry: ClockEntry = {
      collection: 'clockEvents',
      record: {
        id,
        agencyId,
        caregiverId,
        visitId,
        type,
        deviceTime,
        lat,
        lng,
        accuracyM,
        isMockLocation: false,
        exceptionReason: null,
        timeExceptionReason: null,
        exceptionNote,
        manualVisit: null,
      },
      distanceM,
      visitSnapshot: {...visit, careNotes: null},
      sortKey: deviceTime,
      rejectReason,
      isNoticeDismissed: false,
    };
    return [entry];
  }
  return [
    ...createEntries('in', visit.clockInId, visit.clockInSummary),
    ...createEntries('out', visit.clockOutId, visit.clockOutSummary),
  ];
}
