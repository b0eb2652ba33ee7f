import {createFakeDevice} from '../../dev/standIns/fakeDevice';
import {createRuntime} from '../../src/store/runtime';
import {buildFix} from './factories';
import {createConnection, createMemoryBackend} from './memoryBackend';
import {COMPLETE_ANSWERS, getSessionView} from './sessionViews';
import {advanceUntil, advanceUntilResolved, waitForTimer} from './virtualTime';

export const PASSWORD = 'correct horse';
const STORAGE_LATENCY_MS = 2;

/**
 * The real runtime on a fake device and a memory backend, in virtual time. There is a checkpoint
 * before and after every storage call and request. A crashed process passes no checkpoint.
 */
export function createSimulatedPhone(server, device = createFakeDevice()) {
  const connection = createConnection();
  let currentProcess;
  let remainingCheckpointCount = Infinity;

  function crashProcess() {
    remainingCheckpointCount = Infinity;
    if (currentProcess && !currentProcess.hasCrashed) {
      currentProcess.hasCrashed = true;
      currentProcess.reportCrash('crashed');
      // This only releases the timers. The checkpoints keep the runtime from any further effect.
      currentProcess.runtime.stop();
    }
  }

  function createProcess() {
    const newProcess = {hasCrashed: false};
    newProcess.crash = new Promise(resolve => (newProcess.reportCrash = resolve));

    async function passCheckpoint() {
      if (!newProcess.hasCrashed && remainingCheckpointCount-- === 0) {
        crashProcess();
      }
      if (newProcess.hasCrashed) {
        await new Promise(() => {});
      }
    }

    async function callStorage(method, parameter) {
      await waitForTimer(STORAGE_LATENCY_MS);
      await passCheckpoint();
      if (phone.shouldFailStorageCall(method)) {
        throw new Error(`Injected storage failure: method=${method}`);
      }
      const result = await device.storage[method](parameter);
      await passCheckpoint();
      return result;
    }

    const storage = {
      getAllKeys: () => callStorage('getAllKeys'),
      getMany: keys => callStorage('getMany', keys),
      setMany: entries => callStorage('setMany', entries),
      removeMany: keys => callStorage('removeMany', keys),
    };
    const backend = createMemoryBackend({server, connection, clock: device.clock, passCheckpoint});
    newProcess.runtime = createRuntime({...device, storage}, backend);
    return newProcess;
  }

  /** Advances time until `promise` resolves, or resolves to 'crashed' if the process does first. */
  function waitForResult(promise) {
    return advanceUntilResolved(Promise.race([currentProcess.crash, promise]));
  }

  function recordClockEvent(target, fix = buildFix(), answers = COMPLETE_ANSWERS) {
    return waitForResult(phone.getSession().recordClockEvent(target, fix, answers));
  }

  const phone = {
    device,
    connection,
    shouldFailStorageCall: _method => false,
    waitForResult,
    recordClockEvent,
    hasCrashed: () => currentProcess.hasCrashed,
    getRuntime: () => currentProcess.runtime,
    getState: () => currentProcess.runtime.sessions.state.getState(),
    getSession: () => currentProcess.runtime.sessions.getSession(),
    getView: () => getSessionView(phone.getSession()),
    listRequests: method => connection.requests.filter(request => request.method === method),

    /** Kills the running process, if any, and starts another on the same storage. */
    restart() {
      if (currentProcess?.hasCrashed === false) {
        crashProcess();
      }
      currentProcess = createProcess();
      return waitForResult(currentProcess.runtime.start());
    },

    /** The process passes `checkpointCount` more checkpoints and crashes at the next. */
    scheduleCrash(checkpointCount) {
      remainingCheckpointCount = checkpointCount;
    },

    /** Applies `fault` to every later request. Null restores the network and tells nobody. */
    setFault(fault) {
      connection.getFault = () => fault;
    },

    /** Applies `fault` to the next request for which `isTarget` is true, and to no other. */
    setSingleFault(fault, isTarget) {
      connection.getFault = request => {
        if (!isTarget(request)) {
          return null;
        }
        phone.setFault(null);
        return fault;
      };
    },

    /** No timer fires while the phone is suspended, and a reply in flight arrives afterwards. */
    async suspend(durationMs) {
      await advanceUntil(() => connection.transitCount === 0);
      jest.setSystemTime(Date.now() + durationMs);
    },

    async reconnect() {
      phone.setFault(null);
      device.network.emitReconnect();
      await phone.waitUntilSynced();
    },

    waitUntilSynced: () =>
      advanceUntil(() => {
        const {isSyncing, hasFailed} = phone.getSession().syncStatus.getState();
        return !isSyncing && !hasFailed && phone.getView().pendingCount === 0;
      }),

    signIn: (login, password = PASSWORD) =>
      waitForResult(currentProcess.runtime.sessions.signIn({login, password})),
    signOut: () => waitForResult(currentProcess.runtime.sessions.signOut()),
    refresh: (scopes = ['recent']) => waitForResult(phone.getSession().requestSync(scopes)),
    clockIn: visitId => recordClockEvent({type: 'in', visitId, manualVisit: null}),
    clockOut: visitId => recordClockEvent({type: 'out', visitId, manualVisit: null}),
    signOff: clientId => waitForResult(phone.getSession().recordSignoff(clientId, buildFix())),
  };
  return phone;
}
