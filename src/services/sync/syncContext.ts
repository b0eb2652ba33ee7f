import type {QueueEntry} from '../../../domain/queueEntry';
import type {Caregiver, Visit} from '../../../domain/records';
import type {UserRequests} from '../backend';
import type {Clock} from '../device/types';
import type {CurrentRecords} from '../storage/cacheStorage';

/** `visits` replaces both the current and the past visits. */
export type RecordChanges = Partial<Omit<CurrentRecords, 'currentVisits'>> & {visits: Visit[]};

export interface RecordCache {
  getCurrentRecords(): CurrentRecords;
  /** Resolves to the current and the past visits. */
  loadVisits(): Promise<Visit[]>;
  /** Resolves once `changes` are in storage. */
  updateRecords(changes: RecordChanges): Promise<void>;
}

export interface EventQueue {
  /** In upload order. */
  getEntries(): QueueEntry[];
  /** Adds or replaces entries. They become visible only once they are in storage. */
  saveEntries(entries: QueueEntry[]): Promise<void>;
  removeEntries(entries: QueueEntry[]): Promise<void>;
}

export interface SyncContext {
  /** The owner of the queue and the cache, as of sign-in. */
  caregiver: Caregiver;
  requests: UserRequests;
  cache: RecordCache;
  queue: EventQueue;
  clock: Clock;
}
