import {isClockEntry, type QueueEntry} from '../../../domain/queueEntry';
import {hasErrorCode} from '../backend';
import type {SyncContext} from './syncContext';

function writeEntry({requests, clock}: SyncContext, entry: QueueEntry): Promise<void> {
  const {id, ...fields} = entry.record;
  const timeFields = isClockEntry(entry)
    ? {deviceTime: new Date(entry.record.deviceTime), uploadAttemptTime: new Date(clock.getTime())}
    : {signedAt: new Date(entry.record.signedAt)};
  return requests.createDocument(entry.collection, id, {
    ...fields,
    ...timeFields,
    syncState: 'queued',
  });
}

/**
 * Resolves to whether the document is on the server. The rules deny a resend as they deny a bad
 * write, so a denial is followed by a read. If that is denied too, the account is the cause and
 * the error propagates.
 */
async function attemptUpload(context: SyncContext, entry: QueueEntry): Promise<boolean> {
  try {
    await writeEntry(context, entry);
    return true;
  } catch (error) {
    if (!hasErrorCode(error, 'denied')) {
      throw error;
    }
    return (await context.requests.getDocument(entry.collection, entry.record.id)) !== null;
  }
}

/** Rejects when the outcome is unknown. The caller then sends the same entry again. */
export async function uploadEntry(
  context: SyncContext,
  entry: QueueEntry,
): Promise<'uploaded' | 'denied'> {
  if (await attemptUpload(context, entry)) {
    return 'uploaded';
  }
  await context.requests.getCaregiverIdClaim({forceRefresh: true});
  return (await attemptUpload(context, entry)) ? 'uploaded' : 'denied';
}
