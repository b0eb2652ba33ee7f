import {HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import {buildFix} from '../support/factories';
import {COMPLETE_ANSWERS} from '../support/sessionViews';
import {
  captureLog,
  listUploadResults,
  matchRequest,
  recordVisit,
  startSignedIn,
} from '../support/simulation';
import {advanceTime, advanceUntil} from '../support/virtualTime';

captureLog();

describe('saving', () => {
  it('case 5: saves one event when Confirm is tapped three times quickly', async () => {
    const {server, phone} = await startSignedIn();
    const target = {type: 'in', visitId: 'visit-1', manualVisit: null};

    const taps = [1, 2, 3].map(() =>
      phone.getSession().recordClockEvent(target, buildFix(), COMPLETE_ANSWERS),
    );
    const results = await phone.waitForResult(Promise.all(taps));
    await phone.waitUntilSynced();

    expect(results.map(result => result.status)).toEqual(['saved', 'blocked', 'blocked']);
    expect(listUploadResults(server)).toEqual(['sent']);
  });

  it('confirms after one storage write, with no reply from the server', async () => {
    const {phone} = await startSignedIn();
    phone.setFault('stall');
    phone.device.storage.writeCount = 0;

    const result = await phone.clockIn('visit-1');

    expect(result.status).toBe('saved');
    expect(phone.device.storage.writeCount).toBe(1);
  });

  it('neither shows nor sends an event whose storage write failed', async () => {
    const {server, phone} = await startSignedIn();
    phone.device.storage.isFailingWrites = true;

    const result = await phone.clockIn('visit-1');
    await advanceTime(MINUTE_MS);

    expect(result).toEqual({status: 'failed'});
    expect(phone.getView().getVisit('visit-1').state).toBe('scheduled');
    expect(server.listUploads()).toEqual([]);
  });
});

describe('upload order', () => {
  it('sends clock events and sign-offs in the order of their taps, also after a restart', async () => {
    const {server, phone} = await startSignedIn();
    phone.setFault('drop_request');
    const firstIds = await recordVisit(phone, 'visit-1');
    const signoff = await phone.signOff('client-1');
    const secondIds = await recordVisit(phone, 'visit-2');

    await phone.restart();
    await phone.reconnect();

    expect(server.listUploads().map(({id}) => id)).toEqual([...firstIds, signoff.id, ...secondIds]);
  });

  it('holds back an event until the one before it is known to be on the server', async () => {
    const {phone} = await startSignedIn();
    phone.setFault('drop_reply');

    const clockIn = await phone.clockIn('visit-1');
    await phone.clockOut('visit-1');
    await advanceTime(MINUTE_MS);

    expect(new Set(phone.listRequests('createDocument').map(({id}) => id))).toEqual(
      new Set([clockIn.id]),
    );
  });

  it('sends the next event without waiting for the result of the previous one', async () => {
    const {server, phone} = await startSignedIn();
    server.processingDelayMs = HOUR_MS;

    await phone.clockIn('visit-1');
    await phone.clockOut('visit-1');
    await advanceTime(1_000);

    expect(listUploadResults(server)).toEqual(['queued', 'queued']);
  });

  it('case 9: sends the clock-in first when the clock was set back before the clock-out', async () => {
    const {server, phone} = await startSignedIn();
    phone.setFault('drop_request');
    await phone.suspend(HOUR_MS);
    await phone.clockIn('visit-1');
    await phone.suspend(30 * MINUTE_MS);
    phone.device.clock.setTime(Date.parse('2027-01-11T08:30-05:00'));
    await phone.clockOut('visit-1');

    await phone.restart();
    await phone.reconnect();

    expect(server.listUploads().map(({type}) => type)).toEqual(['in', 'out']);
    expect(phone.getView().getVisit('visit-1')).toMatchObject({
      durationMinutes: 0,
      evvStatus: 'exception',
    });
  });
});

describe('resend', () => {
  it.each(['drop_reply', 'delay_reply', 'delay_request'])(
    'case 6: leaves one sent document and no notice after %s',
    async fault => {
      const {server, phone} = await startSignedIn();
      phone.setSingleFault(fault, matchRequest('createDocument'));

      await phone.clockIn('visit-1');
      await advanceTime(MINUTE_MS);

      expect(phone.listRequests('createDocument')).toHaveLength(2);
      expect(listUploadResults(server)).toEqual(['sent']);
      expect(phone.getView()).toMatchObject({entries: [], rejectedVisits: []});
    },
  );

  it('keeps the event pending when the read-back fails', async () => {
    const {phone} = await startSignedIn();
    phone.connection.getFault = () => 'drop_reply';
    await phone.clockIn('visit-1');
    await advanceTime(1_000);

    phone.connection.getFault = ({method}) => (method === 'getDocument' ? 'drop_request' : null);
    await advanceTime(MINUTE_MS);

    expect(phone.getView()).toMatchObject({pendingCount: 1, rejectedVisits: []});
  });

  it('verifies a visit whose events waited three hours in the queue', async () => {
    const {phone} = await startSignedIn();
    phone.setFault('drop_request');
    await recordVisit(phone, 'visit-1');
    await phone.suspend(3 * HOUR_MS);

    await phone.reconnect();

    expect(phone.getView().getVisit('visit-1').evvStatus).toBe('verified');
  });

  it('reports no clock skew when the app is suspended during a token renewal', async () => {
    const {server, phone} = await startSignedIn();
    await phone.suspend(90 * MINUTE_MS);
    await phone.clockIn('visit-1');
    await advanceUntil(() => phone.listRequests('refreshToken').length === 1);

    await phone.suspend(20 * MINUTE_MS);
    await phone.waitUntilSynced();

    expect(server.listUploads()).toMatchObject([{syncState: 'sent', exceptionCodes: []}]);
  });

  it('renews a token that has expired on the server but not by the phone’s clock', async () => {
    const {server, phone} = await startSignedIn();
    await phone.suspend(2 * HOUR_MS);
    phone.device.clock.setOffset(-24 * HOUR_MS);

    await phone.clockIn('visit-1');
    await advanceTime(10_000);

    expect(listUploadResults(server)).toEqual(['sent']);
  });
});

describe('local rejection', () => {
  it.each(['denied', 'invalid_request'])(
    'shows an event that is always %s as rejected, and sends the next',
    async errorCode => {
      const {server, phone} = await startSignedIn();
      server.findWriteRefusal = fields => (fields.visitId === 'visit-1' ? errorCode : null);

      await phone.clockIn('visit-1');
      await phone.signOff('client-1');
      await phone.waitUntilSynced();

      expect(phone.getView().rejectedVisits).toMatchObject([
        {visitId: 'visit-1', rejectReason: 'permission_denied'},
      ]);
      expect(server.listUploads()).toMatchObject([{clientId: 'client-1', syncState: 'sent'}]);
    },
  );

  it('delivers an event that is denied only until the token is refreshed', async () => {
    const {server, phone} = await startSignedIn();
    server.findWriteRefusal = () => (phone.listRequests('refreshToken').length ? null : 'denied');

    await phone.clockIn('visit-1');
    await phone.waitUntilSynced();

    expect(listUploadResults(server)).toEqual(['sent']);
  });

  it('never rejects an event for a server error', async () => {
    const {server, phone} = await startSignedIn();
    server.findWriteRefusal = () => 'unexpected';

    await phone.clockIn('visit-1');
    await advanceTime(20 * MINUTE_MS);

    expect(phone.getView()).toMatchObject({pendingCount: 1, rejectedVisits: []});
  });

  it('does not let an event of a former agency block the queue', async () => {
    const {server, phone} = await startSignedIn();
    phone.setFault('drop_reply');
    await phone.clockIn('visit-1');
    await advanceTime(1_000);
    await phone.signOut();
    server.saveRecord('agencies', {...server.getRecord('agencies', 'agency-1'), id: 'agency-2'});
    server.updateRecord('caregivers', 'caregiver-1', {agencyId: 'agency-2'});
    phone.setFault(null);

    await phone.signIn('maria');
    await advanceTime(MINUTE_MS);

    expect(phone.getView()).toMatchObject({
      pendingCount: 0,
      rejectedVisits: [{visitId: 'visit-1', rejectReason: 'permission_denied'}],
    });
  });
});
