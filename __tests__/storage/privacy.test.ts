import {MINUTE_MS} from '../../domain/calendar';
import {buildCompletedVisit} from '../support/factories';
import {COMPLETE_ANSWERS} from '../support/sessionViews';
import {captureLog, createSeededServer, startSignedIn} from '../support/simulation';
import {advanceTime} from '../support/virtualTime';

const FIX = {lat: 42.70123, lng: -73.81234, accuracyM: 20, isMockLocation: false};
const SENSITIVE_TEXTS = [
  'Whitfield',
  'Alder Street',
  'side door',
  'the pharmacy',
  'Lopez',
  'correct horse',
  '42.6648',
  '73.7925',
  '42.70123',
  '73.81234',
];

const logLines = captureLog();

/** Leaves an account, a cache with history, and a rejected and two pending queue entries. */
async function startWithEveryKindOfRecord() {
  const server = createSeededServer();
  const pastVisit = {id: 'past-visit', clockInTime: '2026-12-21T09:00-05:00'};
  server.saveRecord('visits', buildCompletedVisit({...pastVisit, clientName: 'E. Whitfield'}));
  server.updateRecord('visits', 'visit-1', {careNotes: 'Use the side door'});
  const {phone} = await startSignedIn(server);
  server.updateRecord('visits', 'visit-2', {state: 'cancelled'});
  await phone.clockIn('visit-2');
  await phone.waitUntilSynced();

  phone.setFault('drop_request');
  const answers = {...COMPLETE_ANSWERS, locationReason: 'other', note: 'Met at the pharmacy'};
  await phone.recordClockEvent({type: 'in', visitId: 'visit-1', manualVisit: null}, FIX, answers);
  await phone.signOff('client-1');
  expect(phone.getView().entries).toHaveLength(3);
  return {server, phone};
}

function findSensitiveTexts(text) {
  return SENSITIVE_TEXTS.filter(sensitiveText => text.includes(sensitiveText));
}

it('stores no name, address, note or coordinate as text or as hex', async () => {
  const {phone} = await startWithEveryKindOfRecord();

  const storedTexts = [...phone.device.storage.entries].flatMap(([key, value]) => [
    key,
    value,
    Buffer.from(value.slice('1:'.length), 'hex').toString(),
  ]);

  expect(findSensitiveTexts(storedTexts.join('\n'))).toEqual([]);
});

it('keeps the encryption key out of storage', async () => {
  const {phone} = await startWithEveryKindOfRecord();

  const hexKey = await phone.device.keychain.getEncryptionKey();

  expect(hexKey).toMatch(/^[0-9a-f]{64}$/);
  expect(JSON.stringify([...phone.device.storage.entries])).not.toContain(hexKey);
});

it('encrypts every value with its own nonce', async () => {
  const {phone} = await startWithEveryKindOfRecord();

  const values = [...phone.device.storage.entries.values()];
  const nonces = values.map(value => value.slice('1:'.length).slice(0, 48));

  expect(new Set(nonces).size).toBe(values.length);
});

it('logs no name, address, note or coordinate, even from an error that quotes one', async () => {
  const {server, phone} = await startWithEveryKindOfRecord();
  server.findWriteRefusal = fields => {
    throw new Error(`Cannot write ${JSON.stringify(fields)}`);
  };
  phone.setFault(null);
  await advanceTime(MINUTE_MS);
  await phone.recordClockEvent(
    {type: 'out', visitId: 'visit-1', manualVisit: null},
    {...FIX, accuracyM: -1},
  );
  const {entries} = phone.device.storage;
  [...entries.keys()].filter(key => key !== 'account').forEach(key => entries.set(key, '1:00'));
  await phone.restart();

  expect(new Set(logLines.map(line => line.split(':')[0]))).toEqual(
    new Set(['Sync step failed', 'Cannot save queue entry', 'Cannot decrypt or parse record']),
  );
  expect(findSensitiveTexts(logLines.join('\n'))).toEqual([]);
});

it('does not open an entry that was copied into another account’s queue', async () => {
  const {phone} = await startWithEveryKindOfRecord();
  const {entries} = phone.device.storage;
  const key = [...entries.keys()].find(storedKey => storedKey.startsWith('queue/'));
  entries.set(key.replace('caregiver-1', 'caregiver-2'), entries.get(key));
  await phone.signOut();
  phone.setFault(null);

  await phone.signIn('james');

  expect(phone.getSession().queue.state.getState()).toEqual({entries: [], unreadableCount: 1});
});
