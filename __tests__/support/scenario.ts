import {createAgency, createCaregiver, createClient, createVisit} from '../../dev/agencyConsole';
import {getTimezoneAtHour} from '../../dev/agencyConsole/timezones';
import {createFakeClock} from '../../dev/standIns/fakeClock';
import {createFakeDevice} from '../../dev/standIns/fakeDevice';
import {createFixNear, DEFAULT_HOME} from '../../dev/standIns/locationFixes';
import {getAgencyDay, getWeekdayIndex} from '../../domain/calendar';

/** A Tuesday, for tests that expect literal times. */
export const TUESDAY_9_AM = '2027-01-05T09:00-05:00';

/** Returns the settings under which real time is about noon on the fourth day of the week. */
function getMidweekNoonSettings() {
  const timezone = getTimezoneAtHour(12);
  const weekdayIndex = getWeekdayIndex(getAgencyDay(Date.now(), timezone));
  return {timezone, payrollWeekStartDay: (weekdayIndex + 4) % 7};
}

/**
 * Creates an agency, its caregiver Maria Lopez, her client Eleanor Whitfield, and her phone.
 *
 * Without `time`, the phone's clock follows real time, which the server needs to verify a visit.
 * With `time`, the clock stands still there, and the agency is in New York with weeks from Sunday.
 */
export async function createScenario({time, ...overrides} = {}) {
  const agency = await createAgency({...(!time && getMidweekNoonSettings()), ...overrides.agency});
  const caregiver = await createCaregiver(agency, overrides.caregiver);
  const client = await createClient(caregiver, overrides.client);
  const device = createFakeDevice(time && {clock: createFakeClock(() => Date.parse(time))});
  return {agency, caregiver, client, device};
}

/** Adds a two-hour `visit` that starts at the phone's time, unless `options.visit` says otherwise. */
export async function createVisitScenario(options = {}) {
  const scenario = await createScenario(options);
  const scheduledStart = scenario.device.clock.getTime();
  return {...scenario, visit: await createVisit(scenario, {scheduledStart, ...options.visit})};
}

/** Creates a visit with a new client of the scenario's caregiver. */
export async function createVisitWithClient({caregiver, device}, displayName, overrides = {}) {
  const client = await createClient(caregiver, {displayName});
  return createVisit({caregiver, client}, {scheduledStart: device.clock.getTime(), ...overrides});
}

export function setDistanceFromHome(device, distanceM, accuracyM = 20) {
  device.location.result = {
    status: 'located',
    fix: createFixNear(DEFAULT_HOME, distanceM, accuracyM),
  };
}
