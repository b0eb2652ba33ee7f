import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID} from '../emulator/settings';

// These replace any inherited value, so that the Admin SDK can never reach a real project.
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

// The name is unique because Vite evaluates this module again when it reloads its configuration.
const adminApp = initializeApp({projectId: EMULATOR_PROJECT_ID}, `console-${Date.now()}`);

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

/** Closes the connections to the emulators. Call it in `afterAll`, or Jest does not exit. */
export async function closeAgencyConsole(): Promise<void> {
  await adminFirestore.terminate();
  await deleteApp(adminApp);
}
