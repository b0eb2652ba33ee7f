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
  type Visit,
} from '../../../domain/records';
import {SCHEDULE_DAY_COUNT} from '../../../domain/schedule';
import {getVisitLatestTime} from '../../../domain/visitTiming';
import {mergeRecords} from './mergeRecords';
import {
  createAuthorizationQuery,
  createClientQueries,
  createOpenVisitQuery,
  createRejectedEventQuery,
  createVisitRangeQueries,
  isInRange,
  isVisitInRange,
  type TimeRange,
} from './queries';
import {createRecordReader, type RecordReader} from './recordReader';
import type {CachedRecords, SyncContext} from './syncContext';

/** The oldest payroll week starts up to 62 days back, and a visit can begin after its scheduled day. */
const RETAINED_DAY_COUNT = 64;
const MAX_COPY_AGE_MS = HOUR_MS;

/** A time in the future is stale too: the phone's clock has been corrected since. */
export function isStaleCopy(updatedAt: number | null, now: number): boolean {
  return updatedAt === null || Math.abs(now - updatedAt) > MAX_COPY_AGE_MS;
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

interface RangeRecords {
  range: TimeRange;
  visits: Visit[];
  rejectedEvents: ClockEventDocument[];
}

async function readRange(
  {caregiver}: SyncContext,
  reader: RecordReader,
  range: TimeRange,
): Promise<RangeRecords> {
  const [visits, rejectedEvents] = await Promise.all([
    reader.queryRecords(createVisitRangeQueries(caregiver, range), visitSchema),
    reader.queryRecords([createRejectedEventQuery(caregiver, range)], clockEventDocumentSchema),
  ]);
  return {range, visits, rejectedEvents};
}

/** A cached record is removed only if the range's queries would have returned it. */
function mergeRange(
  cached: Pick<CachedRecords, 'visits' | 'rejectedEvents'>,
  {range, visits, rejectedEvents}: RangeRecords,
): Pick<CachedRecords, 'visits' | 'rejectedEvents'> {
  return {
    visits: mergeRecords(cached.visits, visits, visit => isVisitInRange(visit, range)),
    rejectedEvents: mergeRecords(cached.rejectedEvents, rejectedEvents, event =>
      isInRange(event.deviceTime, range),
    ),
  };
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
  const ranges = getRefreshRanges(context);
  const reader = createRecordReader(context);

  const [agency = current.agency, caregiver = current.caregiver, clients, openVisits, recent] =
    await Promise.all([
      reader.readRecord('agencies', owner.agencyId, agencySchema),
      reader.readRecord('caregivers', owner.id, caregiverSchema),
      reader.queryRecords(createClientQueries(owner), clientSchema),
      reader.queryRecords([createOpenVisitQuery(owner)], visitSchema),
      readRange(context, reader, ranges.recent),
    ]);

  const fetchedVisitIds = new Set([...openVisits, ...recent.visits].map(visit => visit.id));
  const formerlyOpenIds = current.currentVisits
    .filter(visit => visit.state === 'in_progress' && !fetchedVisitIds.has(visit.id))
    .map(visit => visit.id);

  const [formerlyOpenVisits, authorizations, signoffs] = await Promise.all([
    reader.readVisits(formerlyOpenIds),
    readAuthorizations(context, reader, clients, options),
    caregiver.isLiveIn ? reader.readRecentSignoffs() : [],
  ]);

  const retentionStartTime = ranges.history.startTime;
  await cache.updateRecords(cached => {
    const merged = mergeRange(cached, recent);
    return {
      agency,
      caregiver,
      clients,
      authorizations,
      signoffs,
      visits: mergeRecords(
        merged.visits,
        [...openVisits, ...formerlyOpenVisits],
        visit =>
          formerlyOpenIds.includes(visit.id) || getVisitLatestTime(visit) < retentionStartTime,
      ),
      rejectedEvents: merged.rejectedEvents.filter(event => event.deviceTime >= retentionStartTime),
      invalidRecordIds: [...reader.invalidIds],
      updatedAt: clock.getTime(),
    };
  });
}

/** Refreshes the visits and rejections from before yesterday, for History and Hours. */
export async function refreshHistory(context: SyncContext): Promise<void> {
  const reader = createRecordReader(context);
  const history = await readRange(context, reader, getRefreshRanges(context).history);
  await context.cache.updateRecords(cached => ({
    ...mergeRange(cached, history),
    invalidHistoryIds: [...reader.invalidIds],
    historyUpdatedAt: context.clock.getTime(),
  }));
}
