import type {Plugin} from 'vite';
import {agencySchema, caregiverSchema, clientSchema, type Caregiver} from '../../domain/records';
import {getRecord, listRecords, listVisits, updateRecord} from '../agencyConsole';
import {getAgencyActionPath, type AgencyAction} from './agencyActions';

/** Resolves to the message that the panel shows. */
type ActionHandler = (caregiver: Caregiver) => Promise<string>;

async function cancelNextVisit(caregiver: Caregiver): Promise<string> {
  const [visit] = (await listVisits(caregiver.id))
    .filter(({state, scheduledEnd}) => state === 'scheduled' && (scheduledEnd ?? 0) > Date.now())
    .sort((first, second) => (first.scheduledStart ?? 0) - (second.scheduledStart ?? 0));
  if (visit === undefined) {
    return 'This caregiver has no upcoming visit.';
  }
  await updateRecord('visits', visit.id, {state: 'cancelled'});
  const client = await getRecord('clients', visit.clientId, clientSchema);
  return `Cancelled the next visit, with ${client.displayName}.`;
}

async function toggleUnscheduledVisits(caregiver: Caregiver): Promise<string> {
  const agency = await getRecord('agencies', caregiver.agencyId, agencySchema);
  const allowUnscheduled = !agency.allowUnscheduled;
  await updateRecord('agencies', agency.id, {allowUnscheduled});
  return `Unscheduled visits are now ${allowUnscheduled ? 'allowed' : 'forbidden'}.`;
}

async function runAction(handler: ActionHandler, url: string): Promise<string> {
  const authSubject = new URLSearchParams(url.split('?')[1]).get('authSubject') ?? '';
  const [caregiver] = await listRecords('caregivers', 'authSubject', authSubject, caregiverSchema);
  return caregiver === undefined ? 'This login has no caregiver record.' : handler(caregiver);
}

/** Lets the panel act as the agency, which needs the Admin SDK and so cannot run in a browser. */
export function createAgencyActionsPlugin(): Plugin {
  return {
    name: 'agency-actions',
    configureServer({middlewares}) {
      function addRoute(action: AgencyAction, handler: ActionHandler): void {
        middlewares.use(getAgencyActionPath(action), (request, response, next) => {
          if (request.method !== 'POST') {
            next();
            return;
          }
          runAction(handler, request.url ?? '').then(
            message => response.end(message),
            (error: unknown) => response.writeHead(500).end(`${action} failed: ${error}`),
          );
        });
      }
      addRoute('cancel-next-visit', cancelNextVisit);
      addRoute('toggle-unscheduled-visits', toggleUnscheduledVisits);
    },
  };
}
