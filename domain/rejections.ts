import {summarizeClockEvent, type ClockEvent, type ClockEventDocument} from './clockEvent';
import {isClockEntry, isSignoffEntry, type QueueEntry, type SignoffEntry} from './queueEntry';
import type {ClockSummary, Visit} from './records';
import {createManualVisit} from './visitTransition';
import {createVisitViewFactory, type ClientRecords, type VisitView} from './visitView';

/** The rejected events of one visit. */
export interface RejectedVisit {
  visitId: string;
  /** The source of the names. Null when another phone made the events and the visit is gone. */
  visit: VisitView | null;
  /** The reason and the time of the first rejected event. */
  rejectReason: string;
  time: number;
  clockIn: ClockSummary | null;
  clockOut: ClockSummary | null;
  /** The queue entries whose notice the caregiver has not dismissed. */
  noticeEntryIds: string[];
}

interface RejectedEvent {
  event: ClockEvent;
  rejectReason: string | null;
  distanceM: number | null;
  visit: Visit | null;
  hasNotice: boolean;
}

interface RejectionRecords extends ClientRecords {
  rejectedEvents: ClockEventDocument[];
}

/** The queue holds this phone's rejections. The server also knows those of other phones. */
function listRejectedEvents(
  entries: QueueEntry[],
  documents: ClockEventDocument[],
  visits: Visit[],
): RejectedEvent[] {
  const localEvents = entries.filter(isClockEntry).map(entry => ({
    event: entry.record,
    rejectReason: entry.rejectReason,
    distanceM: entry.distanceM,
    visit: entry.visitSnapshot,
    hasNotice: !entry.isNoticeDismissed,
  }));
  const localIds = new Set(localEvents.map(({event}) => event.id));
  const remoteDocuments = documents
    .filter(event => !localIds.has(event.id))
    .sort((first, second) => first.deviceTime - second.deviceTime);
  const visitsById = new Map(visits.map(visit => [visit.id, visit]));
  const remoteEvents = remoteDocuments.map(event => ({
    event,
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
  const rejectedVisits = new Map<string, RejectedVisit>();
  for (const rejected of listRejectedEvents(entries, records.rejectedEvents, visits)) {
    const {event, rejectReason} = rejected;
    if (rejectReason === null) {
      continue;
    }
    const rejectedVisit = rejectedVisits.get(event.visitId) ?? {
      visitId: event.visitId,
      visit: rejected.visit && createView(rejected.visit),
      rejectReason,
      time: event.deviceTime,
      clockIn: null,
      clockOut: null,
      noticeEntryIds: [],
    };
    const summaryField = event.type === 'in' ? 'clockIn' : 'clockOut';
    rejectedVisit[summaryField] ??= summarizeClockEvent(event, rejected.distanceM, []);
    if (rejected.hasNotice) {
      rejectedVisit.noticeEntryIds.push(event.id);
    }
    rejectedVisits.set(event.visitId, rejectedVisit);
  }
  return [...rejectedVisits.values()];
}

export function listSignoffNotices(entries: QueueEntry[]): SignoffEntry[] {
  return entries
    .filter(isSignoffEntry)
    .filter(entry => entry.rejectReason !== null && !entry.isNoticeDismissed);
}
