import {DAY_MS} from '../../../domain/calendar';
import {PRIOR_WEEK_COUNT} from '../../../domain/payroll';
import {
  buildCompletedVisitForParties,
  createAuthorizedClient,
  createCompletedVisit,
  createSignoff,
  createVisit,
  saveRecords,
  updateRecord,
} from '../../agencyConsole';
import {createFixNear, DEFAULT_HOME} from '../../standIns/locationFixes';
import type {AppDriver} from '../appDriver';
import {createParties, getSceneTime, type Scene} from '../sceneData';

const VISIT_MINUTES = [125, 390, 450, 315, 422, 328, 240, 180, 365, 275, 410, 300];

async function captureHistoryAndHours(app: AppDriver): Promise<void> {
  const {t} = app;
  const parties = await createParties();
  const rosa = await createAuthorizedClient(parties.caregiver, {displayName: 'Rosa Delgado'}, [
    'S5130',
  ]);
  const harold = await createAuthorizedClient(parties.caregiver, {displayName: 'Harold Nakamura'});
  await saveRecords(
    'visits',
    VISIT_MINUTES.map((durationMinutes, index) =>
      buildCompletedVisitForParties(parties, {
        clockInTime: getSceneTime(-24 * (index + 1)),
        durationMinutes,
      }),
    ),
  );
  await createCompletedVisit(
    {...parties, client: rosa},
    {
      serviceCode: 'S5130',
      clockInTime: getSceneTime(-4),
      durationMinutes: 180,
      clockOut: {...createFixNear(DEFAULT_HOME, 500, 15), exceptionReason: 'client out of home'},
    },
  );
  await createVisit({...parties, client: harold}, {scheduledStart: getSceneTime()});
  await app.signIn(parties.caregiver);
  await app.captureVisitDetail(/Rosa/, 'completed');
  await app.selectTab(t('tabs.history'));
  await app.waitForText(/6 h 30/);
  await app.selectTab(t('tabs.schedule'));
  await app.updateSettings({isAirplaneModeOn: true});
  await app.clockPinnedVisit('in');
  await app.openApp({isAirplaneModeOn: true, clockOffsetMs: getSceneTime(2) - Date.now()});
  await app.clockPinnedVisit('out');
  await app.openApp({isAirplaneModeOn: true, clockOffsetMs: getSceneTime(2) - Date.now()});

  await app.selectTab(t('tabs.history'));
  await app.captureState('history');
  for (const [stateName, name] of Object.entries({
    pending: /Harold/,
    exception: /Rosa/,
    verified: /Eleanor.*6 h 30/,
  })) {
    await app.pressButton(name);
    await app.captureState(`history-detail-${stateName}`);
    await app.pressButton(t('common.back'));
  }

  await app.selectTab(t('tabs.hours'));
  await app.captureState('hours-this-week');
  await app.pressButton(t('hours.previousWeek'));
  await app.captureState('hours-prior-week');
  for (let weeksBack = 1; weeksBack < PRIOR_WEEK_COUNT; weeksBack++) {
    await app.pressButton(t('hours.previousWeek'));
  }
  await app.captureState('hours-oldest-week');
}

async function captureIncompleteHistory(app: AppDriver): Promise<void> {
  const parties = await createParties();
  await createCompletedVisit(parties);
  await app.signIn(parties.caregiver);
  await app.selectTab(app.t('tabs.history'));
  await app.waitForText(/Eleanor/);
  await app.damageRecord(`cache/${parties.caregiver.id}/past/0`);
  await app.openApp({isAirplaneModeOn: true});
  for (const tab of ['history', 'hours'] as const) {
    await app.selectTab(app.t(`tabs.${tab}`));
    await app.captureState(`${tab}-incomplete`);
  }
}

async function captureSignoff(app: AppDriver): Promise<void> {
  const {t} = app;
  const parties = await createParties({isLiveIn: true, displayName: 'Grace Okafor'});
  const walter = await createAuthorizedClient(parties.caregiver, {displayName: 'Walter Brandt'});
  for (const daysBack of [1, 2, 4, 5, 6]) {
    await createSignoff(parties, {signedAt: Date.now() - daysBack * DAY_MS});
    await createSignoff({...parties, client: walter}, {signedAt: Date.now() - daysBack * DAY_MS});
  }
  await app.signIn(parties.caregiver);
  await app.selectTab(t('tabs.signoff'));
  await app.captureState('signoff-unsigned');

  await app.updateSettings({isAirplaneModeOn: true, fixDelayMs: 60_000});
  await app.pressButton(t('signoff.signOffFor', {client: walter.displayName}));
  await app.captureState('signoff-locating');
  await app.pressButton(t('signoff.skipLocation'));
  await app.openApp({isAirplaneModeOn: true});
  await app.selectTab(t('tabs.signoff'));
  await app.pressButton(t('signoff.signOffFor', {client: parties.client.displayName}));
  await app.captureState('signoff-confirming');
  await app.pressButton(t('signoff.confirm'));
  await app.captureState('signoff-pending');

  await updateRecord('clients', walter.id, {liveInCaregiverIds: []});
  await app.openApp();
  await app.waitForText(t('outcomes.rejection.not_live_in_client'));
  await app.captureState('schedule-signoff-rejection');
  await updateRecord('clients', walter.id, {liveInCaregiverIds: [parties.caregiver.id]});
  await app.openApp();
  await app.selectTab(t('tabs.signoff'));
  await app.waitForText(t('signoff.rejected'));
  await app.captureState('signoff-signed-and-not-accepted');
}

async function captureSettings(app: AppDriver): Promise<void> {
  const {t} = app;
  const parties = await createParties();
  await createVisit(parties, {scheduledStart: getSceneTime()});
  await app.signIn(parties.caregiver);
  await app.pressButton(t('common.settings'));
  await app.captureState('settings');
  await app.pressButton(new RegExp(t('settings.language')));
  await app.captureState('settings-language');
  await app.pressButton(t('common.close'));
  await app.stallRequests(':runQuery');
  await app.pressButton(t('sync.syncNow'));
  await app.captureState('settings-syncing');

  await app.openApp({isAirplaneModeOn: true});
  await app.clockPinnedVisit('in');
  await app.damageRecord(`queue/${parties.caregiver.id}/damaged`);
  await app.openApp({isAirplaneModeOn: true});
  await app.pressButton(t('common.settings'));
  await app.captureState('settings-pending-failed-unreadable');
  await app.pressButton(t('settings.signOut'));
  await app.captureState('settings-sign-out-warning');
  await app.pressButton(t('settings.signOutAnyway'));
  await app.captureState('settings-sign-out-confirmation');
}

export const RECORD_SCENES: Scene[] = [
  captureHistoryAndHours,
  captureIncompleteHistory,
  captureSignoff,
  captureSettings,
];
