import type {KeyValueStorage} from '../../src/services/device/types';
import type {StringMap} from './stringMap';

export interface FakeStorage extends KeyValueStorage {
  /** The raw stored values. */
  readonly entries: StringMap;
  isFailingReads: boolean;
  /** While true, `setMany` and `removeMany` reject and change nothing, as on a full disk. */
  isFailingWrites: boolean;
  /** The number of successful `setMany` and `removeMany` calls. */
  writeCount: number;
}

export function createFakeStorage(entries: StringMap = new Map()): FakeStorage {
  function beginRead(): void {
    if (storage.isFailingReads) {
      throw new Error('Cannot read the fake storage: isFailingReads=true');
    }
  }

  function beginWrite(): void {
    if (storage.isFailingWrites) {
      throw new Error('Cannot write the fake storage: isFailingWrites=true');
    }
    storage.writeCount += 1;
  }

  const storage: FakeStorage = {
    entries,
    isFailingReads: false,
    isFailingWrites: false,
    writeCount: 0,
    async getAllKeys() {
      beginRead();
      return [...entries.keys()];
    },
    async getMany(keys) {
      beginRead();
      return Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]));
    },
    async setMany(newEntries) {
      beginWrite();
      Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      beginWrite();
      keys.forEach(key => entries.delete(key));
    },
  };
  return storage;
}
