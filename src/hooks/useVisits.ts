import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {buildRejectedVisits, type RejectedVisit} from '../../domain/rejections';
import {buildVisitViews, type ClientRecords, type VisitView} from '../../domain/visitView';
import {useQueueEntries, useRecords, useSession} from './useSession';

function useClientRecords(): ClientRecords {
  return useRecords(useShallow(({clients, authorizations}) => ({clients, authorizations})));
}

/** The open visits and those from today on, with the pending events applied. */
export function useCurrentVisits(): VisitView[] {
  const currentVisits = useRecords(records => records.currentVisits);
  const entries = useQueueEntries();
  const clientRecords = useClientRecords();
  return useMemo(
    () => buildVisitViews(currentVisits, entries, clientRecords),
    [currentVisits, entries, clientRecords],
  );
}

/** Finds a visit that was current. One from an earlier day becomes past when it is completed. */
export function useVisit(visitId: string): VisitView | undefined {
  const cachedVisit = useRecords(
    ({currentVisits, pastVisits}) =>
      currentVisits.find(({id}) => id === visitId) ?? pastVisits?.find(({id}) => id === visitId),
  );
  const entries = useQueueEntries();
  const clientRecords = useClientRecords();
  return useMemo(
    () =>
      buildVisitViews(cachedVisit ? [cachedVisit] : [], entries, clientRecords).find(
        ({id}) => id === visitId,
      ),
    [cachedVisit, entries, clientRecords, visitId],
  );
}

/** Every cached visit, or null while the past ones are read from storage. Refreshes a stale copy. */
export function useAllVisits(): VisitView[] | null {
  const session = useSession();
  const currentVisits = useRecords(records => records.currentVisits);
  const pastVisits = useRecords(records => records.pastVisits);
  const entries = useQueueEntries();
  const clientRecords = useClientRecords();
  useFocusEffect(
    useCallback(() => {
      session.loadHistory();
    }, [session]),
  );
  return useMemo(
    () => pastVisits && buildVisitViews([...pastVisits, ...currentVisits], entries, clientRecords),
    [pastVisits, currentVisits, entries, clientRecords],
  );
}

export function useRejectedVisits(): RejectedVisit[] {
  const cached = useRecords(
    useShallow(({clients, authorizations, rejectedEvents, currentVisits, pastVisits}) => ({
      clients,
      authorizations,
      rejectedEvents,
      currentVisits,
      pastVisits,
    })),
  );
  const entries = useQueueEntries();
  return useMemo(
    () =>
      buildRejectedVisits([...(cached.pastVisits ?? []), ...cached.currentVisits], entries, cached),
    [cached, entries],
  );
}
