import {
  addDays,
  getAgencyDay,
  getDayStartTime,
  getWeekdayIndex,
  HOUR_MS,
  listDays,
  MINUTE_MS,
} from '../../domain/calendar';
import type {Visit} from '../../domain/records';
import {SCHEDULE_DAY_COUNT} from '../../domain/schedule';
import {
  buildCompletedVisitForParties,
  buildVisitForParties,
  type CompletedVisitOverrides,
  type VisitParties,
} from '../agencyConsole';
import {createFixNear, DEFAULT_HOME} from '../standIns/locationFixes';

const DUE_VISIT_ROUNDING_MS = 15 * MINUTE_MS;
const DUE_VISIT_DURATION_MS = 2 * HOUR_MS;
/** The gap on each side of the due visit, in which no other visit is due or was worked. */
const DUE_VISIT_MARGIN_MS = 75 * MINUTE_MS;

/** A client with the service that the caregiver gives there. */
export interface CarePlan extends VisitParties {
  serviceCode: string;
  careNotes: string | null;
}

export interface WeeklyShift {
  plan: CarePlan;
  /** 0 is Sunday. */
  weekdayIndexes: number[];
  startHour: number;
  durationHours: number;
}

export interface PlannedVisit {
  plan: CarePlan;
  scheduledStart: number;
  scheduledEnd: number;
}

export interface PlannedVisits {
  due: PlannedVisit;
  /** Newest first. */
  past: PlannedVisit[];
  /** Soonest first. */
  upcoming: PlannedVisit[];
}

/** Plans a visit that is due now, and around it the shifts of the past days and the next week. */
export function planVisits(
  duePlan: CarePlan,
  shifts: WeeklyShift[],
  pastDayCount: number,
  now: number,
): PlannedVisits {
  const {timezone} = duePlan.agency;
  const dueStart = Math.ceil(now / DUE_VISIT_ROUNDING_MS) * DUE_VISIT_ROUNDING_MS;
  const dueEnd = dueStart + DUE_VISIT_DURATION_MS;
  const firstDay = addDays(getAgencyDay(now, timezone), -pastDayCount);
  const visits = listDays(firstDay, pastDayCount + SCHEDULE_DAY_COUNT)
    .flatMap(day =>
      shifts
        .filter(shift => shift.weekdayIndexes.includes(getWeekdayIndex(day)))
        .map(({plan, startHour, durationHours}) => {
          const scheduledStart = getDayStartTime(day, timezone) + startHour * HOUR_MS;
          return {plan, scheduledStart, scheduledEnd: scheduledStart + durationHours * HOUR_MS};
        }),
    )
    .sort((first, second) => first.scheduledStart - second.scheduledStart);
  return {
    due: {plan: duePlan, scheduledStart: dueStart, scheduledEnd: dueEnd},
    past: visits.filter(visit => visit.scheduledEnd <= dueStart - DUE_VISIT_MARGIN_MS).reverse(),
    upcoming: visits.filter(visit => visit.scheduledStart >= dueEnd + DUE_VISIT_MARGIN_MS),
  };
}

export function buildUnworkedVisit(
  {plan, ...schedule}: PlannedVisit,
  state: Visit['state'] = 'scheduled',
): Visit {
  const {serviceCode, careNotes} = plan;
  return buildVisitForParties(plan, {...schedule, serviceCode, careNotes, state});
}

/** `index` varies the times and distances by a repeatable amount, as in a real history. */
export function buildWorkedVisit(
  {plan, scheduledStart, scheduledEnd}: PlannedVisit,
  index: number,
  overrides: CompletedVisitOverrides = {},
): Visit {
  return buildCompletedVisitForParties(plan, {
    scheduledStart,
    scheduledEnd,
    serviceCode: plan.serviceCode,
    careNotes: plan.careNotes,
    clockInTime: scheduledStart + (((index * 5) % 7) - 4) * MINUTE_MS,
    durationMinutes: (scheduledEnd - scheduledStart) / MINUTE_MS + ((index * 7) % 9) - 2,
    clockIn: createFixNear(DEFAULT_HOME, 12 + ((index * 11) % 40), 8 + (index % 12)),
    clockOut: createFixNear(DEFAULT_HOME, 9 + ((index * 17) % 40), 10 + (index % 9)),
    ...overrides,
  });
}

/** Builds every planned visit, with each past one verified. */
export function buildRegularVisits({due, past, upcoming}: PlannedVisits): Visit[] {
  return [
    ...past.map((visit, index) => buildWorkedVisit(visit, index)),
    ...[due, ...upcoming].map(visit => buildUnworkedVisit(visit)),
  ];
}
