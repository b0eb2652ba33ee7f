import {buildCompletedVisit} from '../support/factories';
import {
  captureLog,
  createSeededServer,
  listUploadResults,
  startSignedIn,
} from '../support/simulation';
import {advanceTime} from '../support/virtualTime';

captureLog();

/** Leaves a sign-off and then a clock-in in the queue, with the network down. */
async function startWithTwoEntries() {
  const server = createSeededServer();
  const clockInTime = '2026-12-21T09:00-05:00';
  server.saveRecord('visits', buildCompletedVisit({id: 'past-visit', clockInTime}));
  const {phone} = await startSignedIn(server);
  phone.setFault('drop_request');
  const signoff = await phone.signOff('client-1');
  await phone.clockIn('visit-1');
  const {entries: storedValues} = phone.device.storage;
  return {server, phone, storedValues, signoffKey: `queue/caregiver-1/${signoff.id}`};
}

function getUnreadableCount(phone) {
  return phone.getSession().queue.state.getState().unreadableCount;
}

describe.each([
  ['has one changed digit', value => value.slice(0, -1) + (value.endsWith('0') ? '1' : '0')],
  ['is truncated', value => value.slice(0, 31)],
  ['is empty', () => ''],
  ['has a newer format version', value => value.replace('1:', '2:')],
])('a stored value that %s', (_damage, damageValue) => {
  async function restartWithDamage(selectKeys) {
    const setup = await startWithTwoEntries();
    for (const key of selectKeys(setup)) {
      setup.storedValues.set(key, damageValue(setup.storedValues.get(key)));
    }
    await setup.phone.restart();
    return setup;
  }

  it('as a queue entry, is reported and blocks no other entry', async () => {
    const {server, phone} = await restartWithDamage(({signoffKey}) => [signoffKey]);

    await phone.reconnect();

    expect(getUnreadableCount(phone)).toBe(1);
    expect(server.listUploads()).toMatchObject([{type: 'in', syncState: 'sent'}]);
  });

  it('as a queue entry, stays in storage unchanged through a sync and a sign-out', async () => {
    const {phone, storedValues, signoffKey} = await restartWithDamage(setup => [setup.signoffKey]);
    const damagedValue = storedValues.get(signoffKey);

    await phone.reconnect();
    await phone.signOut();

    expect(storedValues.get(signoffKey)).toBe(damagedValue);
  });

  it('as the cache, still allows the clock-out of the queued clock-in', async () => {
    const {phone} = await restartWithDamage(() => ['cache/caregiver-1/current']);

    const result = await phone.clockOut('visit-1');

    expect(result.status).toBe('saved');
  });

  it('as the cache, is fetched again', async () => {
    const {phone} = await restartWithDamage(() => ['cache/caregiver-1/current']);

    await phone.reconnect();

    expect(phone.getView().visits).toHaveLength(4);
  });

  it('as past visits, is fetched again when Hours opens', async () => {
    const {phone} = await restartWithDamage(({storedValues}) =>
      [...storedValues.keys()].filter(key => key.includes('/past/')),
    );
    await phone.reconnect();

    await phone.waitForResult(phone.getSession().loadHistory());

    expect(phone.getView().getHours('2026-12-20').totalMinutes).toBe(120);
  });

  it('as the account, asks for a sign-in and then sends the queue', async () => {
    const {server, phone} = await restartWithDamage(() => ['account']);
    const {problem} = phone.getState();

    phone.setFault(null);
    await phone.signIn('maria');
    await phone.waitUntilSynced();

    expect(problem.reason).toBe('expired');
    expect(listUploadResults(server)).toEqual(['sent', 'sent']);
  });
});

describe('a missing key', () => {
  async function signInWithNewKey() {
    const setup = await startWithTwoEntries();
    const originalKey = await setup.phone.device.keychain.getEncryptionKey();
    setup.phone.device.keychain.deleteEncryptionKey();
    await setup.phone.restart();
    setup.phone.setFault(null);
    await setup.phone.signIn('maria');
    await setup.phone.waitUntilSynced();
    return {...setup, originalKey};
  }

  it('reports the entries that it locks', async () => {
    const {phone} = await signInWithNewKey();

    expect(getUnreadableCount(phone)).toBe(2);
  });

  it('is replaced, so that new events are saved and sent', async () => {
    const {server, phone} = await signInWithNewKey();

    await phone.clockIn('visit-1');
    await phone.waitUntilSynced();

    expect(listUploadResults(server)).toEqual(['sent']);
  });

  it('loses no entry: they are sent if the key returns', async () => {
    const {server, phone, originalKey} = await signInWithNewKey();

    await phone.device.keychain.setEncryptionKey(originalKey);
    await phone.restart();
    await phone.signIn('maria');
    await phone.waitUntilSynced();

    expect(listUploadResults(server)).toEqual(['sent', 'sent']);
  });
});

describe.each([
  ['a keychain error', ({keychain}, isFailing) => (keychain.isFailing = isFailing)],
  ['a storage read error', ({storage}, isFailing) => (storage.isFailingReads = isFailing)],
])('%s at start', (_failure, setFailing) => {
  it('is reported and changes nothing in storage', async () => {
    const {phone, storedValues} = await startWithTwoEntries();
    const originalValues = [...storedValues];
    setFailing(phone.device, true);

    await phone.restart();

    expect(phone.getState()).toEqual({status: 'storage_error'});
    expect([...storedValues]).toEqual(originalValues);
  });

  it('loses neither the session nor the queue when "Try again" succeeds', async () => {
    const {server, phone} = await startWithTwoEntries();
    setFailing(phone.device, true);
    await phone.restart();
    await advanceTime(1_000);

    setFailing(phone.device, false);
    await phone.waitForResult(phone.getRuntime().start());
    await phone.reconnect();

    expect(listUploadResults(server)).toEqual(['sent', 'sent']);
  });
});
