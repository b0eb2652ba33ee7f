import type {Client} from './records';

/** The outcome of reading one document. `fields` is the content that failed validation. */
export type RecordRead<Value> =
  | {status: 'parsed'; record: Value}
  | {status: 'missing'}
  | {status: 'invalid'; fields: Record<string, unknown>};

/** Returns null for another agency's client, whose name and location must not reach the visit. */
export function getAgencyClient(client: RecordRead<Client>, agencyId: string): Client | null {
  return client.status === 'parsed' && client.record.agencyId === agencyId ? client.record : null;
}
