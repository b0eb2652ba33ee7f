import type {Auth} from 'firebase-admin/auth';
import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions/logger';
import {findCaregiver, findUser} from './caregiverLookup';

async function syncClaim(firestore: Firestore, auth: Auth, uid: string): Promise<void> {
  const user = await findUser(auth, uid);
  if (user === null) {
    logger.warn(`Cannot set the caregiverId claim of a missing Auth user: uid=${uid}`);
    return;
  }
  const caregiver = await findCaregiver(firestore, 'authSubject', uid);
  const {caregiverId, ...otherClaims} = user.customClaims ?? {};
  if (caregiverId === caregiver?.id) {
    return;
  }
  await auth.setCustomUserClaims(
    uid,
    caregiver ? {...otherClaims, caregiverId: caregiver.id} : otherClaims,
  );
  // Auth has no transactions. Checking again repairs a write that overwrote a newer run's claim.
  await syncClaim(firestore, auth, uid);
}

/** Reads the current records and not the change, so a late or repeated trigger is harmless. */
export async function handleCaregiverWritten(
  firestore: Firestore,
  auth: Auth,
  change: {before: DocumentSnapshot; after: DocumentSnapshot},
): Promise<void> {
  const uids = new Set<unknown>([
    change.before.get('authSubject'),
    change.after.get('authSubject'),
  ]);
  await Promise.all(
    [...uids].filter(uid => typeof uid === 'string').map(uid => syncClaim(firestore, auth, uid)),
  );
}
