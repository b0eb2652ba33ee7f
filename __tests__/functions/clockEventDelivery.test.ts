import {Transaction} from 'firebase-admin/firestore';
import {handleClockEventCreated} from '../../functions/src/clockEventQueue';
import {buildClockEventDocument, getRelativeTime} from '../support/serverDocuments';
import {
  DELIVERIES,
  readDocumentData,
  readResults,
  setUpServerEnvironment,
} from '../support/serverEnvironment';

const {firestore, createDocumentBatch, createOwner, createVisit, uploadClockEvent} =
  setUpServerEnvironment();
const runHandler = snapshot => handleClockEventCreated(firestore, snapshot);

let owner;
let visit;
beforeEach(async () => {
  owner = await createOwner();
  visit = await createVisit(owner);
});

describe.each(DELIVERIES)('with triggers delivered %s', (_title, deliver) => {
  it('verifies both visits of a backlog', async () => {
    const secondVisit = await createVisit(owner);
    const events = [
      await uploadClockEvent(owner, visit, 'in', -240),
      await uploadClockEvent(owner, visit, 'out', -120),
      await uploadClockEvent(owner, secondVisit, 'in', -120),
      await uploadClockEvent(owner, secondVisit, 'out', -30),
    ];

    await deliver(runHandler, events);

    expect(await readResults(events)).toEqual(['sent', 'sent', 'sent', 'sent']);
    expect(await readDocumentData(visit)).toMatchObject({
      evvStatus: 'verified',
      durationMinutes: 120,
    });
    expect(await readDocumentData(secondVisit)).toMatchObject({
      evvStatus: 'verified',
      durationMinutes: 90,
    });
  });

  it('accepts the first of two phones that clock in to one visit', async () => {
    const events = [
      await uploadClockEvent(owner, visit, 'in', -60),
      await uploadClockEvent(owner, visit, 'in', -61),
    ];

    await deliver(runHandler, events);

    expect(await readResults(events)).toEqual(['sent', 'visit_not_scheduled']);
    expect((await readDocumentData(visit)).clockInId).toBe(events[0].id);
  });

  it('accepts the first of two phones that clock in to different visits', async () => {
    const events = [
      await uploadClockEvent(owner, visit, 'in', -60),
      await uploadClockEvent(owner, await createVisit(owner), 'in', -60),
    ];

    await deliver(runHandler, events);

    expect(await readResults(events)).toEqual(['sent', 'other_visit_in_progress']);
  });
});

it('opens one visit when each of four phones uploads and triggers at once', async () => {
  const events = await Promise.all(
    Array.from({length: 4}, async () => {
      const event = await uploadClockEvent(owner, await createVisit(owner), 'in', -60);
      await runHandler(event);
      return event;
    }),
  );

  expect((await readResults(events)).sort()).toEqual([
    'other_visit_in_progress',
    'other_visit_in_progress',
    'other_visit_in_progress',
    'sent',
  ]);
});

it('case 9: applies events in upload order when the clock was set back', async () => {
  await uploadClockEvent(owner, visit, 'in', -30);

  await runHandler(await uploadClockEvent(owner, visit, 'out', -120));

  expect(await readDocumentData(visit)).toMatchObject({durationMinutes: 0, evvStatus: 'exception'});
});

it('case 12: continues with the next event after a cancelled visit', async () => {
  const cancelledVisit = await createVisit(owner, {state: 'cancelled'});
  const events = [
    await uploadClockEvent(owner, cancelledVisit, 'in', -240),
    await uploadClockEvent(owner, cancelledVisit, 'out', -120),
    await uploadClockEvent(owner, visit, 'in', -60),
  ];

  await runHandler(events[2]);

  expect(await readResults(events)).toEqual(['visit_cancelled', 'visit_cancelled', 'sent']);
});

describe('with equal createTime', () => {
  function buildEvent(type, offsetMinutes) {
    const deviceTime = getRelativeTime(offsetMinutes);
    return buildClockEventDocument(owner, {visitId: visit.id, type, deviceTime});
  }

  it('orders by deviceTime', async () => {
    const events = await createDocumentBatch('clockEvents', {
      'time-a': buildEvent('out', -60),
      'time-b': buildEvent('in', -120),
    });

    await Promise.all(events.map(runHandler));

    expect(await readResults(events)).toEqual(['sent', 'sent']);
  });

  it('orders by id when deviceTime is also equal', async () => {
    const events = await createDocumentBatch('clockEvents', {
      'id-b': buildEvent('in', -60),
      'id-a': buildEvent('in', -60),
    });

    await Promise.all(events.map(runHandler));

    expect(await readResults(events)).toEqual(['visit_not_scheduled', 'sent']);
  });
});

describe('a run whose own event is already processed', () => {
  it("leaves a newer event to that event's run", async () => {
    const clockIn = await uploadClockEvent(owner, visit, 'in', -120);
    await runHandler(clockIn);
    const clockOut = await uploadClockEvent(owner, visit, 'out', -60);

    await runHandler(clockIn);

    expect(await readResults([clockIn, clockOut])).toEqual(['sent', 'queued']);
  });

  it('applies an older event that is still queued', async () => {
    const olderEvent = await uploadClockEvent(owner, visit, 'in', -120);
    const ownEvent = await uploadClockEvent(owner, visit, 'out', -60);
    await ownEvent.ref.update({syncState: 'rejected', rejectReason: 'visit_not_in_progress'});

    await runHandler(ownEvent);

    expect(await readResults([olderEvent, ownEvent])).toEqual(['sent', 'visit_not_in_progress']);
  });
});

it('rethrows a Firestore error and applies the events on the retry', async () => {
  const events = [
    await uploadClockEvent(owner, visit, 'in', -120),
    await uploadClockEvent(owner, visit, 'out', -60),
  ];
  const get = jest.spyOn(Transaction.prototype, 'get').mockRejectedValueOnce(new Error('outage'));
  await expect(runHandler(events[1])).rejects.toThrow('outage');
  get.mockRestore();

  await runHandler(events[1]);

  expect(await readResults(events)).toEqual(['sent', 'sent']);
});

it("does not touch another caregiver's queue", async () => {
  const coworker = await createOwner();
  const coworkerEvent = await uploadClockEvent(coworker, await createVisit(coworker), 'in', -60);

  await runHandler(await uploadClockEvent(owner, visit, 'in', -60));

  expect(await readResults([coworkerEvent])).toEqual(['queued']);
});
