import {isClockEntry, isPendingEntry, queueEntrySchema} from '../../../domain/queueEntry';
import type {Visit} from '../../../domain/records';
import {createVisitViewFactory} from '../../../domain/visitView';
import {createVoidedEntries, isRestoredEvent, isWorkedVisit} from '../../../domain/voidedVisit';
import {mergeRecords} from './mergeRecords';
import type {RecordReader} from './recordReader';
import type {SyncContext} from './syncContext';

/** Saves the events of `formerVisits` that no longer count, and removes those that count again. */
async function updateVoidedEntries(
  {cache, queue}: SyncContext,
  formerVisits: Visit[],
  visits: Visit[],
): Promise<void> {
  const visitsById = new Map(visits.map(visit => [visit.id, visit]));
  const entries = queue.getEntries().filter(isClockEntry);
  const queuedIds = new Set(entries.map(entry => entry.record.id));
  const createView = createVisitViewFactory(cache.getCurrentRecords());
  const voidedEntries = formerVisits
    .flatMap(visit => createVoidedEntries(createView(visit), visitsById.get(visit.id)))
    // An entry that is in the queue already is left to its own result.
    .filter(entry => !queuedIds.has(entry.record.id))
    // Parsing strips the fields of the view, and leaves out a summary that no event can have made.
    .flatMap(entry => queueEntrySchema.safeParse(entry).data ?? []);
  await queue.saveEntries(voidedEntries);
  await queue.removeEntries(
    entries.filter(
      entry =>
        !isPendingEntry(entry) &&
        isRestoredEvent(entry.record, visitsById.get(entry.record.visitId)),
    ),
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
  const keptVisits = new Set(visits);
  // A cancelled or missed visit keeps its events, so it is checked even if it was never cached.
  const formerVisitsById = new Map(
    [
      ...fetchedVisits.filter(({state}) => state === 'cancelled' || state === 'missed'),
      // An invalid visit has its own notice, and an unchanged one is the same object.
      ...workedVisits.filter(visit => !reader.invalidIds.has(visit.id) && !keptVisits.has(visit)),
    ].map(visit => [visit.id, visit]),
  );
  await updateVoidedEntries(context, [...formerVisitsById.values()], visits);
  return visits;
}
