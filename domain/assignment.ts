import type {Day} from './calendar';
import type {ClockRejectReason} from './codes';
import type {Agency, Authorization, Client} from './records';

export function isLiveInCaregiver(client: Client, caregiverId: string): boolean {
  return client.liveInCaregiverIds.includes(caregiverId);
}

export function isAssignedCaregiver(client: Client, caregiverId: string): boolean {
  return (
    client.assignedCaregiverIds.includes(caregiverId) || isLiveInCaregiver(client, caregiverId)
  );
}

/** Returns one authorization for each service that the client may receive on `day`. */
export function listAuthorizedServices(
  authorizations: Authorization[],
  clientId: string,
  day: Day,
): Authorization[] {
  const validAuthorizations = authorizations.filter(
    authorization =>
      authorization.clientId === clientId &&
      authorization.validFrom <= day &&
      day <= authorization.validTo,
  );
  return [...new Map(validAuthorizations.map(item => [item.serviceCode, item])).values()];
}

export type ManualVisitRejection = Extract<
  ClockRejectReason,
  'unscheduled_not_allowed' | 'client_not_assigned' | 'authorization_invalid'
>;

interface ManualVisitRequest {
  agency: Agency;
  caregiverId: string;
  client: Client | null;
  authorizations: Authorization[];
  serviceCode: string;
  day: Day;
}

export function findManualVisitRejection(request: ManualVisitRequest): ManualVisitRejection | null {
  const {agency, caregiverId, client, authorizations, serviceCode, day} = request;
  if (!agency.allowUnscheduled) {
    return 'unscheduled_not_allowed';
  }
  if (client?.agencyId !== agency.id || !isAssignedCaregiver(client, caregiverId)) {
    return 'client_not_assigned';
  }
  const services = listAuthorizedServices(authorizations, client.id, day);
  return services.some(service => service.serviceCode === serviceCode)
    ? null
    : 'authorization_invalid';
}
