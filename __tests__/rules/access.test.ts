import {randomUUID} from 'node:crypto';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {DAY_MS} from '../../domain/calendar';
import {
  createAuthorizationQuery,
  createClientQueries,
  createEarlyCompletedVisitQuery,
  createOpenVisitQuery,
  createRejectedEventQuery,
  createSignoffQuery,
  createVisitRangeQueries,
} from '../../src/services/sync/queries';
import {getOutcome, OWNERS, setUpRulesEnvironment} from '../support/rulesEnvironment';
import {
  buildCaregiverDocument,
  buildClientDocument,
  buildClockEventDocument,
  buildSignoffDocument,
  buildVisitDocument,
} from '../support/serverDocuments';

const {connectUser, connectCaregiver, saveDocument} = setUpRulesEnvironment();

/** Each role's connection, and the caregiver whose documents it requests. */
const ROLES = {
  owner: () => [connectCaregiver('owner'), OWNERS.owner],
  coworker: () => [connectCaregiver('coworker'), OWNERS.owner],
  'other agency': () => [connectCaregiver('outsider'), OWNERS.owner],
  deactivated: () => [connectCaregiver('deactivated'), OWNERS.deactivated],
  unsubscribed: () => [connectCaregiver('unsubscribed'), OWNERS.unsubscribed],
  'no caregiver record': () => [
    connectCaregiver('deleted'),
    {...OWNERS.owner, caregiverId: 'deleted'},
  ],
  'no claim': () => [connectUser('uid-owner'), OWNERS.owner],
  'stale claim': () => [connectUser('uid-previous', {caregiverId: 'owner'}), OWNERS.owner],
  'signed out': () => [connectUser(null), OWNERS.owner],
};

async function listAllowedRoles(sendRequest) {
  const roles = Object.keys(ROLES);
  const outcomes = await Promise.all(roles.map(role => getOutcome(sendRequest(...ROLES[role]()))));
  return roles.filter((_, index) => outcomes[index] === 'allowed');
}

function getOwnDocument(firestore, name, owner) {
  return doc(firestore, name, name === 'agencies' ? owner.agencyId : owner.caregiverId);
}

function listDocuments(firestore, {collection: name, filters}) {
  return getDocs(query(collection(firestore, name), ...filters.map(filter => where(...filter))));
}

const CONSOLE_COLLECTIONS = ['agencies', 'caregivers', 'clients', 'authorizations', 'visits'];
const UPLOAD_COLLECTIONS = ['clockEvents', 'liveInSignoffs'];
const ALL_COLLECTIONS = [...CONSOLE_COLLECTIONS, ...UPLOAD_COLLECTIONS, 'loginAttempts'];

describe('get', () => {
  it.each([
    ['agencies', ['owner', 'coworker', 'deactivated', 'unsubscribed']],
    ['caregivers', ['owner', 'deactivated', 'unsubscribed']],
    ['clients', ['owner']],
    ['authorizations', ['owner']],
    ['visits', ['owner']],
    ['clockEvents', ['owner']],
    ['liveInSignoffs', ['owner']],
    ['loginAttempts', []],
  ])('of a document of %s is allowed to %j', async (name, expectedRoles) => {
    const roles = await listAllowedRoles((firestore, owner) =>
      getDoc(getOwnDocument(firestore, name, owner)),
    );

    expect(roles).toEqual(expectedRoles);
  });

  it.each(UPLOAD_COLLECTIONS)('of a missing document of %s needs only access', async name => {
    const roles = await listAllowedRoles(firestore => getDoc(doc(firestore, name, 'missing')));

    expect(roles).toEqual(['owner', 'coworker', 'other agency']);
  });

  it.each([
    ['clients', buildClientDocument],
    ['visits', buildVisitDocument],
    ['clockEvents', buildClockEventDocument],
    ['liveInSignoffs', buildSignoffDocument],
  ])("of another agency's %s is denied though it names the caregiver", async (name, build) => {
    await saveDocument(`${name}/foreign`, build(OWNERS.owner, {agencyId: 'other-agency'}));

    expect(await getOutcome(getDoc(doc(connectCaregiver('owner'), name, 'foreign')))).toBe(
      'denied',
    );
  });

  it.each(['assignedCaregiverIds', 'liveInCaregiverIds'])(
    'of a client that has only %s is allowed',
    async field => {
      await saveDocument(`clients/${field}`, {agencyId: 'agency', [field]: ['owner']});

      expect(await getOutcome(getDoc(doc(connectCaregiver('owner'), 'clients', field)))).toBe(
        'allowed',
      );
    },
  );

  it('is denied on the next request after deactivation', async () => {
    const owner = {...OWNERS.owner, caregiverId: 'leaving'};
    const visit = doc(connectCaregiver('leaving'), 'visits/leaving');
    await saveDocument('visits/leaving', buildVisitDocument(owner));
    await saveDocument('caregivers/leaving', buildCaregiverDocument(owner));
    await getDoc(visit);

    await saveDocument('caregivers/leaving', buildCaregiverDocument(owner, {active: false}));

    expect(await getOutcome(getDoc(visit))).toBe('denied');
  });
});

describe('list', () => {
  const range = {startTime: Date.now() - DAY_MS, endTime: Date.now() + DAY_MS};

  function createAppQueries({agencyId, caregiverId, clientId}) {
    const caregiver = {id: caregiverId, agencyId};
    return [
      ...createClientQueries(caregiver),
      createAuthorizationQuery(clientId),
      createOpenVisitQuery(caregiver),
      ...createVisitRangeQueries(caregiver, range),
      createEarlyCompletedVisitQuery(caregiver, range.startTime),
      createRejectedEventQuery(caregiver, range),
      createSignoffQuery(caregiver, '2027-01-03'),
    ];
  }

  const queryCases = createAppQueries(OWNERS.owner).map(({collection: name, filters}, index) => ({
    name,
    fields: [...new Set(filters.map(([field]) => field))].join(', '),
    index,
  }));

  it.each(queryCases)('of $name by $fields is allowed to the owner only', async ({index}) => {
    const roles = await listAllowedRoles((firestore, owner) =>
      listDocuments(firestore, createAppQueries(owner)[index]),
    );

    expect(roles).toEqual(['owner']);
  });

  it.each(ALL_COLLECTIONS)("of all the agency's %s is denied to everyone", async name => {
    const roles = await listAllowedRoles((firestore, owner) =>
      listDocuments(firestore, {collection: name, filters: [['agencyId', '==', owner.agencyId]]}),
    );

    expect(roles).toEqual([]);
  });
});

describe('create', () => {
  it.each([
    ['clockEvents', buildClockEventDocument],
    ['liveInSignoffs', buildSignoffDocument],
  ])('in %s is allowed to the owner only', async (name, build) => {
    const roles = await listAllowedRoles((firestore, owner) =>
      setDoc(doc(firestore, name, randomUUID()), build(owner)),
    );

    expect(roles).toEqual(['owner']);
  });

  it.each([...CONSOLE_COLLECTIONS, 'loginAttempts', 'unknown'])(
    'in %s is denied to everyone',
    async name => {
      const roles = await listAllowedRoles((firestore, owner) =>
        setDoc(doc(firestore, name, randomUUID()), buildVisitDocument(owner)),
      );

      expect(roles).toEqual([]);
    },
  );
});

describe('update', () => {
  it.each([
    ['agencies', {subscriptionActive: true}],
    ['caregivers', {active: true}],
    ['caregivers', {isLiveIn: false}],
    ['clients', {lat: 1}],
    ['authorizations', {validTo: '3000-01-01'}],
    ['visits', {evvStatus: 'verified'}],
    ['clockEvents', {syncState: 'sent'}],
    ['liveInSignoffs', {syncState: 'sent'}],
    ['loginAttempts', {attemptTimes: []}],
  ])('in %s with %j is denied to everyone', async (name, changes) => {
    const roles = await listAllowedRoles((firestore, owner) =>
      updateDoc(getOwnDocument(firestore, name, owner), changes),
    );

    expect(roles).toEqual([]);
  });

  it.each([
    ['clockEvents', buildClockEventDocument],
    ['liveInSignoffs', buildSignoffDocument],
  ])('in %s by a resend is denied', async (name, build) => {
    const resend = setDoc(doc(connectCaregiver('owner'), name, 'owner'), build(OWNERS.owner));

    expect(await getOutcome(resend)).toBe('denied');
  });
});

describe('delete', () => {
  it.each(ALL_COLLECTIONS)('in %s is denied to everyone', async name => {
    const roles = await listAllowedRoles((firestore, owner) =>
      deleteDoc(getOwnDocument(firestore, name, owner)),
    );

    expect(roles).toEqual([]);
  });
});
