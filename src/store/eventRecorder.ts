import {v4 as createUuid} from 'uuid';
import {getAgencyDay} from '../../domain/calendar';
import {
  createClockAnswersSchema,
  getExceptionFields,
  type ClockAnswers,
} from '../../domain/clockAnswers';
import {
  checkClockAvailability,
  getClockRequirements,
  type ClockTarget,
} from '../../domain/clockAttempt';
import type {LocationFix} from '../../domain/location';
import {createDeliveryFields, queueEntrySchema, type QueueEntry} from '../../domain/queueEntry';
import {buildSignoffCards, canSignOff} from '../../domain/signoffCard';
import {buildVisitViews} from '../../domain/visitView';
import {logError} from '../services/logger';
import type {SyncContext} from '../services/sync/syncContext';

export type SaveResult =
  | {status: 'saved'; id: string; time: number}
  /** The visit's or the day's state does not allow it, as on the second tap of a double tap. */
  | {status: 'blocked'}
  /** The answers do not cover what is required at the moment of the tap. */
  | {status: 'incomplete'}
  | {status: 'failed'};

export interface EventRecorder {
  recordClockEvent(
    target: ClockTarget,
    fix: LocationFix | null,
    answers: ClockAnswers,
  ): Promise<SaveResult>;
  recordSignoff(clientId: string, fix: LocationFix | null): Promise<SaveResult>;
  waitUntilIdle(): Promise<unknown>;
}

type EntryFactory = (time: number) => QueueEntry | 'blocked' | 'incomplete';

/** Turns a Confirm tap into a stored queue entry, with one storage write and no request. */
export function createEventRecorder(
  {caregiver, cache, queue, clock}: Omit<SyncContext, 'requests'>,
  signal: AbortSignal,
): EventRecorder {
  const owner = {agencyId: caregiver.agencyId, caregiverId: caregiver.id};
  let lastSave: Promise<unknown> = Promise.resolve();

  async function saveEntry(createEntry: EntryFactory, time: number): Promise<SaveResult> {
    try {
      const entry = createEntry(time);
      if (typeof entry === 'string') {
        return {status: entry};
      }
      // Parsing proves that the entry can be read back, and strips the fields of the view.
      await queue.saveEntries([queueEntrySchema.parse(entry)]);
      return {status: 'saved', id: entry.record.id, time};
    } catch (error) {
      logError('Cannot save queue entry', error);
      return {status: 'failed'};
    }
  }

  /** Saves run one at a time, so that each is checked against the entries saved before it. */
  async function enqueueSave(createEntry: EntryFactory): Promise<SaveResult> {
    if (signal.aborted) {
      return {status: 'failed'};
    }
    const time = clock.getTime();
    const result = lastSave.then(() => saveEntry(createEntry, time));
    lastSave = result;
    return result;
  }

  return {
    recordClockEvent: (target, fix, answers) =>
      enqueueSave(time => {
        const records = cache.getCurrentRecords();
        const entries = queue.getEntries();
        const visits = buildVisitViews(records.currentVisits, entries, records);
        const {visit, blocker} = checkClockAvailability(target, visits, records, time);
        if (blocker !== null) {
          return 'blocked';
        }
        const requirements = getClockRequirements(target.type, visit, fix, records.agency, time);
        if (!createClockAnswersSchema(requirements).safeParse(answers).success) {
          return 'incomplete';
        }
        return {
          collection: 'clockEvents',
          record: {
            id: createUuid(),
            ...owner,
            ...target,
            deviceTime: time,
            ...(fix ?? {lat: null, lng: null, accuracyM: null, isMockLocation: false}),
            ...getExceptionFields(answers, requirements),
          },
          distanceM: requirements.distanceM,
          visitSnapshot: {...visit, careNotes: null},
          ...createDeliveryFields(entries, time),
        };
      }),

    recordSignoff: (clientId, fix) =>
      enqueueSave(time => {
        const records = cache.getCurrentRecords();
        const entries = queue.getEntries();
        const day = getAgencyDay(time, records.agency.timezone);
        const card = buildSignoffCards(records, entries, day).find(
          ({client}) => client.id === clientId,
        );
        if (card === undefined || !canSignOff(card.today)) {
          return 'blocked';
        }
        return {
          collection: 'liveInSignoffs',
          record: {
            id: createUuid(),
            ...owner,
            clientId,
            day,
            signedAt: time,
            lat: fix?.lat ?? null,
            lng: fix?.lng ?? null,
          },
          clientName: card.client.displayName,
          ...createDeliveryFields(entries, time),
        };
      }),

    waitUntilIdle: () => lastSave,
  };
}
