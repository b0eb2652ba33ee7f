import {Timestamp, type Firestore, type Transaction} from 'firebase-admin/firestore';
import {DAY_MS, getAgencyDay} from '../../domain/calendar';
import type {ClockEvent} from '../../domain/clockEvent';
import type {ClockEventRecords, VisitActivity} from '../../domain/clockEventEvaluation';
import {
  agencySchema,
  authorizationSchema,
  clientSchema,
  visitSchema,
  type Authorization,
} from '../../domain/records';
import {getCollection, parseDocument, parseValidDocuments, queryByOwner} from './documents';

const visitActivitySchema = visitSchema.pick({
  id: true,
  state: true,
  clockInSummary: true,
  clockOutSummary: true,
});

/** What is read before the event's transaction. */
export interface ClockEventContext extends Pick<ClockEventRecords, 'agency' | 'authorizations'> {
  openVisitIds: string[];
  overlappingVisits: VisitActivity[];
}

/** Omits an invalid visit: it can never be clocked out, so it would block every later clock-in. */
async function listOpenVisitIds(firestore: Firestore, event: ClockEvent): Promise<string[]> {
  const openVisits = await queryByOwner(firestore, 'visits', event)
    .where('state', '==', 'in_progress')
    .get();
  return parseValidDocuments(visitSchema, openVisits.docs).map(visit => visit.id);
}

/** Filters on both ends of the interval, so the first match is an overlap of any kind. */
async function listOverlappingVisits(
  firestore: Firestore,
  event: ClockEvent,
): Promise<VisitActivity[]> {
  const visit = await getCollection(firestore, 'visits').doc(event.visitId).get();
  const clockInTime: unknown = visit.get('clockInSummary.deviceTime');
  if (!(clockInTime instanceof Timestamp)) {
    return [];
  }
  const overlappingVisits = await queryByOwner(firestore, 'visits', event)
    .where('state', '==', 'completed')
    .where('clockOutSummary.deviceTime', '>', clockInTime)
    .where('clockInSummary.deviceTime', '<', Timestamp.fromMillis(event.deviceTime))
    .orderBy('clockOutSummary.deviceTime')
    .orderBy('clockInSummary.deviceTime')
    .limit(1)
    .get();
  return parseValidDocuments(visitActivitySchema, overlappingVisits.docs);
}

/** Skips the authorizations that had expired in every timezone by the time of the event. */
async function listAuthorizations(
  firestore: Firestore,
  {manualVisit, deviceTime}: ClockEvent,
): Promise<Authorization[]> {
  if (manualVisit === null) {
    return [];
  }
  const authorizations = await getCollection(firestore, 'authorizations')
    .where('clientId', '==', manualVisit.clientId)
    .where('serviceCode', '==', manualVisit.serviceCode)
    .where('validTo', '>=', getAgencyDay(deviceTime - DAY_MS, 'UTC'))
    .get();
  return parseValidDocuments(authorizationSchema, authorizations.docs);
}

export async function readClockEventContext(
  firestore: Firestore,
  event: ClockEvent,
): Promise<ClockEventContext> {
  const [agency, authorizations, openVisitIds, overlappingVisits] = await Promise.all([
    getCollection(firestore, 'agencies').doc(event.agencyId).get(),
    listAuthorizations(firestore, event),
    event.type === 'in' ? listOpenVisitIds(firestore, event) : [],
    event.type === 'out' ? listOverlappingVisits(firestore, event) : [],
  ]);
  return {
    agency: parseDocument(agencySchema, agency),
    authorizations,
    openVisitIds,
    overlappingVisits,
  };
}

/** Re-reads the open visits, which the console may have closed or reassigned since the query. */
export async function readClockEventRecords(
  firestore: Firestore,
  transaction: Transaction,
  event: ClockEvent,
  context: ClockEventContext,
): Promise<ClockEventRecords> {
  const visits = getCollection(firestore, 'visits');
  const [visitDocument, ...openVisitDocuments] = await Promise.all([
    transaction.get(visits.doc(event.visitId)),
    ...context.openVisitIds.map(id => transaction.get(visits.doc(id))),
  ]);
  const visit = parseDocument(visitSchema, visitDocument);
  const openVisits = parseValidDocuments(visitSchema, openVisitDocuments).filter(
    ({caregiverId}) => caregiverId === event.caregiverId,
  );
  const clientId = visit.status === 'parsed' ? visit.record.clientId : event.manualVisit?.clientId;
  const clientDocument =
    clientId && (await transaction.get(getCollection(firestore, 'clients').doc(clientId)));
  return {
    agency: context.agency,
    visit,
    client: clientDocument ? parseDocument(clientSchema, clientDocument) : {status: 'missing'},
    authorizations: context.authorizations,
    caregiverVisits: [...openVisits, ...context.overlappingVisits],
  };
}
