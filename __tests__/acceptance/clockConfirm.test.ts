import {screen} from '@testing-library/react-native';
import {getVisit, updateRecord} from '../../dev/agencyConsole';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import {allowConsoleMessage} from '../support/consoleGuard';
import {createVisitScenario, setDistanceFromHome, TUESDAY_9_AM} from '../support/scenario';
import {
  clockIn,
  confirmClockEvent,
  enterText,
  expectRole,
  expectText,
  launchAndSignIn,
  listSyncedEvents,
  pressButton,
  pressControl,
  pressRepeatedly,
  selectOption,
  waitForSync,
} from '../support/userActions';

describe('saving', () => {
  it('case 5: saves one event, with one haptic signal, for three quick taps', async () => {
    const scenario = await createVisitScenario();
    await launchAndSignIn(scenario);
    await pressButton('Clock In');

    await pressRepeatedly('Confirm clock in', 3);

    await expectRole('button', 'Clock Out');
    expect(await listSyncedEvents(scenario)).toMatchObject([{type: 'in', syncState: 'sent'}]);
    expect(scenario.device.haptics.successCount).toBe(1);
  });

  it('saves nothing for a visit that is cancelled while the sheet is open', async () => {
    const scenario = await createVisitScenario();
    await launchAndSignIn(scenario);
    await pressButton('Clock In');
    await expectRole('button', 'Confirm clock in');

    await updateRecord('visits', scenario.visit.id, {state: 'cancelled'});
    scenario.device.push.sendMessage();

    await expectRole('alert', 'Your agency cancelled this visit');
    expect(screen.queryByText('Confirm clock in')).not.toBeOnTheScreen();
  });
});

describe('the reason "Other"', () => {
  const NOTE_LABEL = 'What happened?';
  let scenario;

  beforeEach(async () => {
    scenario = await createVisitScenario();
    setDistanceFromHome(scenario.device, 500);
    await launchAndSignIn(scenario);
    await pressButton('Clock In');
    await selectOption('Reason', 'Other');
  });

  it('requires a note, which reaches the agency', async () => {
    await pressButton('Confirm clock in');
    await expectRole('alert', 'Write a few words for your agency.');

    await enterText(NOTE_LABEL, 'At the pharmacy');
    await confirmClockEvent('in');

    expect(await listSyncedEvents(scenario)).toMatchObject([
      {exceptionReason: 'other', exceptionNote: 'At the pharmacy'},
    ]);
  });

  it('refuses a note of 501 characters and keeps its text', async () => {
    await enterText(NOTE_LABEL, 'x'.repeat(501));

    await pressButton('Confirm clock in');

    await expectRole('alert', 'Shorten this to 500 characters or fewer.');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('x'.repeat(501));
  });

  it('case 24: shows a failed storage write, confirms nothing and keeps the input', async () => {
    allowConsoleMessage(/^(Cannot save queue entry|Sync step failed): error=Error$/);
    await enterText(NOTE_LABEL, 'At the pharmacy');
    scenario.device.storage.isFailingWrites = true;

    await pressButton('Confirm clock in');

    await expectRole('alert', /^Your time was not saved/);
    expect(screen.queryByText(/^Clocked in at/)).not.toBeOnTheScreen();
    expect(scenario.device.haptics.successCount).toBe(0);

    scenario.device.storage.isFailingWrites = false;
    await confirmClockEvent('in');

    expect(await listSyncedEvents(scenario)).toMatchObject([
      {exceptionReason: 'other', exceptionNote: 'At the pharmacy'},
    ]);
  });

  it('keeps the note when the caregiver closes the sheet and then stays', async () => {
    await enterText(NOTE_LABEL, 'At the pharmacy');

    await pressButton('Close');
    await expectRole('heading', 'Leave without saving?');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('At the pharmacy');
  });

  it('saves nothing when the caregiver closes the sheet and then leaves', async () => {
    await enterText(NOTE_LABEL, 'At the pharmacy');

    await pressButton('Close');
    await pressButton('Leave');

    await expectRole('button', 'Clock In');
    expect(await listSyncedEvents(scenario)).toEqual([]);
  });
});

describe('the clock-in window', () => {
  async function openClockInAt(time) {
    const scheduledStart = Date.parse('2027-01-05T10:00-05:00');
    const scenario = await createVisitScenario({time, visit: {scheduledStart}});
    await launchAndSignIn(scenario);
    await pressButton(/^Eleanor Whitfield/);
    await pressButton('Clock In');
    return scenario;
  }

  it('case 16: needs no reason exactly 60 minutes early', async () => {
    const scenario = await openClockInAt('2027-01-05T09:00-05:00');

    await confirmClockEvent('in');
    await pressButton('Back');

    expect(await listSyncedEvents(scenario)).toMatchObject([{timeExceptionReason: null}]);
  });

  it('case 16: requires a reason 61 minutes early', async () => {
    const scenario = await openClockInAt('2027-01-05T08:59-05:00');

    await pressButton('Confirm clock in');
    await expectRole('alert', 'Choose a reason.');
    await selectOption('Reason for the time', 'Schedule changed');
    await confirmClockEvent('in');
    await pressButton('Back');

    expect(await listSyncedEvents(scenario)).toMatchObject([
      {timeExceptionReason: 'schedule changed'},
    ]);
  });
});

describe('clock-out', () => {
  async function openClockOutAfter(elapsedMs) {
    const scenario = await createVisitScenario({time: TUESDAY_9_AM});
    await launchAndSignIn(scenario);
    await clockIn();
    scenario.device.clock.advanceTime(elapsedMs);
    await pressButton('Clock Out');
    return scenario;
  }

  it.each([
    ['29 s', 0, 29_000, 'This visit is under 1 minute'],
    ['30 s', 1, 30_000, 'This visit is under 1 minute'],
    ['24 h 1 min', 1441, DAY_MS + MINUTE_MS, 'This visit is over 24 hours'],
  ])(
    'case 17: %s needs a confirmation and counts as %i minutes',
    async (_, durationMinutes, elapsedMs, warning) => {
      const {visit} = await openClockOutAfter(elapsedMs);

      await expectText(warning);
      await pressButton('Confirm clock out');
      await expectRole('alert', 'Check the box to clock out.');
      await pressControl('checkbox', 'Yes, I want to clock out now');
      await confirmClockEvent('out');
      await waitForSync();

      expect(await getVisit(visit.id)).toMatchObject({state: 'completed', durationMinutes});
    },
  );

  it('offers "I forgot to clock out" long after the scheduled end', async () => {
    const scenario = await openClockOutAfter(4 * HOUR_MS);

    await pressControl('checkbox', 'I forgot to clock out');
    await enterText('When did you finish?', 'At 11');
    await confirmClockEvent('out');

    expect(await listSyncedEvents(scenario)).toMatchObject([
      {type: 'in'},
      {type: 'out', timeExceptionReason: 'forgot to clock out', exceptionNote: 'At 11'},
    ]);
  });
});
