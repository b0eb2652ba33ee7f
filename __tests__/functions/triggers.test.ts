import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import {
  adminAuth,
  adminFirestore,
  closeAgencyConsole,
  createAgency,
  createCaregiver,
  createClient,
  createVisit,
  getVisit,
} from '../../dev/agencyConsole';
import {createEmulatorClients} from '../../dev/emulator/connectEmulators';
import {
  buildClockEventDocument,
  buildSignoffDocument,
  getRelativeTime,
} from '../support/serverDocuments';

const clients = createEmulatorClients(inMemoryPersistence);
const resolveLogin = httpsCallable(clients.functions, 'resolveLogin');

let caregiver;
let client;
let owner;
beforeAll(async () => {
  caregiver = await createCaregiver(await createAgency(), {isLiveIn: true});
  client = await createClient(caregiver);
  owner = {agencyId: caregiver.agencyId, caregiverId: caregiver.id, clientId: client.id};
});
afterAll(() => Promise.all([closeAgencyConsole(), deleteApp(clients.auth.app)]));

async function uploadDocument(collection, data) {
  const reference = adminFirestore.collection(collection).doc(randomUUID());
  await reference.create(data);
  return reference;
}

function waitForResult(reference) {
  return new Promise((resolve, reject) => {
    const unsubscribe = reference.onSnapshot(snapshot => {
      if (snapshot.get('syncState') !== 'queued') {
        unsubscribe();
        resolve(snapshot.get('syncState'));
      }
    }, reject);
  });
}

it('syncCaregiverClaim sets the claim of a new caregiver', async () => {
  const user = await adminAuth.getUser(caregiver.authSubject);

  expect(user.customClaims).toEqual({caregiverId: caregiver.id});
});

it('processClockEvent verifies a visit', async () => {
  const scheduledStart = getRelativeTime(-120).getTime();
  const {id: visitId} = await createVisit({caregiver, client}, {scheduledStart});
  const clockOut = {visitId, type: 'out', deviceTime: getRelativeTime(0)};

  await uploadDocument('clockEvents', buildClockEventDocument(owner, {visitId}));
  await waitForResult(
    await uploadDocument('clockEvents', buildClockEventDocument(owner, clockOut)),
  );

  expect(await getVisit(visitId)).toMatchObject({evvStatus: 'verified', durationMinutes: 120});
});

it('processLiveInSignoff accepts a sign-off', async () => {
  const signoff = await uploadDocument('liveInSignoffs', buildSignoffDocument(owner));

  expect(await waitForResult(signoff)).toBe('sent');
});

it('resolveLogin returns the e-mail for the right password', async () => {
  const {data} = await resolveLogin({username: caregiver.username, password: caregiver.password});

  expect(data).toEqual({email: caregiver.email});
});

it('resolveLogin refuses a wrong password', async () => {
  const request = resolveLogin({username: caregiver.username, password: 'wrong'});

  await expect(request).rejects.toMatchObject({code: 'functions/unauthenticated'});
});
