import {HOUR_MS, MINUTE_MS} from './calendar';
import type {Visit} from './records';

const EARLY_CLOCK_IN_MS = HOUR_MS;

/** Both ends are inclusive. A visit without a scheduled time has no limit at that end. */
export function isWithinClockInWindow(visit: Visit, time: number): boolean {
  const isTooEarly =
    visit.scheduledStart !== null && time < visit.scheduledStart - EARLY_CLOCK_IN_MS;
  const isTooLate = visit.scheduledEnd !== null && time > visit.scheduledEnd;
  return !isTooEarly && !isTooLate;
}

/** Returns 0 when the clock was set back so far that the clock-out precedes the clock-in. */
export function calculateDurationMinutes(clockInTime: number, clockOutTime: number): number {
  return Math.max(0, Math.round((clockOutTime - clockInTime) / MINUTE_MS));
}

/** Returns the time that decides on which day History and Hours count the visit. */
export function getVisitStartTime(visit: Visit): number | null {
  return (
    visit.clockInSummary?.deviceTime ??
    visit.scheduledStart ??
    visit.clockOutSummary?.deviceTime ??
    null
  );
}

/** Returns the latest time, scheduled or actual, that the visit refers to. */
export function getVisitLatestTime(visit: Visit): number {
  return Math.max(
    visit.scheduledStart ?? 0,
    visit.scheduledEnd ?? 0,
    visit.clockInSummary?.deviceTime ?? 0,
    visit.clockOutSummary?.deviceTime ?? 0,
  );
}
