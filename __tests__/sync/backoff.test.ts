import {HOUR_MS} from '../../domain/calendar';
import {captureLog, matchRequest, startSignedIn} from '../support/simulation';
import {advanceTime} from '../support/virtualTime';

captureLog();

it('backs off from a failing refresh while a poll finds no result', async () => {
  const {server, phone} = await startSignedIn();
  const isAgencyRead = matchRequest('getDocument', 'agencies');
  server.processingDelayMs = HOUR_MS;
  await phone.clockIn('visit-1');
  await advanceTime(1_000);
  phone.connection.getFault = request => (isAgencyRead(request) ? 'drop_request' : null);

  await phone.refresh();
  await advanceTime(80_000);

  // The first attempt, and retries after 5, 15, 35 and 75 s.
  expect(phone.connection.requests.filter(isAgencyRead)).toHaveLength(5);
});
