import {uploadResultSchema} from '../../../domain/fields';
import {isClockEntry, isSignoffEntry, type QueueEntry} from '../../../domain/queueEntry';
import {mergeRecords} from './mergeRecords';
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
  const result = uploadResultSchema.safeParse(document).data;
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

async function refreshAffectedRecords(context: SyncContext, entries: QueueEntry[]): Promise<void> {
  const reader = createRecordReader(context);
  const visitIds = new Set(entries.filter(isClockEntry).map(entry => entry.record.visitId));
  const [visits, signoffs] = await Promise.all([
    reader.readVisits([...visitIds]),
    entries.some(isSignoffEntry) ? reader.readRecentSignoffs() : null,
  ]);
  await context.cache.updateRecords(cached => ({
    visits: mergeRecords(cached.visits, visits, visit => visitIds.has(visit.id)),
    signoffs: signoffs ?? cached.signoffs,
    invalidRecordIds: [...new Set([...cached.invalidRecordIds, ...reader.invalidIds])],
  }));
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
  const acceptedEntries = results
    .filter(result => result.status === 'accepted')
    .map(result => result.entry);
  const rejectedEntries = results
    .filter(result => result.status === 'rejected')
    .map(({entry, rejectReason}) => ({...entry, rejectReason}));
  if (acceptedEntries.length + rejectedEntries.length > 0) {
    await refreshAffectedRecords(context, [...acceptedEntries, ...rejectedEntries]);
    await context.queue.saveEntries(rejectedEntries);
    await context.queue.removeEntries(acceptedEntries);
  }
  return results;
}
