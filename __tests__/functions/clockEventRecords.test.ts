import {randomUUID} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {handleClockEventCreated} from '../../functions/src/clockEventQueue';
import {buildAuthorizationDocument, getRelativeTime} from '../support/serverDocuments';
import {readDocumentData, readResults, setUpServerEnvironment} from '../support/serverEnvironment';

const {firestore, logWarning, createDocument, createOwner, createVisit, uploadClockEvent} =
  setUpServerEnvironment();

let owner;
let visit;
beforeEach(async () => {
  owner = await createOwner();
  visit = await createVisit(owner);
});

/** Uploads an event, runs its trigger and returns the event's document. */
async function processEvent(targetVisit, type, offsetMinutes, overrides = {}) {
  const event = await uploadClockEvent(owner, targetVisit, type, offsetMinutes, overrides);
  await handleClockEventCreated(firestore, event);
  return readDocumentData(event);
}

async function completeVisit(clockInOffset, clockOutOffset) {
  const newVisit = await createVisit(owner);
  await processEvent(newVisit, 'in', clockInOffset);
  return processEvent(newVisit, 'out', clockOutOffset);
}

describe('the event document', () => {
  it.each([
    ['scheduled', {syncState: 'sent', rejectReason: null, distanceM: 40}],
    ['cancelled', {syncState: 'rejected', rejectReason: 'visit_cancelled', distanceM: null}],
  ])('of a %s visit gains only the result fields', async (state, expectedResult) => {
    const event = await uploadClockEvent(owner, await createVisit(owner, {state}), 'in', -60);

    await handleClockEventCreated(firestore, event);

    expect(await readDocumentData(event)).toEqual({
      ...event.data(),
      ...expectedResult,
      exceptionCodes: [],
      serverTime: event.createTime,
    });
  });

  it.each([
    {type: 'break'},
    {visitId: 'a/b'},
    {agencyId: '..'},
    {deviceTime: 'yesterday'},
    {deviceTime: 1e20},
    {manualVisit: {clientId: '__id__', serviceCode: 'T1019'}},
  ])('with %j is rejected and blocks no later event', async fields => {
    const events = [
      await uploadClockEvent(owner, visit, 'in', -61, fields),
      await uploadClockEvent(owner, visit, 'in', -60),
    ];

    await handleClockEventCreated(firestore, events[1]);

    expect(await readResults(events)).toEqual(['invalid_record', 'sent']);
  });

  it('without a caregiverId is rejected by its own run', async () => {
    const event = await processEvent(visit, 'in', -60, {caregiverId: null});

    expect(event.rejectReason).toBe('invalid_record');
  });
});

describe('the visit document', () => {
  it("keeps the console's fields", async () => {
    const fields = {careNotes: 'Side door', billingCode: 7, scheduledStart: new Timestamp(1, 1000)};
    await visit.ref.update(fields);

    await processEvent(visit, 'in', -120);
    await processEvent(visit, 'out', -60);

    expect(await readDocumentData(visit)).toMatchObject({...fields, evvStatus: 'verified'});
  });

  it('stores the time of each summary as a Timestamp', async () => {
    await processEvent(visit, 'in', -120);
    await processEvent(visit, 'out', -60);

    expect(await readDocumentData(visit)).toMatchObject({
      clockInSummary: {deviceTime: Timestamp.fromDate(getRelativeTime(-120))},
      clockOutSummary: {deviceTime: Timestamp.fromDate(getRelativeTime(-60))},
    });
  });

  it('completes with a null duration when the console opened it', async () => {
    await visit.ref.update({state: 'in_progress'});

    await processEvent(visit, 'out', -60);

    expect(await readDocumentData(visit)).toMatchObject({
      state: 'completed',
      evvStatus: 'exception',
      durationMinutes: null,
    });
  });
});

describe('invalid console records', () => {
  it.each([{clientId: 'a/b'}, {clientId: ''}, {clientId: '__id__'}, {state: 'paused'}])(
    'rejects an event whose visit has %j',
    async fields => {
      await visit.ref.update(fields);

      expect((await processEvent(visit, 'in', -60)).rejectReason).toBe('invalid_record');
    },
  );

  it('accepts an event whose client is invalid, with an exception code', async () => {
    await firestore.doc(`clients/${owner.clientId}`).update({displayName: 7});

    const event = await processEvent(visit, 'in', -60);

    expect(event.exceptionCodes).toEqual(['client_location_missing']);
  });

  it('logs the path and field names of an invalid record, and no value', async () => {
    await firestore.doc(`clients/${owner.clientId}`).update({address: ['418 Alder Street']});

    await processEvent(visit, 'in', -60);

    expect(logWarning.mock.calls).toEqual([
      [`Cannot parse document: path=clients/${owner.clientId}, fields=address`],
    ]);
  });

  it('accepts a clock-in although an invalid visit is open', async () => {
    await createVisit(owner, {state: 'in_progress', source: 'imported'});

    expect((await processEvent(visit, 'in', -60)).syncState).toBe('sent');
  });
});

describe('overlap with a visit from minute -300 to minute -100', () => {
  beforeEach(() => completeVisit(-300, -100));

  it.each([
    ['wholly inside', -250, -200, ['overlapping_visit']],
    ['wholly around', -400, -50, ['overlapping_visit']],
    ['across its start', -400, -299, ['overlapping_visit']],
    ['across its end', -101, -50, ['overlapping_visit']],
    ['touching its start', -400, -300, []],
    ['touching its end', -100, -50, []],
  ])('judges a visit %s', async (_title, clockInOffset, clockOutOffset, expectedCodes) => {
    const clockOut = await completeVisit(clockInOffset, clockOutOffset);

    expect(clockOut.exceptionCodes).toEqual(expectedCodes);
  });

  it('is found behind a nearer visit that does not overlap', async () => {
    await completeVisit(-280, -260);

    expect((await completeVisit(-200, -150)).exceptionCodes).toEqual(['overlapping_visit']);
  });
});

describe('a manual clock-in', () => {
  function startManualVisit(clientId, id = randomUUID()) {
    return processEvent({id}, 'in', -60, {manualVisit: {clientId, serviceCode: 'T1019'}});
  }

  it('creates the visit', async () => {
    await createDocument('authorizations', buildAuthorizationDocument(owner));

    await startManualVisit(owner.clientId, 'manual-1');

    expect((await firestore.doc('visits/manual-1').get()).data()).toEqual({
      ...owner,
      serviceCode: 'T1019',
      scheduledStart: null,
      scheduledEnd: null,
      source: 'manual',
      state: 'in_progress',
      evvStatus: 'pending',
      clockInId: expect.any(String),
      clockOutId: null,
      durationMinutes: null,
      careNotes: null,
      clientName: 'Eleanor Whitfield',
      clockInSummary: expect.objectContaining({deviceTime: expect.any(Timestamp), distanceM: 40}),
      clockOutSummary: null,
    });
  });

  it("accepts an authorization's last day when UTC is already on the next", async () => {
    await createDocument(
      'authorizations',
      buildAuthorizationDocument(owner, {validTo: '2025-01-09'}),
    );

    const event = await processEvent({id: randomUUID()}, 'in', 0, {
      deviceTime: new Date('2025-01-09T23:30-05:00'),
      manualVisit: {clientId: owner.clientId, serviceCode: 'T1019'},
    });

    expect(event.syncState).toBe('sent');
  });

  it("is rejected for another agency's client that lists the caregiver", async () => {
    const other = await createOwner();
    await createDocument('authorizations', buildAuthorizationDocument(other));
    await firestore
      .doc(`clients/${other.clientId}`)
      .update({assignedCaregiverIds: [owner.caregiverId]});

    expect((await startManualVisit(other.clientId)).rejectReason).toBe('client_not_assigned');
  });
});
