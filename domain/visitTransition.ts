import type {ClockEvent, ManualVisit} from './clockEvent';
import type {ClockRejectReason} from './codes';
import type {ClockSummary, Visit} from './records';
import {calculateDurationMinutes} from './visitTiming';

export type VisitStateRejection = Extract<
  ClockRejectReason,
  'visit_cancelled' | 'visit_not_scheduled' | 'visit_not_in_progress'
>;

/** Returns a manual visit as it is immediately before its clock-in. */
export function createManualVisit(
  ids: Pick<ClockEvent, 'visitId' | 'agencyId' | 'caregiverId'>,
  {clientId, serviceCode}: ManualVisit,
): Visit {
  return {
    id: ids.visitId,
    agencyId: ids.agencyId,
    caregiverId: ids.caregiverId,
    clientId,
    serviceCode,
    scheduledStart: null,
    scheduledEnd: null,
    source: 'manual',
    state: 'scheduled',
    evvStatus: 'none',
    clockInId: null,
    clockOutId: null,
    durationMinutes: null,
    careNotes: null,
    clientName: null,
    clockInSummary: null,
    clockOutSummary: null,
  };
}

/** A clock-in can wait in the queue until after the agency has marked its visit as missed. */
function wasMarkedMissedAfterClockIn(visit: Visit, clockInTime: number): boolean {
  return (
    visit.state === 'missed' &&
    visit.clockInId === null &&
    visit.scheduledEnd !== null &&
    clockInTime <= visit.scheduledEnd
  );
}

export function findVisitStateRejection(
  visit: Visit,
  {type, deviceTime}: Pick<ClockEvent, 'type' | 'deviceTime'>,
): VisitStateRejection | null {
  if (visit.state === 'cancelled') {
    return 'visit_cancelled';
  }
  if (type === 'out') {
    return visit.state === 'in_progress' ? null : 'visit_not_in_progress';
  }
  const canStart = visit.state === 'scheduled' || wasMarkedMissedAfterClockIn(visit, deviceTime);
  return canStart ? null : 'visit_not_scheduled';
}

/** Returns the visit after the event. Its `evvStatus` is `pending`: only the server verifies. */
export function applyClockEvent(
  visit: Visit,
  event: Pick<ClockEvent, 'id' | 'type'>,
  summary: ClockSummary,
): Visit {
  if (event.type === 'in') {
    return {
      ...visit,
      state: 'in_progress',
      evvStatus: 'pending',
      clockInId: event.id,
      clockInSummary: summary,
      clockOutId: null,
      clockOutSummary: null,
      durationMinutes: null,
    };
  }
  return {
    ...visit,
    state: 'completed',
    evvStatus: 'pending',
    clockOutId: event.id,
    clockOutSummary: summary,
    durationMinutes:
      visit.clockInSummary &&
      calculateDurationMinutes(visit.clockInSummary.deviceTime, summary.deviceTime),
  };
}
