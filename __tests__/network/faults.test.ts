import {
  closeAgencyConsole,
  createAgency,
  createCaregiver,
  createClient,
  createUniqueId,
  createVisit,
  getVisit,
  listClockEvents,
} from '../../dev/agencyConsole';
import {REQUEST_TIMEOUT_MS} from '../../src/services/timeout';
import {startProxiedPhone, waitForCondition} from '../support/proxiedPhone';
import {captureLog} from '../support/simulation';

const logLines = captureLog();
let caregiver;
let client;
let phone;

beforeAll(async () => {
  caregiver = await createCaregiver(await createAgency());
  client = await createClient(caregiver);
  // Timers run in real time, and a test can skip ahead to a timeout.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
}, 150_000);

beforeEach(async () => {
  phone = await startProxiedPhone(createUniqueId('app'));
});

afterEach(() => phone.stop());

afterAll(async () => {
  jest.useRealTimers();
  await closeAgencyConsole();
});

async function signInWithVisit() {
  const visit = await createVisit({caregiver, client});
  await phone.signIn(caregiver.email, caregiver.password);
  await phone.waitUntilSynced();
  return visit;
}

async function recordVisit(visit) {
  const clockIn = await phone.recordClockEvent('in', visit.id);
  const clockOut = await phone.recordClockEvent('out', visit.id);
  return [clockIn.id, clockOut.id];
}

async function listEvents(visit) {
  const events = await listClockEvents(caregiver.id);
  return events.filter(event => event.visitId === visit.id);
}

async function expectDelivery(visit, [clockInId, clockOutId]) {
  const events = await listEvents(visit);
  expect(events.map(event => event.syncState)).toEqual(['sent', 'sent']);
  expect(await getVisit(visit.id)).toMatchObject({clockInId, clockOutId, evvStatus: 'verified'});
  expect(phone.getView()).toMatchObject({entries: [], rejectedVisits: []});
}

async function waitUntilSyncFails() {
  await waitForCondition(() => {
    if (phone.proxy.requests.some(request => request.fault === 'stall')) {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    }
    return phone.getSyncStatus().hasFailed;
  });
}

function countRequests(urlPart) {
  return phone.proxy.requests.filter(({url}) => url.includes(urlPart)).length;
}

describe.each(['reset', 'stall', 'lost_reply', 'html_200', 'html_403'])('after %s', fault => {
  it('keeps the events pending, and delivers each once when the network is back', async () => {
    const visit = await signInWithVisit();
    phone.proxy.setFault(fault);

    const eventIds = await recordVisit(visit);
    await waitUntilSyncFails();
    const {pendingCount} = phone.getView();
    await phone.reconnect();

    expect(pendingCount).toBe(2);
    await expectDelivery(visit, eventIds);
  });

  it('case 14: keeps the cached schedule and its update time', async () => {
    await signInWithVisit();
    const {currentVisits, updatedAt} = phone.getView().records;
    phone.proxy.setFault(fault);

    phone.getSession().requestSync(['recent']);
    await waitUntilSyncFails();

    expect(phone.getView().records).toMatchObject({currentVisits, updatedAt});
  });

  it('starts cold with the cached schedule, clocks in and out, and sends later', async () => {
    const visit = await signInWithVisit();
    phone.proxy.setFault(fault);

    await phone.restart();
    const stateAtStart = phone.getView().getVisit(visit.id).state;
    const eventIds = await recordVisit(visit);
    await waitUntilSyncFails();
    await phone.reconnect();

    expect(stateAtStart).toBe('scheduled');
    await expectDelivery(visit, eventIds);
  });
});

it('case 6: reads back an event whose reply was lost after the commit', async () => {
  const visit = await signInWithVisit();
  phone.proxy.setFault('lost_reply');
  const eventIds = await recordVisit(visit);
  await waitUntilSyncFails();
  const committedEvents = await listEvents(visit);

  await phone.reconnect();

  expect(committedEvents).toMatchObject([{id: eventIds[0]}]);
  await expectDelivery(visit, eventIds);
});

it('renews the token when Firestore answers 401', async () => {
  const visit = await signInWithVisit();
  phone.proxy.getFault = url => (url.includes(':commit') ? 'json_401' : 'none');

  await recordVisit(visit);
  await waitUntilSyncFails();
  const renewalCount = countRequests('securetoken');
  await phone.reconnect();

  expect(renewalCount).toBeGreaterThan(0);
});

it('shows a rejection when Firestore answers every write with 400', async () => {
  const visit = await signInWithVisit();
  phone.proxy.getFault = url => (url.includes(':commit') ? 'json_400' : 'none');

  await phone.recordClockEvent('in', visit.id);
  await phone.waitUntilSynced();

  expect(phone.getView().rejectedVisits).toMatchObject([{rejectReason: 'permission_denied'}]);
});

it('logs only an error code for a failed upload', async () => {
  const visit = await signInWithVisit();
  const consoleSpies = ['log', 'warn', 'error'].map(method => jest.spyOn(console, method));
  phone.proxy.setFault('reset');

  await recordVisit(visit);
  await waitUntilSyncFails();
  await phone.reconnect();

  expect(new Set(logLines)).toEqual(new Set(['Sync step failed: error=unreachable']));
  expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

describe.each(['email', 'username'])('a sign-in by %s', loginField => {
  it.each(['reset', 'html_200', 'html_403'])('asks for a connection after %s', async fault => {
    phone.proxy.setFault(fault);

    await phone.signIn(caregiver[loginField], caregiver.password);

    expect(phone.getState().problem.reason).toBe('no_network');
  });

  it('reports a wrong password as such', async () => {
    await phone.signIn(caregiver[loginField], 'wrong password');

    expect(phone.getState().problem.reason).toBe('wrong_login');
  });
});
