import type {CollectionName} from '../../domain/firebaseContract';
import type {Unsubscribe} from './device/types';

export type BackendErrorCode =
  | 'denied'
  | 'invalid_request'
  | 'invalid_token'
  | 'unreachable'
  | 'wrong_login'
  | 'user_disabled'
  | 'too_many_attempts'
  | 'unexpected';

export class BackendError extends Error {
  constructor(
    readonly code: BackendErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BackendError';
  }
}

export function hasErrorCode(error: unknown, code: BackendErrorCode): boolean {
  return error instanceof BackendError && error.code === code;
}

/** A document's unvalidated fields, with its id. */
export interface RawDocument {
  id: string;
  [field: string]: unknown;
}

export type QueryFilter = [
  field: string,
  operator: '==' | '>=' | '<' | 'array-contains',
  value: string | Date,
];

export interface DocumentQuery {
  collection: CollectionName;
  filters: QueryFilter[];
}

/** The requests that a signed-in user makes. */
export interface UserRequests {
  /** Resolves to null when the document does not exist. */
  getDocument(collection: CollectionName, id: string): Promise<RawDocument | null>;
  queryDocuments(query: DocumentQuery): Promise<RawDocument[]>;
  /** The rules deny this for an id that exists, so a resend rejects with `denied`. */
  createDocument(collection: CollectionName, id: string, fields: object): Promise<void>;
  getCaregiverIdClaim(options: {forceRefresh: boolean}): Promise<string | null>;
}

/** Every method rejects with a BackendError, and none has a timeout of its own. */
export interface Backend extends UserRequests {
  /** Resolves once the persisted user is loaded, which takes a minute on a stalled network. */
  waitForAuth(): Promise<void>;
  getUserId(): string | null;
  /** Calls `listener` once the persisted user is loaded, and after every change of user. */
  onUserChanged(listener: () => void): Unsubscribe;
  /** Resolves to the e-mail address of a username. */
  resolveLogin(username: string, password: string): Promise<string>;
  /** Resolves to the user id. */
  signIn(email: string, password: string): Promise<string>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
}
