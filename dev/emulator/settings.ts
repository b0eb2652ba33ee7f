import type {FirebaseOptions} from 'firebase/app';
import firebaseConfig from '../../firebase.json';

/** The `demo-` prefix tells the Firebase CLI that no real project exists behind the emulators. */
export const EMULATOR_PROJECT_ID = 'demo-doorstep';

export const EMULATOR_HOST = '127.0.0.1';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export const EMULATOR_PORTS: EmulatorPorts = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

export const PREVIEW_PORT = 5173;

/** The emulators accept any API key. */
export const EMULATOR_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: EMULATOR_PROJECT_ID,
  apiKey: 'emulator-api-key',
};
