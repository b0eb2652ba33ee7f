import {HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import {
  createAgency,
  createAuthorizedClient,
  createCaregiver,
  type CaregiverAccount,
  type VisitParties,
} from '../agencyConsole';
import {getTimezoneAtHour} from '../agencyConsole/timezones';
import type {AppDriver} from './appDriver';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Walks the app through related states, and captures each. */
export type Scene = (app: AppDriver) => Promise<void>;

export interface SceneParties extends VisitParties {
  caregiver: CaregiverAccount;
}

/** A timezone in which the run starts between 9 and 10 in the morning. */
export const SCENE_TIMEZONE = getTimezoneAtHour(9);

/** Returns the next quarter hour, moved by `offsetHours`. */
export function getSceneTime(offsetHours = 0): number {
  return Math.ceil(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS + offsetHours * HOUR_MS;
}

/** Creates an agency of its own for a scene, with one caregiver and one client. */
export async function createParties(
  overrides: Partial<CaregiverAccount> = {},
): Promise<SceneParties> {
  const agency = await createAgency({timezone: SCENE_TIMEZONE});
  const caregiver = await createCaregiver(agency, overrides);
  return {agency, caregiver, client: await createAuthorizedClient(caregiver)};
}
