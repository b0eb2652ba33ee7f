import {MINUTE_MS} from '../../domain/calendar';
import {captureLog, listUploadResults, startSignedIn} from '../support/simulation';
import {advanceTime, advanceUntil} from '../support/virtualTime';

captureLog();

function listRetryDelaysInSeconds(phone) {
  const times = phone.listRequests('createDocument').map(request => request.time);
  return times.slice(1).map((time, index) => Math.round((time - times[index]) / 1_000));
}

async function startWithFailedUploads(attemptCount) {
  const {server, phone} = await startSignedIn();
  phone.setFault('drop_request');
  await phone.clockIn('visit-1');
  await advanceUntil(() => phone.listRequests('createDocument').length === attemptCount);
  await advanceTime(1_000);
  return {server, phone};
}

it('retries after 5 s and doubles the delay up to 5 minutes, also in the foreground', async () => {
  const {phone} = await startWithFailedUploads(10);

  expect(listRetryDelaysInSeconds(phone)).toEqual([5, 10, 20, 40, 80, 160, 300, 300, 300]);
});

it('abandons a stalled request after 15 s and retries 5 s later', async () => {
  const {phone} = await startSignedIn();
  phone.setFault('stall');

  await phone.clockIn('visit-1');
  await advanceTime(21_000);

  expect(listRetryDelaysInSeconds(phone)).toEqual([20]);
});

it('finds a restored network by its own retry, with no reconnect event', async () => {
  const {server, phone} = await startWithFailedUploads(8);

  phone.setFault(null);
  await advanceTime(5 * MINUTE_MS + 1_000);

  expect(listUploadResults(server)).toEqual(['sent']);
});

it.each([
  ['a reconnect', phone => phone.device.network.emitReconnect()],
  ['Sync now', phone => phone.getSession().requestSync(['recent'])],
  ['a push message', phone => phone.device.push.sendMessage()],
  ['a restart', phone => phone.restart()],
  ['a resume', phone => [false, true].forEach(phone.getRuntime().setForeground)],
])('retries at once after %s', async (_trigger, triggerSync) => {
  const {server, phone} = await startWithFailedUploads(8);

  phone.setFault(null);
  triggerSync(phone);
  await advanceTime(2_000);

  expect(listUploadResults(server)).toEqual(['sent']);
});

it('starts again at 5 s when the attempt after a reconnect fails', async () => {
  const {phone} = await startWithFailedUploads(8);

  phone.device.network.emitReconnect();
  await advanceTime(6_000);

  expect(listRetryDelaysInSeconds(phone).slice(-2)).toEqual([1, 5]);
});

it('sends nothing after the runtime has stopped', async () => {
  const {phone} = await startWithFailedUploads(1);

  await phone.waitForResult(phone.getRuntime().stop());

  expect(jest.getTimerCount()).toBe(0);
  expect(phone.listRequests('createDocument')).toHaveLength(1);
});

it('resumes the session when a stopped runtime starts again', async () => {
  const {server, phone} = await startWithFailedUploads(1);
  phone.setFault(null);

  phone.getRuntime().stop();
  await phone.waitForResult(phone.getRuntime().start());
  await advanceTime(2_000);

  expect(listUploadResults(server)).toEqual(['sent']);
});
