import {isEmailLogin, loginSchema, type Credentials} from '../../../domain/login';
import {
  BackendError,
  hasErrorCode,
  type Backend,
  type BackendErrorCode,
  type UserRequests,
} from '../backend';
import {logError} from '../logger';
import {applyTimeout} from '../timeout';
import {createUserRequests} from '../userRequests';
import {fetchProfile, findAccessProblem, type AccessProblem, type Profile} from './profile';

export type RequestFailure =
  'wrong_login' | 'deactivated' | 'no_network' | 'too_many_attempts' | 'unexpected';

/** `incomplete_account`: the password is right, but no valid caregiver and agency belong to it. */
export type SignInFailure = RequestFailure | AccessProblem | 'incomplete_account';

export type AuthenticationResult =
  | {failure: null; userId: string; profile: Profile}
  | {failure: SignInFailure; profile: Profile | null};

export type PasswordResetResult = 'sent' | 'contact_agency' | RequestFailure;

const REQUEST_FAILURES: Record<BackendErrorCode, RequestFailure> = {
  wrong_login: 'wrong_login',
  user_disabled: 'deactivated',
  unreachable: 'no_network',
  too_many_attempts: 'too_many_attempts',
  denied: 'unexpected',
  invalid_request: 'unexpected',
  invalid_token: 'unexpected',
  unexpected: 'unexpected',
};

function getRequestFailure(error: unknown): RequestFailure {
  logError('Authentication request failed', error);
  return error instanceof BackendError ? REQUEST_FAILURES[error.code] : 'unexpected';
}

async function fetchClaimedProfile(
  requests: UserRequests,
  options: {forceRefresh: boolean},
): Promise<Profile | null> {
  const caregiverId = await requests.getCaregiverIdClaim(options);
  return caregiverId === null ? null : fetchProfile(requests, caregiverId);
}

/** `credentials` has passed credentialsSchema. Firebase Auth stays signed in after a failure. */
export async function authenticateUser(
  backend: Backend,
  {login, password}: Credentials,
): Promise<AuthenticationResult> {
  try {
    const email = isEmailLogin(login)
      ? login
      : await applyTimeout(backend.resolveLogin(login, password));
    const userId = await applyTimeout(backend.signIn(email, password));
    const requests = createUserRequests(backend, userId);
    const profile =
      (await fetchClaimedProfile(requests, {forceRefresh: false})) ??
      (await fetchClaimedProfile(requests, {forceRefresh: true}));
    if (profile === null) {
      return {failure: 'incomplete_account', profile};
    }
    const failure = findAccessProblem(profile);
    return failure === null ? {failure, userId, profile} : {failure, profile};
  } catch (error) {
    return {failure: getRequestFailure(error), profile: null};
  }
}

/** Answers `sent` for an unknown address too, so that it does not reveal which accounts exist. */
export async function requestPasswordReset(
  backend: Backend,
  typedLogin: string,
): Promise<PasswordResetResult> {
  const login = loginSchema.safeParse(typedLogin).data;
  if (login === undefined) {
    return 'wrong_login';
  }
  if (!isEmailLogin(login)) {
    return 'contact_agency';
  }
  try {
    await applyTimeout(backend.sendPasswordReset(login));
    return 'sent';
  } catch (error) {
    const isAboutAccount =
      hasErrorCode(error, 'wrong_login') || hasErrorCode(error, 'user_disabled');
    return isAboutAccount ? 'sent' : getRequestFailure(error);
  }
}
