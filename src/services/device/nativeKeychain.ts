import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeychainService} from './types';

const SERVICE = 'com.doorstep.caregiver.storage';
const ACCOUNT = 'encryption-key';

export const nativeKeychain: KeychainService = {
  async getEncryptionKey() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials === false ? null : credentials.password;
  },

  async setEncryptionKey(hexKey) {
    const result = await setGenericPassword(ACCOUNT, hexKey, {
      service: SERVICE,
      // iOS: never synchronised or restored to another phone, and readable behind the lock screen.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: a key that requires authentication is destroyed when the screen lock is removed.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`Cannot store the encryption key: service=${SERVICE}`);
    }
  },
};
