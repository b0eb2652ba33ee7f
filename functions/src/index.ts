import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onDocumentCreated, onDocumentWritten} from 'firebase-functions/firestore';
import {onCall} from 'firebase-functions/https';
import {setGlobalOptions} from 'firebase-functions/options';
import {defineString} from 'firebase-functions/params';
import {FUNCTIONS_REGION} from '../../domain/firebaseContract';
import {handleCaregiverWritten} from './caregiverClaim';
import {handleClockEventCreated} from './clockEventQueue';
import {handleLoginRequest} from './login';
import {checkPassword} from './passwordCheck';
import {handleSignoffCreated} from './signoffQueue';

/** One run can apply a backlog of hundreds of uploads. A run that times out is retried. */
const QUEUE_OPTIONS = {retry: true, timeoutSeconds: 300};

const webApiKey = defineString('WEB_API_KEY', {
  description: 'The Web API key of the Firebase project, used to check passwords.',
});

initializeApp();
setGlobalOptions({region: FUNCTIONS_REGION});

export const processClockEvent = onDocumentCreated(
  {document: 'clockEvents/{eventId}', ...QUEUE_OPTIONS},
  event => event.data && handleClockEventCreated(getFirestore(), event.data),
);

export const processLiveInSignoff = onDocumentCreated(
  {document: 'liveInSignoffs/{signoffId}', ...QUEUE_OPTIONS},
  event => event.data && handleSignoffCreated(getFirestore(), event.data),
);

export const syncCaregiverClaim = onDocumentWritten(
  {document: 'caregivers/{caregiverId}', retry: true},
  event => event.data && handleCaregiverWritten(getFirestore(), getAuth(), event.data),
);

export const resolveLogin = onCall(request =>
  handleLoginRequest(request.data, {
    firestore: getFirestore(),
    auth: getAuth(),
    checkPassword: (email, password) => checkPassword(email, password, webApiKey.value()),
    now: Date.now(),
  }),
);
