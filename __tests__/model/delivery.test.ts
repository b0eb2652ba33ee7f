import fc from 'fast-check';
import {MINUTE_MS} from '../../domain/calendar';
import {ACCOUNTS, captureLog} from '../support/simulation';
import {advanceTime} from '../support/virtualTime';
import {commandArbitrary} from './commandArbitrary';
import {openSession, removeFaults, runCommand, startScenario} from './commands';
import {checkConvergence, checkSenders, checkSession} from './invariants';

const DEFAULT_RUN_COUNT = 200;
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? DEFAULT_RUN_COUNT);
const SEED = Number(process.env.MODEL_SEED ?? 20270111);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 2_000;

/** Longer than the longest retry delay plus a timeout, and than the refresh interval. */
const RECOVERY_TIME_MS = 6 * MINUTE_MS;

/** A generator that stopped reaching one of these would pass without proving anything about it. */
const REQUIRED_STATES = [
  'crash_with_pending_events',
  'expiry_with_pending_events',
  'restart_with_pending_events',
  'switch_with_pending_events',
  'tap:blocked',
  'tap:crashed',
  'tap:failed',
  'tap:saved',
  'upload:manual_visit',
  'upload:signoff',
  'upload:visit_cancelled',
  'upload:visit_not_found',
  'visit:exception',
  'visit:verified',
  'write:delay_reply',
  'write:delay_request',
  'write:denied',
  'write:drop_reply',
  'write:drop_request',
  'write:stall',
];

const logLines = captureLog();

function listReachedStates({phone, server, taps, reachedStates}) {
  return new Set([
    ...reachedStates,
    ...taps.map(tap => `tap:${tap.status}`),
    ...server.listRecords('visits').map(visit => `visit:${visit.evvStatus}`),
    ...server.listUploads().map(upload => {
      const kind = upload.manualVisit ? 'manual_visit' : (upload.type ?? 'signoff');
      return `upload:${upload.rejectReason ?? kind}`;
    }),
    ...phone
      .listRequests('createDocument')
      .map(({fault, errorCode}) => `write:${fault ?? errorCode ?? 'committed'}`),
  ]);
}

async function checkCurrentAccount(scenario) {
  const {phone} = scenario;
  expect(await openSession(scenario)).toBe(true);
  await phone.waitUntilSynced();
  await phone.waitForResult(phone.getSession().loadHistory());
  checkConvergence(scenario);
}

async function runScenario(commands) {
  logLines.length = 0;
  const scenario = await startScenario();
  for (const command of commands) {
    await runCommand(scenario, command);
    checkSession(scenario);
  }

  removeFaults(scenario);
  await advanceTime(RECOVERY_TIME_MS);
  await checkCurrentAccount(scenario);
  const caregiverId = scenario.phone.getSession().account.caregiver.id;
  scenario.account = ACCOUNTS.find(account => account.caregiverId !== caregiverId);
  await scenario.phone.signOut();
  await checkCurrentAccount(scenario);
  checkSenders(scenario);
  return listReachedStates(scenario);
}

it(
  'delivers every confirmed event once and in order, or shows its rejection, under any faults',
  async () => {
    const runCountByState = {};
    const commandsArbitrary = fc.array(commandArbitrary, {maxLength: 60, size: 'max'});

    await fc.assert(
      fc.asyncProperty(commandsArbitrary, async commands => {
        for (const state of await runScenario(commands)) {
          runCountByState[state] = (runCountByState[state] ?? 0) + 1;
        }
      }),
      {seed: SEED, numRuns: RUN_COUNT, unbiased: true, includeErrorInReport: true},
    );

    if (process.env.MODEL_RUN_COUNT) {
      console.table(Object.fromEntries(Object.entries(runCountByState).sort()));
    }
    if (RUN_COUNT >= DEFAULT_RUN_COUNT) {
      expect(REQUIRED_STATES.filter(state => !(state in runCountByState))).toEqual([]);
    }
  },
  TIMEOUT_MS,
);
