import * as z from 'zod';
import {MAX_LOGIN_LENGTH, MAX_PASSWORD_LENGTH} from './limits';

export type CredentialError = 'required' | 'too_long';

/** A username or an e-mail address. Each issue's message is a CredentialError. */
export const loginSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(MAX_LOGIN_LENGTH, 'too_long');

/** A password is never trimmed. */
export const passwordSchema = z.string().min(1, 'required').max(MAX_PASSWORD_LENGTH, 'too_long');

export const credentialsSchema = z.object({login: loginSchema, password: passwordSchema});
export type Credentials = z.infer<typeof credentialsSchema>;

export function isEmailLogin(login: string): boolean {
  return login.includes('@');
}
