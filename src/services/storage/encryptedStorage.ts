import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import type * as z from 'zod';
import type {KeychainService, KeyValueStorage} from '../device/types';
import {logError} from '../logger';

/** A stored value is `<format version>:<hex of nonce, ciphertext and tag>`. */
const FORMAT_PREFIX = '1:';
const KEY_LENGTH_BYTES = 32;

const createCipher = managedNonce(xchacha20poly1305);

/** `unreadable`: damaged, encrypted with another key, or of a newer format version. */
export type ReadResult<Value> = {status: 'read'; value: Value} | {status: 'missing' | 'unreadable'};

export interface EncryptedStorage {
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves to one result for each key, in the order of `keys`. */
  readMany<Value>(keys: string[], schema: z.ZodType<Value>): Promise<ReadResult<Value>[]>;
  /** Writes all values or none. */
  writeMany(valuesByKey: Record<string, unknown>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** A keychain error propagates: replacing a key that exists would make the queue unreadable. */
async function loadOrCreateKey(keychain: KeychainService): Promise<Uint8Array> {
  const storedKey = await keychain.getEncryptionKey();
  if (storedKey !== null) {
    return hexToBytes(storedKey);
  }
  const newKey = randomBytes(KEY_LENGTH_BYTES);
  await keychain.setEncryptionKey(bytesToHex(newKey));
  return newKey;
}

export async function openEncryptedStorage(
  storage: KeyValueStorage,
  keychain: KeychainService,
): Promise<EncryptedStorage> {
  const encryptionKey = await loadOrCreateKey(keychain);

  // The storage key is authenticated, so a value does not open under another account's key.
  function getCipher(key: string): ReturnType<typeof createCipher> {
    return createCipher(encryptionKey, utf8ToBytes(FORMAT_PREFIX + key));
  }

  function encryptValue(key: string, value: unknown): string {
    return FORMAT_PREFIX + bytesToHex(getCipher(key).encrypt(utf8ToBytes(JSON.stringify(value))));
  }

  function decryptValue<Value>(
    key: string,
    text: string | null,
    schema: z.ZodType<Value>,
  ): ReadResult<Value> {
    if (text === null) {
      return {status: 'missing'};
    }
    if (!text.startsWith(FORMAT_PREFIX)) {
      return {status: 'unreadable'};
    }
    try {
      const plaintext = getCipher(key).decrypt(hexToBytes(text.slice(FORMAT_PREFIX.length)));
      return {status: 'read', value: schema.parse(JSON.parse(bytesToUtf8(plaintext)))};
    } catch (error) {
      logError(`Cannot decrypt or parse record: key=${key}`, error);
      return {status: 'unreadable'};
    }
  }

  return {
    async listKeys(prefix) {
      const keys = await storage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix));
    },
    async readMany(keys, schema) {
      const texts = await storage.getMany(keys);
      return keys.map(key => decryptValue(key, texts[key] ?? null, schema));
    },
    async writeMany(valuesByKey) {
      const entries = Object.entries(valuesByKey).map(([key, value]) => [
        key,
        encryptValue(key, value),
      ]);
      await storage.setMany(Object.fromEntries(entries));
    },
    removeMany: keys => storage.removeMany(keys),
  };
}
