import {randomUUID} from 'node:crypto';
import {DocumentReference, Query, Transaction, WriteBatch} from 'firebase-admin/firestore';
import {handleClockEventCreated} from '../../functions/src/clockEventQueue';
import {
  buildAuthorizationDocument,
  buildClockEventDocument,
  buildVisitDocument,
  getRelativeTime,
} from '../support/serverDocuments';
import {setUpServerEnvironment} from '../support/serverEnvironment';

const HISTORY_SIZE = 50;

const {firestore, createDocument, createDocumentBatch, createOwner, createVisit, uploadClockEvent} =
  setUpServerEnvironment();

function createHistory(collection, buildDocument) {
  const entries = Array.from({length: HISTORY_SIZE}, () => [randomUUID(), buildDocument()]);
  return createDocumentBatch(collection, Object.fromEntries(entries));
}

/** Counts as Firestore bills: one read for each document, and one for an empty result. */
async function measureRun(event) {
  const readSpies = [DocumentReference, Query, Transaction].map(({prototype}) =>
    jest.spyOn(prototype, 'get'),
  );
  const writeSpies = ['create', 'set', 'update', 'delete'].map(method =>
    jest.spyOn(WriteBatch.prototype, method),
  );
  await handleClockEventCreated(firestore, event);
  const reads = await Promise.all(
    readSpies.flatMap(spy => spy.mock.results.map(({value}) => value)),
  );
  const writeCount = writeSpies.flatMap(spy => spy.mock.calls).length;
  [...readSpies, ...writeSpies].forEach(spy => spy.mockRestore());
  return {readCount: reads.reduce((sum, snapshot) => sum + (snapshot.size || 1), 0), writeCount};
}

describe('the cost of one event, with a long history', () => {
  let owner;
  beforeEach(async () => {
    owner = await createOwner();
    await createHistory('visits', () =>
      buildVisitDocument(owner, {
        state: 'completed',
        clockInSummary: {deviceTime: getRelativeTime(-500)},
        clockOutSummary: {deviceTime: getRelativeTime(-400)},
      }),
    );
    await createHistory('clockEvents', () => buildClockEventDocument(owner, {syncState: 'sent'}));
    await createHistory('authorizations', () =>
      buildAuthorizationDocument(owner, {validTo: '2020-01-01'}),
    );
  });

  it('is 6 reads and 2 writes for a clock-in', async () => {
    const event = await uploadClockEvent(owner, await createVisit(owner), 'in', -60);

    expect(await measureRun(event)).toEqual({readCount: 6, writeCount: 2});
  });

  it('is 7 reads and 2 writes for a manual clock-in', async () => {
    await createDocument('authorizations', buildAuthorizationDocument(owner));
    const event = await uploadClockEvent(owner, {id: randomUUID()}, 'in', -60, {
      manualVisit: {clientId: owner.clientId, serviceCode: 'T1019'},
    });

    expect(await measureRun(event)).toEqual({readCount: 7, writeCount: 2});
  });

  it('is 7 reads and 2 writes for a clock-out that overlaps the whole history', async () => {
    const visit = await createVisit(owner);
    await handleClockEventCreated(firestore, await uploadClockEvent(owner, visit, 'in', -550));
    const event = await uploadClockEvent(owner, visit, 'out', -60);

    expect(await measureRun(event)).toEqual({readCount: 7, writeCount: 2});
  });
});
