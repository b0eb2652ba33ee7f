import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createNativeFirebaseClients} from '../../src/services/firebase/nativeClients';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));

it("looks for the last session in Auth's own database", async () => {
  const database = {getItem: jest.fn(async () => null), setItem: jest.fn(), removeItem: jest.fn()};
  jest.mocked(createAsyncStorage).mockReturnValue(database);

  const {auth} = createNativeFirebaseClients({apiKey: 'key-1', projectId: 'demo-doorstep'});
  await auth.authStateReady();

  expect(createAsyncStorage).toHaveBeenCalledWith('firebase-auth');
  expect(database.getItem).toHaveBeenCalledWith('firebase:authUser:key-1:[DEFAULT]');
});
