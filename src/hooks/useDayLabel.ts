import {getAgencyDay} from '../../domain/calendar';
import {useAgencyDay} from './useCurrentTime';
import {useFormatters} from './useFormatters';
import {useRecords} from './useSession';

/** Returns the agency day of `time` as "Today · Mon, Jan 11". A null time stands for today. */
export function useDayLabel(time: number | null): string {
  const {formatRelativeDay} = useFormatters();
  const timezone = useRecords(records => records.agency.timezone);
  const today = useAgencyDay();
  return formatRelativeDay(time === null ? today : getAgencyDay(time, timezone), today);
}
