import {isAssignedCaregiver} from '../../domain/assignment';
import {evaluateClockEvent} from '../../domain/clockEventEvaluation';
import {agencySchema, caregiverSchema, clientSchema, visitSchema} from '../../domain/records';
import {evaluateSignoff} from '../../domain/signoffEvaluation';
import {BackendError} from '../../src/services/backend';

const PROCESSING_DELAY_MS = 400;

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '>=': (actual, expected) => actual !== null && actual >= expected,
  '<': (actual, expected) => actual !== null && actual < expected,
  'array-contains': (actual, expected) => actual.includes(expected),
};

function serializeValue(value) {
  return value instanceof Date ? value.getTime() : value;
}

function matchesFilter(document, [fieldPath, operator, value]) {
  const actual = fieldPath.split('.').reduce((parent, field) => parent?.[field] ?? null, document);
  return OPERATORS[operator](actual, serializeValue(value));
}

function assertAllowed(isAllowed) {
  if (!isAllowed) {
    throw new BackendError('denied', 'The rules deny the request');
  }
}

/**
 * Firestore with the owner checks of firestore.rules, and both queue triggers with the real
 * evaluation functions. Times are stored as epoch milliseconds, and documents are never mutated.
 */
export function createMemoryServer() {
  const collections = new Map();
  /** Auth users by id: {email, password, claim, isDisabled, sessionVersion}. */
  const users = new Map();
  /** The uploaded documents of both collections, in commit order. */
  const uploads = [];
  const unprocessedUploads = [];

  function getCollection(name) {
    collections.set(name, collections.get(name) ?? new Map());
    return collections.get(name);
  }

  function getRecord(collection, id) {
    return getCollection(collection).get(id) ?? null;
  }

  function listRecords(collection, fields = {}) {
    return [...getCollection(collection).values()].filter(record =>
      Object.entries(fields).every(([field, value]) => record[field] === value),
    );
  }

  function saveRecord(collection, record) {
    getCollection(collection).set(record.id, record);
  }

  function updateRecord(collection, id, changes) {
    saveRecord(collection, {...getRecord(collection, id), ...changes});
  }

  function parseRecord(collection, id, schema) {
    const fields = getRecord(collection, id);
    if (fields === null) {
      return {status: 'missing'};
    }
    const record = schema.safeParse(fields).data;
    return record ? {status: 'parsed', record} : {status: 'invalid', fields};
  }

  function processClockEvent(event) {
    const clientId = event.manualVisit?.clientId ?? getRecord('visits', event.visitId)?.clientId;
    const {visit, ...result} = evaluateClockEvent(event, event.serverTime, {
      agency: parseRecord('agencies', event.agencyId, agencySchema),
      visit: parseRecord('visits', event.visitId, visitSchema),
      client: parseRecord('clients', clientId, clientSchema),
      authorizations: listRecords('authorizations'),
      caregiverVisits: listRecords('visits', {caregiverId: event.caregiverId}),
    });
    if (visit) {
      saveRecord('visits', visit);
    }
    return result;
  }

  function processSignoff(signoff) {
    const {agencyId, caregiverId, clientId, day} = signoff;
    const accepted = listRecords('liveInSignoffs', {caregiverId, clientId, day, syncState: 'sent'});
    return evaluateSignoff(signoff, signoff.serverTime, {
      agency: parseRecord('agencies', agencyId, agencySchema),
      caregiver: parseRecord('caregivers', caregiverId, caregiverSchema),
      client: parseRecord('clients', clientId, clientSchema),
      hasAcceptedSignoff: accepted.length > 0,
    });
  }

  function processOldestUpload() {
    const {collection, id} = unprocessedUploads.shift();
    const processDocument = collection === 'clockEvents' ? processClockEvent : processSignoff;
    updateRecord(collection, id, processDocument(getRecord(collection, id)));
  }

  function findCaregiver(token) {
    const caregiver = getRecord('caregivers', token?.claim);
    return caregiver?.authSubject === token?.userId ? caregiver : null;
  }

  function authorizeCaregiver(token) {
    const caregiver = findCaregiver(token);
    assertAllowed(
      caregiver?.active && getRecord('agencies', caregiver.agencyId).subscriptionActive,
    );
    return caregiver;
  }

  function isOwner(caregiver, record) {
    return record.agencyId === caregiver.agencyId && record.caregiverId === caregiver.id;
  }

  /** Rules are not filters: the query itself must restrict the result to readable documents. */
  function isQueryAllowed(caregiver, {collection, filters}) {
    const values = Object.fromEntries(filters.map(([field, , value]) => [field, value]));
    if (collection === 'authorizations') {
      return isAssignedCaregiver(getRecord('clients', values.clientId), caregiver.id);
    }
    const caregiverId =
      collection === 'clients'
        ? (values.assignedCaregiverIds ?? values.liveInCaregiverIds)
        : values.caregiverId;
    return isOwner(caregiver, {agencyId: values.agencyId, caregiverId});
  }

  const server = {
    users,
    processingDelayMs: PROCESSING_DELAY_MS,
    /** Returns the error code with which a new document is refused, or null. */
    findWriteRefusal: _fields => null,
    getRecord,
    listRecords,
    saveRecord,
    updateRecord,
    deleteRecord: (collection, id) => getCollection(collection).delete(id),
    listUploads: () => uploads.map(({collection, id}) => getRecord(collection, id)),

    getDocument(token, collection, id) {
      const record = getRecord(collection, id);
      if (collection === 'caregivers' || collection === 'agencies') {
        assertAllowed(findCaregiver(token)?.[collection === 'agencies' ? 'agencyId' : 'id'] === id);
      } else {
        const caregiver = authorizeCaregiver(token);
        assertAllowed(record === null ? collection !== 'visits' : isOwner(caregiver, record));
      }
      return record;
    },

    queryDocuments(token, query) {
      assertAllowed(isQueryAllowed(authorizeCaregiver(token), query));
      return listRecords(query.collection).filter(record =>
        query.filters.every(filter => matchesFilter(record, filter)),
      );
    },

    createDocument(token, collection, id, fields) {
      assertAllowed(isOwner(authorizeCaregiver(token), fields) && !getRecord(collection, id));
      const refusal = server.findWriteRefusal(fields);
      if (refusal !== null) {
        throw new BackendError(refusal, `The write is refused: id=${id}`);
      }
      const entries = Object.entries(fields).map(([field, value]) => [
        field,
        serializeValue(value),
      ]);
      saveRecord(collection, {...Object.fromEntries(entries), id, serverTime: Date.now()});
      uploads.push({collection, id});
      unprocessedUploads.push({collection, id});
      setTimeout(processOldestUpload, server.processingDelayMs);
    },
  };
  return server;
}
