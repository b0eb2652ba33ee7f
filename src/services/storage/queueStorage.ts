import {queueEntrySchema, type QueueEntry} from '../../../domain/queueEntry';
import type {EncryptedStorage} from './encryptedStorage';

export interface StoredQueue {
  /** In upload order. */
  entries: QueueEntry[];
  /** Unreadable entries stay in storage, where a later release or a restored key can open them. */
  unreadableCount: number;
}

export interface QueueStorage {
  loadQueue(): Promise<StoredQueue>;
  saveEntries(entries: QueueEntry[]): Promise<void>;
  removeEntries(entries: QueueEntry[]): Promise<void>;
}

/** Each entry has its own key, so a save is one small write and damage to one loses no other. */
export function createQueueStorage(storage: EncryptedStorage, caregiverId: string): QueueStorage {
  const keyPrefix = `queue/${caregiverId}/`;

  function getEntryKey(entry: QueueEntry): string {
    return keyPrefix + entry.record.id;
  }

  return {
    async loadQueue() {
      const results = await storage.readMany(await storage.listKeys(keyPrefix), queueEntrySchema);
      return {
        entries: results
          .flatMap(result => (result.status === 'read' ? [result.value] : []))
          .sort((first, second) => first.sortKey - second.sortKey),
        unreadableCount: results.filter(result => result.status === 'unreadable').length,
      };
    },
    saveEntries: entries =>
      storage.writeMany(Object.fromEntries(entries.map(entry => [getEntryKey(entry), entry]))),
    removeEntries: entries => storage.removeMany(entries.map(getEntryKey)),
  };
}
