import type {TFunction} from 'i18next';
import {DAY_MS, getTimezone, MINUTE_MS} from '../../domain/calendar';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const MAX_FEET = 1000;

const RELATIVE_DAY_KEYS = new Map<number, `format.${'yesterday' | 'today' | 'tomorrow'}`>([
  [-1, 'format.yesterday'],
  [0, 'format.today'],
  [1, 'format.tomorrow'],
]);

/** A `time` is in epoch milliseconds, and a `day` is YYYY-MM-DD in the agency timezone. */
export interface Formatters {
  /** "9:00 AM", or "9:00 AM EST" when the phone's UTC offset differs from the agency's. */
  formatTime(time: number): string;
  /** "9:00 – 11:00 AM", or "10:00 PM – Sun 6:00 AM" when it ends on another day. */
  formatTimeRange(startTime: number, endTime: number): string;
  /** "8:52 AM" on the day of `currentTime`, and otherwise "Fri, Jan 8, 8:52 AM". */
  formatDayAndTime(time: number, currentTime: number): string;
  /** "Last updated 8:52 AM", with the day as in `formatDayAndTime`. */
  formatLastUpdated(time: number, currentTime: number): string;
  /** "Mon, Jan 11" */
  formatDay(day: string): string;
  /** "Monday, January 11" */
  formatLongDay(day: string): string;
  /** "Today · Mon, Jan 11". Only the date is given beyond yesterday and tomorrow. */
  formatRelativeDay(day: string, today: string): string;
  /** "Mon" */
  formatWeekday(day: string): string;
  /** "Mon 11" */
  formatWeekdayAndDate(day: string): string;
  /** "Jan 3 – 9" or "Dec 27 – Jan 2" */
  formatDayRange(firstDay: string, lastDay: string): string;
  /** "4 h 0 m" */
  formatDuration(minutes: number): string;
  /** "40 min" under an hour, and otherwise as `formatDuration`. */
  formatShortDuration(minutes: number): string;
  /** "131 ft (40 m)" or "0.3 mi (500 m)" */
  formatDistance(meters: number): string;
  /** The hour in the agency timezone, from 0 to 23. */
  getHour(time: number): number;
}

/** A no-break space (U+00A0) keeps each number on the line of its unit. */
function formatDistance(meters: number): string {
  const feet = Math.round(meters / METERS_PER_FOOT);
  const imperial =
    feet < MAX_FEET ? `${feet}\u00A0ft` : `${(meters / METERS_PER_MILE).toFixed(1)}\u00A0mi`;
  const wholeMeters = Math.round(meters);
  const metric =
    wholeMeters < 1000 ? `${wholeMeters}\u00A0m` : `${(meters / 1000).toFixed(1)}\u00A0km`;
  return `${imperial} (${metric})`;
}

function getDayNumber(date: Date): number {
  return Math.floor(date.getTime() / DAY_MS);
}

function formatDigits(date: Date): string {
  return `${date.getUTCHours() % 12 || 12}:${String(date.getUTCMinutes()).padStart(2, '0')}`;
}

/**
 * Every Date below holds the agency's wall clock in its UTC fields. Lists format several times a
 * row, and this avoids a moment object for each.
 */
export function createFormatters(t: TFunction, timezone: string): Formatters {
  const zone = getTimezone(timezone);
  const weekdays = t('format.weekdays').split(' ');
  const shortWeekdays = t('format.shortWeekdays').split(' ');
  const months = t('format.months').split(' ');
  const shortMonths = t('format.shortMonths').split(' ');
  const am = t('format.am');
  const pm = t('format.pm');

  const getWallClock = (time: number): Date => new Date(time - zone.utcOffset(time) * MINUTE_MS);
  const getPeriod = (date: Date): string => (date.getUTCHours() < 12 ? am : pm);
  const getWeekday = (date: Date): string => shortWeekdays[date.getUTCDay()] ?? '';
  const getZoneSuffix = (time: number): string =>
    new Date(time).getTimezoneOffset() === zone.utcOffset(time) ? '' : ` ${zone.abbr(time)}`;

  function formatDate(date: Date): string {
    return t('format.date', {month: shortMonths[date.getUTCMonth()], day: date.getUTCDate()});
  }

  function formatFullDate(date: Date): string {
    return `${getWeekday(date)}, ${formatDate(date)}`;
  }

  function formatTime(time: number): string {
    const date = getWallClock(time);
    return `${formatDigits(date)} ${getPeriod(date)}${getZoneSuffix(time)}`;
  }

  function formatTimeRange(startTime: number, endTime: number): string {
    const start = getWallClock(startTime);
    const end = getWallClock(endTime);
    const isSameDay = getDayNumber(start) === getDayNumber(end);
    const startPeriod =
      isSameDay && getPeriod(start) === getPeriod(end) ? '' : ` ${getPeriod(start)}`;
    const endWeekday = isSameDay ? '' : `${getWeekday(end)} `;
    return `${formatDigits(start)}${startPeriod} – ${endWeekday}${formatTime(endTime)}`;
  }

  function formatDayAndTime(time: number, currentTime: number): string {
    const date = getWallClock(time);
    const isToday = getDayNumber(date) === getDayNumber(getWallClock(currentTime));
    return isToday ? formatTime(time) : `${formatFullDate(date)}, ${formatTime(time)}`;
  }

  function formatLongDay(day: string): string {
    const date = new Date(day);
    const longDate = t('format.longDate', {
      month: months[date.getUTCMonth()],
      day: date.getUTCDate(),
    });
    return `${weekdays[date.getUTCDay()]}, ${longDate}`;
  }

  function formatRelativeDay(day: string, today: string): string {
    const date = new Date(day);
    const dayOffset = getDayNumber(date) - getDayNumber(new Date(today));
    const key = RELATIVE_DAY_KEYS.get(dayOffset);
    return key ? `${t(key)} · ${formatFullDate(date)}` : formatFullDate(date);
  }

  function formatDayRange(firstDay: string, lastDay: string): string {
    const first = new Date(firstDay);
    const last = new Date(lastDay);
    if (first.getUTCMonth() !== last.getUTCMonth()) {
      return `${formatDate(first)} – ${formatDate(last)}`;
    }
    return t('format.dateRange', {
      month: shortMonths[first.getUTCMonth()],
      firstDay: first.getUTCDate(),
      lastDay: last.getUTCDate(),
    });
  }

  function formatDuration(minutes: number): string {
    return t('format.duration', {hours: Math.floor(minutes / 60), minutes: minutes % 60});
  }

  return {
    formatTime,
    formatTimeRange,
    formatDayAndTime,
    formatLastUpdated: (time, currentTime) =>
      t('format.lastUpdated', {time: formatDayAndTime(time, currentTime)}),
    formatDay: day => formatFullDate(new Date(day)),
    formatLongDay,
    formatRelativeDay,
    formatWeekday: day => getWeekday(new Date(day)),
    formatWeekdayAndDate: day => `${getWeekday(new Date(day))} ${new Date(day).getUTCDate()}`,
    formatDayRange,
    formatDuration,
    formatShortDuration: minutes =>
      minutes < 60 ? t('format.minutes', {minutes}) : formatDuration(minutes),
    formatDistance,
    getHour: time => getWallClock(time).getUTCHours(),
  };
}
