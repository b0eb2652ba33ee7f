import {
  Timestamp,
  type DocumentData,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {clockEventDocumentSchema, type ClockEventDocument} from '../../domain/clockEvent';
import {evaluateClockEvent} from '../../domain/clockEventEvaluation';
import type {ExceptionCode, RejectReason} from '../../domain/codes';
import type {UploadResult} from '../../domain/fields';
import type {ClockSummary, Visit} from '../../domain/records';
import {readClockEventContext, readClockEventRecords} from './clockEventReads';
import {getCollection} from './documents';
import {processUploadQueue, type UploadQueue, type UploadStep} from './uploadQueue';

interface ClockEventResult extends UploadResult {
  distanceM: number | null;
  exceptionCodes: ExceptionCode[];
}

function createRejection(rejectReason: RejectReason): ClockEventResult {
  return {syncState: 'rejected', rejectReason, distanceM: null, exceptionCodes: []};
}

function serializeSummary(summary: ClockSummary | null): DocumentData | null {
  return summary && {...summary, deviceTime: Timestamp.fromMillis(summary.deviceTime)};
}

/** Lists only the fields that the event changes, so that the console's fields survive. */
function getVisitUpdate(visit: Visit, event: ClockEventDocument): DocumentData {
  const update = {
    state: visit.state,
    evvStatus: visit.evvStatus,
    clockOutId: visit.clockOutId,
    clockOutSummary: serializeSummary(visit.clockOutSummary),
    durationMinutes: visit.durationMinutes,
  };
  if (event.type === 'out') {
    return update;
  }
  return {
    ...update,
    clockInId: visit.clockInId,
    clockInSummary: serializeSummary(visit.clockInSummary),
    clientName: visit.clientName,
  };
}

async function prepareStep(
  firestore: Firestore,
  event: ClockEventDocument,
  serverTime: number,
): Promise<UploadStep> {
  const context = await readClockEventContext(firestore, event);
  return async (transaction): Promise<ClockEventResult> => {
    const records = await readClockEventRecords(firestore, transaction, event, context);
    const evaluation = evaluateClockEvent(event, serverTime, records);
    if (evaluation.syncState === 'rejected') {
      return createRejection(evaluation.rejectReason);
    }
    const {visit, distanceM, exceptionCodes} = evaluation;
    const {id: visitId, ...visitFields} = visit;
    const visitReference = getCollection(firestore, 'visits').doc(visitId);
    if (records.visit.status === 'missing') {
      transaction.create(visitReference, {...visitFields, ...getVisitUpdate(visit, event)});
    } else {
      transaction.update(visitReference, getVisitUpdate(visit, event));
    }
    return {syncState: 'sent', rejectReason: null, distanceM, exceptionCodes};
  };
}

const CLOCK_EVENT_QUEUE: UploadQueue<ClockEventDocument> = {
  schema: clockEventDocumentSchema,
  timeField: 'deviceTime',
  createRejection,
  prepareStep,
};

export function handleClockEventCreated(
  firestore: Firestore,
  created: QueryDocumentSnapshot,
): Promise<void> {
  return processUploadQueue(firestore, CLOCK_EVENT_QUEUE, created);
}
