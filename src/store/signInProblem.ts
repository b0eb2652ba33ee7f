import {getEntryTime, isPendingEntry, type QueueEntry} from '../../domain/queueEntry';
import type {Agency} from '../../domain/records';
import type {SignInFailure} from '../services/auth/authenticate';
import type {Profile} from '../services/auth/profile';
import type {EncryptedStorage} from '../services/storage/encryptedStorage';
import {createQueueStorage} from '../services/storage/queueStorage';

/** Why the Sign-in screen is showing, or why the last attempt failed. */
export interface SignInProblem {
  reason: SignInFailure | 'expired' | 'storage_failed';
  /** The account's agency and the times of its unsent events, when the account is known. */
  agency: Agency | null;
  unsentTimes: number[];
}

export function createSignInProblem(
  reason: SignInProblem['reason'],
  agency: Agency | null = null,
  entries: QueueEntry[] = [],
): SignInProblem {
  return {reason, agency, unsentTimes: entries.filter(isPendingEntry).map(getEntryTime)};
}

export async function loadSignInProblem(
  reason: SignInProblem['reason'],
  {agency, caregiver}: Profile,
  storage: EncryptedStorage,
): Promise<SignInProblem> {
  const {entries} = await createQueueStorage(storage, caregiver.id).loadQueue();
  return createSignInProblem(reason, agency, entries);
}
