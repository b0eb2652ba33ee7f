import './raiseListenerLimit';
import {HOUR_MS} from '../../domain/calendar';
import {
  buildAgency,
  buildAuthorization,
  buildCaregiver,
  buildClient,
  buildVisit,
} from './factories';
import {createMemoryServer} from './memoryServer';
import {createSimulatedPhone, PASSWORD} from './simulatedPhone';
import {installVirtualTime, START_TIME} from './virtualTime';

/** Two live-in caregivers of one agency. Each has one client and three visits, from START_TIME. */
export const ACCOUNTS = [
  {username: 'maria', caregiverId: 'caregiver-1', userId: 'user-1', clientId: 'client-1'},
  {username: 'james', caregiverId: 'caregiver-2', userId: 'user-2', clientId: 'client-2'},
];
const CLIENT_NAMES = ['Eleanor Whitfield', 'Harold Okafor'];
const VISIT_OFFSETS_MS = [0, 3 * HOUR_MS, 24 * HOUR_MS];

/** Maria has visit-1 to visit-3, and James has visit-4 to visit-6. */
export function createSeededServer() {
  const server = createMemoryServer();
  server.saveRecord('agencies', buildAgency());
  ACCOUNTS.forEach(({username, caregiverId, userId, clientId}, accountIndex) => {
    server.users.set(userId, {
      userId,
      username,
      email: `${username}@example.com`,
      password: PASSWORD,
      claim: caregiverId,
      isDisabled: false,
      sessionVersion: 0,
    });
    server.saveRecord(
      'caregivers',
      buildCaregiver({id: caregiverId, authSubject: userId, username, isLiveIn: true}),
    );
    server.saveRecord(
      'clients',
      buildClient({
        id: clientId,
        displayName: CLIENT_NAMES[accountIndex],
        assignedCaregiverIds: [caregiverId],
        liveInCaregiverIds: [caregiverId],
      }),
    );
    server.saveRecord('authorizations', buildAuthorization({id: `for-${clientId}`, clientId}));
    VISIT_OFFSETS_MS.forEach((offsetMs, visitIndex) => {
      const id = `visit-${accountIndex * VISIT_OFFSETS_MS.length + visitIndex + 1}`;
      const scheduledStart = START_TIME + offsetMs;
      const scheduledEnd = scheduledStart + 2 * HOUR_MS;
      server.saveRecord(
        'visits',
        buildVisit({id, caregiverId, clientId, scheduledStart, scheduledEnd}),
      );
    });
  });
  return server;
}

/** Resets virtual time, and starts a new phone on its Sign-in screen. */
export async function startSignedOut(server = createSeededServer()) {
  installVirtualTime();
  const phone = createSimulatedPhone(server);
  await phone.restart();
  return {server, phone};
}

/** Resets virtual time, and starts a new phone on which Maria is signed in and up to date. */
export async function startSignedIn(server = createSeededServer()) {
  const {phone} = await startSignedOut(server);
  await phone.signIn('maria');
  await phone.waitUntilSynced();
  phone.connection.requests.length = 0;
  return {server, phone};
}

/** Returns each upload's `rejectReason`, or else its `syncState`, in commit order. */
export function listUploadResults(server) {
  return server.listUploads().map(upload => upload.rejectReason ?? upload.syncState);
}

/** Returns a predicate for the requests of `method`, and of `collection` if one is given. */
export function matchRequest(method, collection = undefined) {
  return request => request.method === method && (!collection || request.collection === collection);
}

/** Saves a clock-in and a clock-out of `visitId`, two hours apart. */
export async function recordVisit(phone, visitId) {
  const clockIn = await phone.clockIn(visitId);
  await phone.suspend(2 * HOUR_MS);
  const clockOut = await phone.clockOut(visitId);
  expect([clockIn.status, clockOut.status]).toEqual(['saved', 'saved']);
  return [clockIn.id, clockOut.id];
}

/** Diverts the app's log for the calling test file. Returns the lines of the current test. */
export function captureLog() {
  const lines: string[] = [];
  const originalInfo = console.info;
  beforeEach(() => {
    lines.length = 0;
    console.info = (...values) => lines.push(values.join(' '));
  });
  afterAll(() => {
    console.info = originalInfo;
  });
  return lines;
}
