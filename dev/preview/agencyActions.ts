export type AgencyAction = 'cancel-next-visit' | 'toggle-unscheduled-visits';

/** A POST to this path, with the query parameter `authSubject`, answers with a line of text. */
export function getAgencyActionPath(action: AgencyAction): string {
  return `/agency-console/${action}`;
}
