import {HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import {buildSignoffCards} from '../../domain/signoffCard';
import {buildFix, buildSignoff} from '../support/factories';
import {
  captureLog,
  listUploadResults,
  matchRequest,
  recordVisit,
  startSignedIn,
} from '../support/simulation';
import {advanceTime} from '../support/virtualTime';

captureLog();

async function startWithBacklog(visitCount) {
  const {server, phone} = await startSignedIn();
  const manualVisit = {clientId: 'client-1', serviceCode: 'T1019'};
  phone.setFault('drop_request');
  for (let index = 0; index < visitCount; index++) {
    await phone.recordClockEvent({type: 'in', visitId: `manual-${index}`, manualVisit}, buildFix());
    await phone.clockOut(`manual-${index}`);
  }
  return {server, phone};
}

describe('polling', () => {
  it('shows a visit as pending, never as verified, until the server has judged it', async () => {
    const {server, phone} = await startSignedIn();
    server.processingDelayMs = MINUTE_MS;

    await recordVisit(phone, 'visit-1');
    await advanceTime(30_000);

    expect(phone.getView().pendingCount).toBe(2);
    expect(phone.getView().getVisit('visit-1')).toMatchObject({
      state: 'completed',
      evvStatus: 'pending',
    });
  });

  it('shows a late result without a request from the caregiver', async () => {
    const {server, phone} = await startSignedIn();
    server.processingDelayMs = MINUTE_MS;

    await recordVisit(phone, 'visit-1');
    await advanceTime(2 * MINUTE_MS);

    expect(phone.getView().entries).toEqual([]);
    expect(phone.getView().getVisit('visit-1').evvStatus).toBe('verified');
  });

  it('polls only the newest event while the server works', async () => {
    const {server, phone} = await startSignedIn();
    server.processingDelayMs = HOUR_MS;

    await phone.clockIn('visit-1');
    const clockOut = await phone.clockOut('visit-1');
    await advanceTime(MINUTE_MS);

    const polledIds = new Set(phone.listRequests('getDocument').map(({id}) => id));
    expect(polledIds).toEqual(new Set([clockOut.id]));
  });

  it('keeps an accepted event in the queue until its visit has been read again', async () => {
    const {server, phone} = await startSignedIn();
    const isVisitRead = matchRequest('getDocument', 'visits');
    phone.connection.getFault = request => (isVisitRead(request) ? 'drop_request' : null);

    await phone.clockIn('visit-1');
    await advanceTime(MINUTE_MS);

    expect(listUploadResults(server)).toEqual(['sent']);
    expect(phone.getView().pendingCount).toBe(1);
  });

  it('keeps an accepted event in the queue until its visit is in storage', async () => {
    const {phone} = await startSignedIn();
    await phone.clockIn('visit-1');
    phone.shouldFailStorageCall = method => method === 'setMany';
    await advanceTime(MINUTE_MS);

    phone.setFault('drop_request');
    await phone.restart();

    expect(phone.getView().getVisit('visit-1').state).toBe('in_progress');
  });

  it('sends an event again when its document has disappeared', async () => {
    const {server, phone} = await startSignedIn();
    server.processingDelayMs = HOUR_MS;
    const {id} = await phone.clockIn('visit-1');
    await advanceTime(1_000);

    server.deleteRecord('clockEvents', id);
    await advanceTime(10_000);

    expect(server.getRecord('clockEvents', id)).toMatchObject({visitId: 'visit-1', type: 'in'});
  });

  it('collects the results of a backlog that is too large for one poll', async () => {
    const {server, phone} = await startWithBacklog(30);
    // Stands for a weak signal, on which requests beyond these wait past their timeout.
    const maxParallelCount = 25;
    phone.connection.getFault = () =>
      phone.connection.transitCount >= maxParallelCount ? 'stall' : null;

    phone.device.network.emitReconnect();
    await advanceTime(MINUTE_MS);

    expect(listUploadResults(server)).toEqual(Array(60).fill('sent'));
    expect(phone.getView().pendingCount).toBe(0);
  });
});

describe('changes by the agency while events are queued', () => {
  it('case 12: shows the events of a cancelled visit as one row, and sends the next', async () => {
    const {server, phone} = await startSignedIn();
    phone.setFault('drop_request');
    const rejectedIds = await recordVisit(phone, 'visit-1');
    await phone.clockIn('visit-2');
    server.updateRecord('visits', 'visit-1', {state: 'cancelled'});

    await phone.reconnect();

    expect(listUploadResults(server)).toEqual(['visit_cancelled', 'visit_cancelled', 'sent']);
    expect(phone.getView()).toMatchObject({
      pendingCount: 0,
      rejectedVisits: [
        {visitId: 'visit-1', rejectReason: 'visit_cancelled', noticeEntryIds: rejectedIds},
      ],
    });
  });

  it('case 26: shows the rejected events of a reassigned visit with the client’s name', async () => {
    const {server, phone} = await startSignedIn();
    phone.setFault('drop_request');
    await recordVisit(phone, 'visit-1');
    server.updateRecord('visits', 'visit-1', {caregiverId: 'caregiver-2'});
    server.updateRecord('clients', 'client-1', {assignedCaregiverIds: [], liveInCaregiverIds: []});

    await phone.reconnect();

    expect(phone.getView()).toMatchObject({
      pendingCount: 0,
      rejectedVisits: [{rejectReason: 'visit_not_found', visit: {clientName: 'Eleanor Whitfield'}}],
    });
    expect(phone.getView().getVisit('visit-1')).toBeUndefined();
  });

  it('case 28: counts a visit that was marked missed before its events were sent', async () => {
    const {server, phone} = await startSignedIn();
    phone.setFault('drop_request');
    await recordVisit(phone, 'visit-1');
    server.updateRecord('visits', 'visit-1', {state: 'missed'});

    await phone.reconnect();

    const view = phone.getView();
    expect(view.getVisit('visit-1')).toMatchObject({state: 'completed', evvStatus: 'exception'});
    expect(view.getHours('2027-01-10')).toMatchObject({totalMinutes: 120, reviewMinutes: 120});
  });

  it('keeps a rejection after its notice is dismissed and the app restarts', async () => {
    const {server, phone} = await startSignedIn();
    server.updateRecord('visits', 'visit-1', {state: 'cancelled'});
    const {id} = await phone.clockIn('visit-1');
    await phone.waitUntilSynced();

    await phone.waitForResult(phone.getSession().queue.dismissNotices([id]));
    await phone.restart();

    expect(phone.getView().rejectedVisits).toMatchObject([
      {visitId: 'visit-1', noticeEntryIds: []},
    ]);
  });

  it('shows the other phone’s time, and no error, for a duplicate sign-off', async () => {
    const {server, phone} = await startSignedIn();
    const signedAt = Date.parse('2027-01-11T07:00-05:00');
    server.saveRecord('liveInSignoffs', {...buildSignoff({signedAt}), syncState: 'sent'});

    await phone.signOff('client-1');
    await phone.waitUntilSynced();

    const {records, entries} = phone.getView();
    expect(entries).toEqual([]);
    expect(buildSignoffCards(records, entries, '2027-01-11')).toMatchObject([
      {today: {state: 'signed', signedAt}},
    ]);
  });
});
