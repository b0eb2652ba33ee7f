// Importing this module wraps the global fetch. Import it before firebase/auth, whose Node build
// captures fetch when it loads. Every other Firebase build looks fetch up on each request.

const onlineFetch = globalThis.fetch;
const requestsInFlight = new Set<AbortController>();
let isAirplaneModeOn = false;

async function fetchUnlessOffline(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const controller = new AbortController();
  if (isAirplaneModeOn || init?.signal?.aborted) {
    controller.abort();
  }
  init?.signal?.addEventListener('abort', () => controller.abort());
  requestsInFlight.add(controller);
  try {
    return await onlineFetch(input, {...init, signal: controller.signal});
  } catch (error) {
    const isCutOff = controller.signal.aborted && !init?.signal?.aborted;
    throw isCutOff ? new TypeError('Network request failed') : error;
  } finally {
    requestsInFlight.delete(controller);
  }
}

globalThis.fetch = fetchUnlessOffline;

/**
 * While on, every fetch in this process fails as it does on a phone with no signal. Turning it on
 * also fails the requests in flight, which the server may already have committed.
 */
export function setAirplaneMode(isOn: boolean): void {
  isAirplaneModeOn = isOn;
  if (isOn) {
    requestsInFlight.forEach(controller => controller.abort());
  }
}
