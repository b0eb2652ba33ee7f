import {buildAuthorization, buildClient} from '../support/factories';
import {captureLog, createSeededServer, startSignedIn} from '../support/simulation';

captureLog();

const HOMEMAKER = {id: 'homemaker', serviceCode: 'S5130'};

function listAuthorizationIds(phone) {
  return phone
    .getView()
    .records.authorizations.map(({id}) => id)
    .sort();
}

it('keeps valid authorizations through a refresh without reading them', async () => {
  const {server, phone} = await startSignedIn();
  server.saveRecord('authorizations', buildAuthorization(HOMEMAKER));

  await phone.refresh(['recent']);

  expect(listAuthorizationIds(phone)).toEqual(['for-client-1']);
});

it('reads all authorizations on request', async () => {
  const {server, phone} = await startSignedIn();
  server.saveRecord('authorizations', buildAuthorization(HOMEMAKER));

  await phone.refresh(['recent', 'authorizations']);

  expect(listAuthorizationIds(phone)).toEqual(['for-client-1', 'homemaker']);
});

it('reads the authorizations of a new client', async () => {
  const {server, phone} = await startSignedIn();
  server.saveRecord('clients', buildClient({id: 'client-3'}));
  server.saveRecord('authorizations', buildAuthorization({...HOMEMAKER, clientId: 'client-3'}));

  await phone.refresh(['recent']);

  expect(listAuthorizationIds(phone)).toEqual(['for-client-1', 'homemaker']);
});

it('finds a renewal on the last day of an authorization', async () => {
  const server = createSeededServer();
  server.saveRecord(
    'authorizations',
    buildAuthorization({id: 'for-client-1', validTo: '2027-01-11'}),
  );
  const {phone} = await startSignedIn(server);
  server.saveRecord('authorizations', buildAuthorization({id: 'renewal', validFrom: '2027-01-12'}));

  await phone.refresh(['recent']);

  expect(listAuthorizationIds(phone)).toEqual(['for-client-1', 'renewal']);
});

it('drops the authorizations of a client who is no longer assigned', async () => {
  const {server, phone} = await startSignedIn();
  server.saveRecord('clients', buildClient({assignedCaregiverIds: []}));

  await phone.refresh(['recent']);

  expect(listAuthorizationIds(phone)).toEqual([]);
});
