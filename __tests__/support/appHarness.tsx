// Importing this module registers the hooks that every test of the whole app needs.
import './raiseListenerLimit';
import {act, cleanupAsync, configure, render} from '@testing-library/react-native';
import {deleteApp} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {AppState} from 'react-native';
import App from '../../App';
import {closeAgencyConsole} from '../../dev/agencyConsole';
import {createEmulatorClients} from '../../dev/emulator/connectEmulators';
import {StaticSkeleton} from '../../dev/preview/app/StaticSkeleton';
import {setAirplaneMode} from '../../dev/standIns/airplaneMode';
import {captureConsole, listUnexpectedConsoleMessages} from './consoleGuard';

// Test files share one functions emulator, which runs their triggers one at a time.
configure({asyncUtilTimeout: 40_000});

// Firebase Auth does not clear a request's timeout after a failed fetch, which would hold Jest open.
const timers = [];
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...args) => {
  const timer = startTimer(...args);
  timers.push(timer);
  return timer;
};

const authEntries = new Map();
const authStorage = {
  getItem: async key => authEntries.get(key) ?? null,
  setItem: async (key, value) => authEntries.set(key, value),
  removeItem: async key => authEntries.delete(key),
};
const appStateListeners = new Set();
let firebase = null;

/** Renders the real App with new Firebase clients, as a new process would. */
export function launchApp(device) {
  const persistence = getReactNativePersistence(authStorage);
  firebase = createEmulatorClients(persistence);
  render(<App services={{...device, firebase, Skeleton: StaticSkeleton}} />);
}

/** Ends the process. The device's storage and Firebase Auth's storage remain. */
export async function closeApp() {
  if (firebase !== null) {
    await cleanupAsync();
    await deleteApp(firebase.auth.app);
    firebase = null;
  }
}

export async function restartApp(device) {
  await closeApp();
  launchApp(device);
}

/** Sends the app to the background and brings it back. */
export function resumeApp() {
  for (const appState of ['background', 'active']) {
    act(() => [...appStateListeners].forEach(listener => listener(appState)));
  }
}

export function setPhoneLocale(locale) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({locale});
}

export function disconnectNetwork() {
  setAirplaneMode(true);
}

export function reconnectNetwork(device) {
  setAirplaneMode(false);
  device.network.emitReconnect();
}

beforeEach(() => {
  // Real timers and real replies update the app at moments that no act() scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  captureConsole();
  setPhoneLocale('en-US');
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

afterEach(async () => {
  await closeApp();
  authEntries.clear();
  setAirplaneMode(false);
  expect(listUnexpectedConsoleMessages()).toEqual([]);
});

afterAll(async () => {
  await closeAgencyConsole();
  timers.forEach(timer => clearTimeout(timer));
});
