import {randomUUID} from 'node:crypto';
import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import * as z from 'zod';
import {loginSchema, passwordSchema} from '../../domain/login';
import {findCaregiver, findUser} from './caregiverLookup';
import {clearLoginAttempts, recordLoginAttempt} from './loginThrottle';
import type {PasswordCheckResult} from './passwordCheck';

const loginRequestSchema = z.object({username: loginSchema, password: passwordSchema});

export interface LoginContext {
  firestore: Firestore;
  auth: Auth;
  checkPassword(email: string, password: string): Promise<PasswordCheckResult>;
  now: number;
}

/** Returns the e-mail address of `username`, and only to a caller who knows the password. */
export async function handleLoginRequest(
  data: unknown,
  {firestore, auth, checkPassword, now}: LoginContext,
): Promise<{email: string}> {
  const request = loginRequestSchema.safeParse(data);
  if (!request.success) {
    const issues = request.error.issues.map(issue => `${issue.path.join('.')}=${issue.message}`);
    throw new HttpsError('invalid-argument', `Invalid login request: ${issues.join(', ')}`);
  }
  const {username, password} = request.data;
  if (!(await recordLoginAttempt(firestore, username, now))) {
    throw new HttpsError('resource-exhausted', 'Too many login attempts for this username.');
  }

  // An unknown username makes the same calls with random values, so that it takes about as long.
  const caregiver = await findCaregiver(firestore, 'username', username);
  const user = await findUser(auth, caregiver?.get('authSubject') ?? randomUUID());
  const email = user?.email ?? `${randomUUID()}@unknown.invalid`;
  const result = await checkPassword(email, password);

  // Identity Toolkit can report a disabled user without checking the password, so return no e-mail.
  if (result === 'disabled') {
    throw new HttpsError('permission-denied', 'The user is disabled.');
  }
  if (result === 'refused') {
    throw new HttpsError('unauthenticated', 'Unknown username or wrong password.');
  }
  await clearLoginAttempts(firestore, username);
  return {email};
}
