import {listAuthorizedServices} from '../../../domain/assignment';
import {addDays, getAgencyDay, getRelativeDayStartTime, HOUR_MS} from '../../../domain/calendar';
import {clockEventDocumentSchema, type ClockEventDocument} from '../../../domain/clockEvent';
import {
  agencySchema,
  authorizationSchema,
  caregiverSchema,
  clientSchema,
  visitSchema,
  type Authorization,
  type Client,
} from '../../../domain/records';
import {isCurrentVisit, SCHEDULE_DAY_COUNT} from '../../../domain/schedule';
import {mergeRecords} from './mergeRecords';
import {
  createAuthorizationQuery,
  createClientQueries,
  createEarlyCompletedVisitQuery,
  createOpenVisitQuery,
  createRejectedEventQuery,
  createVisitRangeQueries,
  isEarlyCompletedVisit,
  isInRange,
  isVisitInRange,
  type TimeRange,
} from './queries';
import {reconcileVisits} from './reconcileVisits';
import {createRecordReader, type RecordReader} from './recordReader';
import type {SyncContext} from './syncContext';

/** The oldest payroll week starts up to 62 days back, and a visit can begin after its scheduled day. */
const RETAINED_DAY_COUNT = 64;
const MAX_HISTORY_AGE_MS = HOUR_MS;

/** A time in the future is stale too: the phone's clock has been corrected since. */
export function isHistoryStale(updatedAt: number | null, now: number): boolean {
  return updatedAt === null || Math.abs(now - updatedAt) > MAX_HISTORY_AGE_MS;
}

function getRefreshRanges({cache, clock}: SyncContext): {recent: TimeRange; history: TimeRange} {
  const {timezone} = cache.getCurrentRecords().agency;
  const now = clock.getTime();
  const yesterdayStartTime = getRelativeDayStartTime(now, -1, timezone);
  return {
    recent: {
      startTime: yesterdayStartTime,
      endTime: getRelativeDayStartTime(now, SCHEDULE_DAY_COUNT, timezone),
    },
    history: {
      startTime: getRelativeDayStartTime(now, -RETAINED_DAY_COUNT, timezone),
      endTime: yesterdayStartTime,
    },
  };
}

/** Resolves to the cached rejections, with those of `range` replaced by the server's. */
async function readRejectedEvents(
  {caregiver, cache}: SyncContext,
  reader: RecordReader,
  range: TimeRange,
): Promise<ClockEventDocument[]> {
  const query = createRejectedEventQuery(caregiver, range);
  const events = await reader.queryRecords([query], clockEventDocumentSchema);
  return mergeRecords(cache.getCurrentRecords().rejectedEvents, events, event =>
    isInRange(event.deviceTime, range),
  );
}

interface RefreshOptions {
  includeAuthorizations: boolean;
}

/**
 * Authorizations cost one query a client and rarely change. Unless all are requested, they are
 * read only for a client whose cached ones allow no service tomorrow: a new client, or a renewal.
 */
async function readAuthorizations(
  {cache, clock}: SyncContext,
  reader: RecordReader,
  clients: Client[],
  {includeAuthorizations}: RefreshOptions,
): Promise<Authorization[]> {
  const {agency, authorizations: cached} = cache.getCurrentRecords();
  const tomorrow = addDays(getAgencyDay(clock.getTime(), agency.timezone), 1);
  const clientIds = clients.map(client => client.id);
  const cachedClientIds = includeAuthorizations
    ? []
    : clientIds.filter(id => listAuthorizedServices(cached, id, tomorrow).length > 0);
  const queries = clientIds
    .filter(id => !cachedClientIds.includes(id))
    .map(createAuthorizationQuery);
  return [
    ...cached.filter(authorization => cachedClientIds.includes(authorization.clientId)),
    ...(await reader.queryRecords(queries, authorizationSchema)),
  ];
}

/** Refreshes what Schedule shows. */
export async function refreshRecentRecords(
  context: SyncContext,
  options: RefreshOptions,
): Promise<void> {
  const {caregiver: owner, cache, clock} = context;
  const current = cache.getCurrentRecords();
  const {recent, history} = getRefreshRanges(context);
  const reader = createRecordReader(context);
  const visitQueries = [createOpenVisitQuery(owner), ...createVisitRangeQueries(owner, recent)];

  const [
    agency = current.agency,
    caregiver = current.caregiver,
    clients,
    fetchedVisits,
    rejectedEvents,
  ] = await Promise.all([
    reader.readRecord('agencies', owner.agencyId, agencySchema),
    reader.readRecord('caregivers', owner.id, caregiverSchema),
    reader.queryRecords(createClientQueries(owner), clientSchema),
    reader.queryRecords(visitQueries, visitSchema),
    readRejectedEvents(context, reader, recent),
  ]);
  const [authorizations, signoffs] = await Promise.all([
    readAuthorizations(context, reader, clients, options),
    caregiver.isLiveIn ? reader.readRecentSignoffs() : [],
  ]);
  const visits = await reconcileVisits(
    context,
    reader,
    fetchedVisits,
    visit => visit.state === 'in_progress' || isVisitInRange(visit, recent),
  );

  await cache.updateRecords({
    agency,
    caregiver,
    clients,
    authorizations,
    signoffs,
    visits: visits.filter(visit => isCurrentVisit(visit, history.startTime)),
    rejectedEvents: rejectedEvents.filter(event => event.deviceTime >= history.startTime),
    invalidRecordIds: [...reader.invalidIds],
    updatedAt: clock.getTime(),
  });
}

/** Refreshes what History and Hours need beyond the recent records. */
export async function refreshHistory(context: SyncContext): Promise<void> {
  const {caregiver, cache, clock} = context;
  const {recent, history} = getRefreshRanges(context);
  const reader = createRecordReader(context);
  const visitQueries = [
    ...createVisitRangeQueries(caregiver, history),
    createEarlyCompletedVisitQuery(caregiver, recent.endTime),
  ];

  const [fetchedVisits, rejectedEvents] = await Promise.all([
    reader.queryRecords(visitQueries, visitSchema),
    readRejectedEvents(context, reader, history),
  ]);
  const visits = await reconcileVisits(
    context,
    reader,
    fetchedVisits,
    visit => isVisitInRange(visit, history) || isEarlyCompletedVisit(visit, recent.endTime),
  );

  await cache.updateRecords({
    visits,
    rejectedEvents,
    invalidHistoryIds: [...reader.invalidIds],
    historyUpdatedAt: clock.getTime(),
  });
}
