import {queueEntrySchema} from '../../../domain/queueEntry';
import type {Visit} from '../../../domain/records';
import {createVisitViewFactory} from '../../../domain/visitView';
import {createVoidedEntries, findVoidReason, isWorkedVisit} from '../../../domain/voidedVisit';
import {mergeRecords} from './mergeRecords';
import type {RecordReader} from './recordReader';
import type {SyncContext} from './syncContext';

/** An entry that is in the queue already is left to its own result. */
async function recordVoidedVisits(
  {cache, queue}: SyncContext,
  workedVisits: Visit[],
  visits: Visit[],
): Promise<void> {
  const visitsById = new Map(visits.map(visit => [visit.id, visit]));
  const queuedIds = new Set(queue.getEntries().map(entry => entry.record.id));
  const createView = createVisitViewFactory(cache.getCurrentRecords());
  const entries = workedVisits.flatMap(visit => {
    const reason = findVoidReason(visitsById.get(visit.id));
    return reason === null ? [] : createVoidedEntries(createView(visit), reason);
  });
  // Parsing strips the fields of the view, and leaves out a summary that no event can have made.
  await queue.saveEntries(
    entries
      .filter(entry => !queuedIds.has(entry.record.id))
      .flatMap(entry => queueEntrySchema.safeParse(entry).data ?? []),
  );
}

/**
 * Returns the cached visits merged with `fetchedVisits`. `isExpected` tells which cached visits
 * the reads should have returned. If a worked one is absent, it is read by id, because it may only
 * have been rescheduled. If it no longer counts, its times are saved to the queue as a notice.
 */
export async function reconcileVisits(
  context: SyncContext,
  reader: RecordReader,
  fetchedVisits: Visit[],
  isExpected: (visit: Visit) => boolean,
): Promise<Visit[]> {
  const cachedVisits = await context.cache.loadVisits();
  const workedVisits = cachedVisits.filter(isWorkedVisit);
  const fetchedIds = new Set(fetchedVisits.map(visit => visit.id));
  const absentIds = workedVisits
    .filter(visit => isExpected(visit) && !fetchedIds.has(visit.id))
    .map(visit => visit.id);
  const visits = mergeRecords(
    cachedVisits,
    [...fetchedVisits, ...(await reader.readVisits(absentIds))],
    isExpected,
  );
  // An invalid visit has its own notice.
  await recordVoidedVisits(
    context,
    workedVisits.filter(visit => !reader.invalidIds.has(visit.id)),
    visits,
  );
  return visits;
}
