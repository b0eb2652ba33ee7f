import type {Agency, Caregiver} from '../../domain/records';
import {waitUntil} from '../process/waitUntil';
import {adminAuth} from './adminApp';
import {createUniqueId, saveRecord} from './documents';

const CLAIM_TIMEOUT_MS = 120_000;
const CLAIM_POLL_INTERVAL_MS = 100;

export interface CaregiverAccount extends Caregiver {
  username: string;
  email: string;
  password: string;
}

export function createAgency(overrides: Partial<Agency> = {}): Promise<Agency> {
  return saveRecord<Agency>('agencies', {
    id: createUniqueId('agency'),
    name: 'Hudson Valley Home Care',
    timezone: 'America/New_York',
    payrollWeekStartDay: 0,
    allowUnscheduled: true,
    geofenceMeters: 150,
    minAccuracyMeters: 100,
    subscriptionActive: true,
    phoneNumber: '(518) 555-0142',
    ...overrides,
  });
}

async function waitForCaregiverClaim({id, authSubject}: Caregiver): Promise<void> {
  const hasClaim = await waitUntil(
    async () => (await adminAuth.getUser(authSubject)).customClaims?.caregiverId === id,
    {timeoutMs: CLAIM_TIMEOUT_MS, pollIntervalMs: CLAIM_POLL_INTERVAL_MS},
  );
  if (!hasClaim) {
    throw new Error(
      `syncCaregiverClaim set no claim: caregiverId=${id}, timeoutMs=${CLAIM_TIMEOUT_MS}`,
    );
  }
}

/** Creates the Auth user and the record, and resolves once the user has the caregiverId claim. */
export async function createCaregiver(
  agency: Agency,
  overrides: Partial<CaregiverAccount> = {},
): Promise<CaregiverAccount> {
  const username = overrides.username ?? createUniqueId('user');
  const account: CaregiverAccount = {
    id: createUniqueId('caregiver'),
    agencyId: agency.id,
    displayName: 'Maria Lopez',
    authSubject: createUniqueId('uid'),
    isLiveIn: false,
    active: true,
    username,
    email: `${username}@example.com`,
    password: createUniqueId('password'),
    ...overrides,
  };
  const {email, password, ...caregiver} = account;
  await adminAuth.createUser({uid: caregiver.authSubject, email, password});
  await saveRecord('caregivers', caregiver);
  await waitForCaregiverClaim(caregiver);
  return account;
}
