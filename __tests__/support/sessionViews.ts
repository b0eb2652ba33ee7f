import {EMPTY_CLOCK_ANSWERS, type ClockAnswers} from '../../domain/clockAnswers';
import {calculatePayrollWeek} from '../../domain/payroll';
import {isPendingEntry} from '../../domain/queueEntry';
import {buildRejectedVisits} from '../../domain/rejections';
import {buildVisitViews} from '../../domain/visitView';
import type {UserSession} from '../../src/store/userSession';

/** Answers every question of Clock Confirm. An answer to a question that is not asked is ignored. */
export const COMPLETE_ANSWERS: ClockAnswers = {
  ...EMPTY_CLOCK_ANSWERS,
  locationReason: 'GPS problem',
  timeReason: 'schedule changed',
  isDurationConfirmed: true,
};

/** Returns what the screens derive from the stores of `session`. */
export function getSessionView(session: UserSession) {
  const records = session.records.state.getState();
  const entries = session.queue.getEntries();
  const cachedVisits = [...(records.pastVisits ?? []), ...records.currentVisits];
  const visits = buildVisitViews(cachedVisits, entries, records);
  return {
    records,
    entries,
    visits,
    pendingCount: entries.filter(isPendingEntry).length,
    rejectedVisits: buildRejectedVisits(visits, entries, records),
    getVisit: (visitId: string) => visits.find(({id}) => id === visitId),
    getHours: (weekStart: string) => calculatePayrollWeek(visits, records.agency, weekStart),
  };
}
