import {HOUR_MS, MINUTE_MS} from '../../../domain/calendar';
import {createAuthorizedClient, createClient, createVisit, updateRecord} from '../../agencyConsole';
import type {AppDriver} from '../appDriver';
import {createParties, getSceneTime, type Scene} from '../sceneData';

const CARE_NOTES =
  'Use the side door. Help with bathing and breakfast. Her walker is in the hall closet.';
const LONG_NAME = 'María de los Ángeles Fernández-Villanueva';

async function captureTabs(app: AppDriver, stateName: string): Promise<void> {
  for (const tab of ['history', 'hours', 'signoff', 'schedule'] as const) {
    await app.selectTab(app.t(`tabs.${tab}`));
    await app.captureState(`${tab}-${stateName}`);
  }
}

async function captureFirstLoad(app: AppDriver): Promise<void> {
  const {caregiver, client} = await createParties({isLiveIn: true});
  await updateRecord('clients', client.id, {assignedCaregiverIds: [], liveInCaregiverIds: []});
  await app.openApp();
  await app.stallRequests(':runQuery');
  await app.submitCredentials(caregiver.email, caregiver.password);
  await captureTabs(app, 'loading');

  await app.updateSettings({isAirplaneModeOn: true});
  await app.waitForText(app.t('common.loadFailedTitle'));
  await captureTabs(app, 'load-failed');

  await app.page.unrouteAll();
  await app.updateSettings({isAirplaneModeOn: false});
  await app.waitForText(app.t('schedule.emptyTitle'));
  await captureTabs(app, 'empty');
  await app.pressButton(app.t('schedule.startUnscheduled'));
  await app.captureState('manual-no-clients');
}

async function captureWholeVisit(app: AppDriver): Promise<void> {
  const {t} = app;
  const parties = await createParties();
  const {caregiver} = parties;
  const harold = await createAuthorizedClient(caregiver, {displayName: 'Harold Nakamura'}, [
    'S5125',
  ]);
  const rosa = await createAuthorizedClient(caregiver, {displayName: 'Rosa Delgado'}, ['S5130']);
  await createVisit(parties, {scheduledStart: getSceneTime(), careNotes: CARE_NOTES});
  await createVisit(
    {caregiver, client: harold},
    {scheduledStart: getSceneTime(4), serviceCode: 'S5125'},
  );
  await createVisit(
    {caregiver, client: rosa},
    {scheduledStart: getSceneTime(24), serviceCode: 'S5130'},
  );
  await app.signIn(caregiver);
  await app.captureState('schedule-next-visit');
  await app.captureVisitDetail(/Eleanor/, 'scheduled');

  await app.updateSettings({isAirplaneModeOn: true});
  await app.clockPinnedVisit('in');
  await app.captureState('schedule-clocked-in-offline');
  await app.openApp({clockOffsetMs: 84 * MINUTE_MS, isAirplaneModeOn: true});
  await app.waitForText(t('sync.pending', {count: 1}));
  await app.captureState('schedule-in-progress');
  await app.captureVisitDetail(/Eleanor/, 'in-progress');
  await app.captureVisitDetail(/Harold/, 'blocked');
  await app.pressButton(t('schedule.startUnscheduled'));
  await app.captureState('manual-other-visit-open');

  await app.openApp({clockOffsetMs: 2.5 * HOUR_MS, isAirplaneModeOn: true});
  await app.waitForText(t('visit.overdueTitle'));
  await app.captureState('schedule-past-end');

  await app.openApp();
  await app.pressButton(t('common.clockOut'));
  await app.page.getByRole('checkbox').click();
  await app.pressButton(t('clock.confirm.out'));
  await app.waitForText(t('visit.status.verified'));
  await app.captureState('schedule-verified');
}

async function captureOtherVisitStates(app: AppDriver): Promise<void> {
  const parties = await createParties();
  const {caregiver} = parties;
  const longNameClient = await createAuthorizedClient(caregiver, {displayName: LONG_NAME});
  const unassignedClient = await createClient(caregiver, {assignedCaregiverIds: []});
  await createVisit(parties, {scheduledStart: getSceneTime(-3), state: 'missed'});
  await createVisit(
    {caregiver, client: longNameClient},
    {scheduledStart: getSceneTime(2), state: 'cancelled'},
  );
  await createVisit({caregiver, client: unassignedClient}, {scheduledStart: getSceneTime(5)});
  const invalidVisit = await createVisit(parties, {scheduledStart: getSceneTime(8)});
  await updateRecord('visits', invalidVisit.id, {state: 'paused'});
  await app.signIn(caregiver);
  await app.captureState('schedule-other-states');
  await app.captureVisitDetail(/Eleanor/, 'missed');
  await app.captureVisitDetail(/Villanueva/, 'cancelled');
  await app.captureVisitDetail(new RegExp(app.t('common.clientUnavailable')), 'client-unavailable');
}

async function captureRejection(app: AppDriver): Promise<void> {
  const {t} = app;
  const parties = await createParties();
  const visit = await createVisit(parties, {scheduledStart: getSceneTime()});
  await app.signIn(parties.caregiver);
  await app.updateSettings({isAirplaneModeOn: true});
  await app.clockPinnedVisit('in');
  await updateRecord('visits', visit.id, {state: 'cancelled'});
  await app.openApp();
  await app.waitForText(t('outcomes.rejection.visit_cancelled'));
  await app.captureState('schedule-rejection');
  await app.selectTab(t('tabs.history'));
  await app.captureState('history-not-accepted');
  await app.pressButton(/Eleanor/);
  await app.captureState('history-detail-not-accepted');
}

async function captureAgencyChanges(app: AppDriver): Promise<void> {
  const {t} = app;
  const parties = await createParties();
  const visit = await createVisit(parties, {scheduledStart: getSceneTime()});
  await app.signIn(parties.caregiver);
  await app.clockPinnedVisit('in');
  await app.page.getByText(t('sync.pending', {count: 1})).waitFor({state: 'hidden'});
  await updateRecord('visits', visit.id, {state: 'cancelled'});
  await app.openApp();
  await app.waitForText(t('outcomes.rejection.visit_cancelled'));
  await app.captureState('schedule-cancelled-while-open');
  await app.captureVisitDetail(/Eleanor/, 'cancelled-while-open');

  await updateRecord('visits', visit.id, {state: 'in_progress'});
  await app.sendPushMessage();
  await app.pressButton(t('common.clockOut'));
  await app.page.getByRole('checkbox').click();
  await updateRecord('visits', visit.id, {state: 'completed', durationMinutes: 120});
  await app.pressButton(t('clock.confirm.out'));
  await app.waitForText(t('outcomes.rejectedCompletedNextStep'));
  await app.captureState('schedule-closed-by-agency');
}

export const SCHEDULE_SCENES: Scene[] = [
  captureFirstLoad,
  captureWholeVisit,
  captureOtherVisitStates,
  captureRejection,
  captureAgencyChanges,
];
