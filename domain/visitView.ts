import {summarizeClockEvent} from './clockEvent';
import {isClockEntry, isPendingEntry, type ClockEntry, type QueueEntry} from './queueEntry';
import type {Authorization, Client, Visit} from './records';
import {applyClockEvent, findVisitStateRejection} from './visitTransition';

/** A visit as the phone displays it: the server's record with the pending events applied. */
export interface VisitView extends Visit {
  /** Null when the client cannot be read. `clientName` may still be known. */
  client: Client | null;
  serviceName: string | null;
  /** The events of this visit whose result is not known yet. */
  pendingEventIds: string[];
}

export interface ClientRecords {
  clients: Client[];
  authorizations: Authorization[];
}

type NamedVisit = Visit & {serviceName?: string | null};

/** Returns a function that adds the client and the service name to a visit. */
export function createVisitViewFactory({
  clients,
  authorizations,
}: ClientRecords): (visit: NamedVisit) => VisitView {
  const clientsById = new Map(clients.map(client => [client.id, client]));
  const serviceNames = new Map(authorizations.map(item => [item.serviceCode, item.serviceName]));
  return visit => {
    const client = clientsById.get(visit.clientId) ?? null;
    return {
      ...visit,
      client,
      clientName: client?.displayName ?? visit.clientName,
      serviceName: serviceNames.get(visit.serviceCode) ?? visit.serviceName ?? null,
      pendingEventIds: [],
    };
  };
}

function applyPendingEntry(view: VisitView, {record: event, distanceM}: ClockEntry): VisitView {
  const isAlreadyApplied = event.id === view.clockInId || event.id === view.clockOutId;
  if (isAlreadyApplied || findVisitStateRejection(view, event) !== null) {
    return view;
  }
  return {
    ...view,
    ...applyClockEvent(view, event, summarizeClockEvent(event, distanceM, [])),
    pendingEventIds: [...view.pendingEventIds, event.id],
  };
}

export function buildVisitViews(
  visits: Visit[],
  entries: QueueEntry[],
  records: ClientRecords,
): VisitView[] {
  const createView = createVisitViewFactory(records);
  const views = new Map(visits.map(visit => [visit.id, createView(visit)]));
  for (const entry of entries.filter(isClockEntry).filter(isPendingEntry)) {
    const view = views.get(entry.record.visitId) ?? createView(entry.visitSnapshot);
    views.set(view.id, applyPendingEntry(view, entry));
  }
  return [...views.values()];
}

export function findOpenVisit(visits: VisitView[]): VisitView | null {
  return visits.find(visit => visit.state === 'in_progress') ?? null;
}
