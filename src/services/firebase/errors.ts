import {FirebaseError} from 'firebase/app';
import {BackendError, type BackendErrorCode} from '../backend';
import {logError} from '../logger';

const ERROR_CODES: Record<string, BackendErrorCode> = {
  // Firestore's codes have no prefix. It reports a failed fetch or an HTML reply as `unknown`.
  'permission-denied': 'denied',
  // The lite build derives the code from the HTTP status, so every 400 is `failed-precondition`.
  'failed-precondition': 'invalid_request',
  'invalid-argument': 'invalid_request',
  unauthenticated: 'invalid_token',
  unknown: 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',

  'auth/invalid-credential': 'wrong_login',
  'auth/invalid-email': 'wrong_login',
  'auth/missing-password': 'wrong_login',
  'auth/user-not-found': 'wrong_login',
  'auth/wrong-password': 'wrong_login',
  'auth/user-disabled': 'user_disabled',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/network-request-failed': 'unreachable',

  'functions/unauthenticated': 'wrong_login',
  'functions/invalid-argument': 'wrong_login',
  'functions/permission-denied': 'user_disabled',
  'functions/resource-exhausted': 'too_many_attempts',
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
};

/**
 * For a reply that no function wrote, such as a firewall's HTML page, the SDK derives the code
 * from the HTTP status and starts the message with it. Such a 403 says nothing about the user.
 */
function isNonCallableResponse({code, message}: FirebaseError): boolean {
  return `functions/${message}`.startsWith(`${code} [`);
}

function translateError(error: unknown): BackendError {
  if (!(error instanceof FirebaseError)) {
    return new BackendError('unexpected', 'Firebase request failed: firebaseCode=none');
  }
  const code = isNonCallableResponse(error)
    ? 'unreachable'
    : (ERROR_CODES[error.code] ?? 'unexpected');
  if (code === 'unexpected' || code === 'invalid_request') {
    // Only the SDK's own code tells these apart, for example a missing index from a quota.
    logError('Firebase request failed', error);
  }
  return new BackendError(code, `Firebase request failed: firebaseCode=${error.code}`);
}

/** Drops the SDK's message, which can quote a request. */
export async function translateErrors<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    throw translateError(error);
  }
}
