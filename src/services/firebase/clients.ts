import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {getFirestore, setLogLevel, type Firestore} from 'firebase/firestore/lite';
import {getFunctions, type Functions} from 'firebase/functions';
import {FUNCTIONS_REGION} from '../../../domain/firebaseContract';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** `appName` distinguishes several sets of clients in one process. */
export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // Firestore logs the body of a failed request, which holds coordinates.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    // The SDK recognises a region only if `new URL(region)` throws, and React Native's does not.
    functions: getFunctions(
      app,
      `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
    ),
  };
}
