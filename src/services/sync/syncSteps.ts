import type {RejectReason} from '../../../domain/codes';
import {isPendingEntry, type QueueEntry} from '../../../domain/queueEntry';
import {collectResults} from './collectResults';
import {refreshHistory, refreshRecentRecords} from './refreshRecords';
import {getPollDelayMs} from './retrySchedule';
import type {SyncContext} from './syncContext';
import {uploadEntry} from './uploadEntry';

/** `authorizations` extends a `recent` refresh and has no effect without one. */
export type RefreshScope = 'recent' | 'authorizations' | 'history';

const LOCAL_REJECT_REASON: RejectReason = 'permission_denied';

/** Android sends 5 requests at a time, so on a weak signal a larger poll would always time out. */
const MAX_ENTRIES_PER_POLL = 20;

/** Decides what to send next. The sync loop decides when. */
export interface SyncSteps {
  /** Requests a poll for results, and a refresh of each of `scopes`. */
  requestWork(scopes: RefreshScope[]): void;
  /**
   * Returns null when nothing is due. A step resolves to whether it made progress, and one that
   * rejects is returned again.
   */
  getNextStep(): (() => Promise<boolean>) | null;
  /** Returns the delay before the next poll, or null when no upload awaits its result. */
  getNextPollDelayMs(): number | null;
}

export function createSyncSteps(context: SyncContext): SyncSteps {
  // Not stored: after a restart the entry is sent again, which the server treats as a resend.
  const uploadedIds = new Set<string>();
  const requestedScopes = new Set<RefreshScope>();
  let isPollDue = false;
  let pollIndex = 0;

  function getPendingEntries(): QueueEntry[] {
    return context.queue.getEntries().filter(isPendingEntry);
  }

  async function runUpload(entry: QueueEntry): Promise<boolean> {
    if ((await uploadEntry(context, entry)) === 'denied') {
      await context.queue.saveEntries([{...entry, rejectReason: LOCAL_REJECT_REASON}]);
      return true;
    }
    uploadedIds.add(entry.record.id);
    isPollDue = false;
    pollIndex = 0;
    return true;
  }

  async function runPoll(entries: QueueEntry[]): Promise<boolean> {
    const results = await collectResults(context, entries);
    isPollDue = results.length > 0 && results.every(result => result.status !== 'queued');
    pollIndex += 1;
    for (const {entry, status} of results) {
      if (status !== 'queued') {
        uploadedIds.delete(entry.record.id);
      }
      if (status === 'rejected') {
        // A rejection means that the cache was out of date.
        requestedScopes.add('recent').add('authorizations');
      }
    }
    return results.length > 0;
  }

  /** Takes the scopes first, so that a request made during the refresh causes another. */
  async function runRefresh(
    scopes: RefreshScope[],
    refreshRecords: () => Promise<void>,
  ): Promise<boolean> {
    const takenScopes = scopes.filter(scope => requestedScopes.delete(scope));
    try {
      await refreshRecords();
      return true;
    } catch (error) {
      takenScopes.forEach(scope => requestedScopes.add(scope));
      throw error;
    }
  }

  function runRecentRefresh(): Promise<boolean> {
    const {updatedAt} = context.cache.getCurrentRecords();
    if (updatedAt !== null && updatedAt > context.clock.getTime()) {
      // The last refresh ran with a fast clock, and may have discarded past visits as too old.
      requestedScopes.add('history');
    }
    const options = {includeAuthorizations: requestedScopes.has('authorizations')};
    return runRefresh(['recent', 'authorizations'], () => refreshRecentRecords(context, options));
  }

  return {
    requestWork(scopes) {
      isPollDue = true;
      scopes.forEach(scope => requestedScopes.add(scope));
    },

    getNextStep() {
      const pendingEntries = getPendingEntries();
      const unsentEntry = pendingEntries.find(entry => !uploadedIds.has(entry.record.id));
      if (unsentEntry) {
        return () => runUpload(unsentEntry);
      }
      if (isPollDue && pendingEntries.length > 0) {
        return () => runPoll(pendingEntries.slice(0, MAX_ENTRIES_PER_POLL));
      }
      if (requestedScopes.has('recent')) {
        return runRecentRefresh;
      }
      if (requestedScopes.has('history')) {
        return () => runRefresh(['history'], () => refreshHistory(context));
      }
      return null;
    },

    getNextPollDelayMs: () => (getPendingEntries().length > 0 ? getPollDelayMs(pollIndex) : null),
  };
}
