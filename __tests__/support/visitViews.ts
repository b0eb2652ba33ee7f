import type {QueueEntry} from '../../domain/queueEntry';
import type {Visit} from '../../domain/records';
import {buildVisitViews, type VisitView} from '../../domain/visitView';
import {createAgency, createAuthorization, createCaregiver, createClient} from './factories';

export const ACCOUNT_RECORDS = {
  agency: createAgency(),
  caregiver: createCaregiver(),
  clients: [createClient()],
  authorizations: [createAuthorization()],
  rejectedEvents: [],
};

export function createViews(visits: Visit[], entries: QueueEntry[] = []): VisitView[] {
  return buildVisitViews(visits, entries, ACCOUNT_RECORDS);
}
