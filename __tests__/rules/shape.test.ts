import {randomUUID} from 'node:crypto';
import {doc, setDoc} from 'firebase/firestore';
import {
  CLOCK_IN_TIME_REASONS,
  LATE_CLOCK_OUT_REASON,
  LOCATION_REASONS,
  NO_FIX_REASON,
} from '../../domain/codes';
import {
  MAX_ACCURACY_METERS,
  MAX_ID_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SERVICE_CODE_LENGTH,
} from '../../domain/limits';
import {getOutcome, OWNERS, setUpRulesEnvironment} from '../support/rulesEnvironment';
import {buildClockEventDocument, buildSignoffDocument} from '../support/serverDocuments';

const {connectCaregiver} = setUpRulesEnvironment();

const INVALID_IDS = [
  '',
  '.',
  '..',
  '__id__',
  'a/b',
  'a\n/b',
  'x'.repeat(MAX_ID_LENGTH + 1),
  7,
  null,
];
const MANUAL_VISIT = {clientId: 'owner', serviceCode: 'T1019'};

function listValues(field, values) {
  return values.map(value => ({[field]: value}));
}

const SHARED_VALID_FIELDS = [
  {lat: 90, lng: 180},
  {lat: -90, lng: -180},
];
const SHARED_INVALID_FIELDS = [
  {agencyId: 'other-agency'},
  {caregiverId: 'coworker'},
  ...listValues('lat', [90.1, -90.1, NaN, Infinity, '42', null]),
  ...listValues('lng', [180.1, -180.1, NaN, '-73', null]),
  ...listValues('syncState', ['sent', 'rejected', null]),
  {serverTime: new Date(0)},
  {rejectReason: null},
];

const UPLOADS = [
  {
    name: 'clockEvents',
    build: buildClockEventDocument,
    validFields: [
      ...SHARED_VALID_FIELDS,
      ...listValues('visitId', ['x'.repeat(MAX_ID_LENGTH), '...', '__id', '___']),
      {type: 'out'},
      {lat: null, lng: null, accuracyM: null},
      ...listValues('accuracyM', [0, 12.5, MAX_ACCURACY_METERS]),
      {isMockLocation: true},
      ...listValues('exceptionReason', [...LOCATION_REASONS, NO_FIX_REASON]),
      ...listValues('timeExceptionReason', [...CLOCK_IN_TIME_REASONS, LATE_CLOCK_OUT_REASON]),
      {manualVisit: MANUAL_VISIT},
      {manualVisit: {...MANUAL_VISIT, serviceCode: 'x'.repeat(MAX_SERVICE_CODE_LENGTH)}},
    ],
    invalidFields: [
      ...SHARED_INVALID_FIELDS,
      ...listValues('visitId', INVALID_IDS),
      ...listValues('type', ['break', null]),
      ...listValues('deviceTime', [0, '2027-01-09T10:00Z', null]),
      ...listValues('uploadAttemptTime', [0, null]),
      ...listValues('accuracyM', [-1, MAX_ACCURACY_METERS + 1, NaN, '20', null]),
      {lat: null, lng: null},
      ...listValues('isMockLocation', ['false', null]),
      ...listValues('exceptionReason', ['schedule changed', '']),
      ...listValues('timeExceptionReason', ['GPS problem', '']),
      ...listValues('exceptionNote', ['x'.repeat(MAX_NOTE_LENGTH + 1), 7, ['note']]),
      {type: 'out', manualVisit: MANUAL_VISIT},
      ...listValues('manualVisit', [
        'owner',
        {clientId: 'owner'},
        {...MANUAL_VISIT, state: 'completed'},
        {...MANUAL_VISIT, clientId: 'a/b'},
        {...MANUAL_VISIT, serviceCode: ''},
        {...MANUAL_VISIT, serviceCode: 'x'.repeat(MAX_SERVICE_CODE_LENGTH + 1)},
      ]),
      {distanceM: 0},
      {exceptionCodes: []},
    ],
  },
  {
    name: 'liveInSignoffs',
    build: buildSignoffDocument,
    validFields: [...SHARED_VALID_FIELDS, {lat: null, lng: null}, {day: '2027-12-31'}],
    invalidFields: [
      ...SHARED_INVALID_FIELDS,
      ...listValues('clientId', INVALID_IDS),
      ...listValues('day', ['2027-1-9', '2027-13-01', '2027-01-32', '2027-01-09T00:00', 7, null]),
      ...listValues('signedAt', [0, null]),
    ],
  },
];

function uploadDocument(name, data, id = randomUUID()) {
  return getOutcome(setDoc(doc(connectCaregiver('owner'), name, id), data));
}

describe.each(UPLOADS)('a new document of $name', ({name, build, validFields, invalidFields}) => {
  it.each(validFields)('is allowed with %p', async fields => {
    expect(await uploadDocument(name, build(OWNERS.owner, fields))).toBe('allowed');
  });

  it.each(invalidFields)('is denied with %p', async fields => {
    expect(await uploadDocument(name, build(OWNERS.owner, fields))).toBe('denied');
  });

  it.each(Object.keys(build(OWNERS.owner)))('is denied without %s', async field => {
    const data = build(OWNERS.owner);
    delete data[field];

    expect(await uploadDocument(name, data)).toBe('denied');
  });

  it('is denied with an id over the length limit', async () => {
    expect(await uploadDocument(name, build(OWNERS.owner), 'x'.repeat(MAX_ID_LENGTH + 1))).toBe(
      'denied',
    );
  });
});

it.each(['x', 'ñ', '護', '😀', '\n'])('allows a note of the maximum length in %j', async text => {
  const exceptionNote = text.repeat(MAX_NOTE_LENGTH / text.length);

  const event = buildClockEventDocument(OWNERS.owner, {exceptionNote});

  expect(await uploadDocument('clockEvents', event)).toBe('allowed');
});
