import path from 'node:path';
import {PREVIEW_PORT} from './emulator/settings';
import {startEmulators} from './emulator/startEmulators';
import {startPreviewServer} from './preview/startPreviewServer';
import {LOG_DIRECTORY} from './process/paths';
import {checkPortIsFree} from './process/prerequisites';
import {runScript} from './process/runScript';
import {seedEmulators} from './seed/seedEmulators';
import {TEST_LOGINS, TEST_PASSWORD} from './seed/testLogins';

function printInstructions(previewUrl: string): void {
  console.log(`\nDoorstep is running at ${previewUrl}\n`);
  console.log(`Test logins, all with the password ${TEST_PASSWORD}`);
  for (const {username, email, description} of Object.values(TEST_LOGINS)) {
    console.log(`  ${username.padEnd(15)}${email.padEnd(28)}${description}`);
  }
  console.log(`\nLogs are in ${path.relative('.', LOG_DIRECTORY)}. Press Ctrl-C to stop.`);
}

async function startDevelopment(): Promise<void> {
  // Reports a busy preview port before the slow start of the emulators.
  await checkPortIsFree(PREVIEW_PORT, 'preview server');
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators();
  try {
    console.log('Adding sample data…');
    await seedEmulators();
    const preview = await startPreviewServer(PREVIEW_PORT);
    printInstructions(preview.url);
    await Promise.race([emulators.waitForFailure(), preview.waitForFailure()]);
  } finally {
    await emulators.stop();
  }
}

runScript(startDevelopment);
