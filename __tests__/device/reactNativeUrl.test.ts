import {inMemoryPersistence} from 'firebase/auth';
import {URL as ReactNativeUrl} from 'react-native/Libraries/Blob/URL';
import {createFirebaseClients} from '../../src/services/firebase/clients';
import {createFirebaseBackend} from '../../src/services/firebase/firebaseBackend';

// The emulators' address replaces the production one, and Node has a standard URL class, so no
// other test sees the addresses that a release build calls.
globalThis.URL = ReactNativeUrl;
const backend = createFirebaseBackend(
  createFirebaseClients({apiKey: 'key-1', projectId: 'demo-doorstep'}, inMemoryPersistence),
);

function mockReply(body) {
  globalThis.fetch = jest.fn(async () => Response.json(body));
}

it('calls resolveLogin at its production address', async () => {
  mockReply({result: {email: 'maria@example.com'}});

  await backend.resolveLogin('maria', 'secret');

  expect(fetch.mock.calls[0][0]).toBe(
    'https://us-central1-demo-doorstep.cloudfunctions.net/resolveLogin',
  );
});

it('writes to Firestore at its production address', async () => {
  mockReply({});

  await backend.createDocument('clockEvents', 'event-1', {});

  expect(fetch.mock.calls[0][0]).toBe(
    'https://firestore.googleapis.com/v1/projects/demo-doorstep/databases/(default)/documents:commit?key=key-1',
  );
});
