import {isLiveInCaregiver} from './assignment';
import {addDays, listDays, type Day} from './calendar';
import {isSignoffEntry, type QueueEntry} from './queueEntry';
import type {Caregiver, Client} from './records';
import type {SignoffDocument} from './signoff';

export const PAST_SIGNOFF_DAY_COUNT = 6;

export type SignoffStatus =
  | {state: 'unsigned'}
  | {state: 'pending' | 'signed'; signedAt: number}
  | {state: 'rejected'; signedAt: number; rejectReason: string | null};

export interface SignoffCard {
  client: Client;
  today: SignoffStatus;
  /** Oldest first. An unsigned past day is a missed day. */
  pastDays: {day: Day; status: SignoffStatus}[];
}

interface CardRecords {
  caregiver: Caregiver;
  clients: Client[];
  signoffs: SignoffDocument[];
}

function getDayStatus(signoffs: SignoffDocument[]): SignoffStatus {
  const accepted = signoffs.find(signoff => signoff.syncState === 'sent');
  if (accepted) {
    return {state: 'signed', signedAt: accepted.signedAt};
  }
  const pending = signoffs.find(signoff => signoff.syncState === 'queued');
  if (pending) {
    return {state: 'pending', signedAt: pending.signedAt};
  }
  const rejected = signoffs.at(-1);
  return rejected
    ? {state: 'rejected', signedAt: rejected.signedAt, rejectReason: rejected.rejectReason}
    : {state: 'unsigned'};
}

function mergeSignoffs(documents: SignoffDocument[], entries: QueueEntry[]): SignoffDocument[] {
  const localSignoffs = entries
    .filter(isSignoffEntry)
    .map(({record, rejectReason}): SignoffDocument => ({
      ...record,
      syncState: rejectReason === null ? 'queued' : 'rejected',
      rejectReason,
    }));
  const localIds = new Set(localSignoffs.map(signoff => signoff.id));
  return [...documents.filter(signoff => !localIds.has(signoff.id)), ...localSignoffs];
}

export function buildSignoffCards(
  records: CardRecords,
  entries: QueueEntry[],
  today: Day,
): SignoffCard[] {
  const signoffs = mergeSignoffs(records.signoffs, entries);
  const pastDays = listDays(addDays(today, -PAST_SIGNOFF_DAY_COUNT), PAST_SIGNOFF_DAY_COUNT);
  function getStatus(client: Client, day: Day): SignoffStatus {
    return getDayStatus(
      signoffs.filter(signoff => signoff.clientId === client.id && signoff.day === day),
    );
  }
  return records.clients
    .filter(client => records.caregiver.isLiveIn && isLiveInCaregiver(client, records.caregiver.id))
    .sort((first, second) => first.displayName.localeCompare(second.displayName))
    .map(client => ({
      client,
      today: getStatus(client, today),
      pastDays: pastDays
        .filter(day => client.liveInStartDate === null || day >= client.liveInStartDate)
        .map(day => ({day, status: getStatus(client, day)})),
    }));
}

export function canSignOff(status: SignoffStatus): boolean {
  return status.state === 'unsigned' || status.state === 'rejected';
}
