import {MINUTE_MS} from '../../domain/calendar';
import {captureLog, matchRequest, startSignedIn, startSignedOut} from '../support/simulation';
import {advanceTime} from '../support/virtualTime';

captureLog();

it.each([' Maria ', 'MARIA@Example.com '])('signs in with the login "%s"', async login => {
  const {phone} = await startSignedOut();

  await phone.signIn(login);

  expect(phone.getSession().account.caregiver.id).toBe('caregiver-1');
});

it.each([
  ['an unknown username', 'nobody', 'correct horse'],
  ['an unknown e-mail address', 'nobody@example.com', 'correct horse'],
  ['a password with an added space', 'maria', 'correct horse '],
  ['an oversized login', 'm'.repeat(255), 'correct horse'],
])('refuses %s and reads no record', async (_description, login, password) => {
  const {phone} = await startSignedOut();

  await phone.signIn(login, password);

  expect(phone.getState().problem.reason).toBe('wrong_login');
  expect(phone.listRequests('getDocument')).toEqual([]);
});

it.each([
  ['no_network', 'there is no network', ({phone}) => phone.setFault('drop_request')],
  ['no_network', 'the network stalls', ({phone}) => phone.setFault('stall')],
  [
    'no_network',
    'the network fails after the password check',
    ({phone}) => phone.setSingleFault('drop_reply', matchRequest('getDocument')),
  ],
  [
    'deactivated',
    'the Auth user is disabled',
    ({server}) => (server.users.get('user-1').isDisabled = true),
  ],
  [
    'deactivated',
    'the caregiver is inactive',
    ({server}) => server.updateRecord('caregivers', 'caregiver-1', {active: false}),
  ],
  [
    'unsubscribed',
    'the subscription has ended',
    ({server}) => server.updateRecord('agencies', 'agency-1', {subscriptionActive: false}),
  ],
  [
    'incomplete_account',
    'the user has no claim',
    ({server}) => (server.users.get('user-1').claim = null),
  ],
  [
    'incomplete_account',
    'the agency record is invalid',
    ({server}) => server.updateRecord('agencies', 'agency-1', {timezone: 'Eastern'}),
  ],
  ['storage_failed', 'storage is full', ({phone}) => (phone.device.storage.isFailingWrites = true)],
])(
  'reports %s and stays signed out of Auth when %s',
  async (reason, _condition, applyCondition) => {
    const {server, phone} = await startSignedOut();
    applyCondition({server, phone});

    await phone.signIn('maria');
    await advanceTime(1_000);

    expect(phone.getState()).toMatchObject({status: 'signed_out', problem: {reason}});
    expect(phone.connection.token).toBeNull();
  },
);

it('signs out of Auth when a sign-in completes after its timeout', async () => {
  const {phone} = await startSignedOut();
  phone.setSingleFault('delay_reply', matchRequest('signIn'));

  await phone.signIn('maria');
  await advanceTime(MINUTE_MS);

  expect(phone.getState().problem.reason).toBe('no_network');
  expect(phone.connection.token).toBeNull();
});

it('lists the unsent events of a user whom Auth refuses as disabled', async () => {
  const {server, phone} = await startSignedIn();
  phone.setFault('drop_request');
  const {time} = await phone.clockIn('visit-1');
  await phone.signOut();
  phone.setFault(null);
  server.users.get('user-1').isDisabled = true;

  await phone.signIn('maria');

  expect(phone.getState().problem).toMatchObject({reason: 'deactivated', unsentTimes: [time]});
});
