import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {getVisit, listClockEvents} from '../../dev/agencyConsole';
import {MINUTE_MS} from '../../domain/calendar';
import {launchApp, resumeApp} from './appHarness';

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** All presses arrive before the screen renders again, as on a slow phone. */
export async function pressRepeatedly(name, pressCount) {
  const button = await screen.findByRole('button', {name});
  act(() => {
    for (let index = 0; index < pressCount; index += 1) {
      fireEvent.press(button);
    }
  });
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function listOptionLabels(label) {
  return screen.getByLabelText(label).props.items.map(item => item.label);
}

export async function selectOption(label, optionLabel) {
  const picker = await screen.findByLabelText(label);
  expect(listOptionLabels(label)).toContain(optionLabel);
  const newIndex = listOptionLabels(label).indexOf(optionLabel);
  const newValue = picker.props.items[newIndex].value;
  fireEvent(picker, 'change', {nativeEvent: {newValue, newIndex}});
}

/** The preset's RefreshControl renders no label or role, so it is found by its type. */
export function pullToRefresh() {
  const controls = screen.UNSAFE_getAllByType(RefreshControl);
  fireEvent(
    controls.find(control => !isHiddenFromAccessibility(control)),
    'refresh',
  );
}

/** Resolves once the screen shows `text`, and rejects after the timeout. */
export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectRole(role, name) {
  expect(await screen.findByRole(role, {name})).toBeOnTheScreen();
}

export function waitForTextToDisappear(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Call on Schedule, whose banner counts the events that have no result yet. */
export async function waitForSync() {
  await expectText(/^Last updated/);
  await waitForTextToDisappear(/^\d+ pending$/);
}

/** Call on Schedule. Returns the caregiver's events on the server, once each has its result. */
export async function listSyncedEvents({caregiver}) {
  await waitForSync();
  return listClockEvents(caregiver.id);
}

/** Call on Schedule. Returns the visit on the server, once each of its events has its result. */
export async function getSyncedVisit({visit}) {
  await waitForSync();
  return getVisit(visit.id);
}

export async function submitCredentials(login, password) {
  await enterText('Username or e-mail', login);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Resolves once Schedule has loaded. */
export async function signIn({email, password}) {
  await submitCredentials(email, password);
  await expectText(/^Last updated/);
}

export async function launchAndSignIn({device, caregiver}) {
  launchApp(device);
  await signIn(caregiver);
}

/** Confirms the open Clock Confirm, and resolves once it has saved and closed. */
export async function confirmClockEvent(type: 'in' | 'out') {
  await pressButton(`Confirm clock ${type}`);
  await expectRole('alert', new RegExp(`^Clocked ${type} at`));
  await waitForTextToDisappear(`Confirm clock ${type}`);
}

export async function clockIn() {
  await pressButton('Clock In');
  await confirmClockEvent('in');
}

/** Leaves the app for `minutes`. The default keeps the clock within the server's tolerance. */
export async function clockOutAfter(device, minutes = 5) {
  device.clock.advanceTime(minutes * MINUTE_MS);
  resumeApp();
  await pressButton('Clock Out');
  await confirmClockEvent('out');
}
