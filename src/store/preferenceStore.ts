import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../services/device/types';
import {logError} from '../services/logger';
import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  savePreferences,
  type Preferences,
} from '../services/storage/preferenceStorage';

export interface PreferenceStore {
  state: StoreApi<Preferences>;
  /** Keeps the defaults when storage cannot be read. */
  restorePreferences(): Promise<void>;
  /** Applies `changes` at once, and rejects when they cannot be stored. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferenceStore(storage: KeyValueStorage): PreferenceStore {
  const state = createStore<Preferences>(() => DEFAULT_PREFERENCES);
  return {
    state,
    async restorePreferences() {
      try {
        state.setState(await loadPreferences(storage));
      } catch (error) {
        logError('Cannot read preferences', error);
      }
    },
    updatePreferences(changes) {
      state.setState(changes);
      return savePreferences(storage, state.getState());
    },
  };
}
