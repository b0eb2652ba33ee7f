/** Monday 09:00 in New York, when the visit of `createVisit` starts. */
export const START_TIME = Date.parse('2027-01-11T09:00-05:00');

const MAX_WAIT_MS = 30 * 60_000;

export function installVirtualTime() {
  jest.useFakeTimers({now: START_TIME, doNotFake: ['setImmediate', 'nextTick', 'performance']});
}

export function waitForTimer(delayMs: number) {
  return new Promise<void>(resolve => setTimeout(resolve, delayMs));
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Jest's own asynchronous functions wait a real millisecond for each timer that they fire. */
export async function advanceUntil(isDone: () => boolean) {
  const deadline = Date.now() + MAX_WAIT_MS;
  await flushPromises();
  while (!isDone()) {
    if (jest.getTimerCount() === 0 || Date.now() > deadline) {
      throw new Error(`Condition never held: condition=${isDone}, timeoutMs=${MAX_WAIT_MS}`);
    }
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}

export async function advanceUntilResolved<Result>(promise: Promise<Result>) {
  let isSettled = false;
  const trackedPromise = promise.finally(() => (isSettled = true));
  await advanceUntil(() => isSettled);
  return trackedPromise;
}

export function advanceTime(durationMs: number) {
  return advanceUntilResolved(waitForTimer(durationMs));
}
