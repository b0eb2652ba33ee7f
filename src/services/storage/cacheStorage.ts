import * as z from 'zod';
import {DAY_MS} from '../../../domain/calendar';
import {clockEventDocumentSchema} from '../../../domain/clockEvent';
import {
  agencySchema,
  authorizationSchema,
  caregiverSchema,
  clientSchema,
  visitSchema,
  type Visit,
} from '../../../domain/records';
import {signoffDocumentSchema} from '../../../domain/signoff';
import {getVisitLatestTime} from '../../../domain/visitTiming';
import {logError} from '../logger';
import type {EncryptedStorage} from './encryptedStorage';

const CACHE_KEY_PREFIX = 'cache/';
const BUCKET_COUNT = 12;
const BUCKET_DURATION_MS = 7 * DAY_MS;

const currentRecordsSchema = z.object({
  agency: agencySchema,
  caregiver: caregiverSchema,
  clients: z.array(clientSchema),
  authorizations: z.array(authorizationSchema),
  currentVisits: z.array(visitSchema),
  signoffs: z.array(signoffDocumentSchema),
  rejectedEvents: z.array(clockEventDocumentSchema),
  /** The documents that failed validation in the last refresh of each scope. */
  invalidRecordIds: z.array(z.string()),
  invalidHistoryIds: z.array(z.string()),
  /** The time of the last refresh of each scope, or null before the first. */
  updatedAt: z.number().nullable(),
  historyUpdatedAt: z.number().nullable(),
});

/** All that the first screen needs. Past visits are stored apart, so history never slows a start. */
export type CurrentRecords = z.infer<typeof currentRecordsSchema>;

const bucketSchema = z.array(visitSchema);

export interface CacheStorage {
  /** Resolves to null when the cache is missing or unreadable. */
  loadCurrentRecords(): Promise<CurrentRecords | null>;
  loadPastVisits(): Promise<{visits: Visit[]; isComplete: boolean}>;
  saveRecords(records: CurrentRecords & {pastVisits: Visit[]}): Promise<void>;
}

/** One bucket a week keeps each value far below Android's limit of 2 MB for a row. */
function splitIntoBuckets(visits: Visit[]): Visit[][] {
  const buckets = Array.from({length: BUCKET_COUNT}, (): Visit[] => []);
  for (const visit of visits) {
    buckets[Math.floor(getVisitLatestTime(visit) / BUCKET_DURATION_MS) % BUCKET_COUNT]?.push(visit);
  }
  return buckets;
}

function hasSameVisits(bucket: Visit[], storedBucket: Visit[] | null | undefined): boolean {
  const storedVisits = new Set(storedBucket);
  return storedBucket?.length === bucket.length && bucket.every(visit => storedVisits.has(visit));
}

export function createCacheStorage(storage: EncryptedStorage, caregiverId: string): CacheStorage {
  const currentKey = `${CACHE_KEY_PREFIX}${caregiverId}/current`;
  let storedBuckets: (Visit[] | null)[] = [];

  function getBucketKey(index: number): string {
    return `${CACHE_KEY_PREFIX}${caregiverId}/past/${index}`;
  }

  /** The cache can be fetched again, so a failed read counts as a missing value. */
  async function readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    try {
      const [result] = await storage.readMany([key], schema);
      return result?.status === 'read' ? result.value : null;
    } catch (error) {
      logError(`Cannot read cache: key=${key}`, error);
      return null;
    }
  }

  return {
    loadCurrentRecords: () => readValue(currentKey, currentRecordsSchema),

    async loadPastVisits() {
      // One read at a time leaves the JavaScript thread free between decryptions.
      storedBuckets = [];
      for (let index = 0; index < BUCKET_COUNT; index++) {
        storedBuckets.push(await readValue(getBucketKey(index), bucketSchema));
      }
      return {
        visits: storedBuckets.flatMap(bucket => bucket ?? []),
        isComplete: !storedBuckets.includes(null),
      };
    },

    async saveRecords({pastVisits, ...currentRecords}) {
      const buckets = splitIntoBuckets(pastVisits);
      const valuesByKey: Record<string, unknown> = {[currentKey]: currentRecords};
      buckets.forEach((bucket, index) => {
        if (!hasSameVisits(bucket, storedBuckets[index])) {
          valuesByKey[getBucketKey(index)] = bucket;
        }
      });
      await storage.writeMany(valuesByKey);
      storedBuckets = buckets;
    },
  };
}

/** Removes the cache of every account. Queues are left as they are. */
export async function clearCaches(storage: EncryptedStorage): Promise<void> {
  await storage.removeMany(await storage.listKeys(CACHE_KEY_PREFIX));
}
