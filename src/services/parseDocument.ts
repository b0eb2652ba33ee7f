import type * as z from 'zod';
import type {RawDocument} from './backend';
import {logError} from './logger';

/** Returns undefined for a missing or invalid document. Logs field names, and never values. */
export function parseDocument<Value>(
  schema: z.ZodType<Value>,
  document: RawDocument | null,
): Value | undefined {
  if (document === null) {
    return undefined;
  }
  const result = schema.safeParse(document);
  if (!result.success) {
    const fieldNames = result.error.issues.map(issue => issue.path.join('.'));
    logError(`Cannot parse document: id=${document.id}, fields=${fieldNames.join()}`, result.error);
  }
  return result.data;
}
