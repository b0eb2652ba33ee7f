import type {Clock} from '../../src/services/device/types';

export interface FakeClock extends Clock {
  /** Runs the clock `offsetMs` ahead of the base time, or behind it when negative. */
  setOffset(offsetMs: number): void;
  /** Moves the clock to `time` in epoch milliseconds, from where it follows the base time. */
  setTime(time: number): void;
  advanceTime(durationMs: number): void;
}

/** A `getBaseTime` that returns a constant makes a clock that moves only when it is set. */
export function createFakeClock(getBaseTime: () => number = () => Date.now()): FakeClock {
  let currentOffsetMs = 0;
  return {
    getTime: () => getBaseTime() + currentOffsetMs,
    setOffset(offsetMs) {
      currentOffsetMs = offsetMs;
    },
    setTime(time) {
      currentOffsetMs = time - getBaseTime();
    },
    advanceTime(durationMs) {
      currentOffsetMs += durationMs;
    },
  };
}
