import * as z from 'zod';
import {MAX_ID_LENGTH, MAX_SERVICE_CODE_LENGTH} from './limits';

interface FirestoreTimestamp {
  toMillis(): number;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return typeof (value as Partial<FirestoreTimestamp> | null)?.toMillis === 'function';
}

/** Reads a Firestore Timestamp, or its cached form, as epoch milliseconds. */
export const timeSchema = z.preprocess(
  value => (isFirestoreTimestamp(value) ? Math.floor(value.toMillis()) : value),
  z.number(),
);

/** A calendar day in the agency timezone, as YYYY-MM-DD. */
export const daySchema = z.iso.date();

/** Excludes the values that Firestore does not accept as a document id. */
export const idSchema = z
  .string()
  .min(1)
  .max(MAX_ID_LENGTH)
  .refine(id => !/\/|^\.\.?$|^__.*__$/s.test(id));

export const serviceCodeSchema = z.string().min(1).max(MAX_SERVICE_CODE_LENGTH);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Reads a missing field as null. */
export function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** The fields by which the server answers an uploaded clock event or sign-off. */
export const uploadResultSchema = z.object({
  syncState: z.enum(['queued', 'sent', 'rejected']),
  rejectReason: defaultToNull(z.string()),
});
export type UploadResult = z.infer<typeof uploadResultSchema>;
