import {HOUR_MS, MINUTE_MS} from '../../../domain/calendar';
import {createAuthorization, createClient, createVisit, updateRecord} from '../../agencyConsole';
import type {AppDriver} from '../appDriver';
import {createParties, getSceneTime, type Scene} from '../sceneData';

const LONG_DELAY_MS = 60_000;
const LOCATION_STATES = [
  'at_home',
  'inaccurate',
  'timeout',
  'denied',
  'approximate_only',
  'services_off',
] as const;

async function captureLocationStates(app: AppDriver): Promise<void> {
  const {t} = app;
  const parties = await createParties();
  await createVisit(parties, {scheduledStart: getSceneTime()});
  await app.signIn(parties.caregiver);

  async function captureSheet(stateName: string): Promise<void> {
    await app.pressButton(t('common.clockIn'));
    await app.captureState(`clock-${stateName.replace('_', '-')}`);
    await app.pressButton(t('common.close'));
  }

  await app.updateSettings({permissionDelayMs: LONG_DELAY_MS});
  await captureSheet('asking-permission');
  await app.updateSettings({permissionDelayMs: 0, fixDelayMs: LONG_DELAY_MS});
  await captureSheet('locating');
  for (const location of LOCATION_STATES) {
    await app.updateSettings({location, fixDelayMs: 0});
    await captureSheet(location);
  }
}

async function captureReasons(app: AppDriver): Promise<void> {
  const {t, page} = app;
  const parties = await createParties();
  const visit = await createVisit(parties, {scheduledStart: getSceneTime()});
  await app.signIn(parties.caregiver);
  await app.updateSettings({location: 'far_away'});
  await app.pressButton(t('common.clockIn'));
  await app.captureState('clock-far-away');
  await app.pressButton(t('clock.confirm.in'));
  await app.captureState('clock-reason-required');

  await app.selectOption(t('clock.locationReason'), 'other');
  await page.getByLabel(t('clock.note.required')).fill('Met her at the pharmacy first.');
  await app.captureState('clock-other-reason');
  await app.pressButton(t('common.close'));
  await app.captureState('clock-discard-note');
  await app.pressButton(t('clock.discard.stay'));

  await app.updateSettings({clockOffsetMs: 3 * MINUTE_MS, isFailingStorageWrites: true});
  await app.pressButton(t('clock.confirm.in'));
  await app.captureState('clock-fix-retaken');
  await app.pressButton(t('clock.confirm.in'));
  await app.captureState('clock-save-failed');

  await app.updateSettings({isFailingStorageWrites: false});
  await updateRecord('visits', visit.id, {state: 'cancelled'});
  await app.sendPushMessage();
  await app.waitForText(t('clock.blockedNextStep'));
  await app.captureState('clock-visit-changed');
}

async function captureTimeQuestions(app: AppDriver): Promise<void> {
  const {t} = app;
  const parties = await createParties();
  await createVisit(parties, {scheduledStart: getSceneTime(2)});
  await app.signIn(parties.caregiver);
  await app.pressButton(/Eleanor/);
  await app.pressButton(t('common.clockIn'));
  await app.captureState('clock-outside-window');
  await app.selectOption(t('clock.timeReason'), 'schedule changed');
  await app.pressButton(t('clock.confirm.in'));
  await app.waitForText(t('visit.status.in_progress'));

  const clockOutOffsets = {
    'under-1-minute': 0,
    'long-past-end': 6 * HOUR_MS,
    'over-24-hours': 25 * HOUR_MS,
  };
  for (const [stateName, clockOffsetMs] of Object.entries(clockOutOffsets)) {
    await app.openApp({clockOffsetMs, isAirplaneModeOn: true});
    await app.pressButton(t('common.clockOut'));
    await app.captureState(`clock-${stateName}`);
  }

  await app.openApp();
  await app.pressButton(t('common.clockOut'));
  await app.page.getByRole('checkbox').click();
  await app.stallStorage();
  await app.pressButton(t('clock.confirm.out'));
  await app.captureState('clock-saving');
}

async function captureManualVisit(app: AppDriver): Promise<void> {
  const {t} = app;
  const {agency, caregiver, client} = await createParties();
  await app.signIn(caregiver);
  await app.pressButton(t('schedule.startUnscheduled'));
  await app.captureState('manual-preselected');

  const unauthorizedClient = await createClient(caregiver, {displayName: 'Harold Nakamura'});
  await createAuthorization(client, {serviceCode: 'S5130'});
  await app.sendPushMessage();
  await app.selectOption(t('manual.client'), unauthorizedClient.id);
  await app.captureState('manual-no-authorization');
  await app.selectOption(t('manual.client'), client.id);
  await app.pressButton(t('common.clockIn'));
  await app.captureState('manual-choosing');

  await updateRecord('agencies', agency.id, {allowUnscheduled: false});
  await app.sendPushMessage();
  await app.waitForText(t('manual.turnedOff.title'));
  await app.captureState('manual-turned-off');
  await updateRecord('agencies', agency.id, {allowUnscheduled: true});
  await app.sendPushMessage();
  await app.selectOption(t('manual.client'), client.id);
  await app.selectOption(t('manual.service'), 'S5130');
  await app.clockPinnedVisit('in');
  await app.openApp();
  await app.captureVisitDetail(/Eleanor/, 'manual');
}

export const CLOCK_SCENES: Scene[] = [
  captureLocationStates,
  captureReasons,
  captureTimeQuestions,
  captureManualVisit,
];
