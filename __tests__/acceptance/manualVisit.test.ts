import {screen} from '@testing-library/react-native';
import {createAuthorization, createClient, updateRecord} from '../../dev/agencyConsole';
import {disconnectNetwork, reconnectNetwork, resumeApp} from '../support/appHarness';
import {createScenario, createVisitScenario, TUESDAY_9_AM} from '../support/scenario';
import {
  clockIn,
  clockOutAfter,
  expectRole,
  expectText,
  launchAndSignIn,
  listOptionLabels,
  pressButton,
} from '../support/userActions';

async function openManualVisit(scenario) {
  await launchAndSignIn(scenario);
  await pressButton('Start unscheduled visit');
}

async function createAuthorizedScenario(options) {
  const scenario = await createScenario(options);
  await createAuthorization(scenario.client);
  return scenario;
}

it('preselects a single client and service, and verifies a visit made offline', async () => {
  const scenario = await createAuthorizedScenario();
  await openManualVisit(scenario);
  disconnectNetwork();

  await clockIn();
  await clockOutAfter(scenario.device);
  reconnectNetwork(scenario.device);

  await expectRole(
    'button',
    'Eleanor Whitfield, Unscheduled visit, Completed · Personal care, Verified',
  );
});

it('asks for a client when there are several', async () => {
  const scenario = await createAuthorizedScenario();
  await createClient(scenario.caregiver, {displayName: 'Harold Nakamura'});
  await openManualVisit(scenario);

  await pressButton('Clock In');

  await expectRole('alert', 'Choose a client.');
  expect(listOptionLabels('Client')).toEqual([
    'Choose a client',
    'Eleanor Whitfield',
    'Harold Nakamura',
  ]);
});

it('says when no client is assigned', async () => {
  await openManualVisit(await createScenario({client: {assignedCaregiverIds: []}}));

  await expectRole('heading', 'You have no clients yet');
});

it('blocks a client whose authorization ended yesterday', async () => {
  const scenario = await createScenario({time: TUESDAY_9_AM});
  await createAuthorization(scenario.client, {validFrom: '2026-01-01', validTo: '2027-01-04'});

  await openManualVisit(scenario);

  await expectRole('alert', 'No service is approved for today');
  expect(screen.getByRole('button', {name: 'Clock In'})).toBeDisabled();
});

it('case 23: does not interpret placeholders in a client’s name inside a message', async () => {
  const client = {displayName: '<b>Zoë</b> {{client}} $t(common.back)'};

  await openManualVisit(await createVisitScenario({client, visit: {state: 'in_progress'}}));

  await expectRole('alert', 'Clock out of <b>Zoë</b> {{client}} $t(common.back) first.');
});

it('points to the visit that is still open', async () => {
  await openManualVisit(await createVisitScenario({visit: {state: 'in_progress'}}));

  await expectRole('alert', 'Clock out of Eleanor Whitfield first.');
  await pressButton('Go to that visit');

  await expectRole('heading', 'Eleanor Whitfield');
  await expectRole('button', 'Clock Out');
});

it('reads the agency’s setting again on resume', async () => {
  const scenario = await createScenario({agency: {allowUnscheduled: false}});
  await launchAndSignIn(scenario);
  await updateRecord('agencies', scenario.agency.id, {allowUnscheduled: true});

  resumeApp();

  await expectRole('button', 'Start unscheduled visit');
});

it('says when the agency turns the setting off while the form is open', async () => {
  const scenario = await createAuthorizedScenario();
  await openManualVisit(scenario);
  await updateRecord('agencies', scenario.agency.id, {allowUnscheduled: false});

  resumeApp();

  await expectRole('heading', 'Unscheduled visits are off');
});

it('shows the rejection when the setting was turned off before the upload', async () => {
  const scenario = await createAuthorizedScenario();
  await openManualVisit(scenario);
  disconnectNetwork();
  await clockIn();
  await updateRecord('agencies', scenario.agency.id, {allowUnscheduled: false});

  reconnectNetwork(scenario.device);

  await expectText('Your agency does not allow unscheduled visits right now.');
  await expectText('If you worked, tell your agency when you started and when you finished.');
});
