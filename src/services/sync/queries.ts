import type {Day} from '../../../domain/calendar';
import type {CollectionName} from '../../../domain/firebaseContract';
import type {Caregiver, Visit} from '../../../domain/records';
import type {DocumentQuery, QueryFilter} from '../backend';

// Every query here needs its index in firestore.indexes.json.

export interface TimeRange {
  startTime: number;
  /** Exclusive. */
  endTime: number;
}

export function isInRange(
  time: number | null | undefined,
  {startTime, endTime}: TimeRange,
): boolean {
  return typeof time === 'number' && time >= startTime && time < endTime;
}

function createRangeFilters(field: string, range: TimeRange): QueryFilter[] {
  return [
    [field, '>=', new Date(range.startTime)],
    [field, '<', new Date(range.endTime)],
  ];
}

function createOwnerQuery(
  collection: CollectionName,
  caregiver: Caregiver,
  filters: QueryFilter[],
): DocumentQuery {
  return {
    collection,
    filters: [
      ['agencyId', '==', caregiver.agencyId],
      ['caregiverId', '==', caregiver.id],
      ...filters,
    ],
  };
}

export function createClientQueries(caregiver: Caregiver): DocumentQuery[] {
  return ['assignedCaregiverIds', 'liveInCaregiverIds'].map(field => ({
    collection: 'clients',
    filters: [
      ['agencyId', '==', caregiver.agencyId],
      [field, 'array-contains', caregiver.id],
    ],
  }));
}

/** One client a query, because the rules look up the client and allow 10 lookups a request. */
export function createAuthorizationQuery(clientId: string): DocumentQuery {
  return {collection: 'authorizations', filters: [['clientId', '==', clientId]]};
}

export function createOpenVisitQuery(caregiver: Caregiver): DocumentQuery {
  return createOwnerQuery('visits', caregiver, [['state', '==', 'in_progress']]);
}

/** A manual visit has no scheduledStart, so it is found by its clock-in. */
export function createVisitRangeQueries(caregiver: Caregiver, range: TimeRange): DocumentQuery[] {
  return [
    createOwnerQuery('visits', caregiver, createRangeFilters('scheduledStart', range)),
    createOwnerQuery('visits', caregiver, [
      ['source', '==', 'manual'],
      ...createRangeFilters('clockInSummary.deviceTime', range),
    ]),
  ];
}

/** Returns whether one of createVisitRangeQueries matches `visit`. */
export function isVisitInRange(visit: Visit, range: TimeRange): boolean {
  return (
    isInRange(visit.scheduledStart, range) ||
    (visit.source === 'manual' && isInRange(visit.clockInSummary?.deviceTime, range))
  );
}

/** Finds worked visits that the agency has moved to `startTime` or later. They count as clocked. */
export function createEarlyCompletedVisitQuery(
  caregiver: Caregiver,
  startTime: number,
): DocumentQuery {
  return createOwnerQuery('visits', caregiver, [
    ['state', '==', 'completed'],
    ['scheduledStart', '>=', new Date(startTime)],
  ]);
}

export function isEarlyCompletedVisit(visit: Visit, startTime: number): boolean {
  return (
    visit.state === 'completed' && isInRange(visit.scheduledStart, {startTime, endTime: Infinity})
  );
}

export function createRejectedEventQuery(caregiver: Caregiver, range: TimeRange): DocumentQuery {
  return createOwnerQuery('clockEvents', caregiver, [
    ['syncState', '==', 'rejected'],
    ...createRangeFilters('deviceTime', range),
  ]);
}

export function createSignoffQuery(caregiver: Caregiver, firstDay: Day): DocumentQuery {
  return createOwnerQuery('liveInSignoffs', caregiver, [['day', '>=', firstDay]]);
}
