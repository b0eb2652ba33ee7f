import {useCurrentTime} from './useCurrentTime';
import {useFormatters} from './useFormatters';
import {useRecords} from './useSession';

/** Returns "Last updated [time]", or undefined before the first refresh. */
export function useLastUpdated(): string | undefined {
  const {formatLastUpdated} = useFormatters();
  const updatedAt = useRecords(records => records.updatedAt);
  const currentTime = useCurrentTime();
  return updatedAt === null ? undefined : formatLastUpdated(updatedAt, currentTime);
}
