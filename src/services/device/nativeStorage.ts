import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from './types';

/** Each key is one SQL variable, and SQLite before Android 12 allows 999 in a statement. */
const MAX_KEYS_PER_READ = 999;

/**
 * A named database is SQLite on both platforms, with one transaction for each `setMany` or
 * `removeMany`. The library's default export is its legacy store, which on iOS is not transactional.
 */
export function createNativeStorage(): KeyValueStorage {
  const database = createAsyncStorage('doorstep');
  return {
    getAllKeys: () => database.getAllKeys(),
    setMany: entries => database.setMany(entries),
    removeMany: keys => database.removeMany(keys),
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_READ) {
        const keyBatch = keys.slice(offset, offset + MAX_KEYS_PER_READ);
        Object.assign(values, await database.getMany(keyBatch));
      }
      return values;
    },
  };
}
