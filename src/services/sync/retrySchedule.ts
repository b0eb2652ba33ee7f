import {MINUTE_MS} from '../../../domain/calendar';

const FIRST_RETRY_DELAY_MS = 5_000;
const FIRST_POLL_DELAY_MS = 250;
const POLL_DELAY_FACTOR = 1.5;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** `retryIndex` is 0 after the first failure. */
export function getRetryDelayMs(retryIndex: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
}

/** `pollIndex` is 0 after an upload. */
export function getPollDelayMs(pollIndex: number): number {
  return Math.min(FIRST_POLL_DELAY_MS * POLL_DELAY_FACTOR ** pollIndex, MAX_DELAY_MS);
}
