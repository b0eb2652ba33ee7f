import {BackendError} from './backend';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Rejects with `unreachable` after REQUEST_TIMEOUT_MS or when `signal` aborts. The request itself
 * continues, so its outcome is unknown: a write can still commit.
 */
export function applyTimeout<Result>(
  request: Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(abandonRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abandonRequest);
    request.finally(stopWaiting).then(resolve, reject);
    if (signal?.aborted) {
      abandonRequest();
    }

    function stopWaiting(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abandonRequest);
    }

    function abandonRequest(): void {
      stopWaiting();
      reject(new BackendError('unreachable', `Request abandoned: timeoutMs=${REQUEST_TIMEOUT_MS}`));
    }
  });
}
