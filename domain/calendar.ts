import type {MomentZone} from 'moment-timezone';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar day in the agency timezone, as YYYY-MM-DD. Days compare as strings. */
export type Day = string;

export function isKnownTimezone(timezone: string): boolean {
  return moment.tz.zone(timezone) !== null;
}

function formatUtcDay(time: number): Day {
  return new Date(time).toISOString().slice(0, 10);
}

export function getTimezone(timezone: string): MomentZone {
  const zone = moment.tz.zone(timezone);
  if (zone === null) {
    throw new RangeError(`Unknown timezone: timezone=${timezone}`);
  }
  return zone;
}

/** Avoids a moment object, because History and Hours call this once for every visit. */
export function getAgencyDay(time: number, timezone: string): Day {
  return formatUtcDay(time - getTimezone(timezone).utcOffset(time) * MINUTE_MS);
}

export function getDayStartTime(day: Day, timezone: string): number {
  return moment.tz(day, 'YYYY-MM-DD', timezone).valueOf();
}

/** Returns the start of the agency day that is `dayOffset` days from the day of `time`. */
export function getRelativeDayStartTime(time: number, dayOffset: number, timezone: string): number {
  return getDayStartTime(addDays(getAgencyDay(time, timezone), dayOffset), timezone);
}

export function addDays(day: Day, dayCount: number): Day {
  return formatUtcDay(Date.parse(day) + dayCount * DAY_MS);
}

export function listDays(firstDay: Day, dayCount: number): Day[] {
  return Array.from({length: dayCount}, (_, index) => addDays(firstDay, index));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(day: Day): number {
  return new Date(day).getUTCDay();
}

export interface DaySection<Item> {
  day: Day;
  data: Item[];
}

/** Keeps the order of `items`, both among the sections and within each. */
export function groupByDay<Item>(items: Item[], getDay: (item: Item) => Day): DaySection<Item>[] {
  const sections = new Map<Day, DaySection<Item>>();
  for (const item of items) {
    const day = getDay(item);
    const section = sections.get(day) ?? {day, data: []};
    section.data.push(item);
    sections.set(day, section);
  }
  return [...sections.values()];
}
