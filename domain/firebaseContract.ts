export const FUNCTIONS_REGION = 'us-central1';

export type CollectionName =
  | 'agencies'
  | 'caregivers'
  | 'clients'
  | 'authorizations'
  | 'visits'
  | 'clockEvents'
  | 'liveInSignoffs';
