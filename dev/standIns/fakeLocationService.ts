import type {
  LocationProblem,
  LocationResult,
  LocationService,
} from '../../src/services/device/types';
import {createFixNear, DEFAULT_HOME} from './locationFixes';

export interface FakeLocationService extends LocationService {
  /** What `getFix` resolves to. */
  result: LocationResult;
  /** What `requestPermission` resolves to. */
  permissionProblem: LocationProblem | null;
  permissionDelayMs: number;
  fixDelayMs: number;
  getFixCount: number;
  openSettingsCount: number;
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. A zero delay needs no timer. */
function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  if (delayMs === 0 || signal?.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Starts with permission granted and a fix 40 m from DEFAULT_HOME, accurate to 20 m. */
export function createFakeLocationService(): FakeLocationService {
  const location: FakeLocationService = {
    result: {status: 'located', fix: createFixNear(DEFAULT_HOME)},
    permissionProblem: null,
    permissionDelayMs: 0,
    fixDelayMs: 0,
    getFixCount: 0,
    openSettingsCount: 0,
    async requestPermission() {
      await waitForDelay(location.permissionDelayMs);
      return location.permissionProblem;
    },
    async getFix(signal) {
      location.getFixCount += 1;
      await waitForDelay(location.fixDelayMs, signal);
      if (signal.aborted) {
        return {status: 'failed', problem: 'timeout'};
      }
      return location.result;
    },
    async openSettings() {
      location.openSettingsCount += 1;
    },
  };
  return location;
}
