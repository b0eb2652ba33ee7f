import {existsSync} from 'node:fs';
import {chromium, type Browser} from 'playwright-core';
import {findExecutable} from './prerequisites';
import {SetupError} from './runScript';

/** Launches the installed Chromium headless, from CHROMIUM_PATH or else from PATH. */
export async function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH || findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (executablePath === undefined) {
    throw new SetupError('Chromium (chromium) is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  if (!existsSync(executablePath)) {
    throw new SetupError(`Chromium does not exist: CHROMIUM_PATH=${executablePath}`);
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
  });
}
