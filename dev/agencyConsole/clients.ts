import {addDays, getAgencyDay} from '../../domain/calendar';
import type {Authorization, Caregiver, Client} from '../../domain/records';
import {DEFAULT_HOME} from '../standIns/locationFixes';
import {createUniqueId, saveRecord} from './documents';
import {DEFAULT_SERVICE_CODE, SERVICE_NAMES} from './services';

const AUTHORIZATION_RANGE_DAYS = 180;

/** Creates a client who is assigned to `caregiver`, and lives with them if they are a live-in. */
export function createClient(
  caregiver: Caregiver,
  overrides: Partial<Client> = {},
): Promise<Client> {
  return saveRecord<Client>('clients', {
    id: createUniqueId('client'),
    agencyId: caregiver.agencyId,
    displayName: 'Eleanor Whitfield',
    address: '418 Alder Street, Apt 2, Albany, NY 12203',
    ...DEFAULT_HOME,
    assignedCaregiverIds: [caregiver.id],
    liveInCaregiverIds: caregiver.isLiveIn ? [caregiver.id] : [],
    liveInStartDate: null,
    ...overrides,
  });
}

/** Creates an authorization that is valid for half a year before and after today. */
export function createAuthorization(
  client: Client,
  overrides: Partial<Authorization> = {},
): Promise<Authorization> {
  const today = getAgencyDay(Date.now(), 'UTC');
  const serviceCode = overrides.serviceCode ?? DEFAULT_SERVICE_CODE;
  return saveRecord<Authorization>('authorizations', {
    id: createUniqueId('authorization'),
    clientId: client.id,
    serviceCode,
    serviceName: SERVICE_NAMES[serviceCode] ?? serviceCode,
    validFrom: addDays(today, -AUTHORIZATION_RANGE_DAYS),
    validTo: addDays(today, AUTHORIZATION_RANGE_DAYS),
    ...overrides,
  });
}

/** Creates a client with an authorization for each of `serviceCodes`. */
export async function createAuthorizedClient(
  caregiver: Caregiver,
  overrides: Partial<Client> = {},
  serviceCodes = [DEFAULT_SERVICE_CODE],
): Promise<Client> {
  const client = await createClient(caregiver, overrides);
  await Promise.all(serviceCodes.map(serviceCode => createAuthorization(client, {serviceCode})));
  return client;
}
