import {FirebaseAuthError, type Auth, type UserRecord} from 'firebase-admin/auth';
import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {compareTimestamps, getCollection} from './documents';

const MISSING_USER_CODES = ['auth/user-not-found', 'auth/invalid-uid'];

/** Returns the active record, then the newest: a rehired caregiver can have several. */
export async function findCaregiver(
  firestore: Firestore,
  field: 'authSubject' | 'username',
  value: string,
): Promise<QueryDocumentSnapshot | null> {
  const {docs} = await getCollection(firestore, 'caregivers').where(field, '==', value).get();
  const newestFirst = docs.sort((first, second) =>
    compareTimestamps(second.createTime, first.createTime),
  );
  return newestFirst.find(document => document.get('active') === true) ?? newestFirst[0] ?? null;
}

/** Returns null when `uid` names no user, or is not a valid uid. */
export async function findUser(auth: Auth, uid: string): Promise<UserRecord | null> {
  try {
    return await auth.getUser(uid);
  } catch (error) {
    if (error instanceof FirebaseAuthError && MISSING_USER_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}
