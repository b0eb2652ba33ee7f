import {randomUUID} from 'node:crypto';
import {getAgencyDay} from '../../domain/calendar';
import type {SignoffDocument} from '../../domain/signoff';
import {saveRecord} from './documents';
import type {VisitParties} from './visits';

/** Creates a sign-off as the server leaves it once accepted. `signedAt` defaults to now. */
export function createSignoff(
  {agency, caregiver, client}: VisitParties,
  overrides: Partial<SignoffDocument> = {},
): Promise<SignoffDocument> {
  const signedAt = overrides.signedAt ?? Date.now();
  return saveRecord<SignoffDocument & {serverTime: number}>('liveInSignoffs', {
    id: randomUUID(),
    agencyId: agency.id,
    caregiverId: caregiver.id,
    clientId: client.id,
    day: getAgencyDay(signedAt, agency.timezone),
    signedAt,
    serverTime: signedAt,
    lat: client.lat,
    lng: client.lng,
    syncState: 'sent',
    rejectReason: null,
    ...overrides,
  });
}
