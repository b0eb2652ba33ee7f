import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {FirebaseOptions} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {createFirebaseClients, type FirebaseClients} from './clients';

/** Creates clients whose session survives a restart, in a database apart from the app's records. */
export function createNativeFirebaseClients(options: FirebaseOptions): FirebaseClients {
  const persistence = getReactNativePersistence(createAsyncStorage('firebase-auth'));
  return createFirebaseClients(options, persistence);
}
