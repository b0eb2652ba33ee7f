import {createFakeDevice} from '../../dev/standIns/fakeDevice';
import {createFakeStorage} from '../../dev/standIns/fakeStorage';
import {createSimulatedPhone} from '../support/simulatedPhone';
import {captureLog, createSeededServer, listUploadResults} from '../support/simulation';
import {installVirtualTime} from '../support/virtualTime';
// The storage of a phone, as format version 1 wrote it, with invented people and a test key.
// Every release must open it. Never regenerate it: add another fixture for another version.
import fixture from './formatVersion1.json';

captureLog();

async function startOfflineFromFixture() {
  installVirtualTime();
  jest.setSystemTime(Date.parse('2027-01-11T12:00-05:00'));
  const storage = createFakeStorage(new Map(Object.entries(fixture.storedValues)));
  const device = createFakeDevice({storage});
  await device.keychain.setEncryptionKey(fixture.encryptionKey);
  const server = createSeededServer();
  const phone = createSimulatedPhone(server, device);
  phone.setFault('drop_request');
  await phone.restart();
  return {server, phone};
}

it('opens the account', async () => {
  const {phone} = await startOfflineFromFixture();

  expect(phone.getSession().account).toMatchObject({
    userId: 'user-1',
    login: 'maria',
    caregiver: {id: 'caregiver-1', displayName: 'Maria Lopez'},
    agency: {id: 'agency-1', timezone: 'America/New_York'},
  });
});

it('opens the preferences', async () => {
  const {phone} = await startOfflineFromFixture();

  expect(phone.getRuntime().preferences.state.getState()).toEqual({
    language: 'es',
    appearance: 'dark',
  });
});

it('opens a queue entry of each kind, in order', async () => {
  const {phone} = await startOfflineFromFixture();

  expect(phone.getSession().queue.state.getState()).toMatchObject({
    unreadableCount: 0,
    entries: [
      {rejectReason: 'visit_cancelled', visitSnapshot: {clientName: 'Eleanor Whitfield'}},
      {rejectReason: 'not_live_in_client', collection: 'liveInSignoffs'},
      {rejectReason: null, record: {type: 'in', exceptionNote: 'Zoë’s pharmacy 💊'}},
      {rejectReason: null, record: {type: 'out', visitId: 'visit-1'}, distanceM: 40},
      {rejectReason: null, record: {lat: null, manualVisit: {serviceCode: 'T1019'}}},
      {rejectReason: null, record: {clientId: 'client-1', day: '2027-01-11'}},
    ],
  });
});

it('opens the cache', async () => {
  const {phone} = await startOfflineFromFixture();

  await phone.waitForResult(phone.getSession().records.loadPastVisits());

  expect(phone.getView().records).toMatchObject({
    clients: [{displayName: 'Eleanor Whitfield'}],
    authorizations: [{serviceCode: 'T1019'}],
    signoffs: [{rejectReason: 'not_live_in_client'}],
    rejectedEvents: [{visitId: 'visit-2'}],
    pastVisits: [{id: 'past-visit', durationMinutes: 120}],
  });
  expect(phone.getView().getVisit('visit-1').careNotes).toBe('Use the side door');
});

it('sends the pending entries', async () => {
  const {server, phone} = await startOfflineFromFixture();
  await phone.signOut();
  phone.setFault(null);

  await phone.signIn('maria');
  await phone.waitUntilSynced();

  expect(listUploadResults(server)).toEqual(['sent', 'sent', 'sent', 'sent']);
  expect(server.getRecord('visits', 'visit-1').durationMinutes).toBe(120);
});
