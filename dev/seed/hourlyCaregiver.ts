import {NO_FIX_REASON} from '../../domain/codes';
import type {Agency, Caregiver, Visit} from '../../domain/records';
import {saveRecords, type CompletedVisitOverrides} from '../agencyConsole';
import {createFixNear, DEFAULT_HOME} from '../standIns/locationFixes';
import {createCarePlan} from './carePlan';
import {buildUnworkedVisit, buildWorkedVisit, planVisits, type PlannedVisit} from './weeklyPlan';

const PAST_DAY_COUNT = 63;
const MISSED_VISIT_INDEX = 6;
const CANCELLED_VISIT_INDEX = 4;

/** The past visits that differ from a verified scheduled one, by index from the newest. */
const IRREGULAR_VISITS: Record<number, CompletedVisitOverrides> = {
  2: {clockOut: {...createFixNear(DEFAULT_HOME, 500, 15), exceptionReason: 'client out of home'}},
  4: {source: 'manual', scheduledStart: null, scheduledEnd: null, careNotes: null},
  9: {clockIn: {lat: null, lng: null, accuracyM: null, exceptionReason: NO_FIX_REASON}},
  17: {clockIn: createFixNear(DEFAULT_HOME, 60, 180)},
  31: {
    clockOut: {
      ...createFixNear(DEFAULT_HOME, 1900, 12),
      exceptionReason: 'other',
      exceptionNote: 'Picked up a prescription on the way out.',
    },
  },
};

function buildPastVisit(visit: PlannedVisit, index: number): Visit {
  return index === MISSED_VISIT_INDEX
    ? buildUnworkedVisit(visit, 'missed')
    : buildWorkedVisit(visit, index, IRREGULAR_VISITS[index]);
}

export async function seedHourlyCaregiver(
  agency: Agency,
  caregiver: Caregiver,
  now: number,
): Promise<void> {
  const eleanor = await createCarePlan(agency, caregiver, {
    displayName: 'Eleanor Whitfield',
    address: '418 Alder Street, Apt 2, Albany, NY 12203',
    serviceCodes: ['T1019', 'S5130'],
    careNotes:
      'Use the side door. Help with bathing and breakfast. Her walker is in the hall closet.',
  });
  const harold = await createCarePlan(agency, caregiver, {
    displayName: 'Harold Nakamura',
    address: '27 Winthrop Avenue, Albany, NY 12203',
    serviceCodes: ['S5125'],
    careNotes: 'Knock loudly, he is hard of hearing. Use the gait belt for every transfer.',
  });
  const rosa = await createCarePlan(agency, caregiver, {
    displayName: 'Rosa Delgado',
    address: '905 Myrtle Avenue, Albany, NY 12208',
    serviceCodes: ['S5130', 'T1019'],
    careNotes: 'Prefers Spanish. Laundry, kitchen and a low-salt lunch. Keep the cat indoors.',
  });
  const thomas = await createCarePlan(agency, caregiver, {
    displayName: "Thomas O'Connell",
    address: '63 Ryckman Avenue, Albany, NY 12208',
    serviceCodes: ['S5150'],
    careNotes: null,
  });
  const shifts = [
    {plan: eleanor, weekdayIndexes: [0, 1, 3, 5], startHour: 9, durationHours: 2},
    {plan: rosa, weekdayIndexes: [2, 4], startHour: 8.5, durationHours: 3},
    {plan: harold, weekdayIndexes: [1, 2, 3, 4, 5], startHour: 13, durationHours: 2.5},
    {plan: thomas, weekdayIndexes: [1, 3], startHour: 17, durationHours: 2},
    {plan: thomas, weekdayIndexes: [6], startHour: 10, durationHours: 4},
  ];
  const {due, past, upcoming} = planVisits(eleanor, shifts, PAST_DAY_COUNT, now);
  await saveRecords('visits', [
    ...past.map(buildPastVisit),
    buildUnworkedVisit(due),
    ...upcoming.map((visit, index) =>
      buildUnworkedVisit(visit, index === CANCELLED_VISIT_INDEX ? 'cancelled' : 'scheduled'),
    ),
  ]);
}
