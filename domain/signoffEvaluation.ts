import {isLiveInCaregiver} from './assignment';
import {getAgencyDay} from './calendar';
import type {SignoffRejectReason} from './codes';
import {MAX_CLOCK_SKEW_MS} from './limits';
import {getAgencyClient, type RecordRead} from './recordRead';
import type {Agency, Caregiver, Client} from './records';
import type {Signoff} from './signoff';

export interface SignoffRecords {
  agency: RecordRead<Agency>;
  caregiver: RecordRead<Caregiver>;
  client: RecordRead<Client>;
  /** Whether another sign-off for the same caregiver, client and day is `sent`. */
  hasAcceptedSignoff: boolean;
}

export type SignoffEvaluation =
  {syncState: 'rejected'; rejectReason: SignoffRejectReason} | {syncState: 'sent'};

function findSignoffRejection(
  signoff: Signoff,
  serverTime: number,
  {agency, caregiver, client, hasAcceptedSignoff}: SignoffRecords,
): SignoffRejectReason | null {
  if (agency.status !== 'parsed' || caregiver.status !== 'parsed' || client.status === 'invalid') {
    return 'invalid_record';
  }
  const agencyClient = getAgencyClient(client, signoff.agencyId);
  if (
    !caregiver.record.isLiveIn ||
    agencyClient === null ||
    !isLiveInCaregiver(agencyClient, signoff.caregiverId)
  ) {
    return 'not_live_in_client';
  }
  if (
    signoff.day !== getAgencyDay(signoff.signedAt, agency.record.timezone) ||
    signoff.signedAt - serverTime > MAX_CLOCK_SKEW_MS
  ) {
    return 'day_mismatch';
  }
  return hasAcceptedSignoff ? 'duplicate_signoff' : null;
}

/** The server's decision on one sign-off. `serverTime` is when the sign-off reached the server. */
export function evaluateSignoff(
  signoff: Signoff,
  serverTime: number,
  records: SignoffRecords,
): SignoffEvaluation {
  const rejectReason = findSignoffRejection(signoff, serverTime, records);
  return rejectReason ? {syncState: 'rejected', rejectReason} : {syncState: 'sent'};
}
