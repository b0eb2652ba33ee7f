import {getAgencyDay, getRelativeDayStartTime, groupByDay, type DaySection} from './calendar';
import type {Visit} from './records';
import {getVisitLatestTime, getVisitStartTime, isWithinClockInWindow} from './visitTiming';
import {findOpenVisit, type VisitView} from './visitView';

export const SCHEDULE_DAY_COUNT = 7;

export interface Schedule {
  /** The open visit, or else the earliest one within its clock-in window. It is in no section. */
  pinnedVisit: VisitView | null;
  sections: DaySection<VisitView>[];
}

/** Returns whether `visit` reaches `startTime`. An open one does, so that Clock Out stays reachable. */
export function isCurrentVisit(visit: Visit, startTime: number): boolean {
  return visit.state === 'in_progress' || getVisitLatestTime(visit) >= startTime;
}

function getScheduleTime(visit: Visit): number {
  return visit.scheduledStart ?? getVisitStartTime(visit) ?? 0;
}

export function buildSchedule(visits: VisitView[], timezone: string, now: number): Schedule {
  const startTime = getRelativeDayStartTime(now, 0, timezone);
  const endTime = getRelativeDayStartTime(now, SCHEDULE_DAY_COUNT, timezone);
  const currentVisits = visits
    .filter(visit => isCurrentVisit(visit, startTime))
    .sort((first, second) => getScheduleTime(first) - getScheduleTime(second));
  const pinnedVisit =
    findOpenVisit(currentVisits) ??
    currentVisits.find(visit => visit.state === 'scheduled' && isWithinClockInWindow(visit, now)) ??
    null;
  const listedVisits = currentVisits.filter(
    visit => visit !== pinnedVisit && getScheduleTime(visit) < endTime,
  );
  return {
    pinnedVisit,
    // A visit that began before midnight is listed under today.
    sections: groupByDay(listedVisits, visit =>
      getAgencyDay(Math.max(getScheduleTime(visit), startTime), timezone),
    ),
  };
}
