import {getAgencyDay, getRelativeDayStartTime, groupByDay, type DaySection} from './calendar';
import type {RejectedVisit} from './rejections';
import {getVisitStartTime} from './visitTiming';
import type {VisitView} from './visitView';

export const HISTORY_DAY_COUNT = 60;

export type HistoryRow = {key: string; time: number} & (
  {kind: 'completed'; visit: VisitView} | {kind: 'rejected'; rejectedVisit: RejectedVisit}
);

/** Returns the completed and the rejected visits of the last HISTORY_DAY_COUNT days, newest first. */
export function buildHistory(
  visits: VisitView[],
  rejectedVisits: RejectedVisit[],
  timezone: string,
  now: number,
): DaySection<HistoryRow>[] {
  const completedRows = visits
    .filter(visit => visit.state === 'completed')
    .map((visit): HistoryRow => ({
      kind: 'completed',
      key: `completed/${visit.id}`,
      time: getVisitStartTime(visit) ?? 0,
      visit,
    }));
  const rejectedRows = rejectedVisits.map((rejectedVisit): HistoryRow => ({
    kind: 'rejected',
    key: `rejected/${rejectedVisit.attemptId}`,
    time: rejectedVisit.time,
    rejectedVisit,
  }));
  const startTime = getRelativeDayStartTime(now, -HISTORY_DAY_COUNT, timezone);
  const rows = [...completedRows, ...rejectedRows]
    .filter(row => row.time >= startTime)
    .sort((first, second) => second.time - first.time);
  return groupByDay(rows, row => getAgencyDay(row.time, timezone));
}
