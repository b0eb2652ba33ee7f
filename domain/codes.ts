export type ExceptionCode =
  | 'location_unavailable'
  | 'client_location_missing'
  | 'outside_geofence'
  | 'low_accuracy'
  | 'mock_location'
  | 'outside_window'
  | 'visit_marked_missed'
  | 'overlapping_visit'
  | 'clock_skew'
  | 'exception_reason_present';

export type ClockRejectReason =
  | 'visit_not_found'
  | 'invalid_record'
  | 'visit_cancelled'
  | 'visit_not_scheduled'
  | 'visit_not_in_progress'
  | 'visit_already_exists'
  | 'unscheduled_not_allowed'
  | 'client_not_assigned'
  | 'authorization_invalid'
  | 'other_visit_in_progress';

export type SignoffRejectReason =
  'invalid_record' | 'not_live_in_client' | 'day_mismatch' | 'duplicate_signoff';

/** Why an accepted event no longer counts. Only the phone derives these. */
export type VoidReason = 'visit_not_found' | 'visit_cancelled' | 'visit_reset';

/** The phone sets `permission_denied` when the security rules refuse a write. */
export type RejectReason =
  ClockRejectReason | SignoffRejectReason | VoidReason | 'permission_denied';

export const LOCATION_REASONS = ['client out of home', 'GPS problem', 'other'] as const;
export const NO_FIX_REASON = 'location unavailable';
export type ExceptionReason = (typeof LOCATION_REASONS)[number] | typeof NO_FIX_REASON;

export const CLOCK_IN_TIME_REASONS = [
  'schedule changed',
  'arrived early or late',
  'other',
] as const;
export const LATE_CLOCK_OUT_REASON = 'forgot to clock out';
export type TimeExceptionReason =
  (typeof CLOCK_IN_TIME_REASONS)[number] | typeof LATE_CLOCK_OUT_REASON;
