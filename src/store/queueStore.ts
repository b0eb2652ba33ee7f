import {createStore, type StoreApi} from 'zustand/vanilla';
import type {QueueEntry} from '../../domain/queueEntry';
import type {QueueStorage, StoredQueue} from '../services/storage/queueStorage';
import type {EventQueue} from '../services/sync/syncContext';

export interface QueueStore extends EventQueue {
  state: StoreApi<StoredQueue>;
  dismissNotices(entryIds: string[]): Promise<void>;
}

/** Storage is written first, so the screens never show an entry that a restart would lose. */
export async function loadQueueStore(storage: QueueStorage): Promise<QueueStore> {
  const storedQueue = await storage.loadQueue();
  const state = createStore<StoredQueue>(() => storedQueue);

  function getEntries(): QueueEntry[] {
    return state.getState().entries;
  }

  function getOtherEntries(entries: QueueEntry[]): QueueEntry[] {
    const ids = new Set(entries.map(entry => entry.record.id));
    return getEntries().filter(entry => !ids.has(entry.record.id));
  }

  async function saveEntries(entries: QueueEntry[]): Promise<void> {
    if (entries.length > 0) {
      await storage.saveEntries(entries);
      const allEntries = [...getOtherEntries(entries), ...entries];
      state.setState({entries: allEntries.sort((first, second) => first.sortKey - second.sortKey)});
    }
  }

  async function removeEntries(entries: QueueEntry[]): Promise<void> {
    if (entries.length > 0) {
      await storage.removeEntries(entries);
      state.setState({entries: getOtherEntries(entries)});
    }
  }

  function dismissNotices(entryIds: string[]): Promise<void> {
    const entries = getEntries().filter(entry => entryIds.includes(entry.record.id));
    return saveEntries(entries.map(entry => ({...entry, isNoticeDismissed: true})));
  }

  return {state, getEntries, saveEntries, removeEntries, dismissNotices};
}
