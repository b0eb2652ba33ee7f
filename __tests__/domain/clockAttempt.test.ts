import {checkClockAvailability, getClockRequirements} from '../../domain/clockAttempt';
import {
  buildAgency,
  buildAuthorization,
  buildClient,
  buildFix,
  buildOpenVisit,
  buildVisit,
} from '../support/factories';
import {ACCOUNT_RECORDS, createViews} from '../support/visitViews';

const NOW = Date.parse('2027-01-11T09:00-05:00');
const CLOCK_IN = {type: 'in', visitId: 'visit-1', manualVisit: null};
const MANUAL_CLOCK_IN = {
  type: 'in',
  visitId: 'new-visit',
  manualVisit: {clientId: 'client-1', serviceCode: 'T1019'},
};

function findBlocker(target, visits, records = {}) {
  return checkClockAvailability(target, createViews(visits), {...ACCOUNT_RECORDS, ...records}, NOW)
    .blocker;
}

function getRequirements(type, visit, time, fix = buildFix()) {
  return getClockRequirements(
    type,
    createViews([visit])[0],
    fix,
    buildAgency(),
    Date.parse(`${time}-05:00`),
  );
}

describe('checkClockAvailability', () => {
  it('allows a clock-in to a scheduled visit', () => {
    expect(findBlocker(CLOCK_IN, [buildVisit()])).toBeNull();
  });

  it.each([
    ['cancelled', 'visit_cancelled'],
    ['missed', 'visit_changed'],
    ['in_progress', 'visit_changed'],
    ['completed', 'visit_changed'],
  ])('blocks a clock-in to a visit in state %s', (state, reason) => {
    expect(findBlocker(CLOCK_IN, [buildVisit({state})])).toEqual({reason});
  });

  it('blocks a clock-in to a visit that is gone', () => {
    expect(findBlocker(CLOCK_IN, [])).toEqual({reason: 'visit_not_found'});
  });

  it('blocks a clock-in while another visit is open', () => {
    expect(findBlocker(CLOCK_IN, [buildVisit(), buildOpenVisit({id: 'visit-2'})])).toMatchObject({
      reason: 'other_visit_in_progress',
      openVisit: {id: 'visit-2'},
    });
  });

  it('allows a manual visit on the last day of its authorization', () => {
    expect(
      findBlocker(MANUAL_CLOCK_IN, [], {
        authorizations: [buildAuthorization({validTo: '2027-01-11'})],
      }),
    ).toBeNull();
  });

  it.each([
    ['unscheduled_not_allowed', {agency: buildAgency({allowUnscheduled: false})}],
    ['client_not_assigned', {clients: [buildClient({assignedCaregiverIds: []})]}],
    ['authorization_invalid', {authorizations: [buildAuthorization({validTo: '2027-01-10'})]}],
  ])('blocks a manual visit with %s', (reason, records) => {
    expect(findBlocker(MANUAL_CLOCK_IN, [], records)).toEqual({reason});
  });
});

describe('getClockRequirements', () => {
  it('requires a reason beyond the geofence', () => {
    expect(
      getRequirements('in', buildVisit(), '2027-01-11T09:00', buildFix(500)).needsLocationReason,
    ).toBe(true);
  });

  it('requires no reason for an inaccurate fix inside the geofence', () => {
    expect(
      getRequirements('in', buildVisit(), '2027-01-11T09:00', buildFix(40, 300))
        .needsLocationReason,
    ).toBe(false);
  });

  it.each([
    ['2027-01-11T08:00', false],
    ['2027-01-11T07:59', true],
  ])('case 16: a clock-in at %s for 9:00 needs a time reason: %s', (time, isExpected) => {
    expect(getRequirements('in', buildVisit(), time).needsTimeReason).toBe(isExpected);
  });

  it.each([
    ['2027-01-11T09:00:29', 'too_short'],
    ['2027-01-11T09:00:30', 'too_short'],
    ['2027-01-11T09:01:00', null],
    ['2027-01-12T09:00:00', null],
    ['2027-01-12T09:01:00', 'too_long'],
  ])('case 17: after a clock-in at 9:00, a clock-out at %s is %s', (time, expectedDuration) => {
    expect(getRequirements('out', buildOpenVisit(), time).unusualDuration).toBe(expectedDuration);
  });

  it.each([
    ['2027-01-11T12:00', false],
    ['2027-01-11T12:01', true],
  ])('a clock-out at %s for 11:00 offers "forgot to clock out": %s', (time, isExpected) => {
    expect(getRequirements('out', buildOpenVisit(), time).offersLateClockOutReason).toBe(
      isExpected,
    );
  });
});
