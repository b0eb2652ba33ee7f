import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {nativeKeychain} from '../../src/services/device/nativeKeychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns the key stored under its service name', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({username: 'encryption-key', password: '0a1b'});

  expect(await nativeKeychain.getEncryptionKey()).toBe('0a1b');
  expect(getGenericPassword).toHaveBeenCalledWith({service: 'com.doorstep.caregiver.storage'});
});

it('returns null when no key exists', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await nativeKeychain.getEncryptionKey()).toBeNull();
});

it('rejects when the keychain cannot be read', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(nativeKeychain.getEncryptionKey()).rejects.toThrow('User interaction');
});

it('stores the key for this device only, without user authentication', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({storage: 'keychain'});

  await nativeKeychain.setEncryptionKey('0a1b');

  expect(setGenericPassword).toHaveBeenCalledWith('encryption-key', '0a1b', {
    service: 'com.doorstep.caregiver.storage',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain did not store the key', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(nativeKeychain.setEncryptionKey('0a1b')).rejects.toThrow(
    'Cannot store the encryption key',
  );
});
