import './raiseListenerLimit';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {createEmulatorClients} from '../../dev/emulator/connectEmulators';
import {waitUntil} from '../../dev/process/waitUntil';
import {createFakeDevice} from '../../dev/standIns/fakeDevice';
import {createFixNear, DEFAULT_HOME} from '../../dev/standIns/locationFixes';
import {createFirebaseBackend} from '../../src/services/firebase/firebaseBackend';
import {createRuntime} from '../../src/store/runtime';
import {startFaultProxy} from './faultProxy';
import {COMPLETE_ANSWERS, getSessionView} from './sessionViews';

const WAIT_TIMEOUT_MS = 45_000;

export async function waitForCondition(isDone: () => boolean) {
  if (!(await waitUntil(isDone, {timeoutMs: WAIT_TIMEOUT_MS, pollIntervalMs: 10}))) {
    throw new Error(`Condition never held: condition=${isDone}, timeoutMs=${WAIT_TIMEOUT_MS}`);
  }
}

/**
 * The real runtime and the real Firebase clients, which reach the emulators through a fault proxy.
 * Auth keeps its user in memory under `appName`, so the user survives `restart`.
 */
export async function startProxiedPhone(appName: string) {
  const proxy = await startFaultProxy();
  const device = createFakeDevice();
  let clients;
  let runtime;

  async function startApp() {
    clients = createEmulatorClients(inMemoryPersistence, appName, proxy.ports);
    runtime = createRuntime(device, createFirebaseBackend(clients));
    await runtime.start();
  }

  async function stopApp() {
    await runtime.stop();
    await deleteApp(clients.auth.app);
  }

  const phone = {
    proxy,
    getState: () => runtime.sessions.state.getState(),
    getSession: () => runtime.sessions.getSession(),
    getView: () => getSessionView(phone.getSession()),
    getSyncStatus: () => phone.getSession().syncStatus.getState(),
    signIn: (login, password) => runtime.sessions.signIn({login, password}),

    recordClockEvent: (type, visitId) =>
      phone
        .getSession()
        .recordClockEvent(
          {type, visitId, manualVisit: null},
          createFixNear(DEFAULT_HOME),
          COMPLETE_ANSWERS,
        ),

    waitUntilSynced: () =>
      waitForCondition(() => {
        const {isSyncing, hasFailed} = phone.getSyncStatus();
        return !isSyncing && !hasFailed && phone.getView().pendingCount === 0;
      }),

    async reconnect() {
      proxy.setFault('none');
      proxy.failStalledRequests();
      device.network.emitReconnect();
      await phone.waitUntilSynced();
    },

    async restart() {
      await stopApp();
      await startApp();
    },

    async stop() {
      await stopApp();
      await proxy.stop();
    },
  };
  await startApp();
  return phone;
}
