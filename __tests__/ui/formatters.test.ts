import {createI18n} from '../../src/i18n';
import {createFormatters} from '../../src/i18n/formatters';

const english = createFormatters(createI18n('en').t, 'America/New_York');
const spanish = createFormatters(createI18n('es').t, 'America/New_York');

function setPhoneOffset(minutesBehindUtc) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutesBehindUtc);
}

function parseWinterTime(dateTime) {
  return Date.parse(`${dateTime}-05:00`);
}

beforeEach(() => setPhoneOffset(300));
afterEach(() => jest.restoreAllMocks());

describe('formatTime', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['08:52', '8:52 AM'],
    ['12:00', '12:00 PM'],
    ['23:59', '11:59 PM'],
  ])('shows %s as %s', (time, expected) => {
    expect(english.formatTime(parseWinterTime(`2027-01-11T${time}`))).toBe(expected);
  });

  it('translates the period', () => {
    expect(spanish.formatTime(parseWinterTime('2027-01-11T13:00'))).toBe('1:00 p.m.');
  });

  it("adds the agency's timezone when the phone is in another", () => {
    setPhoneOffset(480);

    expect(english.formatTime(parseWinterTime('2027-01-11T09:00'))).toBe('9:00 AM EST');
  });

  it('follows daylight time', () => {
    setPhoneOffset(420);

    expect(english.formatTime(Date.parse('2027-07-01T13:00Z'))).toBe('9:00 AM EDT');
  });
});

it.each([
  ['2027-01-11T09:00', '2027-01-11T11:00', '9:00 – 11:00 AM'],
  ['2027-01-11T11:00', '2027-01-11T13:30', '11:00 AM – 1:30 PM'],
  ['2027-01-09T22:00', '2027-01-10T06:00', '10:00 PM – Sun 6:00 AM'],
  ['2027-01-09T08:00', '2027-01-10T08:00', '8:00 AM – Sun 8:00 AM'],
])('formats the range from %s to %s as %s', (start, end, expected) => {
  expect(english.formatTimeRange(parseWinterTime(start), parseWinterTime(end))).toBe(expected);
});

describe('formatLastUpdated', () => {
  const updateTime = parseWinterTime('2027-01-10T08:52');

  it('gives only the time on the same agency day', () => {
    expect(english.formatLastUpdated(updateTime, parseWinterTime('2027-01-10T23:59'))).toBe(
      'Last updated 8:52 AM',
    );
  });

  it('adds the day after midnight', () => {
    expect(english.formatLastUpdated(updateTime, parseWinterTime('2027-01-11T00:00'))).toBe(
      'Last updated Sun, Jan 10, 8:52 AM',
    );
  });
});

it.each([
  ['2027-01-09', 'Sat, Jan 9', 'Sáb, 9 ene'],
  ['2027-01-10', 'Yesterday · Sun, Jan 10', 'Ayer · Dom, 10 ene'],
  ['2027-01-11', 'Today · Mon, Jan 11', 'Hoy · Lun, 11 ene'],
  ['2027-01-12', 'Tomorrow · Tue, Jan 12', 'Mañana · Mar, 12 ene'],
  ['2027-01-13', 'Wed, Jan 13', 'Mié, 13 ene'],
])('names %s relative to 2027-01-11', (day, expectedEnglish, expectedSpanish) => {
  expect(english.formatRelativeDay(day, '2027-01-11')).toBe(expectedEnglish);
  expect(spanish.formatRelativeDay(day, '2027-01-11')).toBe(expectedSpanish);
});

it('spells out a long day', () => {
  expect(english.formatLongDay('2026-12-26')).toBe('Saturday, December 26');
  expect(spanish.formatLongDay('2026-12-26')).toBe('Sábado, 26 de diciembre');
});

it.each([
  ['2027-01-03', '2027-01-09', 'Jan 3 – 9', '3 – 9 ene'],
  ['2026-12-27', '2027-01-02', 'Dec 27 – Jan 2', '27 dic – 2 ene'],
])('formats the days from %s to %s', (firstDay, lastDay, expectedEnglish, expectedSpanish) => {
  expect(english.formatDayRange(firstDay, lastDay)).toBe(expectedEnglish);
  expect(spanish.formatDayRange(firstDay, lastDay)).toBe(expectedSpanish);
});

it.each([
  [0, '0 h 0 m'],
  [240, '4 h 0 m'],
  [1441, '24 h 1 m'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(english.formatDuration(minutes)).toBe(expected);
});

it.each([
  [0, '0 ft (0 m)'],
  [19.6, '64 ft (20 m)'],
  [40, '131 ft (40 m)'],
  [500, '0.3 mi (500 m)'],
  [12_400, '7.7 mi (12.4 km)'],
])('formats %d metres as %s', (meters, expected) => {
  expect(english.formatDistance(meters).replaceAll('\u00A0', ' ')).toBe(expected);
});

it('names an unknown timezone in its error', () => {
  expect(() => createFormatters(createI18n('en').t, 'Mars/Olympus')).toThrow(
    'timezone=Mars/Olympus',
  );
});
