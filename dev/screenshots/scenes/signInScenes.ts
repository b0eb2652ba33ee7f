import {
  adminAuth,
  createAgency,
  createCaregiver,
  createVisit,
  updateRecord,
} from '../../agencyConsole';
import type {AppDriver} from '../appDriver';
import {createParties, type Scene, type SceneParties} from '../sceneData';

const ALLOWED_ATTEMPT_COUNT = 10;

/** Keeps the launch screen up, by replacing the keychain's read before the app renders. */
const STALL_KEYCHAIN_SCRIPT = `
  if (location.hash === '#stall-keychain') {
    Object.defineProperty(window, 'previewControl', {
      set: control => (control.device.keychain.getEncryptionKey = () => new Promise(() => {})),
    });
  }`;

async function captureLaunch(app: AppDriver): Promise<void> {
  await app.openApp({isFailingKeychain: true});
  await app.waitForText(app.t('launch.storageTitle'));
  await app.captureState('launch-storage-error');

  await app.page.addInitScript(STALL_KEYCHAIN_SCRIPT);
  await app.page.goto(`${app.page.url()}#stall-keychain`);
  await app.page.reload();
  await app.captureState('launch');

  await app.signIn((await createParties()).caregiver);
  // An invalid time makes the next render throw.
  await app.page.evaluate(() => window.previewControl.device.clock.setTime(NaN));
  await app.selectTab(app.t('tabs.hours'));
  await app.waitForText(app.t('launch.crashTitle'));
  await app.captureState('launch-error-boundary');
}

async function captureSignInForm(app: AppDriver): Promise<void> {
  const {t, page} = app;
  await app.openApp();
  await app.waitForText(t('signIn.tagline'));
  await app.captureState('sign-in-empty');
  await app.pressButton(t('signIn.submit'));
  await app.captureState('sign-in-required');

  await app.submitCredentials('nobody@example.com', 'wrong');
  await app.waitForText(t('signIn.problem.wrong_login'));
  await app.captureState('sign-in-wrong-login');

  await app.pressButton(t('signIn.reset.title'));
  await app.captureState('sign-in-forgot-password');
  await page.getByLabel(t('signIn.login')).last().fill('maria.lopez');
  await app.pressButton(t('signIn.reset.submit'));
  await app.captureState('sign-in-forgot-username');
  await page.getByLabel(t('signIn.login')).last().fill('nobody@example.com');
  await app.pressButton(t('signIn.reset.submit'));
  await app.waitForText(t('signIn.reset.sentTitle'));
  await app.captureState('sign-in-reset-sent');
  await app.pressButton(t('signIn.reset.done'));

  await app.updateSettings({isAirplaneModeOn: true});
  await app.pressButton(t('signIn.submit'));
  await app.waitForText(t('signIn.problem.no_network'));
  await app.captureState('sign-in-no-network');

  await app.updateSettings({isAirplaneModeOn: false});
  await app.stallRequests('accounts:signInWithPassword');
  await app.pressButton(t('signIn.submit'));
  await app.captureState('sign-in-submitting');
}

async function captureRefusedSignIn(app: AppDriver): Promise<void> {
  const {t} = app;
  const caregiver = await createCaregiver(await createAgency({subscriptionActive: false}));
  await app.openApp();
  await app.submitCredentials(caregiver.email, caregiver.password);
  await app.waitForText(t('signIn.problem.unsubscribed'));
  await app.captureState('sign-in-unsubscribed');

  for (let index = 0; index < ALLOWED_ATTEMPT_COUNT; index++) {
    await app.submitCredentials(caregiver.username, 'wrong');
    await app.waitForText(t('signIn.problem.wrong_login'));
  }
  await app.pressButton(t('signIn.submit'));
  await app.waitForText(t('signIn.problem.too_many_attempts'));
  await app.captureState('sign-in-too-many-attempts');
}

async function clockInOffline(app: AppDriver): Promise<SceneParties> {
  const parties = await createParties();
  await createVisit(parties);
  await app.signIn(parties.caregiver);
  await app.updateSettings({isAirplaneModeOn: true});
  await app.clockPinnedVisit('in');
  return parties;
}

async function captureDeactivation(app: AppDriver): Promise<void> {
  const {caregiver} = await clockInOffline(app);
  await updateRecord('caregivers', caregiver.id, {active: false});
  await app.openApp();
  await app.waitForText(app.t('signIn.problem.deactivated'));
  await app.captureState('sign-in-deactivated');
}

async function captureSessionExpiry(app: AppDriver): Promise<void> {
  const {caregiver} = await clockInOffline(app);
  await adminAuth.deleteUser(caregiver.authSubject);
  await app.openApp();
  await app.waitForText(app.t('signIn.problem.expired'));
  await app.captureState('sign-in-expired');
}

export const SIGN_IN_SCENES: Scene[] = [
  captureLaunch,
  captureSignInForm,
  captureRefusedSignIn,
  captureDeactivation,
  captureSessionExpiry,
];
