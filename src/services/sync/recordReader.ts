import type * as z from 'zod';
import {addDays, getAgencyDay} from '../../../domain/calendar';
import {visitSchema, type Visit} from '../../../domain/records';
import {signoffDocumentSchema, type SignoffDocument} from '../../../domain/signoff';
import {PAST_SIGNOFF_DAY_COUNT} from '../../../domain/signoffCard';
import {hasErrorCode, type DocumentQuery, type RawDocument} from '../backend';
import {parseDocument} from '../parseDocument';
import {createSignoffQuery} from './queries';
import type {SyncContext} from './syncContext';

/** Reads and validates records for one sync step. An invalid record hides no other. */
export interface RecordReader {
  /** The ids of the documents that were left out because they failed validation. */
  invalidIds: Set<string>;
  readRecord<Value>(
    collection: 'agencies' | 'caregivers',
    id: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | undefined>;
  /** A document that several of the queries match is returned once. */
  queryRecords<Value>(queries: DocumentQuery[], schema: z.ZodType<Value>): Promise<Value[]>;
  /** Leaves out a visit that was deleted or that belongs to another caregiver now. */
  readVisits(ids: string[]): Promise<Visit[]>;
  readRecentSignoffs(): Promise<SignoffDocument[]>;
}

export function createRecordReader({requests, caregiver, cache, clock}: SyncContext): RecordReader {
  const invalidIds = new Set<string>();

  function parseDocuments<Value>(
    documents: (RawDocument | null)[],
    schema: z.ZodType<Value>,
  ): Value[] {
    const valuesById = new Map<string, Value>();
    for (const document of documents.filter(item => item !== null)) {
      const value = parseDocument(schema, document);
      if (value === undefined) {
        invalidIds.add(document.id);
      } else {
        valuesById.set(document.id, value);
      }
    }
    return [...valuesById.values()];
  }

  async function queryRecords<Value>(
    queries: DocumentQuery[],
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    const results = await Promise.all(queries.map(requests.queryDocuments));
    return parseDocuments(results.flat(), schema);
  }

  async function getOwnVisit(id: string): Promise<RawDocument | null> {
    try {
      return await requests.getDocument('visits', id);
    } catch (error) {
      if (hasErrorCode(error, 'denied')) {
        return null;
      }
      throw error;
    }
  }

  return {
    invalidIds,
    queryRecords,
    async readRecord(collection, id, schema) {
      return parseDocuments([await requests.getDocument(collection, id)], schema)[0];
    },
    async readVisits(ids) {
      return parseDocuments(await Promise.all(ids.map(getOwnVisit)), visitSchema);
    },
    readRecentSignoffs() {
      const today = getAgencyDay(clock.getTime(), cache.getCurrentRecords().agency.timezone);
      const query = createSignoffQuery(caregiver, addDays(today, -PAST_SIGNOFF_DAY_COUNT));
      return queryRecords([query], signoffDocumentSchema);
    },
  };
}
