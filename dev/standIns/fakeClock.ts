import type {Clock} from '../../src/services/device/types';

export interface FakeClock extends Clock {
  /** Runs the clock `offsetMs` ahead of real time, or behind it when negative. */
  setOffset(offsetMs: number): void;
  /** Moves the clock to `time` in epoch milliseconds, from where it keeps running. */
  setTime(time: number): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let currentOffsetMs = 0;
  return {
    getTime: () => Date.now() + currentOffsetMs,
    setOffset(offsetMs) {
      currentOffsetMs = offsetMs;
    },
    setTime(time) {
      currentOffsetMs = time - Date.now();
    },
    advanceTime(durationMs) {
      currentOffsetMs += durationMs;
    },
  };
}
