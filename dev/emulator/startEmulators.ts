import firebaseConfig from '../../firebase.json';
import {startBackgroundProcess, type BackgroundProcess} from '../process/backgroundProcess';
import {checkEmulatorPrerequisites, checkPortIsFree} from '../process/prerequisites';
import {runCommand} from '../process/runCommand';
import {SetupError} from '../process/runScript';
import {EMULATOR_PROJECT_ID} from './settings';

async function checkEmulatorPorts(): Promise<void> {
  const {auth, firestore, functions, eventarc, tasks, hub, logging} = firebaseConfig.emulators;
  const emulators = {auth, firestore, functions, eventarc, tasks, hub, logging};
  for (const [name, {port}] of Object.entries(emulators)) {
    await checkPortIsFree(port, `${name} emulator`);
  }
  await checkPortIsFree(firestore.websocketPort, 'firestore emulator');
}

async function buildFunctions(): Promise<void> {
  const exitCode = await runCommand('npm', ['run', '--silent', 'build:functions']);
  if (exitCode !== 0) {
    throw new SetupError(`npm run build:functions failed: exitCode=${exitCode}`);
  }
}

/** Builds the functions and starts the Auth, Firestore and Functions emulators with no data. */
export async function startEmulators(): Promise<BackgroundProcess> {
  checkEmulatorPrerequisites();
  await checkEmulatorPorts();
  await buildFunctions();
  return startBackgroundProcess({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      '--non-interactive',
    ],
    env: {
      // Without these, the functions look for cloud credentials and listen on every interface.
      METADATA_SERVER_DETECTION: 'none',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      // The default of 10 s is too short for a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    readyText: 'All emulators ready',
    failureText: 'Failed to load function definition',
  });
}
