import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {agencySchema, caregiverSchema, clientSchema} from '../../domain/records';
import {signoffSchema, type Signoff} from '../../domain/signoff';
import {evaluateSignoff} from '../../domain/signoffEvaluation';
import {getCollection, parseDocument, queryByOwner} from './documents';
import {processUploadQueue, type UploadQueue, type UploadStep} from './uploadQueue';

async function prepareStep(
  firestore: Firestore,
  signoff: Signoff,
  serverTime: number,
): Promise<UploadStep> {
  const [agency, caregiver, client, acceptedSignoffs] = await Promise.all([
    getCollection(firestore, 'agencies').doc(signoff.agencyId).get(),
    getCollection(firestore, 'caregivers').doc(signoff.caregiverId).get(),
    getCollection(firestore, 'clients').doc(signoff.clientId).get(),
    queryByOwner(firestore, 'liveInSignoffs', signoff)
      .where('clientId', '==', signoff.clientId)
      .where('syncState', '==', 'sent')
      .where('day', '==', signoff.day)
      .limit(1)
      .get(),
  ]);
  const evaluation = evaluateSignoff(signoff, serverTime, {
    agency: parseDocument(agencySchema, agency),
    caregiver: parseDocument(caregiverSchema, caregiver),
    client: parseDocument(clientSchema, client),
    hasAcceptedSignoff: !acceptedSignoffs.empty,
  });
  return async () => ({rejectReason: null, ...evaluation});
}

const SIGNOFF_QUEUE: UploadQueue<Signoff> = {
  schema: signoffSchema,
  timeField: 'signedAt',
  createRejection: rejectReason => ({syncState: 'rejected', rejectReason}),
  prepareStep,
};

export function handleSignoffCreated(
  firestore: Firestore,
  created: QueryDocumentSnapshot,
): Promise<void> {
  return processUploadQueue(firestore, SIGNOFF_QUEUE, created);
}
