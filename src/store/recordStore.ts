import {createStore, type StoreApi} from 'zustand/vanilla';
import {getRelativeDayStartTime} from '../../domain/calendar';
import type {Visit} from '../../domain/records';
import {isCurrentVisit} from '../../domain/schedule';
import type {Profile} from '../services/auth/profile';
import type {Clock} from '../services/device/types';
import type {CacheStorage, CurrentRecords} from '../services/storage/cacheStorage';
import type {RecordCache} from '../services/sync/syncContext';

export interface RecordState extends CurrentRecords {
  /** Null until loadPastVisits has read them from storage. */
  pastVisits: Visit[] | null;
}

export interface RecordStore extends RecordCache {
  state: StoreApi<RecordState>;
  loadPastVisits(): Promise<void>;
}

function createEmptyRecords({agency, caregiver}: Profile): CurrentRecords {
  return {
    agency,
    caregiver,
    clients: [],
    authorizations: [],
    currentVisits: [],
    signoffs: [],
    rejectedEvents: [],
    invalidRecordIds: [],
    invalidHistoryIds: [],
    updatedAt: null,
    historyUpdatedAt: null,
  };
}

export async function loadRecordStore(
  storage: CacheStorage,
  profile: Profile,
  clock: Clock,
): Promise<RecordStore> {
  const storedRecords = (await storage.loadCurrentRecords()) ?? createEmptyRecords(profile);
  const state = createStore<RecordState>(() => ({...storedRecords, pastVisits: null}));
  let pastVisitsLoad: Promise<void> | null = null;

  function loadPastVisits(): Promise<void> {
    pastVisitsLoad ??= storage.loadPastVisits().then(({visits, isComplete}) => {
      state.setState(
        isComplete ? {pastVisits: visits} : {pastVisits: visits, historyUpdatedAt: null},
      );
    });
    return pastVisitsLoad;
  }

  return {
    state,
    loadPastVisits,
    getCurrentRecords: state.getState,

    async loadVisits() {
      await loadPastVisits();
      const {pastVisits, currentVisits} = state.getState();
      return [...(pastVisits ?? []), ...currentVisits];
    },

    async updateRecords({visits, ...changes}) {
      const changedState = {...state.getState(), ...changes};
      const todayStartTime = getRelativeDayStartTime(
        clock.getTime(),
        0,
        changedState.agency.timezone,
      );
      const records = {
        ...changedState,
        currentVisits: visits.filter(visit => isCurrentVisit(visit, todayStartTime)),
        pastVisits: visits.filter(visit => !isCurrentVisit(visit, todayStartTime)),
      };
      // The screens get the records first, so that a full disk does not hide a schedule change.
      state.setState(records);
      await storage.saveRecords(records);
    },
  };
}
