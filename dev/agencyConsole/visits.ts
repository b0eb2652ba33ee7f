import {randomUUID} from 'node:crypto';
import {HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import type {ClockEvent} from '../../domain/clockEvent';
import {evaluateClockEvent} from '../../domain/clockEventEvaluation';
import {getClientCoordinates} from '../../domain/location';
import type {Agency, Caregiver, Client, Visit} from '../../domain/records';
import {createManualVisit} from '../../domain/visitTransition';
import {createFixNear, DEFAULT_HOME} from '../standIns/locationFixes';
import {createUniqueId, saveRecord} from './documents';
import {DEFAULT_SERVICE_CODE} from './services';

const DEFAULT_DURATION_MINUTES = 120;

export interface VisitParties {
  agency: Agency;
  caregiver: Caregiver;
  client: Client;
}

export interface CompletedVisitOverrides extends Partial<Visit> {
  /** Defaults to `scheduledStart`, or else to the time at which the visit ends an hour ago. */
  clockInTime?: number;
  /** Each event defaults to an accurate fix 40 m from the home, with no reason. */
  clockIn?: Partial<ClockEvent>;
  clockOut?: Partial<ClockEvent>;
}

/** Builds a two-hour scheduled visit that starts now, without saving it. */
export function buildVisitForParties(
  {caregiver, client}: Omit<VisitParties, 'agency'>,
  overrides: Partial<Visit> = {},
): Visit {
  const scheduledStart = overrides.scheduledStart ?? Date.now();
  const unstartedVisit = createManualVisit(
    {visitId: createUniqueId('visit'), agencyId: caregiver.agencyId, caregiverId: caregiver.id},
    {clientId: client.id, serviceCode: DEFAULT_SERVICE_CODE},
  );
  return {
    ...unstartedVisit,
    source: 'scheduled',
    scheduledStart,
    scheduledEnd: scheduledStart + DEFAULT_DURATION_MINUTES * MINUTE_MS,
    ...overrides,
  };
}

function clockVisit(
  visit: Visit,
  {agency, client}: VisitParties,
  overrides: Partial<ClockEvent> & Pick<ClockEvent, 'type' | 'deviceTime'>,
): Visit {
  const event: ClockEvent = {
    id: randomUUID(),
    agencyId: visit.agencyId,
    caregiverId: visit.caregiverId,
    visitId: visit.id,
    ...createFixNear(getClientCoordinates(client) ?? DEFAULT_HOME),
    exceptionReason: null,
    timeExceptionReason: null,
    exceptionNote: null,
    manualVisit: null,
    ...overrides,
  };
  const uploadedEvent = {...event, uploadAttemptTime: event.deviceTime};
  const evaluation = evaluateClockEvent(uploadedEvent, event.deviceTime, {
    agency: {status: 'parsed', record: agency},
    visit: {status: 'parsed', record: visit},
    client: {status: 'parsed', record: client},
    authorizations: [],
    caregiverVisits: [],
  });
  if (evaluation.syncState === 'rejected') {
    throw new Error(
      `Cannot clock visit: type=${event.type}, rejectReason=${evaluation.rejectReason}`,
    );
  }
  return evaluation.visit;
}

/**
 * Builds a visit as the server leaves it after both events, without saving it. Only the summaries
 * exist: `clockEvents` documents would each run a trigger, and no screen reads accepted ones.
 */
export function buildCompletedVisitForParties(
  parties: VisitParties,
  {clockInTime, clockIn, clockOut, ...overrides}: CompletedVisitOverrides = {},
): Visit {
  const durationMs = (overrides.durationMinutes ?? DEFAULT_DURATION_MINUTES) * MINUTE_MS;
  const startTime = clockInTime ?? overrides.scheduledStart ?? Date.now() - durationMs - HOUR_MS;
  const endTime = startTime + durationMs;
  const isManual = overrides.source === 'manual';
  const visit = buildVisitForParties(parties, {
    scheduledStart: isManual ? null : startTime,
    scheduledEnd: isManual ? null : endTime,
    ...overrides,
    state: 'scheduled',
  });
  const opened = clockVisit(visit, parties, {type: 'in', deviceTime: startTime, ...clockIn});
  const completed = clockVisit(opened, parties, {type: 'out', deviceTime: endTime, ...clockOut});
  return {...completed, ...overrides};
}

export function createVisit(...args: Parameters<typeof buildVisitForParties>): Promise<Visit> {
  return saveRecord('visits', buildVisitForParties(...args));
}

export function createCompletedVisit(
  ...args: Parameters<typeof buildCompletedVisitForParties>
): Promise<Visit> {
  return saveRecord('visits', buildCompletedVisitForParties(...args));
}
