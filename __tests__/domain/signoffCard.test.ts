import {buildSignoffCards} from '../../domain/signoffCard';
import {buildCaregiver, buildClient, buildSignoff, buildSignoffEntry} from '../support/factories';

const TODAY = '2027-01-11';
const SIGNED_AT = Date.parse('2027-01-11T20:00-05:00');
const liveInClient = buildClient({liveInCaregiverIds: ['caregiver-1']});

function buildCards({entries = [], ...records} = {}) {
  const defaults = {
    caregiver: buildCaregiver({isLiveIn: true}),
    clients: [liveInClient],
    signoffs: [],
  };
  return buildSignoffCards({...defaults, ...records}, entries, TODAY);
}

function createSentSignoff(fields = {}) {
  return {...buildSignoff(fields), syncState: 'sent', rejectReason: null};
}

it('has no card for a client who is only assigned', () => {
  expect(buildCards({clients: [buildClient()]})).toEqual([]);
});

it('has no card for a caregiver who is not live-in', () => {
  expect(buildCards({caregiver: buildCaregiver()})).toEqual([]);
});

it('shows a queued sign-off as pending', () => {
  expect(buildCards({entries: [buildSignoffEntry()]})[0].today).toEqual({
    state: 'pending',
    signedAt: SIGNED_AT,
  });
});

it('shows the existing time when a second sign-off is queued', () => {
  const cards = buildCards({
    signoffs: [createSentSignoff()],
    entries: [buildSignoffEntry({id: 'signoff-2', signedAt: SIGNED_AT + 60_000})],
  });

  expect(cards[0].today).toEqual({state: 'signed', signedAt: SIGNED_AT});
});

it('shows the reason of a rejected sign-off', () => {
  const entry = buildSignoffEntry({}, {rejectReason: 'day_mismatch'});

  expect(buildCards({entries: [entry]})[0].today).toMatchObject({
    state: 'rejected',
    rejectReason: 'day_mismatch',
  });
});

it("case 22: does not count yesterday's sign-off for today", () => {
  expect(buildCards({signoffs: [createSentSignoff({day: '2027-01-10'})]})[0].today).toEqual({
    state: 'unsigned',
  });
});

it('gives the last 6 days, oldest first', () => {
  const [card] = buildCards({signoffs: [createSentSignoff({day: '2027-01-05'})]});

  expect(card.pastDays.map(({status}) => status.state)).toEqual([
    'signed',
    'unsigned',
    'unsigned',
    'unsigned',
    'unsigned',
    'unsigned',
  ]);
});

it('gives no day before the live-in start date', () => {
  const [card] = buildCards({clients: [{...liveInClient, liveInStartDate: '2027-01-09'}]});

  expect(card.pastDays.map(({day}) => day)).toEqual(['2027-01-09', '2027-01-10']);
});
