import {calculatePayrollWeek} from '../../domain/payroll';
import {listSignoffNotices} from '../../domain/rejections';
import {ACCOUNTS} from '../support/simulation';

const WEEK_STARTS = ['2027-01-03', '2027-01-10', '2027-01-17'];

function listTaps({taps}, caregiverId, status) {
  return taps.filter(tap => tap.caregiverId === caregiverId && tap.status === status);
}

function listUploads({server}, caregiverId) {
  return server.listUploads().filter(upload => upload.caregiverId === caregiverId);
}

function checkAccountIsolation({records, entries, visits}, caregiverId) {
  const {clientId} = ACCOUNTS.find(account => account.caregiverId === caregiverId);
  const ownedRecords = [
    ...visits,
    ...records.signoffs,
    ...records.rejectedEvents,
    ...entries.map(entry => entry.record),
  ];
  const foreignRecords = [
    ...ownedRecords.filter(record => record.caregiverId !== caregiverId),
    ...[records.caregiver].filter(({id}) => id !== caregiverId),
    ...records.clients.filter(({id}) => id !== clientId),
    ...records.authorizations.filter(authorization => authorization.clientId !== clientId),
  ];
  expect({foreignRecords}).toEqual({foreignRecords: []});
}

function checkDurability(scenario, {entries}, caregiverId) {
  const keptRecords = [...entries.map(entry => entry.record), ...scenario.server.listUploads()];
  const lostTaps = listTaps(scenario, caregiverId, 'saved').filter(
    tap => !keptRecords.some(({id}) => id === tap.id),
  );
  expect({lostTaps}).toEqual({lostTaps: []});
}

/** A visit never disappears or falls back to its state before a confirmed event. */
function checkDisplayedVisits(scenario, {records, getVisit}, caregiverId) {
  const hasAllVisits =
    records.historyUpdatedAt !== null && records.pastVisits !== null && !scenario.hasClockMoved;
  const hiddenTaps = listTaps(scenario, caregiverId, 'saved')
    .filter(({fields}) => fields.visitId && !scenario.changedVisitIds.has(fields.visitId))
    .filter(({id, fields}) => {
      const visit = getVisit(fields.visitId);
      return visit ? visit[fields.type === 'in' ? 'clockInId' : 'clockOutId'] !== id : hasAllVisits;
    });
  expect({hiddenTaps}).toEqual({hiddenTaps: []});
}

/** Holds after every command. */
export function checkSession(scenario) {
  const session = scenario.phone.getSession();
  if (session !== null) {
    const view = scenario.phone.getView();
    const caregiverId = session.account.caregiver.id;
    checkAccountIsolation(view, caregiverId);
    checkDurability(scenario, view, caregiverId);
    checkDisplayedVisits(scenario, view, caregiverId);
  }
}

/** A tap that a crash interrupted may have been stored. A refused or failed tap never is. */
function checkDelivery(scenario, caregiverId) {
  const uploads = listUploads(scenario, caregiverId);
  const expectedUploads = scenario.taps
    .filter(tap => tap.caregiverId === caregiverId)
    .flatMap(({status, id, fields}) => {
      const isUploaded = uploads.some(
        upload =>
          (upload.deviceTime ?? upload.signedAt) === (fields.deviceTime ?? fields.signedAt) &&
          upload.visitId === fields.visitId,
      );
      if (status === 'crashed' && isUploaded) {
        return [fields];
      }
      return status === 'saved' ? [{...fields, id}] : [];
    });
  expect(uploads).toMatchObject(expectedUploads);
}

/** Only a change by the agency or a wrong clock may cause a rejection, and each one is shown. */
function checkRejections(scenario, {rejectedVisits, entries}, caregiverId) {
  const rejections = listUploads(scenario, caregiverId).filter(
    upload => upload.syncState !== 'sent',
  );
  const noticeIds = [
    ...rejectedVisits.flatMap(visit => visit.noticeEntryIds),
    ...listSignoffNotices(entries).map(entry => entry.record.id),
  ];
  const unexplainedRejections = rejections.filter(({visitId}) =>
    visitId ? !scenario.changedVisitIds.has(visitId) : !scenario.hasClockMoved,
  );
  const expectedNoticeIds = rejections
    .filter(({rejectReason}) => rejectReason !== 'duplicate_signoff')
    .map(({id}) => id);
  // An accepted event gets a notice too if the agency voids its visit afterwards.
  const voidableIds = scenario.server
    .listUploads()
    .filter(({syncState, visitId}) => syncState === 'sent' && scenario.changedVisitIds.has(visitId))
    .map(({id}) => id);
  expect({
    unexplainedRejections,
    noticeIds: noticeIds.filter(id => !voidableIds.includes(id)).sort(),
  }).toEqual({
    unexplainedRejections: [],
    noticeIds: expectedNoticeIds.sort(),
  });
}

/** With a correct clock, no fault or delay changes a visit's duration or status. */
function checkEvaluations(scenario, caregiverId) {
  const taps = listTaps(scenario, caregiverId, 'saved');
  for (const visit of scenario.server.listRecords('visits', {caregiverId, state: 'completed'})) {
    const clockIn = taps.find(({id}) => id === visit.clockInId);
    const clockOut = taps.find(({id}) => id === visit.clockOutId);
    if (clockIn && clockOut && !scenario.hasClockMoved) {
      const startTime = clockIn.fields.deviceTime;
      const isOnTime =
        visit.source === 'manual' ||
        (startTime >= visit.scheduledStart - 3_600_000 && startTime <= visit.scheduledEnd);
      expect(visit).toMatchObject({
        durationMinutes: Math.round((clockOut.fields.deviceTime - startTime) / 60_000),
        evvStatus: isOnTime && clockIn.isAtHome && clockOut.isAtHome ? 'verified' : 'exception',
      });
    }
  }
}

function checkHours({server}, view, caregiverId) {
  const serverVisits = server.listRecords('visits', {caregiverId});
  expect(WEEK_STARTS.map(view.getHours)).toEqual(
    WEEK_STARTS.map(day => calculatePayrollWeek(serverVisits, view.records.agency, day)),
  );
}

/** Holds for the signed-in caregiver once the network is back and the queue is sent. */
export function checkConvergence(scenario) {
  const view = scenario.phone.getView();
  const caregiverId = view.records.caregiver.id;
  checkSession(scenario);
  checkDelivery(scenario, caregiverId);
  checkRejections(scenario, view, caregiverId);
  checkEvaluations(scenario, caregiverId);
  checkHours(scenario, view, caregiverId);
}

/** No event was ever sent with another account's token. */
export function checkSenders({phone}) {
  const foreignWrites = phone.listRequests('createDocument').filter(({userId, fields}) => {
    const sender = ACCOUNTS.find(account => account.userId === userId);
    return sender?.caregiverId !== fields.caregiverId;
  });
  expect({foreignWrites}).toEqual({foreignWrites: []});
}
