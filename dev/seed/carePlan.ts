import type {Agency, Caregiver, Client} from '../../domain/records';
import {createAuthorization, createClient} from '../agencyConsole';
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
  const client = await createClient(caregiver, clientFields);
  await Promise.all(serviceCodes.map(serviceCode => createAuthorization(client, {serviceCode})));
  return {agency, caregiver, client, serviceCode: serviceCodes[0], careNotes};
}
