import {
  Timestamp,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type * as z from 'zod';
import type {RejectReason} from '../../domain/codes';
import {idSchema, type UploadResult} from '../../domain/fields';
import {compareTimestamps, parseDocument} from './documents';

/** Runs in the upload's transaction. Returns the fields to set on the upload's document. */
export type UploadStep = (transaction: Transaction) => Promise<UploadResult>;

/** What differs between the queue of clock events and the queue of sign-offs. */
export interface UploadQueue<Upload> {
  schema: z.ZodType<Upload>;
  /** The field with the phone's time, which orders uploads of equal `createTime`. */
  timeField: keyof Upload & string;
  createRejection(rejectReason: RejectReason): UploadResult;
  /**
   * Runs the upload's queries. They precede the transaction so that they lock no index range,
   * and stay true because no later upload of the caregiver is applied before this one.
   */
  prepareStep(firestore: Firestore, upload: Upload, serverTime: number): Promise<UploadStep>;
}

function getDeviceTimestamp(document: QueryDocumentSnapshot, timeField: string): Timestamp | null {
  const value: unknown = document.get(timeField);
  return value instanceof Timestamp ? value : null;
}

function compareUploads(
  first: QueryDocumentSnapshot,
  second: QueryDocumentSnapshot,
  timeField: string,
): number {
  return (
    compareTimestamps(first.createTime, second.createTime) ||
    compareTimestamps(
      getDeviceTimestamp(first, timeField) ?? first.createTime,
      getDeviceTimestamp(second, timeField) ?? second.createTime,
    ) ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/** A document without a valid `caregiverId` is in no caregiver's queue, and is processed alone. */
async function listQueuedUploads(created: QueryDocumentSnapshot): Promise<QueryDocumentSnapshot[]> {
  const caregiverId = idSchema.safeParse(created.get('caregiverId'));
  if (!caregiverId.success) {
    return [created];
  }
  const queued = await created.ref.parent
    .where('caregiverId', '==', caregiverId.data)
    .where('syncState', '==', 'queued')
    .get();
  return queued.docs;
}

async function applyUpload<Upload>(
  firestore: Firestore,
  queue: UploadQueue<Upload>,
  document: QueryDocumentSnapshot,
): Promise<void> {
  const upload = parseDocument(queue.schema, document);
  // The schema also reads a number as a time, and a number can exceed the range of a Timestamp.
  const isValid =
    upload.status === 'parsed' && getDeviceTimestamp(document, queue.timeField) !== null;
  const runStep: UploadStep = isValid
    ? await queue.prepareStep(firestore, upload.record, document.createTime.toMillis())
    : async () => queue.createRejection('invalid_record');

  await firestore.runTransaction(async transaction => {
    const current = await transaction.get(document.ref);
    if (current.get('syncState') === 'queued') {
      const result = await runStep(transaction);
      transaction.update(document.ref, {...result, serverTime: document.createTime});
    }
  });
}

/**
 * Triggers arrive more than once and in any order, so a run applies all queued uploads of the
 * caregiver, oldest first. It leaves them to a newer upload's run when there is one, so that the
 * runs of a backlog do not contend for the same locks. A Firestore error ends the run for a retry.
 */
export async function processUploadQueue<Upload>(
  firestore: Firestore,
  queue: UploadQueue<Upload>,
  created: QueryDocumentSnapshot,
): Promise<void> {
  const documents = await listQueuedUploads(created);
  const ownDocument = documents.find(({id}) => id === created.id) ?? created;
  if (documents.some(document => compareUploads(document, ownDocument, queue.timeField) > 0)) {
    return;
  }
  documents.sort((first, second) => compareUploads(first, second, queue.timeField));
  for (const document of documents) {
    await applyUpload(firestore, queue, document);
  }
}
