import {
  createClockAnswersSchema,
  EMPTY_CLOCK_ANSWERS,
  getExceptionFields,
} from '../../domain/clockAnswers';

const NO_REQUIREMENTS = {
  distanceM: 40,
  exceptionCodes: [],
  hasFix: true,
  needsLocationReason: false,
  needsTimeReason: false,
  offersLateClockOutReason: false,
  unusualDuration: null,
};
const AWAY = {needsLocationReason: true};

function listErrors(requirements, answers = {}) {
  const schema = createClockAnswersSchema({...NO_REQUIREMENTS, ...requirements});
  const issues = schema.safeParse({...EMPTY_CLOCK_ANSWERS, ...answers}).error?.issues ?? [];
  return issues.map(issue => `${issue.path[0]}: ${issue.message}`);
}

function getFields(requirements, answers = {}) {
  return getExceptionFields(
    {...EMPTY_CLOCK_ANSWERS, ...answers},
    {...NO_REQUIREMENTS, ...requirements},
  );
}

describe('createClockAnswersSchema', () => {
  it('asks nothing at the home and on time', () => {
    expect(listErrors({})).toEqual([]);
  });

  it('asks for the location reason and the time reason separately', () => {
    expect(listErrors({...AWAY, needsTimeReason: true})).toEqual([
      'locationReason: reason_required',
      'timeReason: reason_required',
    ]);
  });

  it('requires a note that is not blank with the reason "other"', () => {
    expect(listErrors(AWAY, {locationReason: 'other', note: ' \n'})).toEqual([
      'note: note_required',
    ]);
  });

  it.each([
    [500, []],
    [501, ['note: note_too_long']],
  ])('gives a note of %i characters the errors %j', (length, expectedErrors) => {
    expect(listErrors(AWAY, {locationReason: 'other', note: 'x'.repeat(length)})).toEqual(
      expectedErrors,
    );
  });

  it('requires a confirmation of an unusual duration', () => {
    expect(listErrors({unusualDuration: 'too_short'})).toEqual([
      'isDurationConfirmed: confirmation_required',
    ]);
  });
});

describe('getExceptionFields', () => {
  it('sets "location unavailable" without a fix', () => {
    expect(getFields({hasFix: false}).exceptionReason).toBe('location unavailable');
  });

  it('drops a reason and its note once a new fix is at the home', () => {
    expect(getFields({}, {locationReason: 'other', note: 'At the pharmacy'})).toEqual({
      exceptionReason: null,
      timeExceptionReason: null,
      exceptionNote: null,
    });
  });

  it('keeps the real end time with "forgot to clock out"', () => {
    expect(
      getFields({offersLateClockOutReason: true}, {forgotToClockOut: true, note: ' 11:05 '}),
    ).toEqual({
      exceptionReason: null,
      timeExceptionReason: 'forgot to clock out',
      exceptionNote: '11:05',
    });
  });

  it('keeps an emoji in a note', () => {
    expect(getFields(AWAY, {locationReason: 'other', note: 'Clínica 🏥'}).exceptionNote).toBe(
      'Clínica 🏥',
    );
  });

  it('replaces half of an emoji, which Firestore cannot store', () => {
    expect(getFields(AWAY, {locationReason: 'other', note: 'Clinic \uD83C'}).exceptionNote).toBe(
      'Clinic \uFFFD',
    );
  });
});
