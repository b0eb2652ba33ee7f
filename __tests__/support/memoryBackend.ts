import {createEventChannel} from '../../dev/standIns/eventChannel';
import {HOUR_MS} from '../../domain/calendar';
import {BackendError, type Backend} from '../../src/services/backend';
import {REQUEST_TIMEOUT_MS} from '../../src/services/timeout';
import {waitForTimer} from './virtualTime';

const LATENCY_MS = 50;
const AUTH_LOAD_MS = 100;
const LATE_DELIVERY_MS = REQUEST_TIMEOUT_MS + 7_000;

/** `drop_*` fails at once, `delay_*` delivers after the timeout, and `stall` never answers. */
export type NetworkFault =
  'drop_request' | 'drop_reply' | 'delay_request' | 'delay_reply' | 'stall';

/** The network and the persisted Auth user of one phone. Both outlive a restart. */
export function createConnection() {
  return {
    /** Every request so far: {method, collection, id, time, userId, fault, errorCode}. */
    requests: [],
    getFault: (_request): NetworkFault | null => null,
    /** The number of requests on their way to the server. */
    transitCount: 0,
    authLoadMs: AUTH_LOAD_MS,
    token: null,
  };
}

function throwUnreachable(): never {
  throw new BackendError('unreachable', 'Network request failed');
}

/** The Firebase clients of one process. `passCheckpoint` never resolves once it has crashed. */
export function createMemoryBackend({server, connection, clock, passCheckpoint}): Backend {
  const userChanges = createEventChannel();
  const authLoad = waitForTimer(connection.authLoadMs);
  let isAuthLoaded = false;
  authLoad.then(() => (isAuthLoaded = true));

  async function sendRequest(description, handleRequest) {
    await passCheckpoint();
    const request = {...description, time: Date.now(), userId: connection.token?.userId};
    const fault = connection.getFault(request);
    connection.requests.push(Object.assign(request, {fault}));
    if (fault === 'stall') {
      await new Promise(() => {});
    }
    connection.transitCount += 1;
    await waitForTimer(fault === 'delay_request' ? LATE_DELIVERY_MS : LATENCY_MS);
    connection.transitCount -= 1;
    const [reply] = await Promise.allSettled([
      Promise.resolve().then(fault === 'drop_request' ? throwUnreachable : handleRequest),
    ]);
    request.errorCode = reply.reason?.code;
    await waitForTimer(fault === 'delay_reply' ? LATE_DELIVERY_MS : LATENCY_MS);
    await passCheckpoint();
    if (fault === 'drop_reply') {
      throwUnreachable();
    }
    return reply.status === 'fulfilled' ? reply.value : Promise.reject(reply.reason);
  }

  async function setToken(token) {
    await authLoad;
    await passCheckpoint();
    const hasUserChanged = token?.userId !== connection.token?.userId;
    connection.token = token;
    if (hasUserChanged) {
      userChanges.emit();
    }
  }

  /** As in the SDK, the phone times the expiry by its own clock. */
  function issueToken(userId) {
    const {claim, sessionVersion} = server.users.get(userId);
    const expiry = {expiryTime: Date.now() + HOUR_MS, renewalTime: clock.getTime() + HOUR_MS};
    return {userId, claim, sessionVersion, ...expiry};
  }

  async function getToken(forceRefresh) {
    const {token} = connection;
    if (token === null || (!forceRefresh && clock.getTime() < token.renewalTime)) {
      return token;
    }
    const isValid = await sendRequest({method: 'refreshToken'}, () => {
      const {isDisabled, sessionVersion} = server.users.get(token.userId);
      return !isDisabled && sessionVersion === token.sessionVersion;
    });
    const newToken = isValid ? issueToken(token.userId) : null;
    if (connection.token === token) {
      await setToken(newToken);
    }
    return newToken ?? Promise.reject(new BackendError('unexpected', 'The session is revoked'));
  }

  async function sendAsUser(description, ...parameters) {
    const token = await getToken(false);
    return sendRequest(description, () => {
      if (token !== null && token.expiryTime < Date.now()) {
        throw new BackendError('invalid_token', 'The token has expired');
      }
      return server[description.method](token, ...parameters);
    });
  }

  function checkPassword(isRequestedUser, password) {
    const user = [...server.users.values()].find(isRequestedUser);
    if (user?.password !== password) {
      throw new BackendError('wrong_login', 'Unknown login or wrong password');
    }
    if (user.isDisabled) {
      throw new BackendError('user_disabled', 'The user is disabled');
    }
    return user;
  }

  return {
    waitForAuth: () => authLoad,
    getUserId: () => (isAuthLoaded ? (connection.token?.userId ?? null) : null),
    onUserChanged(listener) {
      authLoad.then(listener);
      return userChanges.subscribe(listener);
    },
    resolveLogin: (username, password) =>
      sendRequest(
        {method: 'resolveLogin'},
        () => checkPassword(user => user.username === username, password).email,
      ),
    async signIn(email, password) {
      const {userId} = await sendRequest({method: 'signIn'}, () =>
        checkPassword(user => user.email === email, password),
      );
      await setToken(issueToken(userId));
      return userId;
    },
    signOut: () => setToken(null),
    sendPasswordReset: () => sendRequest({method: 'sendPasswordReset'}, () => undefined),
    getCaregiverIdClaim: async ({forceRefresh}) => (await getToken(forceRefresh))?.claim ?? null,
    getDocument: (collection, id) =>
      sendAsUser({method: 'getDocument', collection, id}, collection, id),
    queryDocuments: query =>
      sendAsUser({method: 'queryDocuments', collection: query.collection}, query),
    createDocument: (collection, id, fields) =>
      sendAsUser({method: 'createDocument', collection, id, fields}, collection, id, fields),
  };
}
