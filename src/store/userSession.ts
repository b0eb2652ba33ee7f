import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Backend} from '../services/backend';
import type {Clock} from '../services/device/types';
import type {Account, SessionEndReason} from '../services/storage/accountStorage';
import {createCacheStorage} from '../services/storage/cacheStorage';
import type {EncryptedStorage} from '../services/storage/encryptedStorage';
import {createQueueStorage} from '../services/storage/queueStorage';
import {isHistoryStale} from '../services/sync/refreshRecords';
import {createSyncLoop, type SyncLoop, type SyncStatus} from '../services/sync/syncLoop';
import {createUserRequests} from '../services/userRequests';
import {createEventRecorder, type EventRecorder} from './eventRecorder';
import {loadQueueStore, type QueueStore} from './queueStore';
import {loadRecordStore, type RecordStore} from './recordStore';

/** The stores and the sync loop of one sign-in. No two accounts share any of them. */
export interface UserSession extends Omit<EventRecorder, 'waitUntilIdle'> {
  account: Account;
  records: RecordStore;
  queue: QueueStore;
  syncStatus: StoreApi<SyncStatus>;
  requestSync: SyncLoop['requestSync'];
  scheduleRefresh: SyncLoop['scheduleRefresh'];
  /** Reads the past visits from storage, and refreshes them if that copy is stale. */
  loadHistory(): Promise<void>;
  /** Abandons the requests at once, and resolves when the last storage write has ended. */
  close(): Promise<void>;
}

interface SessionDependencies {
  backend: Backend;
  storage: EncryptedStorage;
  clock: Clock;
  onAccessLost(reason: SessionEndReason): void;
}

export async function openUserSession(
  account: Account,
  {backend, storage, clock, onAccessLost}: SessionDependencies,
): Promise<UserSession> {
  const {caregiver} = account;
  const [records, queue] = await Promise.all([
    loadRecordStore(createCacheStorage(storage, caregiver.id), account, clock),
    loadQueueStore(createQueueStorage(storage, caregiver.id)),
  ]);
  const abortController = new AbortController();
  const {signal} = abortController;
  const requests = createUserRequests(backend, account.userId, signal);
  const context = {caregiver, requests, cache: records, queue, clock};

  const syncStatus = createStore<SyncStatus>(() => ({isSyncing: false, hasFailed: false}));
  const syncLoop = createSyncLoop(context, {
    signal,
    onStatusChange: syncStatus.setState,
    onAccessLost,
  });
  const recorder = createEventRecorder(context, signal);
  queue.state.subscribe((state, previousState) => {
    if (state.entries.length > previousState.entries.length) {
      syncLoop.requestSync([]);
    }
  });

  return {
    account,
    records,
    queue,
    syncStatus,
    requestSync: syncLoop.requestSync,
    scheduleRefresh: syncLoop.scheduleRefresh,
    recordClockEvent: recorder.recordClockEvent,
    recordSignoff: recorder.recordSignoff,

    async loadHistory() {
      // A running sync may be fetching the history already.
      await Promise.all([records.loadPastVisits(), syncLoop.waitUntilIdle()]);
      if (isHistoryStale(records.state.getState().historyUpdatedAt, clock.getTime())) {
        await syncLoop.requestSync(['history']);
      }
    },

    async close() {
      abortController.abort();
      await Promise.all([recorder.waitUntilIdle(), syncLoop.waitUntilIdle()]);
    },
  };
}
