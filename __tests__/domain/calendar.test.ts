import fc from 'fast-check';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import {
  addDays,
  getAgencyDay,
  getDayStartTime,
  getRelativeDayStartTime,
} from '../../domain/calendar';

const NEW_YORK = 'America/New_York';

it('keeps the last millisecond before midnight on the earlier agency day', () => {
  expect(getAgencyDay(Date.parse('2027-01-09T23:59:59.999-05:00'), NEW_YORK)).toBe('2027-01-09');
});

it('starts the next agency day at midnight', () => {
  expect(getAgencyDay(Date.parse('2027-01-10T00:00-05:00'), NEW_YORK)).toBe('2027-01-10');
});

it('agrees with moment-timezone on the agency day of any time', () => {
  const times = fc.integer({min: Date.parse('2026-01-01'), max: Date.parse('2031-01-01')});
  const timezones = fc.constantFrom(
    NEW_YORK,
    'America/Phoenix',
    'Pacific/Honolulu',
    'Pacific/Guam',
  );

  fc.assert(
    fc.property(times, timezones, (time, timezone) => {
      expect(getAgencyDay(time, timezone)).toBe(moment.tz(time, timezone).format('YYYY-MM-DD'));
    }),
    {seed: 1, numRuns: 500},
  );
});

it('starts a day at local midnight in daylight time', () => {
  expect(getDayStartTime('2027-07-04', NEW_YORK)).toBe(Date.parse('2027-07-04T00:00-04:00'));
});

it('counts calendar days across the start of daylight time', () => {
  const time = Date.parse('2027-03-13T23:30-05:00');

  expect(getRelativeDayStartTime(time, 2, NEW_YORK)).toBe(Date.parse('2027-03-15T00:00-04:00'));
});

it('adds days across the end of a year', () => {
  expect(addDays('2026-12-27', 6)).toBe('2027-01-02');
});
