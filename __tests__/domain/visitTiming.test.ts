import {calculateDurationMinutes, isWithinClockInWindow} from '../../domain/visitTiming';
import {buildVisit} from '../support/factories';

it.each([
  [
    'case 1: across the end of daylight time',
    '2026-10-31T22:00-04:00',
    '2026-11-01T06:00-05:00',
    540,
  ],
  [
    'case 2: across the start of daylight time',
    '2027-03-13T22:00-05:00',
    '2027-03-14T06:00-04:00',
    420,
  ],
  ['case 9: with the clock set back', '2027-01-11T10:00-05:00', '2027-01-11T08:30-05:00', 0],
  ['case 17: after 29 s', '2027-01-11T10:00:00-05:00', '2027-01-11T10:00:29-05:00', 0],
  ['case 17: after 30 s', '2027-01-11T10:00:00-05:00', '2027-01-11T10:00:30-05:00', 1],
  ['case 17: after 24 h 1 min', '2027-01-11T10:00-05:00', '2027-01-12T10:01-05:00', 1441],
])(
  '%s, a visit from %s to %s lasts %i minutes',
  (_, clockInTime, clockOutTime, expectedMinutes) => {
    expect(calculateDurationMinutes(Date.parse(clockInTime), Date.parse(clockOutTime))).toBe(
      expectedMinutes,
    );
  },
);

it.each([
  ['07:59:00', false],
  ['08:00:00', true],
  ['11:00:00', true],
  ['11:00:01', false],
])('case 16: for a visit from 9:00 to 11:00, %s is within the window: %s', (time, isExpected) => {
  expect(isWithinClockInWindow(buildVisit(), Date.parse(`2027-01-11T${time}-05:00`))).toBe(
    isExpected,
  );
});

it('sets no window for a visit without a schedule', () => {
  expect(isWithinClockInWindow(buildVisit({scheduledStart: null, scheduledEnd: null}), 0)).toBe(
    true,
  );
});
