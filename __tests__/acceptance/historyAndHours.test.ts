import {screen} from '@testing-library/react-native';
import {
  buildCompletedVisitForParties,
  createCompletedVisit,
  saveRecords,
} from '../../dev/agencyConsole';
import {createFixNear, DEFAULT_HOME} from '../../dev/standIns/locationFixes';
import {HOUR_MS} from '../../domain/calendar';
import {disconnectNetwork, resumeApp} from '../support/appHarness';
import {createScenario, createVisitScenario, TUESDAY_9_AM} from '../support/scenario';
import {
  clockIn,
  clockOutAfter,
  expectRole,
  expectText,
  launchAndSignIn,
  openTab,
  pressButton,
  waitForSync,
} from '../support/userActions';

const MONDAY_9_AM = Date.parse('2027-01-04T09:00-05:00');
const AWAY_FROM_HOME = {...createFixNear(DEFAULT_HOME, 500), exceptionReason: 'client out of home'};

describe('History', () => {
  async function openHistory(visitOverrides) {
    const scenario = await createScenario({time: TUESDAY_9_AM});
    await createCompletedVisit(scenario, {clockInTime: MONDAY_9_AM, ...visitOverrides});
    await launchAndSignIn(scenario);
    await openTab('History');
  }

  it('lists the date, the client, the duration and the status', async () => {
    await openHistory({durationMinutes: 150});

    await expectRole('heading', 'Yesterday · Mon, Jan 4');
    await expectRole('button', /^Eleanor Whitfield, 2 h 30 m, .*, Verified$/);
  });

  it('renders only the first rows of a long history', async () => {
    const scenario = await createScenario({time: TUESDAY_9_AM});
    const visits = Array.from({length: 200}, (_, index) =>
      buildCompletedVisitForParties(scenario, {clockInTime: MONDAY_9_AM - index * 6 * HOUR_MS}),
    );
    await saveRecords('visits', visits);
    await launchAndSignIn(scenario);
    await waitForSync();

    await openTab('History');

    await expectRole('heading', 'Sun, Jan 3');
    expect(screen.getAllByRole('button', {name: /Verified$/}).length).toBeLessThan(20);
  });

  it('shows the time and the distance of both events in the detail', async () => {
    await openHistory({clockOut: createFixNear(DEFAULT_HOME, 90)});

    await pressButton(/^Eleanor Whitfield/);

    await expectText(/^9:00 AM/);
    await expectText('131 ft (40 m) from the home');
    await expectText(/^11:00 AM/);
    await expectText('295 ft (90 m) from the home');
  });

  it('says why a visit is an exception and what happens next', async () => {
    await openHistory({clockOut: AWAY_FROM_HOME});

    await pressButton(/^Eleanor Whitfield/);

    await expectText('Clock out: You were away from the home.');
    await expectText('Your reason: Client out of home');
    await expectText('Your times are on record. Your agency will contact you if it needs more.');
    await expectRole('button', 'Call agency');
  });
});

describe('Hours', () => {
  it('splits the total into verified, pending and in review, also offline', async () => {
    const scenario = await createVisitScenario({time: TUESDAY_9_AM});
    await createCompletedVisit(scenario, {clockInTime: MONDAY_9_AM, durationMinutes: 120});
    await createCompletedVisit(scenario, {
      clockInTime: MONDAY_9_AM + 4 * HOUR_MS,
      durationMinutes: 60,
      clockOut: AWAY_FROM_HOME,
    });
    await launchAndSignIn(scenario);
    disconnectNetwork();
    await clockIn();
    await clockOutAfter(scenario.device, 45);

    await openTab('Hours');

    await expectText('3 h 45 m');
    await expectText('2 h 0 m verified');
    await expectText('0 h 45 m pending');
    await expectText('1 h 0 m in review');
  });

  it('steps between the current week and 8 weeks back, and no further', async () => {
    await launchAndSignIn(await createScenario({time: TUESDAY_9_AM}));
    await openTab('Hours');
    await expectText('Jan 3 – 9');
    expect(screen.getByRole('button', {name: 'Next week'})).toBeDisabled();

    await stepBackWeeks(8);

    await expectText('Nov 8 – 14');
    expect(screen.getByRole('button', {name: 'Previous week'})).toBeDisabled();

    await pressButton('Next week');

    await expectText('Nov 15 – 21');
  });

  it('case 20: counts a visit that is too old for History', async () => {
    const scenario = await createScenario({time: '2027-01-09T12:00-05:00'});
    await createCompletedVisit(scenario, {clockInTime: Date.parse('2026-11-08T09:00-05:00')});
    await launchAndSignIn(scenario);

    await openTab('Hours');
    await stepBackWeeks(8);
    await expectRole('group', 'Sunday, November 8, 2 h 0 m');

    await openTab('History');
    await expectText('No completed visits yet.');
  });

  /** Clocks in on Saturday at 22:00, and resumes the app on Sunday at 5:00. */
  async function startOvernightVisit() {
    const scenario = await createVisitScenario({
      time: '2027-01-09T22:00-05:00',
      visit: {scheduledEnd: Date.parse('2027-01-10T06:00-05:00')},
    });
    await launchAndSignIn(scenario);
    await clockIn();
    await waitForSync();

    scenario.device.clock.setTime(Date.parse('2027-01-10T05:00-05:00'));
    resumeApp();
    await expectText(/^Last updated 5:00 AM/);
    return scenario;
  }

  it('case 3: keeps an overnight visit on Schedule after midnight', async () => {
    await startOvernightVisit();

    await expectRole('button', 'Clock Out');
  });

  it('case 3: counts an overnight visit on its clock-in day', async () => {
    const {device} = await startOvernightVisit();

    await clockOutAfter(device, 60);
    await openTab('Hours');

    await expectText('Jan 10 – 16');
    await expectText('No hours this week. A visit counts once you clock out.');
    await stepBackWeeks(1);
    await expectRole('group', 'Saturday, January 9, 8 h 0 m');
  });

  async function stepBackWeeks(weekCount) {
    for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
      await pressButton('Previous week');
    }
  }
});
