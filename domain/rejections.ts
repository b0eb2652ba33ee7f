import {summarizeClockEvent, type ClockEvent, type ClockEventDocument} from './clockEvent';
import {isClockEntry, isSignoffEntry, type QueueEntry, type SignoffEntry} from './queueEntry';
import type {ClockSummary, Visit} from './records';
import {createManualVisit} from './visitTransition';
import {createVisitViewFactory, type ClientRecords, type VisitView} from './visitView';

/** The rejected events of one attempt at a visit: a clock-in, a clock-out, or both. */
export interface RejectedVisit {
  /** The id of the attempt's clock-in, or else of its clock-out. */
  attemptId: string;
  visitId: string;
  /** The source of the names. Null when another phone made the events and the visit is gone. */
  visit: VisitView | null;
  /** The reason and the time of the first rejected event. */
  rejectReason: string;
  time: number;
  clockIn: ClockSummary | null;
  clockOut: ClockSummary | null;
  /** Whether the visit was completed by other means, and so counts in Hours. */
  isCompleted: boolean;
  /** The queue entries whose notice the caregiver has not dismissed. */
  noticeEntryIds: string[];
}

interface RejectedEvent {
  event: ClockEvent;
  /** The id of the clock-in that a clock-out belongs to, if known. */
  clockInId: string | null;
  rejectReason: string | null;
  distanceM: number | null;
  visit: Visit | null;
  hasNotice: boolean;
}

interface RejectionRecords extends ClientRecords {
  rejectedEvents: ClockEventDocument[];
}

/** `events` is in `deviceTime` order. */
function findPrecedingClockInId(
  events: ClockEvent[],
  {visitId, deviceTime}: ClockEvent,
): string | null {
  const clockIns = events.filter(
    event => event.type === 'in' && event.visitId === visitId && event.deviceTime <= deviceTime,
  );
  return clockIns.at(-1)?.id ?? null;
}

/** The queue holds this phone's rejections. The server also knows those of other phones. */
function listRejectedEvents(
  entries: QueueEntry[],
  documents: ClockEventDocument[],
  visitsById: Map<string, Visit>,
): RejectedEvent[] {
  const localEvents = entries.filter(isClockEntry).map(entry => ({
    event: entry.record,
    clockInId: entry.visitSnapshot.clockInId,
    rejectReason: entry.rejectReason,
    distanceM: entry.distanceM,
    visit: entry.visitSnapshot,
    hasNotice: !entry.isNoticeDismissed,
  }));
  const localIds = new Set(localEvents.map(({event}) => event.id));
  const remoteDocuments = documents
    .filter(event => !localIds.has(event.id))
    .sort((first, second) => first.deviceTime - second.deviceTime);
  const remoteEvents = remoteDocuments.map(event => ({
    event,
    clockInId: findPrecedingClockInId(remoteDocuments, event),
    rejectReason: event.rejectReason,
    distanceM: null,
    visit:
      visitsById.get(event.visitId) ??
      (event.manualVisit && createManualVisit(event, event.manualVisit)),
    hasNotice: false,
  }));
  return [...localEvents, ...remoteEvents];
}

export function buildRejectedVisits(
  visits: Visit[],
  entries: QueueEntry[],
  records: RejectionRecords,
): RejectedVisit[] {
  const createView = createVisitViewFactory(records);
  const visitsById = new Map(visits.map(visit => [visit.id, visit]));
  const rejectedVisits = new Map<string, RejectedVisit>();
  for (const rejected of listRejectedEvents(entries, records.rejectedEvents, visitsById)) {
    const {event, rejectReason} = rejected;
    if (rejectReason === null) {
      continue;
    }
    const attemptId = event.type === 'in' ? event.id : (rejected.clockInId ?? event.id);
    const rejectedVisit = rejectedVisits.get(attemptId) ?? {
      attemptId,
      visitId: event.visitId,
      visit: rejected.visit && createView(rejected.visit),
      rejectReason,
      time: event.deviceTime,
      // A rejected clock-out is shown with the clock-in that was accepted before it.
      clockIn: event.type === 'out' ? (rejected.visit?.clockInSummary ?? null) : null,
      clockOut: null,
      isCompleted: visitsById.get(event.visitId)?.state === 'completed',
      noticeEntryIds: [],
    };
    const summaryField = event.type === 'in' ? 'clockIn' : 'clockOut';
    rejectedVisit[summaryField] ??= summarizeClockEvent(event, rejected.distanceM, []);
    if (rejected.hasNotice) {
      rejectedVisit.noticeEntryIds.push(event.id);
    }
    rejectedVisits.set(attemptId, rejectedVisit);
  }
  return [...rejectedVisits.values()];
}

export function listSignoffNotices(entries: QueueEntry[]): SignoffEntry[] {
  return entries
    .filter(isSignoffEntry)
    .filter(entry => entry.rejectReason !== null && !entry.isNoticeDismissed);
}
