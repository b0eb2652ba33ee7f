import type {Agency, Caregiver} from '../../domain/records';
import {createAgency, createCaregiver, saveRecords} from '../agencyConsole';
import {createCarePlan} from './carePlan';
import {seedHourlyCaregiver} from './hourlyCaregiver';
import {seedLiveInCaregiver} from './liveInCaregiver';
import {TEST_LOGINS, TEST_PASSWORD, type TestLogin} from './testLogins';
import {buildRegularVisits, planVisits} from './weeklyPlan';

function createTestCaregiver(
  agency: Agency,
  {displayName, username, email}: TestLogin,
  overrides: Partial<Pick<Caregiver, 'isLiveIn' | 'active'>> = {},
): Promise<Caregiver> {
  const login = {displayName, username, email, password: TEST_PASSWORD};
  return createCaregiver(agency, {...login, ...overrides});
}

async function seedSecondAgency(now: number): Promise<void> {
  const agency = await createAgency({
    name: 'Capital District Caregivers',
    phoneNumber: '(518) 555-0177',
    payrollWeekStartDay: 1,
    allowUnscheduled: false,
  });
  const caregiver = await createTestCaregiver(agency, TEST_LOGINS.secondAgency);
  const plan = await createCarePlan(agency, caregiver, {
    displayName: 'Beatrice Kowalski',
    address: '150 Kent Street, Albany, NY 12206',
    serviceCodes: ['T1019'],
    careNotes: 'Her daughter leaves the day’s list on the refrigerator.',
  });
  const shifts = [{plan, weekdayIndexes: [1, 3, 5], startHour: 10, durationHours: 4}];
  await saveRecords('visits', buildRegularVisits(planVisits(plan, shifts, 14, now)));
}

/** Creates TEST_LOGINS and their records, relative to now. The logins must not exist yet. */
export async function seedEmulators(): Promise<void> {
  const now = Date.now();
  const agency = await createAgency();
  const [hourly, liveIn] = await Promise.all([
    createTestCaregiver(agency, TEST_LOGINS.hourly),
    createTestCaregiver(agency, TEST_LOGINS.liveIn, {isLiveIn: true}),
    createTestCaregiver(agency, TEST_LOGINS.withoutVisits),
    createTestCaregiver(agency, TEST_LOGINS.deactivated, {active: false}),
    seedSecondAgency(now),
  ]);
  await seedHourlyCaregiver(agency, hourly, now);
  await seedLiveInCaregiver(agency, liveIn, now);
}
