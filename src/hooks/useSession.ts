import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import {isPendingEntry, type QueueEntry} from '../../domain/queueEntry';
import type {SyncStatus} from '../services/sync/syncLoop';
import type {RecordState} from '../store/recordStore';
import type {UserSession} from '../store/userSession';

export const SessionContext = createContext<UserSession | null>(null);

export function useSession(): UserSession {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSession was called outside SessionContext');
  }
  return session;
}

export function useRecords<Selection>(selector: (records: RecordState) => Selection): Selection {
  return useStore(useSession().records.state, selector);
}

export function useQueueEntries(): QueueEntry[] {
  return useStore(useSession().queue.state, queue => queue.entries);
}

export function usePendingCount(): number {
  return useStore(useSession().queue.state, queue => queue.entries.filter(isPendingEntry).length);
}

export function useUnreadableCount(): number {
  return useStore(useSession().queue.state, queue => queue.unreadableCount);
}

export function useSyncStatus<Selection>(selector: (status: SyncStatus) => Selection): Selection {
  return useStore(useSession().syncStatus, selector);
}
