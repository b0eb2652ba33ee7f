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

    async updateRecords(getChanges) {
      await loadPastVisits();
      const {currentVisits, pastVisits, ...otherRecords} = state.getState();
      const cachedRecords = {...otherRecords, visits: [...(pastVisits ?? []), ...currentVisits]};
      const {visits, ...changedRecords} = {...cachedRecords, ...getChanges(cachedRecords)};

      const todayStartTime = getRelativeDayStartTime(
        clock.getTime(),
        0,
        changedRecords.agency.timezone,
      );
      const records = {
        ...changedRecords,
        currentVisits: visits.filter(visit => isCurrentVisit(visit, todayStartTime)),
      };
      const newPastVisits = visits.filter(visit => !isCurrentVisit(visit, todayStartTime));
      // The screens get the records first, so that a full disk does not hide a schedule change.
      state.setState({...records, pastVisits: newPastVisits});
      await storage.saveRecords(records, newPastVisits);
    },
  };
}
