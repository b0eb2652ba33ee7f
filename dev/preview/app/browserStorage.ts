import type {StringMap} from '../../standIns/stringMap';

/** Defined in vite.config.mts, and new at each start of the preview server. */
declare const __PREVIEW_RUN_ID__: string;

const RUN_ID_KEY = 'previewRunId';

/** Each run has new emulator data, to which an earlier session, cache and queue do not belong. */
export function clearStorageOfPreviousRun(): void {
  if (localStorage.getItem(RUN_ID_KEY) !== __PREVIEW_RUN_ID__) {
    localStorage.clear();
    localStorage.setItem(RUN_ID_KEY, __PREVIEW_RUN_ID__);
  }
}

export function createLocalStorageMap(prefix: string): StringMap {
  return {
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
  };
}
