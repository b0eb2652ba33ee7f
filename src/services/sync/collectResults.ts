import {uploadResultSchema} from '../../../domain/fields';
import {isClockEntry, isSignoffEntry, type QueueEntry} from '../../../domain/queueEntry';
import {findVoidReason} from '../../../domain/voidedVisit';
import {parseDocument} from '../parseDocument';
import {reconcileVisits} from './reconcileVisits';
import {createRecordReader} from './recordReader';
import type {SyncContext} from './syncContext';

export type EntryResult =
  | {entry: QueueEntry; status: 'queued' | 'accepted' | 'missing'}
  | {entry: QueueEntry; status: 'rejected'; rejectReason: string};

async function readResult({requests}: SyncContext, entry: QueueEntry): Promise<EntryResult> {
  const document = await requests.getDocument(entry.collection, entry.record.id);
  if (document === null) {
    return {entry, status: 'missing'};
  }
  const result = parseDocument(uploadResultSchema, document);
  if (result === undefined || result.syncState === 'queued') {
    return {entry, status: 'queued'};
  }
  // For a duplicate, the day is signed off already and the card shows that time.
  if (result.syncState === 'sent' || result.rejectReason === 'duplicate_signoff') {
    return {entry, status: 'accepted'};
  }
  return {entry, status: 'rejected', rejectReason: result.rejectReason ?? 'invalid_record'};
}

/** The server works oldest first, so a poll costs one read until the newest entry is done. */
async function readResults(context: SyncContext, entries: QueueEntry[]): Promise<EntryResult[]> {
  const newestEntry = entries.at(-1);
  const newestResult = newestEntry && (await readResult(context, newestEntry));
  if (newestResult === undefined || newestResult.status === 'queued') {
    return [];
  }
  const olderResults = await Promise.all(
    entries.slice(0, -1).map(entry => readResult(context, entry)),
  );
  return [...olderResults, newestResult];
}

/** Returns `results`, with a rejection for each accepted event whose visit has been voided since. */
async function refreshAffectedRecords(
  context: SyncContext,
  results: EntryResult[],
): Promise<EntryResult[]> {
  const entries = results.map(result => result.entry);
  const reader = createRecordReader(context);
  const visitIds = new Set(entries.filter(isClockEntry).map(entry => entry.record.visitId));
  const {signoffs: cachedSignoffs, invalidRecordIds} = context.cache.getCurrentRecords();
  const [fetchedVisits, signoffs] = await Promise.all([
    reader.readVisits([...visitIds]),
    entries.some(isSignoffEntry) ? reader.readRecentSignoffs() : cachedSignoffs,
  ]);
  await context.cache.updateRecords({
    visits: await reconcileVisits(context, reader, fetchedVisits, visit => visitIds.has(visit.id)),
    signoffs,
    invalidRecordIds: [...new Set([...invalidRecordIds, ...reader.invalidIds])],
  });

  return results.map(result => {
    const {entry, status} = result;
    if (
      status !== 'accepted' ||
      !isClockEntry(entry) ||
      reader.invalidIds.has(entry.record.visitId)
    ) {
      return result;
    }
    const rejectReason = findVoidReason(
      entry.record.id,
      fetchedVisits.find(({id}) => id === entry.record.visitId),
    );
    return rejectReason === null ? result : {entry, status: 'rejected', rejectReason};
  });
}

/**
 * Reads the results of the uploaded `entries` and records them in the queue. The cache is written
 * first, so that an accepted event is at all times in the queue, in the cache, or in both.
 */
export async function collectResults(
  context: SyncContext,
  entries: QueueEntry[],
): Promise<EntryResult[]> {
  const results = await readResults(context, entries);
  const processedResults = results.filter(
    ({status}) => status === 'accepted' || status === 'rejected',
  );
  if (processedResults.length > 0) {
    const finalResults = await refreshAffectedRecords(context, processedResults);
    await context.queue.saveEntries(
      finalResults
        .filter(result => result.status === 'rejected')
        .map(({entry, rejectReason}) => ({...entry, rejectReason})),
    );
    await context.queue.removeEntries(
      finalResults.filter(result => result.status === 'accepted').map(result => result.entry),
    );
  }
  return results;
}
