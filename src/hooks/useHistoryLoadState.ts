import type {VisitView} from '../../domain/visitView';
import {useRecords, useSyncStatus} from './useSession';

export type HistoryLoadState = 'loading' | 'failed' | 'loaded';

/** `visits` is the result of `useAllVisits`. After `failed`, it holds only the recent visits. */
export function useHistoryLoadState(visits: VisitView[] | null): HistoryLoadState {
  const hasHistory = useRecords(records => records.historyUpdatedAt !== null);
  const hasFailed = useSyncStatus(status => status.hasFailed);
  if (visits === null) {
    return 'loading';
  }
  if (hasHistory) {
    return 'loaded';
  }
  return hasFailed ? 'failed' : 'loading';
}
