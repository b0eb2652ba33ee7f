import Geolocation from '@react-native-community/geolocation';
import {createNativeLocation} from '../../src/services/device/nativeLocation';
import {createFixNear, DEFAULT_HOME} from '../../dev/standIns/locationFixes';
import {HOUR_MS, MINUTE_MS} from '../../domain/calendar';
import {resumeApp} from '../support/appHarness';
import {createVisitScenario, setDistanceFromHome} from '../support/scenario';
import {
  clockIn,
  confirmClockEvent,
  expectRole,
  expectText,
  getSyncedVisit,
  launchAndSignIn,
  listSyncedEvents,
  pressButton,
  selectOption,
} from '../support/userActions';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: onGranted => onGranted(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

let scenario;
let location;

beforeEach(async () => {
  scenario = await createVisitScenario();
  location = scenario.device.location;
});

async function openClockIn() {
  await launchAndSignIn(scenario);
  await pressButton('Clock In');
}

it('shows the distance and the accuracy at the home', async () => {
  await openClockIn();

  await expectRole('alert', 'You are at the home');
  await expectText('131 ft (40 m) away');
  await expectText('Good signal: accurate to 66 ft (20 m)');
});

it('takes one fix for a clock-in, and none on the other screens', async () => {
  await launchAndSignIn(scenario);
  await pressButton(/^Eleanor Whitfield/);
  expect(location.getFixCount).toBe(0);

  await clockIn();

  expect(location.getFixCount).toBe(1);
});

it('explains the permission while the system asks for it', async () => {
  location.requestPermission = () => new Promise(() => {});

  await openClockIn();

  await expectRole('progressbar', 'Allow location to continue');
});

it('releases the location provider when the search is cancelled', async () => {
  location.fixDelayMs = HOUR_MS;
  const getFix = jest.spyOn(location, 'getFix');
  await openClockIn();
  await expectRole('progressbar', 'Finding your location');

  await pressButton('Cancel');

  await expectRole('button', 'Clock In');
  expect(getFix.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
});

it('saves an inaccurate fix after a warning, with no reason', async () => {
  setDistanceFromHome(scenario.device, 40, 250);
  await openClockIn();

  await expectRole('alert', 'We cannot be sure where you are');
  await confirmClockEvent('in');

  expect(await getSyncedVisit(scenario)).toMatchObject({
    clockInSummary: {exceptionReason: null, exceptionCodes: ['low_accuracy']},
  });
});

it.each([
  ['timeout', 'We could not find your location'],
  ['services_off', 'Location is off on this phone'],
  ['approximate_only', 'Precise location is off'],
])('names the problem %s, and still saves', async (problem, title) => {
  location.result = {status: 'failed', problem};
  await openClockIn();

  await expectRole('alert', title);
  await confirmClockEvent('in');

  expect(await listSyncedEvents(scenario)).toMatchObject([
    {exceptionReason: 'location unavailable'},
  ]);
});

it('case 11: stores null coordinates and a null distance when location is denied', async () => {
  location.permissionProblem = 'denied';
  await openClockIn();

  await confirmClockEvent('in');

  expect(await listSyncedEvents(scenario)).toMatchObject([
    {syncState: 'sent', lat: null, lng: null, accuracyM: null, distanceM: null},
  ]);
});

it('drops the reason when "Try again" finds the caregiver at the home', async () => {
  setDistanceFromHome(scenario.device, 500);
  await openClockIn();
  await selectOption('Reason', 'GPS problem');

  setDistanceFromHome(scenario.device, 40);
  await pressButton('Try again');
  await expectRole('alert', 'You are at the home');
  await confirmClockEvent('in');

  expect(await getSyncedVisit(scenario)).toMatchObject({
    clockInSummary: {exceptionReason: null, exceptionCodes: []},
  });
});

it('replaces a fix older than 2 minutes, and needs a new Confirm', async () => {
  await openClockIn();
  await expectText('131 ft (40 m) away');
  scenario.device.clock.advanceTime(3 * MINUTE_MS);
  setDistanceFromHome(scenario.device, 90);

  await pressButton('Confirm clock in');
  await expectRole('alert', 'Not saved yet');
  await expectText('295 ft (90 m) away');
  await confirmClockEvent('in');

  expect(await listSyncedEvents(scenario)).toMatchObject([{distanceM: 90}]);
});

it('takes a new fix on a return from the background', async () => {
  await openClockIn();
  await expectRole('alert', 'You are at the home');
  setDistanceFromHome(scenario.device, 500);

  resumeApp();

  await expectRole('alert', 'You are 0.3 mi (500 m) from the home');
});

it('case 10: ignores the clock-in position that the device offers again at clock-out', async () => {
  function offerPositions(...positions) {
    jest.mocked(Geolocation.watchPosition).mockImplementation(onPosition => {
      setTimeout(() => {
        for (const {distanceM, ageMs} of positions) {
          const {lat, lng} = createFixNear(DEFAULT_HOME, distanceM);
          const coords = {latitude: lat, longitude: lng, accuracy: 20};
          onPosition({coords, timestamp: Date.now() - ageMs});
        }
      });
    });
  }
  scenario.device.location = createNativeLocation();
  offerPositions({distanceM: 40, ageMs: 0});
  await launchAndSignIn(scenario);
  await clockIn();

  scenario.device.clock.advanceTime(5 * MINUTE_MS);
  offerPositions({distanceM: 40, ageMs: 5 * MINUTE_MS}, {distanceM: 500, ageMs: 0});
  await pressButton('Clock Out');
  await pressButton('Confirm clock out');

  await expectRole('alert', 'You are 0.3 mi (500 m) from the home');
  await expectRole('alert', 'Choose a reason.');
});
