import {
  addDays,
  getAgencyDay,
  getRelativeDayStartTime,
  HOUR_MS,
  MINUTE_MS,
} from '../../domain/calendar';
import type {Agency, Caregiver} from '../../domain/records';
import {createSignoff, saveRecords} from '../agencyConsole';
import {createCarePlan} from './carePlan';
import {buildRegularVisits, planVisits, type CarePlan} from './weeklyPlan';

const LIVE_IN_DAY_COUNT = 14;
const SIGNOFF_HOUR = 19;
const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

async function createSignoffs(plan: CarePlan, dayOffsets: number[], now: number): Promise<void> {
  for (const dayOffset of dayOffsets) {
    const dayStartTime = getRelativeDayStartTime(now, dayOffset, plan.agency.timezone);
    const signedAt = dayStartTime + SIGNOFF_HOUR * HOUR_MS - dayOffset * 7 * MINUTE_MS;
    await createSignoff(plan, {signedAt});
  }
}

export async function seedLiveInCaregiver(
  agency: Agency,
  caregiver: Caregiver,
  now: number,
): Promise<void> {
  const household = {
    address: '72 Orchard Lane, Albany, NY 12203',
    liveInStartDate: addDays(getAgencyDay(now, agency.timezone), -LIVE_IN_DAY_COUNT),
  };
  const walter = await createCarePlan(agency, caregiver, {
    ...household,
    displayName: 'Walter Brandt',
    serviceCodes: ['T1020'],
    careNotes: 'Remind him of his pills with each meal. A short walk if the path is clear.',
  });
  const irene = await createCarePlan(agency, caregiver, {
    ...household,
    displayName: 'Irene Brandt',
    serviceCodes: ['T1020', 'S5130'],
    careNotes: 'Help with dressing and her evening routine. Leave the hall light on.',
  });
  const shifts = [
    {plan: walter, weekdayIndexes: EVERY_WEEKDAY, startHour: 8, durationHours: 3},
    {plan: irene, weekdayIndexes: EVERY_WEEKDAY, startHour: 16, durationHours: 2.5},
  ];
  await saveRecords(
    'visits',
    buildRegularVisits(planVisits(walter, shifts, LIVE_IN_DAY_COUNT, now)),
  );
  // The day at offset -3 has no sign-off for Walter, and shows as missed.
  await createSignoffs(walter, [-6, -5, -4, -2, -1], now);
  await createSignoffs(irene, [-6, -5, -4, -3, -2, -1], now);
}
