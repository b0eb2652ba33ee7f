import {randomUUID} from 'node:crypto';
import {Timestamp, type DocumentSnapshot} from 'firebase-admin/firestore';
import type * as z from 'zod';
import {clockEventDocumentSchema, type ClockEventDocument} from '../../domain/clockEvent';
import type {CollectionName} from '../../domain/firebaseContract';
import {visitSchema, type Visit} from '../../domain/records';
import {signoffDocumentSchema, type SignoffDocument} from '../../domain/signoff';
import {adminFirestore} from './adminApp';

const TIME_FIELDS = new Set([
  'scheduledStart',
  'scheduledEnd',
  'deviceTime',
  'uploadAttemptTime',
  'serverTime',
  'signedAt',
]);
const SUMMARY_FIELDS = new Set(['clockInSummary', 'clockOutSummary']);

export function createUniqueId(prefix: string): string {
  return `${prefix}-${randomUUID()}`;
}

/** Converts times from epoch milliseconds to Timestamps, and omits the id. */
function serializeRecord(record: object): Record<string, unknown> {
  const fields = Object.entries(record).filter(([name]) => name !== 'id');
  return Object.fromEntries(
    fields.map(([name, value]) => {
      if (TIME_FIELDS.has(name) && typeof value === 'number') {
        return [name, Timestamp.fromMillis(value)];
      }
      return [name, SUMMARY_FIELDS.has(name) && value ? serializeRecord(value) : value];
    }),
  );
}

export async function saveRecords<Saved extends {id: string}>(
  collection: CollectionName,
  records: Saved[],
): Promise<void> {
  const batch = adminFirestore.batch();
  for (const record of records) {
    batch.set(adminFirestore.collection(collection).doc(record.id), serializeRecord(record));
  }
  await batch.commit();
}

export async function saveRecord<Saved extends {id: string}>(
  collection: CollectionName,
  record: Saved,
): Promise<Saved> {
  await saveRecords(collection, [record]);
  return record;
}

/** `changes` is not validated, so that a test can make a record malformed. */
export async function updateRecord(
  collection: CollectionName,
  id: string,
  changes: Record<string, unknown>,
): Promise<void> {
  await adminFirestore.collection(collection).doc(id).update(serializeRecord(changes));
}

function parseSnapshot<Parsed>(schema: z.ZodType<Parsed>, snapshot: DocumentSnapshot): Parsed {
  if (!snapshot.exists) {
    throw new Error(`Document does not exist: path=${snapshot.ref.path}`);
  }
  return schema.parse({...snapshot.data(), id: snapshot.id});
}

export async function getRecord<Parsed>(
  collection: CollectionName,
  id: string,
  schema: z.ZodType<Parsed>,
): Promise<Parsed> {
  return parseSnapshot(schema, await adminFirestore.collection(collection).doc(id).get());
}

/** Returns the records whose `field` equals `value`. */
export async function listRecords<Parsed>(
  collection: CollectionName,
  field: string,
  value: string,
  schema: z.ZodType<Parsed>,
): Promise<Parsed[]> {
  const {docs} = await adminFirestore.collection(collection).where(field, '==', value).get();
  return docs.map(snapshot => parseSnapshot(schema, snapshot));
}

export function getVisit(visitId: string): Promise<Visit> {
  return getRecord('visits', visitId, visitSchema);
}

export function listVisits(caregiverId: string): Promise<Visit[]> {
  return listRecords('visits', 'caregiverId', caregiverId, visitSchema);
}

/** Returns the caregiver's events in `deviceTime` order. */
export async function listClockEvents(caregiverId: string): Promise<ClockEventDocument[]> {
  const events = await listRecords(
    'clockEvents',
    'caregiverId',
    caregiverId,
    clockEventDocumentSchema,
  );
  return events.sort((first, second) => first.deviceTime - second.deviceTime);
}

/** Returns the caregiver's sign-offs in `signedAt` order. */
export async function listSignoffs(caregiverId: string): Promise<SignoffDocument[]> {
  const signoffs = await listRecords(
    'liveInSignoffs',
    'caregiverId',
    caregiverId,
    signoffDocumentSchema,
  );
  return signoffs.sort((first, second) => first.signedAt - second.signedAt);
}
