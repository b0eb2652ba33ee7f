import type {QueueEntry} from '../../domain/queueEntry';
import type {Visit} from '../../domain/records';
import {buildVisitViews, type VisitView} from '../../domain/visitView';
import {buildAgency, buildAuthorization, buildCaregiver, buildClient} from './factories';

export const ACCOUNT_RECORDS = {
  agency: buildAgency(),
  caregiver: buildCaregiver(),
  clients: [buildClient()],
  authorizations: [buildAuthorization()],
  rejectedEvents: [],
};

export function createViews(visits: Visit[], entries: QueueEntry[] = []): VisitView[] {
  return buildVisitViews(visits, entries, ACCOUNT_RECORDS);
}
