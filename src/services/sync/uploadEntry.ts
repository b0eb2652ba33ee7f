import {isClockEntry, type QueueEntry} from '../../../domain/queueEntry';
import {BackendError, hasErrorCode} from '../backend';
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
 * write, so a refusal is followed by a read. If that fails too, the entry is not the cause and
 * the error propagates.
 */
async function attemptUpload(
  context: SyncContext,
  entry: QueueEntry,
  tokenOptions: {forceRefresh: boolean},
): Promise<boolean> {
  // An expired token is renewed here and not inside the write. If the app were suspended during
  // that renewal, the write would leave with an old uploadAttemptTime and count as clock skew.
  const claim = await context.requests.getCaregiverIdClaim(tokenOptions);
  if (claim !== entry.record.caregiverId) {
    throw new BackendError('denied', `The token names another caregiver: caregiverId=${claim}`);
  }
  try {
    await writeEntry(context, entry);
    return true;
  } catch (error) {
    if (!hasErrorCode(error, 'denied') && !hasErrorCode(error, 'invalid_request')) {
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
  // The rules allow neither the write nor the read-back of a former agency's document.
  if (entry.record.agencyId !== context.caregiver.agencyId) {
    return 'denied';
  }
  const isUploaded =
    (await attemptUpload(context, entry, {forceRefresh: false})) ||
    (await attemptUpload(context, entry, {forceRefresh: true}));
  return isUploaded ? 'uploaded' : 'denied';
}
