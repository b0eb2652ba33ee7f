import * as z from 'zod';
import {clockEventSchema} from './clockEvent';
import {visitSchema} from './records';
import {signoffSchema} from './signoff';

const deliveryFields = {
  /** The upload order. */
  sortKey: z.number(),
  /** Null while the entry is pending. An accepted entry leaves the queue. */
  rejectReason: z.string().nullable(),
  isNoticeDismissed: z.boolean(),
};

const clockEntrySchema = z.object({
  collection: z.literal('clockEvents'),
  record: clockEventSchema,
  /** The distance that Clock Confirm showed. The server computes its own. */
  distanceM: z.number().nullable(),
  /** The visit immediately before the event, for when the server's record is gone. */
  visitSnapshot: visitSchema.extend({serviceName: z.string().nullable()}),
  ...deliveryFields,
});
export type ClockEntry = z.infer<typeof clockEntrySchema>;

const signoffEntrySchema = z.object({
  collection: z.literal('liveInSignoffs'),
  record: signoffSchema,
  clientName: z.string(),
  ...deliveryFields,
});
export type SignoffEntry = z.infer<typeof signoffEntrySchema>;

export const queueEntrySchema = z.discriminatedUnion('collection', [
  clockEntrySchema,
  signoffEntrySchema,
]);
export type QueueEntry = z.infer<typeof queueEntrySchema>;

type DeliveryFields = Pick<QueueEntry, keyof typeof deliveryFields>;

export function isPendingEntry(entry: QueueEntry): boolean {
  return entry.rejectReason === null;
}

export function isClockEntry(entry: QueueEntry): entry is ClockEntry {
  return entry.collection === 'clockEvents';
}

export function isSignoffEntry(entry: QueueEntry): entry is SignoffEntry {
  return entry.collection === 'liveInSignoffs';
}

export function getEntryTime(entry: QueueEntry): number {
  return isClockEntry(entry) ? entry.record.deviceTime : entry.record.signedAt;
}

/** `entries` is in upload order. The new entry follows them even if the clock was set back. */
export function createDeliveryFields(entries: QueueEntry[], time: number): DeliveryFields {
  const previousSortKey = entries.at(-1)?.sortKey ?? -Infinity;
  return {
    sortKey: Math.max(time, previousSortKey + 1),
    rejectReason: null,
    isNoticeDismissed: false,
  };
}
