import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setDoc, setLogLevel} from 'firebase/firestore';
import {EMULATOR_HOST, EMULATOR_PORTS} from '../../dev/emulator/settings';
import {
  buildAgencyDocument,
  buildAuthorizationDocument,
  buildCaregiverDocument,
  buildClientDocument,
  buildClockEventDocument,
  buildSignoffDocument,
  buildVisitDocument,
} from './serverDocuments';

function createOwner(caregiverId, agencyId) {
  return {agencyId, caregiverId, clientId: caregiverId};
}

/** Each has one document in every collection, whose id is the caregiver's id. */
export const OWNERS = {
  owner: createOwner('owner', 'agency'),
  coworker: createOwner('coworker', 'agency'),
  outsider: createOwner('outsider', 'other-agency'),
  deactivated: createOwner('deactivated', 'agency'),
  unsubscribed: createOwner('unsubscribed', 'unsubscribed-agency'),
};

function listDocuments(owner) {
  const {agencyId, caregiverId: id} = owner;
  return Object.entries({
    // The other agencies omit `subscriptionActive`, which defaults to true.
    [`agencies/${agencyId}`]: buildAgencyDocument(
      id === 'unsubscribed' ? {subscriptionActive: false} : {},
    ),
    [`caregivers/${id}`]: buildCaregiverDocument(owner, {active: id !== 'deactivated'}),
    [`clients/${id}`]: buildClientDocument(owner),
    [`authorizations/${id}`]: buildAuthorizationDocument(owner),
    [`visits/${id}`]: buildVisitDocument(owner),
    [`clockEvents/${id}`]: buildClockEventDocument(owner),
    [`liveInSignoffs/${id}`]: buildSignoffDocument(owner),
    [`loginAttempts/${id}`]: {attemptTimes: []},
  });
}

/** Resolves to `allowed` or `denied`, and rejects on any other error. */
export function getOutcome(request) {
  return request.then(
    () => 'allowed',
    error => (error.code === 'permission-denied' ? 'denied' : Promise.reject(error)),
  );
}

/** Loads the rules and the documents of OWNERS into a new project, in which no trigger fires. */
export function setUpRulesEnvironment() {
  let environment;
  const connections = new Map();

  function saveDocuments(documents) {
    return environment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore();
      return Promise.all(documents.map(([path, data]) => setDoc(doc(firestore, path), data)));
    });
  }

  /** `uid` is null for a signed-out user. */
  function connectUser(uid, claims = {}) {
    const key = JSON.stringify([uid, claims]);
    if (!connections.has(key)) {
      const context =
        uid === null
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(uid, claims);
      connections.set(key, context.firestore());
    }
    return connections.get(key);
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: EMULATOR_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync(require.resolve('../../firestore.rules'), 'utf8'),
      },
    });
    await saveDocuments(Object.values(OWNERS).flatMap(listDocuments));
  });
  afterAll(() => environment.cleanup());

  return {
    connectUser,
    connectCaregiver: caregiverId => connectUser(`uid-${caregiverId}`, {caregiverId}),
    saveDocument: (path, data) => saveDocuments([[path, data]]),
  };
}
