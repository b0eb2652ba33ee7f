import {handleSignoffCreated} from '../../functions/src/signoffQueue';
import {buildClientDocument, buildSignoffDocument} from '../support/serverDocuments';
import {
  DELIVERIES,
  readDocumentData,
  readResults,
  setUpServerEnvironment,
} from '../support/serverEnvironment';

const {firestore, createDocument, createOwner} = setUpServerEnvironment();
const runHandler = snapshot => handleSignoffCreated(firestore, snapshot);

let owner;
beforeEach(async () => {
  owner = await createOwner();
});

function uploadSignoff(overrides = {}) {
  return createDocument('liveInSignoffs', buildSignoffDocument(owner, overrides));
}

it('adds only the result fields to an accepted sign-off', async () => {
  const signoff = await uploadSignoff();

  await runHandler(signoff);

  expect(await readDocumentData(signoff)).toEqual({
    ...signoff.data(),
    syncState: 'sent',
    rejectReason: null,
    serverTime: signoff.createTime,
  });
});

it.each(DELIVERIES)('accepts the first of two phones, delivered %s', async (_title, deliver) => {
  const signoffs = [await uploadSignoff(), await uploadSignoff()];

  await deliver(runHandler, signoffs);

  expect(await readResults(signoffs)).toEqual(['sent', 'duplicate_signoff']);
});

it('accepts one sign-off when each of four phones uploads and triggers at once', async () => {
  const signoffs = await Promise.all(
    Array.from({length: 4}, async () => {
      const signoff = await uploadSignoff();
      await runHandler(signoff);
      return signoff;
    }),
  );

  expect((await readResults(signoffs)).sort()).toEqual([
    'duplicate_signoff',
    'duplicate_signoff',
    'duplicate_signoff',
    'sent',
  ]);
});

it('accepts one sign-off for each client and day', async () => {
  const secondClient = await createDocument('clients', buildClientDocument(owner));
  const signoffs = [
    await uploadSignoff({day: '2025-01-09', signedAt: new Date('2025-01-09T20:00-05:00')}),
    await uploadSignoff(),
    await uploadSignoff({clientId: secondClient.id}),
  ];

  await runHandler(signoffs[2]);

  expect(await readResults(signoffs)).toEqual(['sent', 'sent', 'sent']);
});

it('does not count a rejected sign-off as a duplicate', async () => {
  const signoffs = [await uploadSignoff({signedAt: new Date(0)}), await uploadSignoff()];

  await runHandler(signoffs[1]);

  expect(await readResults(signoffs)).toEqual(['day_mismatch', 'sent']);
});

it('rejects a caregiver who is not a live-in', async () => {
  await firestore.doc(`caregivers/${owner.caregiverId}`).update({isLiveIn: false});
  const signoff = await uploadSignoff();

  await runHandler(signoff);

  expect(await readResults([signoff])).toEqual(['not_live_in_client']);
});

it.each([{day: '2027-02-31'}, {clientId: 'a/b'}, {signedAt: 1e20}])(
  'rejects a sign-off with %j and continues with the next',
  async fields => {
    const signoffs = [await uploadSignoff(fields), await uploadSignoff()];

    await runHandler(signoffs[1]);

    expect(await readResults(signoffs)).toEqual(['invalid_record', 'sent']);
  },
);
