import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import {captureLog, recordVisit, startSignedIn} from '../support/simulation';
import {advanceTime, START_TIME} from '../support/virtualTime';

captureLog();

function changeVisit(server, changes) {
  server.saveRecord('visits', {...server.getRecord('visits', 'visit-1'), ...changes});
}

async function startWithOpenVisit() {
  const {server, phone} = await startSignedIn();
  const clockIn = await phone.clockIn('visit-1');
  await phone.waitUntilSynced();
  return {server, phone, clockIn};
}

async function startWithCompletedVisit() {
  const {server, phone} = await startSignedIn();
  await recordVisit(phone, 'visit-1');
  await phone.waitUntilSynced();
  return {server, phone};
}

function getWeekMinutes(phone) {
  return phone.getView().getHours('2027-01-10').totalMinutes;
}

describe('a visit that the agency voids after its events were accepted', () => {
  it.each([
    [{state: 'cancelled'}, 'visit_cancelled'],
    [{caregiverId: 'caregiver-2'}, 'visit_not_found'],
    [{state: 'missed'}, 'visit_reset'],
  ])('gets a notice with the clock-in after the change %j', async (changes, rejectReason) => {
    const {server, phone, clockIn} = await startWithOpenVisit();
    changeVisit(server, changes);

    await phone.refresh();

    expect(phone.getView().rejectedVisits).toMatchObject([
      {
        rejectReason,
        visit: {clientName: 'Eleanor Whitfield'},
        clockIn: {deviceTime: clockIn.time},
        clockOut: null,
        noticeEntryIds: [clockIn.id],
      },
    ]);
  });

  it('gets a notice with both times when it was completed', async () => {
    const {server, phone} = await startWithCompletedVisit();
    changeVisit(server, {state: 'cancelled'});

    await phone.refresh();

    const [{clockIn, clockOut}] = phone.getView().rejectedVisits;
    expect(Math.round((clockOut.deviceTime - clockIn.deviceTime) / MINUTE_MS)).toBe(120);
  });

  it('gets a notice when that happens before the phone has read the result', async () => {
    const {server, phone} = await startSignedIn();
    phone.connection.getFault = ({method}) => (method === 'getDocument' ? 'drop_request' : null);
    await phone.clockIn('visit-1');
    await advanceTime(MINUTE_MS);
    changeVisit(server, {state: 'cancelled'});

    phone.setFault(null);
    await phone.waitUntilSynced();

    expect(phone.getView().rejectedVisits).toMatchObject([{rejectReason: 'visit_cancelled'}]);
  });

  it('keeps its notice through a sign-out', async () => {
    const {server, phone} = await startWithOpenVisit();
    changeVisit(server, {caregiverId: 'caregiver-2'});
    await phone.refresh();

    await phone.signOut();
    await phone.signIn('maria');

    expect(phone.getView().rejectedVisits).toMatchObject([{visitId: 'visit-1'}]);
  });

  it('loses its notice when the agency restores it', async () => {
    const {server, phone} = await startWithOpenVisit();
    changeVisit(server, {state: 'cancelled'});
    await phone.refresh();

    changeVisit(server, {state: 'in_progress'});
    await phone.refresh();

    expect(phone.getView().entries).toEqual([]);
  });

  it('gets a new notice when the agency voids it a second time', async () => {
    const {server, phone, clockIn} = await startWithOpenVisit();
    changeVisit(server, {caregiverId: 'caregiver-2'});
    await phone.refresh();
    await phone.waitForResult(phone.getSession().queue.dismissNotices([clockIn.id]));
    changeVisit(server, {caregiverId: 'caregiver-1'});
    await phone.refresh();

    changeVisit(server, {state: 'cancelled'});
    await phone.refresh();

    expect(phone.getView().rejectedVisits).toMatchObject([
      {rejectReason: 'visit_cancelled', noticeEntryIds: [clockIn.id]},
    ]);
  });

  it('gets a notice when it was cancelled while the caregiver was signed out', async () => {
    const {server, phone} = await startWithCompletedVisit();
    await phone.signOut();
    changeVisit(server, {state: 'cancelled'});

    await phone.signIn('maria');
    await phone.waitUntilSynced();

    expect(phone.getView().rejectedVisits).toMatchObject([{rejectReason: 'visit_cancelled'}]);
  });

  it('keeps the clock-out when the agency reopens it', async () => {
    const {server, phone} = await startWithCompletedVisit();
    const {clockOutId} = server.getRecord('visits', 'visit-1');
    changeVisit(server, {state: 'in_progress', clockOutId: null, clockOutSummary: null});

    await phone.refresh();

    expect(phone.getView().rejectedVisits).toMatchObject([
      {rejectReason: 'visit_reset', noticeEntryIds: [clockOutId]},
    ]);
  });

  it('keeps the times of two attempts apart', async () => {
    const {server, phone, clockIn: firstClockIn} = await startWithOpenVisit();
    changeVisit(server, {state: 'scheduled', clockInId: null, clockInSummary: null});
    await phone.refresh();
    await phone.suspend(30 * MINUTE_MS);
    const secondClockIn = await phone.clockIn('visit-1');
    await phone.waitUntilSynced();

    changeVisit(server, {state: 'cancelled'});
    await phone.refresh();

    expect(phone.getView().rejectedVisits).toMatchObject([
      {rejectReason: 'visit_reset', clockIn: {deviceTime: firstClockIn.time}},
      {rejectReason: 'visit_cancelled', clockIn: {deviceTime: secondClockIn.time}},
    ]);
  });
});

describe('a clock-out of a visit that the agency has closed', () => {
  async function clockOutAfterClosure() {
    const {server, phone, clockIn} = await startWithOpenVisit();
    changeVisit(server, {state: 'completed', durationMinutes: 90});
    await phone.clockOut('visit-1');
    await phone.waitUntilSynced();
    return {clockIn, rejectedVisit: phone.getView().rejectedVisits[0]};
  }

  it('is shown with the accepted clock-in', async () => {
    const {clockIn, rejectedVisit} = await clockOutAfterClosure();

    expect(rejectedVisit.clockIn.deviceTime).toBe(clockIn.time);
  });

  it('is shown as belonging to a visit that counts', async () => {
    const {rejectedVisit} = await clockOutAfterClosure();

    expect(rejectedVisit.isCompleted).toBe(true);
  });
});

describe('a worked visit that the agency moves beyond the schedule', () => {
  const scheduledStart = START_TIME + 14 * DAY_MS;
  const MOVED_TIMES = {scheduledStart, scheduledEnd: scheduledStart + 2 * HOUR_MS};

  it('stays in Hours after a refresh', async () => {
    const {server, phone} = await startWithCompletedVisit();
    changeVisit(server, MOVED_TIMES);

    await phone.refresh();

    expect(getWeekMinutes(phone)).toBe(120);
  });

  it('is in Hours after a new sign-in', async () => {
    const {server, phone} = await startWithCompletedVisit();
    changeVisit(server, MOVED_TIMES);

    await phone.signOut();
    await phone.signIn('maria');
    await phone.waitUntilSynced();

    expect(getWeekMinutes(phone)).toBe(120);
  });
});
