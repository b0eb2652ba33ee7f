import {BackendError, hasErrorCode, type Backend, type UserRequests} from './backend';
import {applyTimeout} from './timeout';

/**
 * Returns requests that have a timeout and run only as `userId`. A reply or an error that arrives
 * after the user changed or `signal` aborted is replaced by `unreachable`, so that one account's
 * denial is never taken for another's.
 */
export function createUserRequests(
  backend: Backend,
  userId: string,
  signal?: AbortSignal,
): UserRequests {
  function assertCurrentUser(): void {
    if (signal?.aborted || backend.getUserId() !== userId) {
      throw new BackendError('unreachable', `The user is no longer signed in: userId=${userId}`);
    }
  }

  async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    await applyTimeout(backend.waitForAuth(), signal);
    assertCurrentUser();
    try {
      return await applyTimeout(request(), signal).finally(assertCurrentUser);
    } catch (error) {
      // Auth times a token's expiry by the phone's clock, and Firestore lite never renews a refused
      // one. After the clock is set back, every retry would carry the same expired token.
      if (hasErrorCode(error, 'invalid_token')) {
        await applyTimeout(backend.getCaregiverIdClaim({forceRefresh: true}), signal);
      }
      throw error;
    }
  }

  return {
    getDocument: (collection, id) => sendRequest(() => backend.getDocument(collection, id)),
    queryDocuments: query => sendRequest(() => backend.queryDocuments(query)),
    createDocument: (collection, id, fields) =>
      sendRequest(() => backend.createDocument(collection, id, fields)),
    getCaregiverIdClaim: options => sendRequest(() => backend.getCaregiverIdClaim(options)),
  };
}
