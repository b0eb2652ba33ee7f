import {evaluateClockEvent} from '../../domain/clockEventEvaluation';
import {
  buildAgency,
  buildAuthorization,
  buildClient,
  buildClockEvent,
  buildClockSummary,
  buildCompletedVisit,
  buildFix,
  buildOpenVisit,
  buildRecordRead,
  buildVisit,
} from '../support/factories';

const MISSING = {status: 'missing'};
const INVALID = {status: 'invalid', fields: {agencyId: 'agency-1', caregiverId: 'caregiver-1'}};
const NO_FIX = {lat: null, lng: null, accuracyM: null, exceptionReason: 'location unavailable'};

/** The visit is scheduled from 09:00 to 11:00 on this day. */
const parseTime = time => Date.parse(`2027-01-11T${time}-05:00`);

/** By default the phone is online, its clock is right, and it is 40 m from the home. */
function evaluateEvent(type, time, {serverTime = parseTime(time), ...eventFields}, records) {
  const event = buildClockEvent({
    id: `event-${type}`,
    type,
    deviceTime: parseTime(time),
    uploadAttemptTime: parseTime(time),
    ...buildFix(),
    ...eventFields,
  });
  return evaluateClockEvent(event, serverTime, {
    agency: buildRecordRead(buildAgency()),
    visit: buildRecordRead(type === 'in' ? buildVisit() : buildOpenVisit()),
    client: buildRecordRead(buildClient()),
    authorizations: [],
    caregiverVisits: [],
    ...records,
  });
}

const clockIn = (time, fields = {}, records = {}) => evaluateEvent('in', time, fields, records);
const clockOut = (time, fields = {}, records = {}) => evaluateEvent('out', time, fields, records);

describe('an accepted event', () => {
  it("opens the visit as pending, with the client's name", () => {
    expect(clockIn('09:00')).toMatchObject({
      syncState: 'sent',
      distanceM: 40,
      exceptionCodes: [],
      visit: {
        state: 'in_progress',
        evvStatus: 'pending',
        clockInId: 'event-in',
        clientName: 'Eleanor Whitfield',
        clockInSummary: {distanceM: 40, accuracyM: 20},
      },
    });
  });

  it('leaves the visit pending after a clock-in with a code', () => {
    expect(clockIn('09:00', NO_FIX).visit.evvStatus).toBe('pending');
  });

  it('verifies the visit when neither event has a code', () => {
    expect(clockOut('11:00').visit).toMatchObject({
      state: 'completed',
      evvStatus: 'verified',
      durationMinutes: 120,
    });
  });

  it('makes the visit an exception when only the clock-in has a code', () => {
    const clockInSummary = buildClockSummary({exceptionCodes: ['low_accuracy']});
    const visit = buildRecordRead(buildOpenVisit({clockInSummary}));

    expect(clockOut('11:00', {}, {visit}).visit.evvStatus).toBe('exception');
  });

  it('makes a visit that the console opened an exception without a duration', () => {
    const visit = buildRecordRead(buildVisit({state: 'in_progress'}));

    expect(clockOut('11:00', {}, {visit}).visit).toMatchObject({
      evvStatus: 'exception',
      durationMinutes: null,
    });
  });

  it('case 8: verifies events that were uploaded 3 hours later', () => {
    const upload = {uploadAttemptTime: parseTime('14:00'), serverTime: parseTime('14:00')};
    const visit = buildRecordRead(clockIn('09:00', upload).visit);

    expect(clockOut('11:00', upload, {visit}).visit.evvStatus).toBe('verified');
  });

  it('case 9: gives a clock-out before its clock-in a duration of 0', () => {
    const visit = buildRecordRead(clockIn('10:00').visit);

    expect(clockOut('08:30', {}, {visit})).toMatchObject({
      exceptionCodes: ['clock_skew'],
      visit: {durationMinutes: 0, evvStatus: 'exception'},
    });
  });

  it('case 11: keeps the location null without a fix', () => {
    expect(clockIn('09:00', NO_FIX)).toMatchObject({
      distanceM: null,
      exceptionCodes: ['location_unavailable', 'exception_reason_present'],
      visit: {clockInSummary: {lat: null, lng: null, distanceM: null}},
    });
  });

  it('case 28: completes a visit that was marked missed before the upload', () => {
    const opened = clockIn('09:00', {}, {visit: buildRecordRead(buildVisit({state: 'missed'}))});

    expect(clockOut('11:00', {}, {visit: buildRecordRead(opened.visit)}).visit).toMatchObject({
      state: 'completed',
      evvStatus: 'exception',
      durationMinutes: 120,
      clockInSummary: {exceptionCodes: ['visit_marked_missed']},
    });
  });
});

describe('exception codes', () => {
  it.each([
    ['11 minutes fast', '08:49', ['clock_skew']],
    ['10 minutes fast', '08:50', []],
    ['9 minutes fast', '08:51', []],
    ['11 minutes slow', '09:11', ['clock_skew']],
  ])("case 7: the phone's clock is %s", (_title, serverTime, expectedCodes) => {
    const {exceptionCodes} = clockIn('09:00', {serverTime: parseTime(serverTime)});

    expect(exceptionCodes).toEqual(expectedCodes);
  });

  it('flags a future deviceTime although the clock was corrected before the upload', () => {
    const upload = {uploadAttemptTime: parseTime('08:49'), serverTime: parseTime('08:49')};

    expect(clockIn('09:00', upload).exceptionCodes).toEqual(['clock_skew']);
  });

  it.each([
    [150, 100, []],
    [151, 100, ['outside_geofence']],
    [150, 101, ['low_accuracy']],
  ])('case 15: %i m away with an accuracy of %i m', (distanceM, accuracyM, expectedCodes) => {
    const {exceptionCodes} = clockIn('09:00', buildFix(distanceM, accuracyM));

    expect(exceptionCodes).toEqual(expectedCodes);
  });

  it.each([
    ['08:00', []],
    ['07:59', ['outside_window']],
    ['11:00', []],
    ['11:01', ['outside_window']],
  ])('case 16: a clock-in at %s', (time, expectedCodes) => {
    expect(clockIn(time).exceptionCodes).toEqual(expectedCodes);
  });

  it('applies no window to a clock-out', () => {
    expect(clockOut('15:00').exceptionCodes).toEqual([]);
  });

  it.each([
    [{isMockLocation: true}, 'mock_location'],
    [{exceptionReason: 'GPS problem'}, 'exception_reason_present'],
    [{timeExceptionReason: 'forgot to clock out'}, 'exception_reason_present'],
  ])('flags %j as %s', (fields, expectedCode) => {
    expect(clockOut('11:00', fields).exceptionCodes).toEqual([expectedCode]);
  });

  it.each([
    ['missing', MISSING],
    ['invalid', INVALID],
    ["another agency's", buildRecordRead(buildClient({agencyId: 'agency-2'}))],
  ])('takes neither distance nor name from a client that is %s', (_title, client) => {
    expect(clockIn('09:00', {}, {client})).toMatchObject({
      distanceM: null,
      exceptionCodes: ['client_location_missing'],
      visit: {clientName: null},
    });
  });

  it.each([
    ['08:00', 60, []],
    ['08:00', 61, ['overlapping_visit']],
    ['09:30', 30, ['overlapping_visit']],
    ['08:00', 240, ['overlapping_visit']],
    ['11:00', 60, []],
  ])('judges the overlap with a visit at %s of %i minutes', (time, durationMinutes, expected) => {
    const clockInTime = `2027-01-11T${time}-05:00`;
    const caregiverVisits = [buildCompletedVisit({id: 'visit-2', clockInTime, durationMinutes})];

    expect(clockOut('11:00', {}, {caregiverVisits}).exceptionCodes).toEqual(expected);
  });
});

describe('rejections', () => {
  const createVisitRecords = fields => ({visit: buildRecordRead(buildVisit(fields))});
  const caregiverVisits = [buildOpenVisit({id: 'visit-2'})];

  it.each([
    ['visit_not_found', 'a missing visit', {visit: MISSING, agency: INVALID}],
    ['visit_not_found', "a coworker's visit", createVisitRecords({caregiverId: 'caregiver-2'})],
    ['visit_not_found', "another agency's visit", createVisitRecords({agencyId: 'agency-2'})],
    ['visit_not_found', 'an invalid visit of no owner', {visit: {...INVALID, fields: {}}}],
    ['invalid_record', 'an invalid visit', {visit: INVALID}],
    ['invalid_record', 'an invalid agency', {agency: INVALID}],
    ['invalid_record', 'a missing agency', {agency: MISSING}],
    [
      'visit_cancelled',
      'a cancelled visit while another is open',
      {...createVisitRecords({state: 'cancelled'}), caregiverVisits},
    ],
    ['visit_not_scheduled', 'an open visit', createVisitRecords({state: 'in_progress'})],
    ['visit_not_scheduled', 'a completed visit', createVisitRecords({state: 'completed'})],
    ['other_visit_in_progress', 'another open visit', {caregiverVisits}],
  ])('gives a clock-in %s for %s', (rejectReason, _title, records) => {
    expect(clockIn('09:00', {}, records)).toEqual({syncState: 'rejected', rejectReason});
  });

  it('rejects a clock-in after the end of a missed visit', () => {
    const records = createVisitRecords({state: 'missed'});

    expect(clockIn('11:01', {}, records).rejectReason).toBe('visit_not_scheduled');
  });

  it.each(['scheduled', 'completed', 'missed'])('rejects a clock-out of a %s visit', state => {
    const records = createVisitRecords({state});

    expect(clockOut('11:00', {}, records).rejectReason).toBe('visit_not_in_progress');
  });

  it('accepts a clock-out while another visit is open', () => {
    expect(clockOut('11:00', {}, {caregiverVisits}).syncState).toBe('sent');
  });
});

describe('a manual clock-in', () => {
  const createClientRecords = fields => ({client: buildRecordRead(buildClient(fields))});
  const createAuthorizationRecords = fields => ({authorizations: [buildAuthorization(fields)]});

  function startManualVisit(records = {}) {
    return clockIn(
      '23:30',
      {manualVisit: {clientId: 'client-1', serviceCode: 'T1019'}},
      {visit: MISSING, ...createAuthorizationRecords({validTo: '2027-01-11'}), ...records},
    );
  }

  it("creates an open visit on the authorization's last agency day", () => {
    expect(startManualVisit()).toMatchObject({
      exceptionCodes: [],
      visit: {source: 'manual', state: 'in_progress', clientId: 'client-1', scheduledStart: null},
    });
  });

  it.each([
    ['invalid_record', {agency: INVALID}],
    ['visit_already_exists', {visit: buildRecordRead(buildVisit({caregiverId: 'caregiver-2'}))}],
    ['visit_already_exists', {visit: INVALID}],
    ['unscheduled_not_allowed', {agency: buildRecordRead(buildAgency({allowUnscheduled: false}))}],
    ['client_not_assigned', {client: MISSING}],
    ['client_not_assigned', createClientRecords({assignedCaregiverIds: []})],
    ['client_not_assigned', createClientRecords({agencyId: 'agency-2'})],
    ['authorization_invalid', createAuthorizationRecords({validTo: '2027-01-10'})],
    ['authorization_invalid', createAuthorizationRecords({validFrom: '2027-01-12'})],
    ['authorization_invalid', createAuthorizationRecords({serviceCode: 'S5130'})],
    ['other_visit_in_progress', {caregiverVisits: [buildOpenVisit({id: 'visit-2'})]}],
  ])('is rejected as %s (row %#)', (rejectReason, records) => {
    expect(startManualVisit(records)).toEqual({syncState: 'rejected', rejectReason});
  });
});
