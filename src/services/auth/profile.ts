import {agencySchema, caregiverSchema, type Agency, type Caregiver} from '../../../domain/records';
import {hasErrorCode, type UserRequests} from '../backend';
import {parseDocument} from '../parseDocument';

export interface Profile {
  caregiver: Caregiver;
  agency: Agency;
}

export type AccessProblem = 'deactivated' | 'unsubscribed';

/** Resolves to null when the caregiver or the agency is denied, missing or invalid. */
export async function fetchProfile(
  requests: UserRequests,
  caregiverId: string,
): Promise<Profile | null> {
  try {
    const caregiver = parseDocument(
      caregiverSchema,
      await requests.getDocument('caregivers', caregiverId),
    );
    if (caregiver === undefined) {
      return null;
    }
    const agency = parseDocument(
      agencySchema,
      await requests.getDocument('agencies', caregiver.agencyId),
    );
    return agency === undefined ? null : {caregiver, agency};
  } catch (error) {
    if (hasErrorCode(error, 'denied')) {
      return null;
    }
    throw error;
  }
}

export function findAccessProblem({caregiver, agency}: Profile): AccessProblem | null {
  if (!caregiver.active) {
    return 'deactivated';
  }
  return agency.subscriptionActive ? null : 'unsubscribed';
}

/**
 * Finds out why a request of `caregiver` was denied. Resolves to null when nothing proves that
 * the session is over; the token is then fresh and the request can be retried.
 */
export async function findSessionEndReason(
  requests: UserRequests,
  caregiver: Caregiver,
): Promise<AccessProblem | 'expired' | null> {
  const profile = await fetchProfile(requests, caregiver.id);
  const accessProblem = profile && findAccessProblem(profile);
  if (accessProblem) {
    return accessProblem;
  }
  const claim = await requests.getCaregiverIdClaim({forceRefresh: true});
  if (claim === null) {
    return 'deactivated';
  }
  const hasChangedAgency = profile !== null && profile.agency.id !== caregiver.agencyId;
  return claim !== caregiver.id || hasChangedAgency ? 'expired' : null;
}
