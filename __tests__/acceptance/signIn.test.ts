import {screen} from '@testing-library/react-native';
import {adminAuth, createUniqueId} from '../../dev/agencyConsole';
import {EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID} from '../../dev/emulator/settings';
import {createFakeDevice} from '../../dev/standIns/fakeDevice';
import {disconnectNetwork, launchApp} from '../support/appHarness';
import {allowConsoleMessage} from '../support/consoleGuard';
import {createScenario} from '../support/scenario';
import {
  enterText,
  expectRole,
  expectText,
  pressButton,
  submitCredentials,
} from '../support/userActions';

describe('accepted logins', () => {
  it('case 18: accepts a username with capitals and surrounding spaces', async () => {
    const suffix = createUniqueId('');
    const {device, caregiver} = await createScenario({
      caregiver: {username: `maria.lopez${suffix}`},
    });
    launchApp(device);

    await submitCredentials(` Maria.Lopez${suffix} `, caregiver.password);

    await expectRole('heading', 'Good afternoon, Maria');
  });

  it('case 18: accepts an e-mail with capitals and a trailing space', async () => {
    const suffix = createUniqueId('');
    const {device, caregiver} = await createScenario({caregiver: {username: `maria${suffix}`}});
    launchApp(device);

    await submitCredentials(`MARIA${suffix}@Example.com `, caregiver.password);

    await expectRole('heading', 'Good afternoon, Maria');
  });

  it('case 18: keeps the spaces around a password', async () => {
    const {device, caregiver} = await createScenario({caregiver: {password: ' two spaces '}});
    launchApp(device);

    await submitCredentials(caregiver.username, ' two spaces ');

    await expectRole('heading', 'Good afternoon, Maria');
  });
});

describe('refused logins', () => {
  beforeEach(() => allowConsoleMessage(/^Authentication request failed/));

  it('asks for both fields when they are empty', async () => {
    launchApp(createFakeDevice());

    await pressButton('Sign in');

    await expectRole('alert', 'Enter your username or e-mail.');
    await expectRole('alert', 'Enter your password.');
  });

  it.each(['email', 'username'])('refuses a wrong password for a known %s', async loginField => {
    const {device, caregiver} = await createScenario();
    launchApp(device);

    await submitCredentials(caregiver[loginField], 'wrong password');

    await expectRole('alert', 'Check your login or contact your agency.');
  });

  it.each(['email', 'username'])(
    'reports a disabled Auth user who enters their %s',
    async loginField => {
      const {device, caregiver} = await createScenario();
      await adminAuth.updateUser(caregiver.authSubject, {disabled: true});
      launchApp(device);

      await submitCredentials(caregiver[loginField], caregiver.password);

      await expectRole('alert', 'Your agency has deactivated this login.');
    },
  );

  it.each([
    [{caregiver: {active: false}}, 'Your agency has deactivated this login.'],
    [
      {agency: {subscriptionActive: false}},
      'Your agency’s Doorstep service is not active. Contact your agency.',
    ],
  ])('gives the reason and the agency’s number for %j', async (overrides, message) => {
    const {device, caregiver} = await createScenario(overrides);
    launchApp(device);

    await submitCredentials(caregiver.email, caregiver.password);

    await expectRole('alert', message);
    await expectRole('button', 'Call agency');
  });

  it('reports an Auth user who has no caregiver record', async () => {
    const email = `${createUniqueId('user')}@example.com`;
    await adminAuth.createUser({email, password: 'a password'});
    launchApp(createFakeDevice());

    await submitCredentials(email, 'a password');

    await expectRole('alert', /^Your agency has not finished setting up this login/);
  });

  it.each(['maria@example.com', 'maria'])('asks %s to connect when offline', async login => {
    disconnectNetwork();
    launchApp(createFakeDevice());

    await submitCredentials(login, 'a password');

    await expectRole('alert', 'Connect to sign in.');
  });

  it('asks for a pause at the 11th attempt with one username', async () => {
    const username = createUniqueId('user');
    launchApp(createFakeDevice());
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
      await submitCredentials(username, 'a guess');
      await expectRole('alert', 'Check your login or contact your agency.');
    }

    await submitCredentials(username, 'a guess');

    await expectRole('alert', 'Too many tries. Wait 15 minutes and try again.');
  });

  it('reports a session that cannot be stored', async () => {
    allowConsoleMessage(/^Cannot store session/);
    const {device, caregiver} = await createScenario();
    device.storage.isFailingWrites = true;
    launchApp(device);

    await submitCredentials(caregiver.email, caregiver.password);

    await expectRole('alert', /^This phone could not save your sign-in/);
  });
});

it('reveals the password on request', async () => {
  launchApp(createFakeDevice());
  expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

describe('forgot password', () => {
  const NEUTRAL_REPLY = 'If that address has a Doorstep login, a reset link is on its way.';

  async function requestReset(login) {
    launchApp(createFakeDevice());
    await enterText('Username or e-mail', login);
    await pressButton('Forgot password?');
    await pressButton('Send reset link');
  }

  async function listSentEmails() {
    const response = await fetch(
      `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
    );
    return (await response.json()).oobCodes;
  }

  it('sends a reset link to a known e-mail', async () => {
    const {email} = (await createScenario()).caregiver;

    await requestReset(email);

    await expectText(NEUTRAL_REPLY);
    expect(await listSentEmails()).toContainEqual(
      expect.objectContaining({email, requestType: 'PASSWORD_RESET'}),
    );
  });

  it('gives the same reply for an unknown e-mail', async () => {
    await requestReset(`${createUniqueId('unknown')}@example.com`);

    await expectText(NEUTRAL_REPLY);
  });

  it('sends a username to the agency', async () => {
    await requestReset('maria');

    await expectRole('alert', 'Ask your agency to reset your password');
  });

  it('asks to connect when offline', async () => {
    disconnectNetwork();

    await requestReset('maria@example.com');

    await expectRole('alert', 'Connect to send the link.');
  });
});
