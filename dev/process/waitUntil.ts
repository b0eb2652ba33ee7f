import {setTimeout as sleep} from 'node:timers/promises';

interface WaitOptions {
  timeoutMs: number;
  pollIntervalMs: number;
  /** Aborting it stops the polling and rejects. */
  signal?: AbortSignal;
}

/** Polls `isDone`. Resolves to true once it holds, or to false after `timeoutMs`. */
export async function waitUntil(
  isDone: () => boolean | Promise<boolean>,
  {timeoutMs, pollIntervalMs, signal}: WaitOptions,
): Promise<boolean> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      return false;
    }
    await sleep(pollIntervalMs, undefined, {signal});
  }
  return true;
}
