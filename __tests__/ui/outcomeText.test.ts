import {createI18n} from '../../src/i18n';
import {describeExceptions, describeRejection} from '../../src/i18n/outcomeText';

const {t} = createI18n('en');

function createVisit(clockInCodes, clockOutCodes) {
  return {
    clockInSummary: clockInCodes && {exceptionCodes: clockInCodes},
    clockOutSummary: {exceptionCodes: clockOutCodes},
  };
}

it('explains a rejection in a sentence', () => {
  expect(describeRejection(t, 'visit_cancelled')).toBe('Your agency cancelled this visit.');
});

it.each(['added_by_newer_server', 'constructor'])(
  'shows no code for the unknown rejection %s',
  reason => {
    expect(describeRejection(t, reason)).toBe('Your agency’s system could not take this.');
  },
);

it('names the event that caused an exception', () => {
  expect(
    describeExceptions(t, createVisit([], ['outside_geofence', 'exception_reason_present'])),
  ).toEqual(['Clock out: You were away from the home.']);
});

it('mentions the reason when it is the only cause', () => {
  expect(describeExceptions(t, createVisit([], ['exception_reason_present']))).toEqual([
    'Clock out: You gave a reason for your agency to read.',
  ]);
});

it('explains unknown exception codes once', () => {
  expect(describeExceptions(t, createVisit(['first_new_code', 'second_new_code'], []))).toEqual([
    'Clock in: Something about this visit needs a second look.',
  ]);
});

it('explains an exception whose clock-in was made by the agency', () => {
  expect(describeExceptions(t, createVisit(null, []))).toEqual([
    'The clock-in or the clock-out was not made in Doorstep.',
  ]);
});
