import * as z from 'zod';
import {agencySchema, caregiverSchema} from '../../../domain/records';
import type {EncryptedStorage, ReadResult} from './encryptedStorage';

const ACCOUNT_KEY = 'account';

const accountSchema = z.object({
  userId: z.string(),
  login: z.string(),
  caregiver: caregiverSchema,
  agency: agencySchema,
  /** Null while the account is signed in. */
  endReason: z.enum(['signed_out', 'expired', 'deactivated', 'unsubscribed']).nullable(),
});

/** The last account that signed in. It lets the app open without waiting for Firebase Auth. */
export type Account = z.infer<typeof accountSchema>;
export type SessionEndReason = NonNullable<Account['endReason']>;

export async function loadAccount(storage: EncryptedStorage): Promise<ReadResult<Account>> {
  const [result] = await storage.readMany([ACCOUNT_KEY], accountSchema);
  return result ?? {status: 'missing'};
}

export function saveAccount(storage: EncryptedStorage, account: Account): Promise<void> {
  return storage.writeMany({[ACCOUNT_KEY]: account});
}
