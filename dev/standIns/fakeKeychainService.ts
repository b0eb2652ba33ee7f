import type {KeychainService} from '../../src/services/device/types';
import type {StringMap} from './stringMap';

const ENCRYPTION_KEY_NAME = 'encryptionKey';

export interface FakeKeychainService extends KeychainService {
  /** While true, every call rejects, as when the keychain is locked. */
  isFailing: boolean;
  /** Discards the key, as when storage is restored to another phone. */
  deleteEncryptionKey(): void;
}

export function createFakeKeychainService(entries: StringMap = new Map()): FakeKeychainService {
  function throwIfFailing(): void {
    if (keychain.isFailing) {
      throw new Error('Cannot access the fake keychain: isFailing=true');
    }
  }

  const keychain: FakeKeychainService = {
    isFailing: false,
    async getEncryptionKey() {
      throwIfFailing();
      return entries.get(ENCRYPTION_KEY_NAME) ?? null;
    },
    async setEncryptionKey(hexKey) {
      throwIfFailing();
      entries.set(ENCRYPTION_KEY_NAME, hexKey);
    },
    deleteEncryptionKey() {
      entries.delete(ENCRYPTION_KEY_NAME);
    },
  };
  return keychain;
}
