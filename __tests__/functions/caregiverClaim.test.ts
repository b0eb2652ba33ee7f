import {randomUUID} from 'node:crypto';
import {adminAuth} from '../../dev/agencyConsole';
import {handleCaregiverWritten} from '../../functions/src/caregiverClaim';
import {setUpServerEnvironment} from '../support/serverEnvironment';

const {firestore, logWarning} = setUpServerEnvironment();
const runHandler = change => handleCaregiverWritten(firestore, adminAuth, change);

async function createUser() {
  return (await adminAuth.createUser({})).uid;
}

async function getClaims(userId) {
  return (await adminAuth.getUser(userId)).customClaims;
}

/** Writes the record, or deletes it when `data` is null, and returns the trigger's change. */
async function writeCaregiver(id, data) {
  const reference = firestore.doc(`caregivers/${id}`);
  const before = await reference.get();
  await (data === null ? reference.delete() : reference.set({active: true, ...data}));
  return {before, after: await reference.get()};
}

let uid;
let caregiverId;
beforeEach(async () => {
  uid = await createUser();
  caregiverId = randomUUID();
});

it("merges the record's id into the user's claims", async () => {
  await adminAuth.setCustomUserClaims(uid, {consoleRole: 'scheduler'});

  await runHandler(await writeCaregiver(caregiverId, {authSubject: uid}));

  expect(await getClaims(uid)).toEqual({consoleRole: 'scheduler', caregiverId});
});

it('keeps the claim of a deactivated record', async () => {
  await runHandler(await writeCaregiver(caregiverId, {authSubject: uid, active: false}));

  expect(await getClaims(uid)).toEqual({caregiverId});
});

it('prefers the active record to a newer one', async () => {
  await writeCaregiver(caregiverId, {authSubject: uid});

  await runHandler(await writeCaregiver(randomUUID(), {authSubject: uid, active: false}));

  expect(await getClaims(uid)).toEqual({caregiverId});
});

it('prefers the newest of two active records', async () => {
  const olderChange = await writeCaregiver(randomUUID(), {authSubject: uid});
  await writeCaregiver(caregiverId, {authSubject: uid});

  await runHandler(olderChange);

  expect(await getClaims(uid)).toEqual({caregiverId});
});

it('moves the claim when authSubject changes', async () => {
  const newUid = await createUser();
  await runHandler(await writeCaregiver(caregiverId, {authSubject: uid}));

  await runHandler(await writeCaregiver(caregiverId, {authSubject: newUid}));

  expect([await getClaims(uid), await getClaims(newUid)]).toEqual([{}, {caregiverId}]);
});

it('removes only its own claim when the last record is deleted', async () => {
  await adminAuth.setCustomUserClaims(uid, {consoleRole: 'scheduler'});
  await runHandler(await writeCaregiver(caregiverId, {authSubject: uid}));

  await runHandler(await writeCaregiver(caregiverId, null));

  expect(await getClaims(uid)).toEqual({consoleRole: 'scheduler'});
});

it('sets no claim when the creation is delivered after the deletion', async () => {
  const creation = await writeCaregiver(caregiverId, {authSubject: uid});
  await runHandler(await writeCaregiver(caregiverId, null));

  await runHandler(creation);

  expect(await getClaims(uid)).toBeUndefined();
});

it("repairs its own write when that overwrote a newer run's claim", async () => {
  const olderChange = await writeCaregiver(randomUUID(), {authSubject: uid});
  const setClaims = jest.spyOn(adminAuth, 'setCustomUserClaims');
  setClaims.mockImplementationOnce(async (...staleArguments) => {
    setClaims.mockRestore();
    await runHandler(await writeCaregiver(caregiverId, {authSubject: uid}));
    await adminAuth.setCustomUserClaims(...staleArguments);
  });

  await runHandler(olderChange);

  expect(await getClaims(uid)).toEqual({caregiverId});
});

it.each(['missing-user', '', 'x'.repeat(129)])(
  'logs and does not fail for the authSubject %j',
  async authSubject => {
    await runHandler(await writeCaregiver(caregiverId, {authSubject}));

    expect(logWarning).toHaveBeenCalledWith(expect.stringContaining('missing Auth user'));
  },
);
