import type {Browser} from 'playwright-core';
import {createAppDriver} from './appDriver';
import {SCENE_TIMEZONE, type Scene} from './sceneData';
import {CLOCK_SCENES} from './scenes/clockScenes';
import {RECORD_SCENES} from './scenes/recordScenes';
import {SCHEDULE_SCENES} from './scenes/scheduleScenes';
import {SIGN_IN_SCENES} from './scenes/signInScenes';
import type {Variant} from './variants';

export const SCENES: Scene[] = [
  ...SIGN_IN_SCENES,
  ...SCHEDULE_SCENES,
  ...CLOCK_SCENES,
  ...RECORD_SCENES,
];

/** Chromium's own report of a refused request, and the error that captureLaunch provokes. */
const EXPECTED_MESSAGE_PATTERN = /^Failed to load resource|RangeError: Invalid time value/;

interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
}

/** Runs the scene as a fresh install. Returns the errors and warnings that the page logged. */
export async function captureScene(
  scene: Scene,
  variant: Variant,
  {browser, previewUrl, outputDirectory}: CaptureOptions,
): Promise<string[]> {
  const context = await browser.newContext({
    viewport: variant.viewport,
    locale: `${variant.language}-US`,
    timezoneId: SCENE_TIMEZONE,
  });
  const page = await context.newPage();
  const messages: string[] = [];
  page.on('pageerror', error => messages.push(String(error)));
  page.on('console', message => {
    if (message.type() === 'error' || message.type() === 'warning') {
      messages.push(message.text());
    }
  });
  try {
    await scene(createAppDriver(page, previewUrl, variant, outputDirectory));
  } finally {
    await context.close();
  }
  return messages.filter(message => !EXPECTED_MESSAGE_PATTERN.test(message));
}
