import {useShallow} from 'zustand/react/shallow';
import {
  checkClockAvailability,
  type ClockAvailability,
  type ClockTarget,
} from '../../domain/clockAttempt';
import {useRecords} from './useSession';
import {useCurrentVisits} from './useVisits';

/** Follows the cache and the queue, so that a change by the agency shows while the screen is open. */
export function useClockAvailability(target: ClockTarget, time: number): ClockAvailability {
  const records = useRecords(
    useShallow(({agency, caregiver, clients, authorizations}) => ({
      agency,
      caregiver,
      clients,
      authorizations,
    })),
  );
  return checkClockAvailability(target, useCurrentVisits(), records, time);
}
