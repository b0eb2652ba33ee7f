import {
  addDays,
  getAgencyDay,
  getDayStartTime,
  getWeekdayIndex,
  listDays,
  type Day,
} from './calendar';
import type {Agency, Visit} from './records';
import {getVisitStartTime} from './visitTiming';

export const PRIOR_WEEK_COUNT = 8;
const DAYS_PER_WEEK = 7;

export interface PayrollWeek {
  weekStart: Day;
  totalMinutes: number;
  verifiedMinutes: number;
  pendingMinutes: number;
  reviewMinutes: number;
  perDay: {date: Day; minutes: number}[];
}

/** Returns the first day of the payroll week that is `weeksBack` weeks before that of `time`. */
export function getPayrollWeekStart(time: number, agency: Agency, weeksBack: number): Day {
  const day = getAgencyDay(time, agency.timezone);
  const dayIndex =
    (getWeekdayIndex(day) - agency.payrollWeekStartDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(day, -dayIndex - weeksBack * DAYS_PER_WEEK);
}

function sumMinutes(visits: Visit[]): number {
  return visits.reduce((sum, visit) => sum + (visit.durationMinutes ?? 0), 0);
}

function filterByDays(visits: Visit[], firstDay: Day, dayCount: number, timezone: string): Visit[] {
  const startTime = getDayStartTime(firstDay, timezone);
  const endTime = getDayStartTime(addDays(firstDay, dayCount), timezone);
  return visits.filter(visit => {
    const time = getVisitStartTime(visit);
    return time !== null && time >= startTime && time < endTime;
  });
}

/** Counts all minutes of a completed visit on its clock-in day. */
export function calculatePayrollWeek(visits: Visit[], agency: Agency, weekStart: Day): PayrollWeek {
  const weekVisits = filterByDays(visits, weekStart, DAYS_PER_WEEK, agency.timezone).filter(
    visit => visit.state === 'completed',
  );
  const totalMinutes = sumMinutes(weekVisits);
  const verifiedMinutes = sumMinutes(weekVisits.filter(visit => visit.evvStatus === 'verified'));
  const reviewMinutes = sumMinutes(weekVisits.filter(visit => visit.evvStatus === 'exception'));
  return {
    weekStart,
    totalMinutes,
    verifiedMinutes,
    pendingMinutes: totalMinutes - verifiedMinutes - reviewMinutes,
    reviewMinutes,
    perDay: listDays(weekStart, DAYS_PER_WEEK).map(date => ({
      date,
      minutes: sumMinutes(filterByDays(weekVisits, date, 1, agency.timezone)),
    })),
  };
}
