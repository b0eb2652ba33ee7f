import {createStore, type StoreApi} from 'zustand/vanilla';
import {credentialsSchema, type Credentials} from '../../domain/login';
import {authenticateUser, type SignInFailure} from '../services/auth/authenticate';
import type {Profile} from '../services/auth/profile';
import type {Backend} from '../services/backend';
import type {DeviceServices} from '../services/device/types';
import {logError} from '../services/logger';
import {
  loadAccount,
  saveAccount,
  type Account,
  type SessionEndReason,
} from '../services/storage/accountStorage';
import {clearCaches} from '../services/storage/cacheStorage';
import {openEncryptedStorage, type EncryptedStorage} from '../services/storage/encryptedStorage';
import {createSignInProblem, loadSignInProblem, type SignInProblem} from './signInProblem';
import {openUserSession, type UserSession} from './userSession';

export type SessionState =
  | {status: 'loading'}
  | {status: 'storage_error'}
  | {status: 'signed_out'; problem: SignInProblem | null}
  | {status: 'signed_in'; session: UserSession};

export interface SessionStore {
  state: StoreApi<SessionState>;
  getSession(): UserSession | null;
  /** Opens storage and restores the last session, with no request. Call again after `storage_error`. */
  restoreSession(): Promise<void>;
  /** Never rejects: a failure becomes the `problem` of the state. */
  signIn(credentials: Credentials): Promise<void>;
  /** Clears the cache and keeps the queue. */
  signOut(): Promise<void>;
  /** Stops the session's work and leaves it signed in for the next start. */
  closeSession(): Promise<void>;
  /** Makes the session and Firebase Auth's user agree. Call only once Auth has loaded. */
  reconcileWithAuth(): Promise<void>;
}

export function createSessionStore(device: DeviceServices, backend: Backend): SessionStore {
  const state = createStore<SessionState>(() => ({status: 'loading'}));
  let storage: EncryptedStorage;
  let lastTransition = Promise.resolve();

  /** Transitions run one at a time, so that a sign-in never overtakes the clean-up of a sign-out. */
  function enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition
      .then(runTransition)
      .catch(error => logError('Session transition failed', error));
    return lastTransition;
  }

  function getSession(): UserSession | null {
    const current = state.getState();
    return current.status === 'signed_in' ? current.session : null;
  }

  function showSignIn(problem: SignInProblem | null): void {
    state.setState({status: 'signed_out', problem}, true);
  }

  /** Not awaited, because Auth answers only after it has loaded, which can take a minute. */
  function signOutOfAuth(): void {
    backend.signOut().catch(error => logError('Auth sign-out failed', error));
  }

  /** A failure blocks nothing: the next start or sign-in clears the caches again. */
  function discardCaches(): Promise<void> {
    return clearCaches(storage).catch(error => logError('Cannot clear caches', error));
  }

  async function startSession(account: Account): Promise<void> {
    const session: UserSession = await openUserSession(account, {
      backend,
      storage,
      clock: device.clock,
      onAccessLost: reason => enqueueTransition(() => endSession(session, reason)),
    });
    state.setState({status: 'signed_in', session}, true);
    const hasHistory = session.records.getCurrentRecords().historyUpdatedAt !== null;
    session.requestSync(
      hasHistory ? ['recent', 'authorizations'] : ['recent', 'authorizations', 'history'],
    );
  }

  async function endSession(
    session: UserSession | null,
    endReason: SessionEndReason,
  ): Promise<void> {
    if (session === null || session !== getSession()) {
      return;
    }
    await session.close();
    const {agency, caregiver} = session.records.getCurrentRecords();
    signOutOfAuth();
    // Storage comes first, so that a restart cannot reopen a session that was shown as ended.
    await Promise.all([
      saveAccount(storage, {...session.account, agency, caregiver, endReason}).catch(error =>
        logError(`Cannot store the end of the session: endReason=${endReason}`, error),
      ),
      discardCaches(),
    ]);
    showSignIn(
      endReason === 'signed_out'
        ? null
        : createSignInProblem(endReason, agency, session.queue.getEntries()),
    );
  }

  async function restoreAccount(): Promise<void> {
    storage = await openEncryptedStorage(device.storage, device.keychain);
    const result = await loadAccount(storage);
    if (result.status !== 'read') {
      showSignIn(result.status === 'unreadable' ? createSignInProblem('expired') : null);
      return;
    }
    const account = result.value;
    if (account.endReason === null) {
      await startSession(account);
      return;
    }
    await discardCaches();
    showSignIn(
      account.endReason === 'signed_out'
        ? null
        : await loadSignInProblem(account.endReason, account, storage),
    );
  }

  /** Auth refuses a disabled user before the profile can be read, so the stored one serves. */
  async function findStoredProfile(login: string): Promise<Profile | null> {
    const result = await loadAccount(storage);
    const account = result.status === 'read' ? result.value : null;
    return account?.login === login || account?.caregiver.username === login ? account : null;
  }

  async function describeFailure(
    failure: SignInFailure,
    profile: Profile | null,
    login: string,
  ): Promise<SignInProblem> {
    const knownProfile =
      profile ?? (failure === 'deactivated' ? await findStoredProfile(login) : null);
    return knownProfile
      ? loadSignInProblem(failure, knownProfile, storage)
      : createSignInProblem(failure);
  }

  /** Resolves to null on success. Rejects only when storage fails. */
  async function attemptSignIn(typedCredentials: Credentials): Promise<SignInProblem | null> {
    const credentials = credentialsSchema.safeParse(typedCredentials).data;
    if (credentials === undefined) {
      return createSignInProblem('wrong_login');
    }
    const result = await authenticateUser(backend, credentials);
    if (result.failure !== null) {
      return describeFailure(result.failure, result.profile, credentials.login);
    }
    const account = {
      ...result.profile,
      userId: result.userId,
      login: credentials.login,
      endReason: null,
    };
    await clearCaches(storage);
    await saveAccount(storage, account);
    await startSession(account);
    return null;
  }

  return {
    state,
    getSession,

    restoreSession: () =>
      enqueueTransition(async () => {
        const {status} = state.getState();
        if (status === 'loading' || status === 'storage_error') {
          await restoreAccount().catch(error => {
            logError('Cannot open storage', error);
            state.setState({status: 'storage_error'}, true);
          });
        }
      }),

    signIn: credentials =>
      enqueueTransition(async () => {
        if (state.getState().status !== 'signed_out') {
          return;
        }
        const problem = await attemptSignIn(credentials).catch(error => {
          logError('Cannot store session', error);
          return createSignInProblem('storage_failed');
        });
        if (problem !== null) {
          signOutOfAuth();
          showSignIn(problem);
        }
      }),

    signOut: () => enqueueTransition(() => endSession(getSession(), 'signed_out')),

    closeSession: () =>
      enqueueTransition(async () => {
        await getSession()?.close();
        state.setState({status: 'loading'}, true);
      }),

    reconcileWithAuth: () =>
      enqueueTransition(async () => {
        const session = getSession();
        const userId = backend.getUserId();
        if (session === null) {
          // A sign-in that timed out can still complete.
          if (userId !== null && state.getState().status === 'signed_out') {
            signOutOfAuth();
          }
        } else if (session.account.userId === userId) {
          session.requestSync([]);
        } else {
          await endSession(session, 'expired');
        }
      }),
  };
}
