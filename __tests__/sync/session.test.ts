import {HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import {buildCaregiver} from '../support/factories';
import {
  captureLog,
  listUploadResults,
  matchRequest,
  recordVisit,
  startSignedIn,
} from '../support/simulation';
import {advanceTime, advanceUntil} from '../support/virtualTime';

captureLog();

async function startWithQueuedClockIn() {
  const {server, phone} = await startSignedIn();
  phone.setFault('drop_request');
  const {time} = await phone.clockIn('visit-1');
  await advanceTime(1_000);
  return {server, phone, clockInTime: time};
}

async function restoreNetwork(phone) {
  phone.setFault(null);
  await advanceTime(10_000);
}

function listCacheKeys(phone) {
  return [...phone.device.storage.entries.keys()].filter(key => key.startsWith('cache/'));
}

describe('start', () => {
  it('shows the cached schedule and clocks in before Auth has loaded', async () => {
    const {phone} = await startSignedIn();
    phone.connection.authLoadMs = MINUTE_MS;
    phone.setFault('stall');

    await phone.restart();
    await phone.clockIn('visit-1');

    expect(phone.getView().getVisit('visit-1').state).toBe('in_progress');
    expect(phone.connection.requests).toEqual([]);
  });

  it('never ends the session for a network error', async () => {
    const {phone} = await startWithQueuedClockIn();

    await phone.suspend(48 * HOUR_MS);
    await phone.restart();
    await advanceTime(20 * MINUTE_MS);

    expect(phone.getState().status).toBe('signed_in');
  });
});

describe.each([
  {
    reason: 'expired',
    removeAccess: (server, phone) => {
      server.users.get('user-1').sessionVersion += 1;
      phone.connection.token.renewalTime = 0;
    },
    restoreAccess: () => {},
  },
  {
    reason: 'deactivated',
    removeAccess: server => server.updateRecord('caregivers', 'caregiver-1', {active: false}),
    restoreAccess: server => server.updateRecord('caregivers', 'caregiver-1', {active: true}),
  },
  {
    reason: 'unsubscribed',
    removeAccess: server =>
      server.updateRecord('agencies', 'agency-1', {subscriptionActive: false}),
    restoreAccess: server =>
      server.updateRecord('agencies', 'agency-1', {subscriptionActive: true}),
  },
])('a session that ends as $reason', ({reason, removeAccess, restoreAccess}) => {
  async function startWithEndedSession() {
    const setup = await startWithQueuedClockIn();
    removeAccess(setup.server, setup.phone);
    await restoreNetwork(setup.phone);
    return setup;
  }

  it('gives the reason, the agency and the times of the unsent events', async () => {
    const {phone, clockInTime} = await startWithEndedSession();

    expect(phone.getState()).toMatchObject({
      status: 'signed_out',
      problem: {reason, agency: {phoneNumber: '(518) 555-0142'}, unsentTimes: [clockInTime]},
    });
  });

  it('gives the same message after a restart', async () => {
    const {phone, clockInTime} = await startWithEndedSession();

    await phone.restart();

    expect(phone.getState().problem).toMatchObject({reason, unsentTimes: [clockInTime]});
  });

  it('clears the cache', async () => {
    const {phone} = await startWithEndedSession();

    expect(listCacheKeys(phone)).toEqual([]);
  });

  it('sends the queued events after the next sign-in', async () => {
    const {server, phone} = await startWithEndedSession();
    restoreAccess(server);

    await phone.signIn('maria');
    await phone.waitUntilSynced();

    expect(listUploadResults(server)).toEqual(['sent']);
  });
});

it('keeps events pending when the login now belongs to another caregiver record', async () => {
  const {server, phone, clockInTime} = await startWithQueuedClockIn();
  server.saveRecord('caregivers', buildCaregiver({id: 'caregiver-9'}));
  server.users.get('user-1').claim = 'caregiver-9';
  phone.connection.token.renewalTime = 0;

  await restoreNetwork(phone);

  expect(phone.getState().problem).toMatchObject({reason: 'expired', unsentTimes: [clockInTime]});
});

describe('sign-out', () => {
  it('stays signed out after a crash that follows it at once, before Auth has loaded', async () => {
    const {phone} = await startSignedIn();
    phone.connection.authLoadMs = MINUTE_MS;
    await phone.restart();

    phone.getRuntime().sessions.signOut();
    await advanceUntil(() => phone.getState().status === 'signed_out');
    await phone.restart();

    expect(phone.getState()).toEqual({status: 'signed_out', problem: null});
  });

  it('succeeds when storage is full', async () => {
    const {phone} = await startSignedIn();
    phone.device.storage.isFailingWrites = true;

    await phone.signOut();

    expect(phone.getState().status).toBe('signed_out');
    expect(phone.connection.token).toBeNull();
  });

  it('clears at the next start a cache that it could not remove', async () => {
    const {phone} = await startSignedIn();
    phone.shouldFailStorageCall = method => method === 'removeMany';
    await phone.signOut();
    phone.shouldFailStorageCall = () => false;

    await phone.restart();

    expect(listCacheKeys(phone)).toEqual([]);
  });
});

describe('account switch', () => {
  async function startAsJamesAfterMaria() {
    const {server, phone} = await startSignedIn();
    phone.setFault('drop_request');
    await recordVisit(phone, 'visit-1');
    await phone.signOut();
    phone.setFault(null);
    await phone.signIn('james');
    await advanceTime(10 * MINUTE_MS);
    return {server, phone};
  }

  it('case 13: shows the second caregiver nothing of the first', async () => {
    const {phone} = await startAsJamesAfterMaria();

    expect(phone.getView()).toMatchObject({
      entries: [],
      visits: [{id: 'visit-4'}, {id: 'visit-5'}, {id: 'visit-6'}],
      records: {clients: [{displayName: 'Harold Okafor'}]},
    });
  });

  it('case 13: sends the first caregiver’s events only once they return', async () => {
    const {server, phone} = await startAsJamesAfterMaria();
    const resultsBeforeReturn = listUploadResults(server);

    await phone.signOut();
    await phone.signIn('maria');
    await phone.waitUntilSynced();

    expect(resultsBeforeReturn).toEqual([]);
    expect(listUploadResults(server)).toEqual(['sent', 'sent']);
  });

  it.each(['delay_request', 'delay_reply', 'stall'])(
    'case 29: neither rejects nor loses an upload in flight (%s) during the switch',
    async fault => {
      const {server, phone} = await startSignedIn();
      phone.setSingleFault(fault, matchRequest('createDocument'));
      const {id} = await phone.clockIn('visit-1');
      await advanceTime(100);

      await phone.signOut();
      await phone.signIn('james');
      await advanceTime(MINUTE_MS);
      await phone.signOut();
      await phone.signIn('maria');
      await phone.waitUntilSynced();

      expect(server.listUploads()).toMatchObject([{id, syncState: 'sent'}]);
      expect(phone.getView().rejectedVisits).toEqual([]);
    },
  );

  it('saves nothing through the session that has ended', async () => {
    const {phone} = await startSignedIn();
    const endedSession = phone.getSession();
    await phone.signOut();

    const result = await phone.waitForResult(endedSession.recordSignoff('client-1', null));

    expect(result).toEqual({status: 'failed'});
  });
});
