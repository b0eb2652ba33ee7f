import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  Query,
  Timestamp,
} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions/logger';
import type * as z from 'zod';
import type {RecordRead} from '../../domain/recordRead';
import type {CollectionName} from '../../domain/firebaseContract';

export function getCollection(firestore: Firestore, name: CollectionName): CollectionReference {
  return firestore.collection(name);
}

export function queryByOwner(
  firestore: Firestore,
  name: CollectionName,
  owner: {agencyId: string; caregiverId: string},
): Query {
  return getCollection(firestore, name)
    .where('agencyId', '==', owner.agencyId)
    .where('caregiverId', '==', owner.caregiverId);
}

/** Logs the names of invalid fields and never their values, which can identify a client. */
export function parseDocument<Value>(
  schema: z.ZodType<Value>,
  document: DocumentSnapshot,
): RecordRead<Value> {
  const fields = document.data();
  if (fields === undefined) {
    return {status: 'missing'};
  }
  const result = schema.safeParse({...fields, id: document.id});
  if (result.success) {
    return {status: 'parsed', record: result.data};
  }
  const fieldNames = result.error.issues.map(issue => issue.path.join('.'));
  logger.warn(`Cannot parse document: path=${document.ref.path}, fields=${fieldNames.join(',')}`);
  return {status: 'invalid', fields};
}

export function parseValidDocuments<Value>(
  schema: z.ZodType<Value>,
  documents: DocumentSnapshot[],
): Value[] {
  return documents
    .map(document => parseDocument(schema, document))
    .flatMap(read => (read.status === 'parsed' ? [read.record] : []));
}

/** Keeps the full precision: two writes can commit within one millisecond. */
export function compareTimestamps(first: Timestamp, second: Timestamp): number {
  return first.seconds - second.seconds || first.nanoseconds - second.nanoseconds;
}
