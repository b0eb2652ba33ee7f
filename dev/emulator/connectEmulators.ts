import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import {createFirebaseClients, type FirebaseClients} from '../../src/services/firebase/clients';
import {
  EMULATOR_FIREBASE_OPTIONS,
  EMULATOR_HOST,
  EMULATOR_PORTS,
  type EmulatorPorts,
} from './settings';

/**
 * Call this in the same tick as `createFirebaseClients`, before Auth sends its first request.
 * `ports` replaces the standard ports, for a proxy in front of the emulators.
 */
export function connectEmulators(
  clients: FirebaseClients,
  host: string,
  ports: EmulatorPorts = EMULATOR_PORTS,
): void {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
}

export function createEmulatorClients(
  persistence: Persistence,
  appName?: string,
  ports?: EmulatorPorts,
): FirebaseClients {
  const clients = createFirebaseClients(EMULATOR_FIREBASE_OPTIONS, persistence, appName);
  connectEmulators(clients, EMULATOR_HOST, ports);
  return clients;
}
