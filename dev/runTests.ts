import {startEmulators} from './emulator/startEmulators';
import {runCommand} from './process/runCommand';
import {runScript} from './process/runScript';

async function runTests(): Promise<number> {
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators();
  try {
    const jestArgs = [require.resolve('jest/bin/jest'), ...process.argv.slice(2)];
    return await runCommand(process.execPath, jestArgs);
  } finally {
    await emulators.stop();
  }
}

runScript(runTests);
