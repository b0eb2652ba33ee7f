import type {Agency, Caregiver, Client} from '../../domain/records';
import {createAuthorizedClient} from '../agencyConsole';
import type {CarePlan} from './weeklyPlan';

interface CarePlanDetails extends Partial<Client> {
  displayName: string;
  address: string;
  /** The client is authorized for each, and visits are scheduled for the first. */
  serviceCodes: [string, ...string[]];
  careNotes: string | null;
}

/**
 * Every seeded client keeps the default coordinates. The preview's location stand-in cannot know
 * which client is being clocked, so "At the client's home" relies on their being the same.
 */
export async function createCarePlan(
  agency: Agency,
  caregiver: Caregiver,
  {serviceCodes, careNotes, ...clientFields}: CarePlanDetails,
): Promise<CarePlan> {
  const client = await createAuthorizedClient(caregiver, clientFields, serviceCodes);
  return {agency, caregiver, client, serviceCode: serviceCodes[0], careNotes};
}
