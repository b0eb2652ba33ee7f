import {createUniqueId, listClockEvents, updateRecord} from '../../dev/agencyConsole';
import {HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import {disconnectNetwork, reconnectNetwork, restartApp} from '../support/appHarness';
import {createVisitScenario, createVisitWithClient} from '../support/scenario';
import {
  clockIn,
  clockOutAfter,
  expectRole,
  expectText,
  getSyncedVisit,
  launchAndSignIn,
  openTab,
  pressButton,
  waitForSync,
  waitForTextToDisappear,
} from '../support/userActions';

describe('the phone’s clock', () => {
  it.each([
    [11, ['clock_skew']],
    [9, []],
  ])('case 7: %i minutes fast while online gives the codes %j', async (minutes, exceptionCodes) => {
    const scenario = await createVisitScenario();
    scenario.device.clock.setOffset(minutes * MINUTE_MS);
    await launchAndSignIn(scenario);

    await clockIn();

    expect(await getSyncedVisit(scenario)).toMatchObject({clockInSummary: {exceptionCodes}});
  });

  it('case 8: a visit captured offline and uploaded 3 hours later is verified', async () => {
    const scenario = await createVisitScenario({visit: {scheduledStart: Date.now() - 5 * HOUR_MS}});
    scenario.device.clock.setOffset(-5 * HOUR_MS);
    await launchAndSignIn(scenario);
    disconnectNetwork();
    await clockIn();
    await clockOutAfter(scenario.device, 120);
    await expectRole('button', /^Eleanor Whitfield, .*, Pending$/);

    scenario.device.clock.setOffset(0);
    reconnectNetwork(scenario.device);

    await expectRole('button', /^Eleanor Whitfield, .*, Verified$/);
  });
});

describe('an agency change while both events are queued', () => {
  const REJECTION_TITLE = 'Your time with Eleanor Whitfield was not accepted';
  let scenario;

  beforeEach(async () => {
    scenario = await createVisitScenario();
    await createVisitWithClient(scenario, 'Harold Nakamura');
    await launchAndSignIn(scenario);
    disconnectNetwork();
    await clockIn();
    await clockOutAfter(scenario.device, 5);
  });

  async function changeVisitAndSync(changes) {
    await updateRecord('visits', scenario.visit.id, changes);
    reconnectNetwork(scenario.device);
    await waitForSync();
  }

  it('case 12: the clock-in that follows a cancelled visit’s events is sent', async () => {
    await clockIn();
    await expectText('3 pending');

    await changeVisitAndSync({state: 'cancelled'});

    expect(await listClockEvents(scenario.caregiver.id)).toMatchObject([
      {type: 'in', syncState: 'rejected'},
      {type: 'out', syncState: 'rejected'},
      {type: 'in', syncState: 'sent'},
    ]);
  });

  it('case 12: a cancelled visit is one rejected row', async () => {
    await clockIn();

    await changeVisitAndSync({state: 'cancelled'});

    await expectText(REJECTION_TITLE);
    await openTab('History');
    await expectRole(
      'button',
      /^Eleanor Whitfield, .*Your agency cancelled this visit., Not accepted$/,
    );
  });

  it('case 26: a reassigned visit is rejected and keeps its client’s name', async () => {
    await updateRecord('clients', scenario.client.id, {assignedCaregiverIds: []});

    await changeVisitAndSync({caregiverId: createUniqueId('caregiver')});

    await expectText(REJECTION_TITLE);
    await openTab('History');
    await expectRole('button', /^Eleanor Whitfield, .*no longer assigned to you., Not accepted$/);
  });

  it('case 28: a visit marked missed is completed as an exception, and counts in Hours', async () => {
    await changeVisitAndSync({state: 'missed'});

    await expectRole('button', /^Eleanor Whitfield, .*Completed.*, Exception$/);
    await openTab('Hours');
    await expectText('0 h 5 m in review');
  });

  it('keeps a rejection notice across a restart, until it is dismissed', async () => {
    await changeVisitAndSync({state: 'cancelled'});

    await restartApp(scenario.device);
    await expectText(REJECTION_TITLE);
    await pressButton('Dismiss');

    await waitForTextToDisappear(REJECTION_TITLE);
  });

  it('explains a rejected visit in its History detail', async () => {
    await changeVisitAndSync({state: 'cancelled'});

    await openTab('History');
    await pressButton(/Not accepted$/);

    await expectText('Your agency cancelled this visit.');
    await expectText('It does not count in Hours. If you worked, give your agency these times.');
    await expectRole('button', 'Call agency');
  });
});
