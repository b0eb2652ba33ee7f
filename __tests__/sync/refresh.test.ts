import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import {buildCompletedVisit, buildVisit} from '../support/factories';
import {
  captureLog,
  createSeededServer,
  listUploadResults,
  matchRequest,
  startSignedIn,
} from '../support/simulation';
import {advanceTime} from '../support/virtualTime';

captureLog();

function listVisitIds(phone) {
  return phone
    .getView()
    .visits.map(({id}) => id)
    .sort();
}

function startWithPastVisit() {
  const server = createSeededServer();
  const clockInTime = '2026-12-21T09:00-05:00';
  server.saveRecord('visits', buildCompletedVisit({id: 'past-visit', clockInTime}));
  return startSignedIn(server);
}

describe('merging', () => {
  it('adds a new visit and removes a deleted one', async () => {
    const {server, phone} = await startSignedIn();
    server.saveRecord('visits', buildVisit({id: 'visit-9'}));
    server.deleteRecord('visits', 'visit-2');

    await phone.refresh();

    expect(listVisitIds(phone)).toEqual(['visit-1', 'visit-3', 'visit-9']);
  });

  it('removes a visit only within the queried range', async () => {
    const {server, phone} = await startWithPastVisit();
    server.deleteRecord('visits', 'past-visit');

    await phone.refresh(['recent']);
    const idsAfterRecentRefresh = listVisitIds(phone);
    await phone.refresh(['history']);

    expect(idsAfterRecentRefresh).toContain('past-visit');
    expect(listVisitIds(phone)).not.toContain('past-visit');
  });

  it('finds a manual visit, which has no scheduled start', async () => {
    const {server, phone} = await startSignedIn();
    const fields = {source: 'manual', scheduledStart: null, scheduledEnd: null};
    server.saveRecord('visits', buildCompletedVisit({id: 'manual-visit', ...fields}));

    await phone.refresh();

    expect(listVisitIds(phone)).toContain('manual-visit');
  });

  it('case 19: shows four of five visits and reports the one with an unknown state', async () => {
    const {server, phone} = await startSignedIn();
    server.saveRecord('visits', buildVisit({id: 'visit-8'}));
    server.saveRecord('visits', buildVisit({id: 'visit-9', state: 'on_hold'}));

    await phone.refresh();

    expect(listVisitIds(phone)).toEqual(['visit-1', 'visit-2', 'visit-3', 'visit-8']);
    expect(phone.getView().records.invalidRecordIds).toEqual(['visit-9']);
  });

  it.each([
    ['within its timeout', null],
    ['after its timeout', 'delay_reply'],
  ])('case 25: keeps a visit in progress when an older refresh answers %s', async (_, fault) => {
    const {phone} = await startSignedIn();
    phone.setSingleFault(fault, matchRequest('queryDocuments', 'visits'));
    phone.getSession().requestSync(['recent']);
    await advanceTime(60);
    await phone.clockIn('visit-1');
    const states = new Set();
    for (const store of [phone.getSession().records.state, phone.getSession().queue.state]) {
      store.subscribe(() => states.add(phone.getView().getVisit('visit-1').state));
    }

    await advanceTime(MINUTE_MS);

    expect(states).toEqual(new Set(['in_progress']));
  });

  it('case 27: allows the next clock-in after the console closes a three-day-old visit', async () => {
    const {server, phone} = await startSignedIn();
    await phone.clockIn('visit-1');
    await phone.waitUntilSynced();
    await phone.suspend(3 * DAY_MS);
    const scheduledStart = Date.now();
    const scheduledEnd = scheduledStart + HOUR_MS;
    server.saveRecord('visits', buildVisit({id: 'visit-9', scheduledStart, scheduledEnd}));
    await phone.refresh();
    const resultWhileOpen = await phone.clockIn('visit-9');
    server.updateRecord('visits', 'visit-1', {state: 'completed'});

    await phone.refresh();
    await phone.clockIn('visit-9');
    await phone.waitUntilSynced();

    expect(resultWhileOpen.status).toBe('blocked');
    expect(listUploadResults(server)).toEqual(['sent', 'sent']);
  });

  it('restores the history that a clock set months ahead discarded', async () => {
    const {phone} = await startWithPastVisit();
    phone.device.clock.setOffset(100 * DAY_MS);
    await phone.refresh();

    phone.device.clock.setOffset(0);
    await phone.refresh();

    expect(phone.getView().getHours('2026-12-20').totalMinutes).toBe(120);
  });
});

describe('failure', () => {
  it.each(['drop_request', 'stall', 'delay_reply'])(
    'case 14: keeps the schedule and its update time after %s on one query',
    async fault => {
      const {server, phone} = await startSignedIn();
      const {updatedAt} = phone.getView().records;
      server.deleteRecord('visits', 'visit-2');
      const isVisitQuery = matchRequest('queryDocuments', 'visits');
      phone.connection.getFault = request => (isVisitQuery(request) ? fault : null);

      await phone.refresh();
      await advanceTime(MINUTE_MS);

      expect(listVisitIds(phone)).toEqual(['visit-1', 'visit-2', 'visit-3']);
      expect(phone.getView().records.updatedAt).toBe(updatedAt);
    },
  );

  it('repeats a failed refresh without a new request', async () => {
    const {server, phone} = await startSignedIn();
    server.deleteRecord('visits', 'visit-2');
    phone.setSingleFault('drop_request', matchRequest('queryDocuments'));

    await phone.refresh();
    await advanceTime(6_000);

    expect(listVisitIds(phone)).toEqual(['visit-1', 'visit-3']);
  });

  it('shows a schedule change even when storage is full', async () => {
    const {server, phone} = await startSignedIn();
    server.updateRecord('visits', 'visit-2', {state: 'cancelled'});
    phone.device.storage.isFailingWrites = true;

    await phone.refresh();

    expect(phone.getView().getVisit('visit-2').state).toBe('cancelled');
  });
});

describe('triggers', () => {
  it('refreshes every 5 minutes in the foreground', async () => {
    const {server, phone} = await startSignedIn();
    server.updateRecord('agencies', 'agency-1', {allowUnscheduled: false});

    await advanceTime(5 * MINUTE_MS);

    expect(phone.getView().records.agency.allowUnscheduled).toBe(false);
  });

  it('makes no request in the background', async () => {
    const {phone} = await startSignedIn();

    phone.getRuntime().setForeground(false);
    await advanceTime(20 * MINUTE_MS);

    expect(phone.connection.requests).toEqual([]);
  });

  it.each([
    [59, 'verified'],
    [61, 'exception'],
  ])('shows History after %i minutes with the status %s', async (ageMinutes, evvStatus) => {
    const {server, phone} = await startWithPastVisit();
    server.updateRecord('visits', 'past-visit', {evvStatus: 'exception'});
    await phone.suspend(ageMinutes * MINUTE_MS);

    await phone.waitForResult(phone.getSession().loadHistory());

    expect(phone.getView().getVisit('past-visit').evvStatus).toBe(evvStatus);
  });
});
