import indexDefinitions from '../../firestore.indexes.json';
import * as queries from '../../src/services/sync/queries';
import {buildCaregiver} from '../support/factories';

// The emulator serves any query, while production refuses one that has no index.

const caregiver = buildCaregiver();
const range = {startTime: 0, endTime: 1};

const ARGUMENTS_BY_FUNCTION = {
  createAuthorizationQuery: ['client-1'],
  createClientQueries: [caregiver],
  createEarlyCompletedVisitQuery: [caregiver, 0],
  createOpenVisitQuery: [caregiver],
  createRejectedEventQuery: [caregiver, range],
  createSignoffQuery: [caregiver, '2027-01-05'],
  createVisitRangeQueries: [caregiver, range],
};

function isRangeFilter([, operator]) {
  return operator === '>=' || operator === '<';
}

function listIndexFields(filters) {
  const fields = filters.map(
    ([field, operator]) => `${field} ${operator === 'array-contains' ? 'CONTAINS' : 'ASCENDING'}`,
  );
  return [...new Set(fields)];
}

/** An exemption of a map field also covers the fields inside it. */
function hasAutomaticIndex(collection, field) {
  return !indexDefinitions.fieldOverrides.some(
    ({collectionGroup, fieldPath}) =>
      collectionGroup === collection && `${field}.`.startsWith(`${fieldPath}.`),
  );
}

/** The index has the equality fields in any order, then the range field, and nothing else. */
function hasCompositeIndex({collection, filters}) {
  const equalityFields = listIndexFields(filters.filter(filter => !isRangeFilter(filter))).sort();
  const expectedFields = [...equalityFields, ...listIndexFields(filters.filter(isRangeFilter))];
  return indexDefinitions.indexes.some(({collectionGroup, queryScope, fields}) => {
    const names = fields.map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
    const prefix = names.slice(0, equalityFields.length).sort();
    return (
      collectionGroup === collection &&
      queryScope === 'COLLECTION' &&
      [...prefix, ...names.slice(prefix.length)].join() === expectedFields.join()
    );
  });
}

function isIndexed(query) {
  const fields = [...new Set(query.filters.map(([field]) => field))];
  return fields.length === 1
    ? hasAutomaticIndex(query.collection, fields[0])
    : hasCompositeIndex(query);
}

it('knows the arguments of every function that builds a query', () => {
  const functionNames = Object.keys(queries).filter(name => name.startsWith('create'));

  expect(functionNames.sort()).toEqual(Object.keys(ARGUMENTS_BY_FUNCTION));
});

it.each(Object.entries(ARGUMENTS_BY_FUNCTION))('has an index for %s', (name, parameters) => {
  const builtQueries = [queries[name](...parameters)].flat();

  expect(builtQueries.filter(query => !isIndexed(query))).toEqual([]);
});

it.each([
  ['an exempt field', 'clockEvents', [['deviceTime', '>=']]],
  ['a field inside an exempt map', 'visits', [['clockInSummary.deviceTime', '>=']]],
  [
    'a range field that the index has before an equality field',
    'visits',
    [
      ['agencyId', '>='],
      ['caregiverId', '=='],
      ['state', '=='],
    ],
  ],
])('finds no index for a query on %s', (_description, collection, filters) => {
  expect(isIndexed({collection, filters})).toBe(false);
});
