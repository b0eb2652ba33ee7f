import path from 'node:path';
import type {TFunction} from 'i18next';
import type {Page} from 'playwright-core';
import type {ClockType} from '../../domain/clockEvent';
import {createI18n} from '../../src/i18n';
import type {CaregiverAccount} from '../agencyConsole';
import {getAppPath, type PreviewSettings} from '../preview/previewSettings';
import type {Variant} from './variants';

const ANIMATION_DURATION_MS = 350;

/** Operates the previewed app as a caregiver would, in the variant's language. */
export interface AppDriver {
  page: Page;
  t: TFunction;
  openApp(settings?: Partial<PreviewSettings>): Promise<void>;
  updateSettings(settings: Partial<PreviewSettings>): Promise<void>;
  sendPushMessage(): Promise<void>;
  submitCredentials(login: string, password: string): Promise<void>;
  /** Opens the app, signs in, and waits for the schedule. */
  signIn(account: CaregiverAccount): Promise<void>;
  pressButton(name: string | RegExp): Promise<void>;
  selectTab(name: string): Promise<void>;
  selectOption(fieldLabel: string, value: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Presses the visible Clock In or Clock Out button, confirms, and waits for the toast. */
  clockPinnedVisit(type: ClockType): Promise<void>;
  /** Leaves each request whose URL contains `urlPart` unanswered. */
  stallRequests(urlPart: string): Promise<void>;
  stallStorage(): Promise<void>;
  damageRecord(storageKey: string): Promise<void>;
  /** Opens the visit whose button matches `name`, captures it, and goes back. */
  captureVisitDetail(name: RegExp, stateName: string): Promise<void>;
  /** Saves light and dark, and the scrolled end of a screen that does not fit. */
  captureState(name: string): Promise<void>;
}

/** Returns whether anything scrolled. Runs in the page. */
function scrollAllViews(toEnd: boolean): boolean {
  const views = [...document.querySelectorAll('div')].filter(
    view =>
      getComputedStyle(view).overflowY === 'auto' && view.scrollHeight > view.clientHeight + 8,
  );
  views.forEach(view => (view.scrollTop = toEnd ? view.scrollHeight : 0));
  return views.length > 0;
}

export function createAppDriver(
  page: Page,
  previewUrl: string,
  variant: Variant,
  outputDirectory: string,
): AppDriver {
  const {t} = createI18n(variant.language);
  const {textScale, insetTop, insetBottom} = variant;

  async function saveScreenshot(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({path: path.join(outputDirectory, variant.name, `${name}.png`)});
  }

  const driver: AppDriver = {
    page,
    t,
    async openApp(settings) {
      await page.goto(
        previewUrl + getAppPath({textScale, insetTop, insetBottom, fixDelayMs: 0, ...settings}),
      );
    },
    updateSettings: settings =>
      page.evaluate(changes => window.previewControl.updateSettings(changes), settings),
    sendPushMessage: () => page.evaluate(() => window.previewControl.sendPushMessage()),
    async submitCredentials(login, password) {
      await page.getByLabel(t('signIn.login')).fill(login);
      await page.getByLabel(t('signIn.password'), {exact: true}).fill(password);
      await driver.pressButton(t('signIn.submit'));
    },
    async signIn({email, password}) {
      await driver.openApp();
      await driver.submitCredentials(email, password);
      await driver.waitForText(t('format.lastUpdated', {time: ''}).trim());
    },
    pressButton: name => page.getByRole('button', {name, exact: true}).last().click(),
    selectTab: name => page.getByRole('tab', {name}).click(),
    async selectOption(fieldLabel, value) {
      await page.getByRole('combobox', {name: fieldLabel, exact: true}).selectOption(value);
    },
    waitForText: text => page.getByText(text).filter({visible: true}).first().waitFor(),
    async clockPinnedVisit(type) {
      await driver.pressButton(t(type === 'in' ? 'common.clockIn' : 'common.clockOut'));
      await driver.pressButton(t(`clock.confirm.${type}`));
      await page
        .getByRole('alert')
        .getByText(t(`clock.saved.${type}`, {time: ''}).trim())
        .waitFor();
    },
    async stallRequests(urlPart) {
      await page.route(
        url => url.href.includes(urlPart),
        () => {},
      );
    },
    async stallStorage() {
      await page.evaluate(
        'window.previewControl.device.storage.setMany = () => new Promise(() => {})',
      );
    },
    damageRecord: storageKey =>
      page.evaluate(
        key => window.previewControl.device.storage.setMany({[key]: '1:00'}),
        storageKey,
      ),
    async captureVisitDetail(name, stateName) {
      await driver.pressButton(name);
      await driver.captureState(`visit-${stateName}`);
      await driver.pressButton(t('common.back'));
    },
    async captureState(name) {
      await page.evaluate(scrollAllViews, false);
      await page.emulateMedia({colorScheme: 'dark'});
      await saveScreenshot(`dark/${name}`);
      await page.emulateMedia({colorScheme: 'light'});
      await saveScreenshot(`light/${name}`);
      if (await page.evaluate(scrollAllViews, true)) {
        await saveScreenshot(`light/${name}-end`);
      }
    },
  };
  return driver;
}
