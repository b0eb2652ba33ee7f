import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {getAgencyDay, MINUTE_MS, type Day} from '../../domain/calendar';
import {useRuntime} from './useRuntime';
import {useRecords} from './useSession';

/**
 * Returns the phone's time, and re-renders at each multiple of `intervalMs` and on a return from
 * the background, where timers do not run.
 */
export function useCurrentTime(intervalMs: number = MINUTE_MS): number {
  const {clock} = useRuntime().device;
  const [time, setTime] = useState(() => clock.getTime());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateTime(): void {
      const now = clock.getTime();
      setTime(now);
      clearTimeout(timer);
      timer = setTimeout(updateTime, intervalMs - (now % intervalMs));
    }
    updateTime();
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return time;
}

/** Returns today in the agency timezone. */
export function useAgencyDay(): Day {
  const timezone = useRecords(records => records.agency.timezone);
  return getAgencyDay(useCurrentTime(), timezone);
}
