import type {ClockEvent, ClockType} from './clockEvent';
import type {VoidReason} from './codes';
import type {ClockEntry} from './queueEntry';
import type {ClockSummary, Visit} from './records';
import type {VisitView} from './visitView';

// The agency can cancel, reassign or reset a visit after the server has accepted its events. Their
// time then stops counting, and the caregiver is told in the same way as of a rejection.

export function isWorkedVisit({state}: Visit): boolean {
  return state === 'in_progress' || state === 'completed';
}

/** `visit` is the server's record after the event was accepted, or undefined when it is gone. */
export function findVoidReason(eventId: string, visit: Visit | undefined): VoidReason | null {
  if (visit === undefined) {
    return 'visit_not_found';
  }
  if (visit.state === 'cancelled') {
    return 'visit_cancelled';
  }
  const isCounted =
    visit.state === 'completed' || (visit.state === 'in_progress' && visit.clockInId === eventId);
  return isCounted ? null : 'visit_reset';
}

/** Returns whether `visit` counts an event that was voided before. */
export function isRestoredEvent({id}: ClockEvent, visit: Visit | undefined): boolean {
  return (
    (visit?.clockInId === id || visit?.clockOutId === id) && findVoidReason(id, visit) === null
  );
}

/** Returns a rejected entry for each accepted event of `formerVisit` that `visit` does not count. */
export function createVoidedEntries(
  formerVisit: VisitView,
  visit: Visit | undefined,
): ClockEntry[] {
  function createEntries(
    type: ClockType,
    id: string | null,
    summary: ClockSummary | null,
  ): ClockEntry[] {
    const rejectReason = id && findVoidReason(id, visit);
    if (!id || !rejectReason || summary === null) {
      return [];
    }
    const {deviceTime, lat, lng, accuracyM, distanceM, exceptionNote} = summary;
    const {id: visitId, agencyId, caregiverId} = formerVisit;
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
      visitSnapshot: {...formerVisit, careNotes: null},
      sortKey: deviceTime,
      rejectReason,
      isNoticeDismissed: false,
    };
    return [entry];
  }
  return [
    ...createEntries('in', formerVisit.clockInId, formerVisit.clockInSummary),
    ...createEntries('out', formerVisit.clockOutId, formerVisit.clockOutSummary),
  ];
}
