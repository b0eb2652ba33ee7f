import {evaluateSignoff} from '../../domain/signoffEvaluation';
import {
  buildAgency,
  buildCaregiver,
  buildClient,
  buildRecordRead,
  buildSignoff,
} from '../support/factories';

const MISSING = {status: 'missing'};
const INVALID = {status: 'invalid', fields: {}};

const buildClientRead = fields =>
  buildRecordRead(buildClient({liveInCaregiverIds: ['caregiver-1'], ...fields}));

/** Returns the `rejectReason`, or else the `syncState`, of a sign-off made on 2027-01-11 at 23:58. */
function getResult({day = '2027-01-11', serverTime = '2027-01-11T23:58-05:00', ...records}) {
  const signoff = buildSignoff({day, signedAt: Date.parse('2027-01-11T23:58-05:00')});
  const evaluation = evaluateSignoff(signoff, Date.parse(serverTime), {
    agency: buildRecordRead(buildAgency()),
    caregiver: buildRecordRead(buildCaregiver({isLiveIn: true})),
    client: buildClientRead({}),
    hasAcceptedSignoff: false,
    ...records,
  });
  return evaluation.rejectReason ?? evaluation.syncState;
}

it('case 21: accepts a sign-off of 23:58 that is uploaded at 00:10', () => {
  expect(getResult({serverTime: '2027-01-12T00:10-05:00'})).toBe('sent');
});

it('accepts a sign-off from a clock that is 10 minutes fast', () => {
  expect(getResult({serverTime: '2027-01-11T23:48-05:00'})).toBe('sent');
});

it.each([
  ['invalid_record', 'an invalid agency', {agency: INVALID}],
  ['invalid_record', 'a missing caregiver', {caregiver: MISSING}],
  ['invalid_record', 'an invalid client', {client: INVALID}],
  ['not_live_in_client', 'an hourly caregiver', {caregiver: buildRecordRead(buildCaregiver())}],
  ['not_live_in_client', 'a missing client', {client: MISSING}],
  ['not_live_in_client', 'an hourly client', {client: buildClientRead({liveInCaregiverIds: []})}],
  ['not_live_in_client', 'another agency', {client: buildClientRead({agencyId: 'agency-2'})}],
  ['day_mismatch', 'the UTC day', {day: '2027-01-12'}],
  ['day_mismatch', 'a clock that is 11 minutes fast', {serverTime: '2027-01-11T23:47-05:00'}],
  ['duplicate_signoff', 'a day that is already signed', {hasAcceptedSignoff: true}],
])('gives %s for %s', (expectedReason, _title, input) => {
  expect(getResult(input)).toBe(expectedReason);
});
