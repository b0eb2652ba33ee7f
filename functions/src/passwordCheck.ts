import * as z from 'zod';

const REQUEST_TIMEOUT_MS = 8_000;

export type PasswordCheckResult = 'accepted' | 'refused' | 'disabled';

const RESULTS_BY_ERROR_CODE = new Map<string, PasswordCheckResult>([
  ['EMAIL_NOT_FOUND', 'refused'],
  ['INVALID_PASSWORD', 'refused'],
  ['INVALID_LOGIN_CREDENTIALS', 'refused'],
  // Only an existing account is locked, so a result of its own would disclose the username.
  ['TOO_MANY_ATTEMPTS_TRY_LATER', 'refused'],
  ['USER_DISABLED', 'disabled'],
]);

const errorResponseSchema = z.object({error: z.object({message: z.string()})});

function getSignInUrl(apiKey: string): string {
  const emulatorHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const prefix = emulatorHost ? `http://${emulatorHost}/` : 'https://';
  return `${prefix}identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${apiKey}`;
}

/** Calls the Identity Toolkit API, since the Admin SDK cannot check a password. */
export async function checkPassword(
  email: string,
  password: string,
  apiKey: string,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<PasswordCheckResult> {
  const response = await fetch(getSignInUrl(apiKey), {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email, password, returnSecureToken: true}),
    signal: AbortSignal.timeout(timeoutMs),
  });
  const body: unknown = await response.json();
  if (response.ok) {
    return 'accepted';
  }
  // The message is a code, optionally followed by " : " and a description.
  const errorCode = errorResponseSchema.parse(body).error.message.replace(/ : .*/s, '');
  const result = RESULTS_BY_ERROR_CODE.get(errorCode);
  if (result === undefined) {
    throw new Error(`Cannot check password: status=${response.status}, code=${errorCode}`);
  }
  return result;
}
