import {findSessionEndReason} from '../auth/profile';
import {hasErrorCode} from '../backend';
import {logError} from '../logger';
import type {SessionEndReason} from '../storage/accountStorage';
import {getRetryDelayMs} from './retrySchedule';
import type {SyncContext} from './syncContext';
import {createSyncSteps, type RefreshScope} from './syncSteps';

export interface SyncStatus {
  isSyncing: boolean;
  /** Whether the last finished run failed. A retry is then scheduled. */
  hasFailed: boolean;
}

export interface SyncLoop {
  /** Sends the queue and refreshes `scopes` now. Resolves when the run ends, even in failure. */
  requestSync(scopes: RefreshScope[]): Promise<void>;
  /** Like requestSync, except that after a failure the refresh waits for the scheduled retry. */
  scheduleRefresh(scopes: RefreshScope[]): void;
  waitUntilIdle(): Promise<void>;
}

interface SyncLoopOptions {
  /** Stops the loop for good. It must abort the requests of the context too. */
  signal: AbortSignal;
  onStatusChange(status: Partial<SyncStatus>): void;
  onAccessLost(reason: SessionEndReason): void;
}

/** Runs one step at a time, so that an old reply can never overwrite a newer one. */
export function createSyncLoop(
  context: SyncContext,
  {signal, onStatusChange, onAccessLost}: SyncLoopOptions,
): SyncLoop {
  const steps = createSyncSteps(context);
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let retryIndex = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function checkAccess(): Promise<void> {
    try {
      const endReason = await findSessionEndReason(context.requests, context.caregiver);
      if (endReason !== null) {
        onAccessLost(endReason);
      }
    } catch (error) {
      logError('Access check failed', error);
    }
  }

  /** Resolves to whether every due step succeeded. */
  async function runDueSteps(): Promise<boolean> {
    try {
      for (let runStep = steps.getNextStep(); runStep; runStep = steps.getNextStep()) {
        if (await runStep()) {
          retryIndex = 0;
        }
      }
      retryIndex = 0;
      return true;
    } catch (error) {
      logError('Sync step failed', error);
      if (hasErrorCode(error, 'denied')) {
        await checkAccess();
      }
      return false;
    }
  }

  async function runUntilIdle(): Promise<void> {
    onStatusChange({isSyncing: true});
    let hasFailed;
    do {
      isRunRequested = false;
      hasFailed = !(await runDueSteps());
    } while (isRunRequested && !signal.aborted);
    activeRun = null;

    const delayMs = hasFailed ? getRetryDelayMs(retryIndex++) : steps.getNextPollDelayMs();
    if (delayMs !== null && !signal.aborted) {
      timer = setTimeout(() => startRun([]), delayMs);
    }
    onStatusChange({isSyncing: false, hasFailed});
  }

  function startRun(scopes: RefreshScope[]): Promise<void> {
    clearTimeout(timer);
    steps.requestWork(scopes);
    isRunRequested = true;
    activeRun ??= runUntilIdle();
    return activeRun;
  }

  return {
    requestSync(scopes) {
      retryIndex = 0;
      return startRun(scopes);
    },
    scheduleRefresh(scopes) {
      if (retryIndex === 0) {
        startRun(scopes);
      } else {
        steps.requestWork(scopes);
      }
    },
    waitUntilIdle: () => activeRun ?? Promise.resolve(),
  };
}
