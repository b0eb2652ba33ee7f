import {isClockEntry, isPendingEntry} from '../../domain/queueEntry';
import {findOpenVisit} from '../../domain/visitView';
import {buildFix} from '../support/factories';
import {ACCOUNTS, startSignedIn} from '../support/simulation';
import {advanceTime} from '../support/virtualTime';

/** The system under test, and what the caregivers and the agency know to have happened. */
export async function startScenario() {
  const scenario = {
    ...(await startSignedIn()),
    account: ACCOUNTS[0],
    /** Every Confirm tap: {caregiverId, fields, status, id, isAtHome}. */
    taps: [],
    changedVisitIds: new Set(),
    hasClockMoved: false,
    outageFault: null,
    scheduledFaults: [],
    /** How many storage writes succeed before one fails. */
    remainingWriteCount: Infinity,
    reachedStates: new Set(),
  };
  scenario.phone.connection.getFault = ({method}) => {
    const index = scenario.scheduledFaults.findIndex(scheduled => scheduled.method === method);
    return index < 0 ? scenario.outageFault : scenario.scheduledFaults.splice(index, 1)[0].fault;
  };
  scenario.phone.shouldFailStorageCall = method => {
    if (!['setMany', 'removeMany'].includes(method)) {
      return false;
    }
    const shouldFail = scenario.remainingWriteCount === 0;
    scenario.remainingWriteCount = shouldFail ? Infinity : scenario.remainingWriteCount - 1;
    return shouldFail;
  };
  return scenario;
}

function selectCandidate(candidates, candidateIndex) {
  return candidates[candidateIndex % candidates.length];
}

function recordStateIfPending({phone, reachedStates}, state) {
  if (phone.getSession() !== null && phone.getView().pendingCount > 0) {
    reachedStates.add(state);
  }
}

/** Signs in if necessary. Resolves to whether the caregiver now has a session. */
export async function openSession(scenario) {
  const {phone} = scenario;
  const {status, problem} = phone.getState();
  if (status === 'signed_out') {
    if (problem?.reason === 'expired' && problem.unsentTimes.length > 0) {
      scenario.reachedStates.add('expiry_with_pending_events');
    }
    await phone.signIn(scenario.account.username);
    await advanceTime(300);
  }
  return !phone.hasCrashed() && phone.getSession() !== null;
}

async function recordTap({phone, taps}, fields, isAtHome, saveEntry) {
  const caregiverId = phone.getSession().account.caregiver.id;
  const result = await saveEntry();
  taps.push({caregiverId, fields, isAtHome, status: result.status ?? result, id: result.id});
}

function recordClockTap(scenario, target, distanceM) {
  const {phone} = scenario;
  const fix = distanceM === null ? null : buildFix(distanceM);
  const fields = {...target, deviceTime: phone.device.clock.getTime(), lat: fix?.lat ?? null};
  return recordTap(scenario, fields, distanceM === 40, () => phone.recordClockEvent(target, fix));
}

function getOwnClientId({phone}) {
  const caregiverId = phone.getSession().account.caregiver.id;
  return ACCOUNTS.find(account => account.caregiverId === caregiverId).clientId;
}

/** Prefers the visits whose events are still on the phone, where a change matters most. */
function changeVisit({phone, server, changedVisitIds}, candidateIndex, getChanges) {
  const entries = phone.getSession()?.queue.getEntries() ?? [];
  const pendingVisitIds = entries
    .filter(entry => isClockEntry(entry) && isPendingEntry(entry))
    .map(entry => entry.record.visitId);
  const visits = server
    .listRecords('visits')
    .filter(({id, state}) => state !== 'completed' && !changedVisitIds.has(id));
  const pendingVisits = visits.filter(({id}) => pendingVisitIds.includes(id));
  const visit = selectCandidate(pendingVisits.length > 0 ? pendingVisits : visits, candidateIndex);
  if (visit) {
    changedVisitIds.add(visit.id);
    server.updateRecord('visits', visit.id, getChanges(visit));
  }
}

const CAREGIVER_COMMANDS = {
  async clockIn(scenario, {candidateIndex, distanceM}) {
    const visits = scenario.phone.getView().visits.filter(({state}) => state === 'scheduled');
    const visitId = selectCandidate(visits, candidateIndex)?.id ?? 'visit-1';
    await recordClockTap(scenario, {type: 'in', visitId, manualVisit: null}, distanceM);
  },

  async clockOut(scenario, {distanceM}) {
    const visitId = findOpenVisit(scenario.phone.getView().visits)?.id ?? 'visit-1';
    await recordClockTap(scenario, {type: 'out', visitId, manualVisit: null}, distanceM);
  },

  async startManualVisit(scenario, {distanceM}) {
    const manualVisit = {clientId: getOwnClientId(scenario), serviceCode: 'T1019'};
    const visitId = `manual-${scenario.taps.length}`;
    await recordClockTap(scenario, {type: 'in', visitId, manualVisit}, distanceM);
  },

  async signOff(scenario) {
    const {phone} = scenario;
    const fields = {clientId: getOwnClientId(scenario), signedAt: phone.device.clock.getTime()};
    await recordTap(scenario, fields, true, () => phone.signOff(fields.clientId));
  },

  async switchAccount(scenario) {
    recordStateIfPending(scenario, 'switch_with_pending_events');
    scenario.account = ACCOUNTS.find(account => account !== scenario.account);
    if ((await scenario.phone.signOut()) !== 'crashed') {
      await openSession(scenario);
    }
  },
};

const ENVIRONMENT_COMMANDS = {
  async restart(scenario) {
    recordStateIfPending(scenario, 'restart_with_pending_events');
    await scenario.phone.restart();
  },
  scheduleCrash: ({phone}, {checkpointCount}) => phone.scheduleCrash(checkpointCount),
  injectFault: ({scheduledFaults}, command) => scheduledFaults.push(command),
  advanceTime: (_scenario, {durationMs}) => advanceTime(durationMs),

  disconnect(scenario, {fault}) {
    scenario.outageFault = fault;
  },

  reconnect(scenario) {
    scenario.outageFault = null;
    scenario.phone.device.network.emitReconnect();
  },

  failStorageWrite(scenario, {skipCount}) {
    scenario.remainingWriteCount = skipCount;
  },

  moveClock(scenario, {offsetMs}) {
    scenario.hasClockMoved = true;
    scenario.phone.device.clock.setOffset(offsetMs);
  },

  /** Revokes the refresh token, and lets the current token run out. */
  expireSession({server, phone: {connection}}) {
    if (connection.token !== null) {
      server.users.get(connection.token.userId).sessionVersion += 1;
      connection.token.renewalTime = 0;
    }
  },

  cancelVisit(scenario, {candidateIndex}) {
    changeVisit(scenario, candidateIndex, () => ({state: 'cancelled'}));
  },

  /** An open visit goes to a third caregiver, so that it blocks neither account's clock-ins. */
  reassignVisit(scenario, {candidateIndex}) {
    changeVisit(scenario, candidateIndex, visit => {
      const otherAccount = ACCOUNTS.find(({caregiverId}) => caregiverId !== visit.caregiverId);
      return {caregiverId: visit.state === 'scheduled' ? otherAccount.caregiverId : 'caregiver-3'};
    });
  },

  async suspend({phone}, {durationMs}) {
    await phone.suspend(durationMs);
  },
};

export async function runCommand(scenario, command) {
  const {phone} = scenario;
  if (command.name in ENVIRONMENT_COMMANDS) {
    await ENVIRONMENT_COMMANDS[command.name](scenario, command);
  } else if (await openSession(scenario)) {
    await CAREGIVER_COMMANDS[command.name](scenario, command);
  }
  while (phone.hasCrashed()) {
    await phone.restart();
    recordStateIfPending(scenario, 'crash_with_pending_events');
  }
}

/** Ends every fault. Nothing tells the app, so its own retries must find the network. */
export function removeFaults(scenario) {
  Object.assign(scenario, {outageFault: null, scheduledFaults: [], remainingWriteCount: Infinity});
  scenario.phone.scheduleCrash(Infinity);
}
