import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions/logger';
// This import also points the Admin SDK at the emulators.
import {closeAgencyConsole} from '../../dev/agencyConsole';
import {
  buildAgencyDocument,
  buildCaregiverDocument,
  buildClientDocument,
  buildClockEventDocument,
  buildVisitDocument,
  getRelativeTime,
} from './serverDocuments';

/**
 * Connects to a new project in the Firestore emulator. No trigger fires there, so each test
 * decides when, how often and in what order a handler runs.
 */
export function setUpServerEnvironment() {
  const projectId = `demo-handlers-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({projectId}, projectId);
  const firestore = getFirestore(app);
  const logWarning = jest.spyOn(logger, 'warn').mockImplementation();

  afterEach(() => logWarning.mockClear());
  afterAll(async () => {
    await firestore.terminate();
    await deleteApp(app);
    await closeAgencyConsole();
  });

  /** Returns the snapshot that the document's trigger would receive. */
  async function createDocument(collection, data, id = randomUUID()) {
    const reference = firestore.collection(collection).doc(id);
    await reference.create(data);
    return reference.get();
  }

  /** Creates the documents in one commit, which gives them the same `createTime`. */
  async function createDocumentBatch(collection, dataById) {
    const batch = firestore.batch();
    const references = Object.entries(dataById).map(([id, data]) => {
      const reference = firestore.collection(collection).doc(id);
      batch.create(reference, data);
      return reference;
    });
    await batch.commit();
    return firestore.getAll(...references);
  }

  /** Creates an agency, a live-in caregiver and their client. */
  async function createOwner() {
    const owner = {agencyId: randomUUID(), caregiverId: randomUUID(), clientId: randomUUID()};
    await Promise.all([
      createDocument('agencies', buildAgencyDocument(), owner.agencyId),
      createDocument('caregivers', buildCaregiverDocument(owner), owner.caregiverId),
      createDocument('clients', buildClientDocument(owner), owner.clientId),
    ]);
    return owner;
  }

  function createVisit(owner, overrides = {}) {
    return createDocument('visits', buildVisitDocument(owner, overrides));
  }

  function uploadClockEvent(owner, visit, type, offsetMinutes, overrides = {}) {
    const fields = {visitId: visit.id, type, deviceTime: getRelativeTime(offsetMinutes)};
    return createDocument('clockEvents', buildClockEventDocument(owner, {...fields, ...overrides}));
  }

  return {
    firestore,
    logWarning,
    createDocument,
    createDocumentBatch,
    createOwner,
    createVisit,
    uploadClockEvent,
  };
}

export async function readDocumentData(snapshot) {
  return (await snapshot.ref.get()).data();
}

/** Returns each upload's `rejectReason`, or else its `syncState`. */
export async function readResults(snapshots) {
  const uploads = await Promise.all(snapshots.map(readDocumentData));
  return uploads.map(upload => upload.rejectReason ?? upload.syncState);
}

async function deliverInOrder(runHandler, snapshots) {
  for (const snapshot of snapshots) {
    await runHandler(snapshot);
  }
}

function deliverConcurrently(runHandler, snapshots) {
  return Promise.all(snapshots.map(runHandler));
}

/** The ways in which production delivers triggers, and the emulator does not. */
export const DELIVERIES = [
  ['in order', deliverInOrder],
  ['reversed', (runHandler, snapshots) => deliverInOrder(runHandler, snapshots.toReversed())],
  ['twice', (runHandler, snapshots) => deliverInOrder(runHandler, [...snapshots, ...snapshots])],
  ['concurrently', deliverConcurrently],
  [
    'twice concurrently',
    (runHandler, snapshots) => deliverConcurrently(runHandler, [...snapshots, ...snapshots]),
  ],
];
