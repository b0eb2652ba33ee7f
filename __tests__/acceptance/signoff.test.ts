import {screen} from '@testing-library/react-native';
import {createSignoff, listSignoffs} from '../../dev/agencyConsole';
import {getRelativeDayStartTime, HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import {disconnectNetwork, reconnectNetwork} from '../support/appHarness';
import {allowConsoleMessage} from '../support/consoleGuard';
import {createScenario, TUESDAY_9_AM} from '../support/scenario';
import {
  expectRole,
  expectText,
  launchAndSignIn,
  openTab,
  pressButton,
  waitForTextToDisappear,
} from '../support/userActions';

const SIGN_OFF_BUTTON = 'Sign off for Eleanor Whitfield';

function createLiveInScenario(options) {
  return createScenario({caregiver: {isLiveIn: true}, ...options});
}

async function openSignoff(scenario) {
  await launchAndSignIn(scenario);
  await openTab('Sign-off');
  return scenario;
}

async function signOff() {
  await pressButton(SIGN_OFF_BUTTON);
  await pressButton('Confirm sign-off');
  await waitForTextToDisappear('Confirm sign-off');
}

it('has no tab for an hourly caregiver', async () => {
  await launchAndSignIn(await createScenario());

  expect(screen.getAllByRole('tab').length).toBe(3);
  expect(screen.queryByText('Sign-off')).not.toBeOnTheScreen();
});

it('has no card for a client who is assigned but not live-in', async () => {
  await openSignoff(await createLiveInScenario({client: {liveInCaregiverIds: []}}));

  await expectRole('heading', 'No live-in clients');
});

it('marks unsigned past days as missed, from the live-in start date', async () => {
  const scenario = await createLiveInScenario({
    time: TUESDAY_9_AM,
    client: {liveInStartDate: '2027-01-03'},
  });
  await createSignoff(scenario, {signedAt: Date.parse('2027-01-03T20:00-05:00')});

  await openSignoff(scenario);

  await expectRole('img', 'Sunday, January 3, Signed');
  await expectRole('img', 'Monday, January 4, Missed');
  expect(screen.getAllByText('Missed').length).toBe(1);
});

it('keeps an offline sign-off on the phone, and sends it on reconnect', async () => {
  const {device} = await openSignoff(await createLiveInScenario());
  disconnectNetwork();

  await signOff();
  await expectText('Saved on this phone. It will be sent when you have signal.');
  reconnectNetwork(device);

  await expectText('Your agency has it.');
});

it('signs off without waiting for a fix', async () => {
  const {device, caregiver} = await openSignoff(await createLiveInScenario());
  device.location.fixDelayMs = HOUR_MS;

  await pressButton(SIGN_OFF_BUTTON);
  await expectRole('progressbar', 'Finding your location');
  await pressButton('Sign off without location');

  await expectText('Your agency has it.');
  expect(await listSignoffs(caregiver.id)).toMatchObject([{lat: null, lng: null}]);
});

it('signs off when location is denied', async () => {
  const {device} = await openSignoff(await createLiveInScenario());
  device.location.permissionProblem = 'denied';

  await signOff();

  await expectText('Your agency has it.');
});

it('shows a failed storage write and stays open', async () => {
  allowConsoleMessage(/^(Cannot save queue entry|Sync step failed): error=Error$/);
  const {device} = await openSignoff(await createLiveInScenario());
  device.storage.isFailingWrites = true;

  await pressButton(SIGN_OFF_BUTTON);
  await pressButton('Confirm sign-off');

  await expectRole('alert', /^Your sign-off was not saved/);
  expect(screen.queryByText(/^Signed off at/)).not.toBeOnTheScreen();
});

it('says why a sign-off was not accepted', async () => {
  const {device} = await openSignoff(await createLiveInScenario());
  device.clock.setOffset(HOUR_MS);

  await signOff();

  await expectRole('alert', 'Your sign-off was not accepted');
  await expectText('The date on your phone did not match the day of the sign-off.');
});

it('shows the existing time when another phone signed off first', async () => {
  const scenario = await openSignoff(await createLiveInScenario());
  const dayStartTime = getRelativeDayStartTime(Date.now(), 0, scenario.agency.timezone);
  disconnectNetwork();
  await signOff();
  await createSignoff(scenario, {signedAt: dayStartTime + 7 * HOUR_MS + 15 * MINUTE_MS});

  reconnectNetwork(scenario.device);

  await expectText(/^Signed off at 7:15 AM/);
  expect(screen.queryByText(/not accepted/)).not.toBeOnTheScreen();
});

it('case 22: resets the card when the screen stays open past midnight', async () => {
  const scenario = await createLiveInScenario({time: '2027-01-05T23:59:59.500-05:00'});
  await createSignoff(scenario, {signedAt: Date.parse('2027-01-05T21:00-05:00')});
  await openSignoff(scenario);
  await expectText(/^Signed off at 9:00 PM/);

  scenario.device.clock.advanceTime(500);

  await expectRole('button', SIGN_OFF_BUTTON);
  await expectText('Wednesday, January 6');
  await expectRole('img', 'Tuesday, January 5, Signed');
});
