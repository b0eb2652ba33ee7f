import {randomUUID} from 'node:crypto';
import {measureAdminUsage} from '../../dev/benchmark/adminUsage';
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

function measureRun(event) {
  return measureAdminUsage(() => handleClockEventCreated(firestore, event));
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
