import {MINUTE_MS} from '../../domain/calendar';
import {requestPasswordReset, type PasswordResetResult} from '../services/auth/authenticate';
import type {Backend} from '../services/backend';
import type {DeviceServices, Unsubscribe} from '../services/device/types';
import {logError} from '../services/logger';
import type {RefreshScope} from '../services/sync/syncSteps';
import {createPreferenceStore, type PreferenceStore} from './preferenceStore';
import {createSessionStore, type SessionStore} from './sessionStore';

const FOREGROUND_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** The app without its screens. It imports neither React nor React Native. */
export interface Runtime {
  device: DeviceServices;
  sessions: SessionStore;
  preferences: PreferenceStore;
  /** Restores the stores and subscribes to what triggers a sync. Call again after `storage_error`. */
  start(): Promise<void>;
  /** Ends all timers and requests. The session stays stored for the next `start`. */
  stop(): Promise<void>;
  setForeground(isForeground: boolean): void;
  requestPasswordReset(login: string): Promise<PasswordResetResult>;
}

export function createRuntime(device: DeviceServices, backend: Backend): Runtime {
  const sessions = createSessionStore(device, backend);
  const preferences = createPreferenceStore(device.storage);
  let subscriptions: Unsubscribe[] = [];
  let refreshInterval: ReturnType<typeof setInterval> | null = null;

  function requestSync(scopes: RefreshScope[]): void {
    sessions.getSession()?.requestSync(scopes);
  }

  function setForeground(isForeground: boolean): void {
    if (isForeground && refreshInterval === null) {
      refreshInterval = setInterval(
        () => sessions.getSession()?.scheduleRefresh(['recent']),
        FOREGROUND_REFRESH_INTERVAL_MS,
      );
      requestSync(['recent']);
    } else if (!isForeground && refreshInterval !== null) {
      clearInterval(refreshInterval);
      refreshInterval = null;
    }
  }

  function subscribeToTriggers(): Unsubscribe[] {
    const {network, push} = device;
    return [
      backend.onUserChanged(sessions.reconcileWithAuth),
      network.onReconnect(() => requestSync(['recent'])),
      ...(push ? [push.onMessage(() => requestSync(['recent', 'authorizations']))] : []),
      sessions.state.subscribe(({status}) => {
        if (status === 'signed_in') {
          push?.register().catch(error => logError('Push registration failed', error));
        }
      }),
    ];
  }

  function removeSubscriptions(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
  }

  return {
    device,
    sessions,
    preferences,
    setForeground,
    requestPasswordReset: login => requestPasswordReset(backend, login),

    async start() {
      const restoration = Promise.all([
        preferences.restorePreferences(),
        sessions.restoreSession(),
      ]);
      // A new subscription reports Auth's user again, which a restart after an error needs.
      removeSubscriptions();
      subscriptions = subscribeToTriggers();
      setForeground(true);
      await restoration;
    },

    async stop() {
      removeSubscriptions();
      setForeground(false);
      await sessions.closeSession();
    },
  };
}
