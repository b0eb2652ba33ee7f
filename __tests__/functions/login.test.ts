import {createHash, randomUUID} from 'node:crypto';
import {adminAuth} from '../../dev/agencyConsole';
import {MINUTE_MS} from '../../domain/calendar';
import {MAX_LOGIN_LENGTH, MAX_PASSWORD_LENGTH} from '../../domain/limits';
import {handleLoginRequest} from '../../functions/src/login';
import {checkPassword} from '../../functions/src/passwordCheck';
import {setUpServerEnvironment} from '../support/serverEnvironment';

const PASSWORD = ' correct horse ';
const START_TIME = Date.parse('2027-01-09T10:00Z');

const {firestore, createDocument} = setUpServerEnvironment();
const passwordCheck = jest.fn((...credentials) => checkPassword(...credentials, 'test-key'));

let username;
let email;
let user;
beforeEach(async () => {
  passwordCheck.mockClear();
  username = `maria.${randomUUID()}`;
  email = `${username}@example.com`;
  user = await adminAuth.createUser({email, password: PASSWORD});
  await createDocument('caregivers', {username, authSubject: user.uid, active: true});
});

function sendRequest(data, elapsedMs = 0) {
  return handleLoginRequest(data, {
    firestore,
    auth: adminAuth,
    checkPassword: passwordCheck,
    now: START_TIME + elapsedMs,
  });
}

/** Resolves to the e-mail address, or to the error code. */
function logIn(login, password, elapsedMs = 0) {
  return sendRequest({username: login, password}, elapsedMs).then(
    result => result.email,
    error => error.code,
  );
}

async function guessPassword(login, guessCount, elapsedMs = 0) {
  for (let index = 0; index < guessCount; index += 1) {
    await logIn(login, 'wrong', elapsedMs);
  }
}

it('case 18: returns the e-mail for a username with spaces and capitals', async () => {
  expect(await logIn(` ${username.toUpperCase()} `, PASSWORD)).toBe(email);
});

it('case 18: never trims the password', async () => {
  expect(await logIn(username, PASSWORD.trim())).toBe('unauthenticated');
});

it('answers an unknown username exactly as a wrong password', async () => {
  const [unknownError, wrongError] = await Promise.all(
    [randomUUID(), username].map(login =>
      sendRequest({username: login, password: 'wrong'}).catch(error => error.toJSON()),
    ),
  );

  expect(unknownError.status).toBe('UNAUTHENTICATED');
  expect(unknownError).toEqual(wrongError);
});

it('checks a password for an unknown username too', async () => {
  await logIn('a/../__unknown__', PASSWORD);

  expect(passwordCheck).toHaveBeenCalledTimes(1);
});

it('answers a record without an Auth user as an unknown username', async () => {
  await adminAuth.deleteUser(user.uid);

  expect(await logIn(username, PASSWORD)).toBe('unauthenticated');
});

it('denies a disabled user', async () => {
  await adminAuth.updateUser(user.uid, {disabled: true});

  expect(await logIn(username, PASSWORD)).toBe('permission-denied');
});

it('does not disclose a deactivated record to a wrong password', async () => {
  const formerUsername = randomUUID();
  await createDocument('caregivers', {
    username: formerUsername,
    authSubject: user.uid,
    active: false,
  });

  expect(await logIn(formerUsername, 'wrong')).toBe('unauthenticated');
});

it('prefers the active record of a username to a newer one', async () => {
  await createDocument('caregivers', {username, authSubject: 'former', active: false});

  expect(await logIn(username, PASSWORD)).toBe(email);
});

it.each([
  ['no data', null],
  ['a blank username', {username: '  ', password: 'x'}],
  ['a username that is no string', {username: ['maria'], password: 'x'}],
  ['a long username', {username: 'x'.repeat(MAX_LOGIN_LENGTH + 1), password: 'x'}],
  ['an empty password', {username: 'maria', password: ''}],
  ['a long password', {username: 'maria', password: 'x'.repeat(MAX_PASSWORD_LENGTH + 1)}],
])('refuses %s', async (_title, data) => {
  await expect(sendRequest(data)).rejects.toMatchObject({code: 'invalid-argument'});
});

describe('throttling', () => {
  it('refuses the 11th attempt in 15 minutes, even with the right password', async () => {
    await guessPassword(username, 10);

    expect(await logIn(username, PASSWORD, 15 * MINUTE_MS - 1)).toBe('resource-exhausted');
  });

  it('applies to an unknown username too', async () => {
    const unknownUsername = randomUUID();
    await guessPassword(unknownUsername, 10);

    expect(await logIn(unknownUsername, 'wrong')).toBe('resource-exhausted');
  });

  it('allows an attempt once the oldest is 15 minutes old', async () => {
    await guessPassword(username, 1);
    await guessPassword(username, 9, 14 * MINUTE_MS);

    const results = [
      await logIn(username, 'wrong', 15 * MINUTE_MS),
      await logIn(username, 'wrong', 15 * MINUTE_MS),
    ];

    expect(results).toEqual(['unauthenticated', 'resource-exhausted']);
  });

  it('clears the count on a success', async () => {
    await guessPassword(username, 9);
    await logIn(username, PASSWORD);

    expect(await logIn(username, PASSWORD)).toBe(email);
  });

  it('checks only the 2 remaining attempts of 6 parallel guesses', async () => {
    await guessPassword(username, 8);
    passwordCheck.mockClear();

    const results = await Promise.all(Array.from({length: 6}, () => logIn(username, 'wrong')));

    expect(passwordCheck).toHaveBeenCalledTimes(2);
    expect(results.filter(result => result === 'resource-exhausted')).toHaveLength(4);
  });

  it("stores the expiry under the username's hash", async () => {
    await guessPassword(username, 1);

    const hash = createHash('sha256').update(username).digest('hex');
    const attempts = await firestore.doc(`loginAttempts/${hash}`).get();
    expect(attempts.get('expiresAt').toDate()).toEqual(new Date('2027-01-09T10:15Z'));
  });
});
