import {FirebaseError} from 'firebase/app';
import {BackendError, type BackendErrorCode} from '../backend';

const ERROR_CODES: Record<string, BackendErrorCode> = {
  // Firestore's codes have no prefix. It reports a failed fetch or an HTML reply as `unknown`.
  'permission-denied': 'denied',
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

/** Drops the SDK's message, which can quote a request. */
export async function translateErrors<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    const firebaseCode = error instanceof FirebaseError ? error.code : 'none';
    throw new BackendError(
      ERROR_CODES[firebaseCode] ?? 'unexpected',
      `Firebase request failed: firebaseCode=${firebaseCode}`,
    );
  }
}
