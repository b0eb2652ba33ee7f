import {createHash} from 'node:crypto';
import {Timestamp, type DocumentReference, type Firestore} from 'firebase-admin/firestore';
import {MINUTE_MS} from '../../domain/calendar';

const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;

function getAttemptsReference(firestore: Firestore, username: string): DocumentReference {
  return firestore
    .collection('loginAttempts')
    .doc(createHash('sha256').update(username).digest('hex'));
}

/** Returns false, and records nothing, when the window before `now` is full. */
export function recordLoginAttempt(
  firestore: Firestore,
  username: string,
  now: number,
): Promise<boolean> {
  const reference = getAttemptsReference(firestore, username);
  return firestore.runTransaction(async transaction => {
    const document = await transaction.get(reference);
    const attemptTimes: Timestamp[] = document.get('attemptTimes') ?? [];
    const recentTimes = attemptTimes.filter(time => time.toMillis() > now - ATTEMPT_WINDOW_MS);
    if (recentTimes.length >= MAX_ATTEMPT_COUNT) {
      return false;
    }
    transaction.set(reference, {
      attemptTimes: [...recentTimes, Timestamp.fromMillis(now)],
      // The TTL policy in firestore.indexes.json deletes the document after this time.
      expiresAt: Timestamp.fromMillis(now + ATTEMPT_WINDOW_MS),
    });
    return true;
  });
}

export async function clearLoginAttempts(firestore: Firestore, username: string): Promise<void> {
  await getAttemptsReference(firestore, username).delete();
}
