import {buildVisitViews} from '../../domain/visitView';
import {buildClockEntry, buildCompletedVisit, buildVisit} from '../support/factories';
import {createViews} from '../support/visitViews';

const clockIn = buildClockEntry();
const clockOut = buildClockEntry({
  id: 'event-out',
  type: 'out',
  deviceTime: Date.parse('2027-01-11T11:05-05:00'),
});

it('names the client and the service', () => {
  expect(createViews([buildVisit()])).toMatchObject([
    {clientName: 'Eleanor Whitfield', serviceName: 'Personal care'},
  ]);
});

it('keeps the recorded name of a client who is no longer assigned', () => {
  const visit = buildCompletedVisit({clientId: 'client-2', clientName: 'Rosa Delgado'});

  expect(createViews([visit])).toMatchObject([{client: null, clientName: 'Rosa Delgado'}]);
});

it('shows a queued clock-in as in progress', () => {
  expect(createViews([buildVisit()], [clockIn])).toMatchObject([
    {state: 'in_progress', evvStatus: 'pending', pendingEventIds: ['event-in']},
  ]);
});

it('shows two queued events as completed, and never as verified', () => {
  expect(createViews([buildVisit()], [clockIn, clockOut])).toMatchObject([
    {state: 'completed', evvStatus: 'pending', durationMinutes: 125},
  ]);
});

it('skips queued events that the server has applied', () => {
  expect(createViews([buildCompletedVisit()], [clockIn, clockOut])).toMatchObject([
    {evvStatus: 'verified', durationMinutes: 120, pendingEventIds: []},
  ]);
});

it('does not apply a rejected event', () => {
  const rejectedEntry = buildClockEntry({}, {rejectReason: 'other_visit_in_progress'});

  expect(createViews([buildVisit()], [rejectedEntry])).toMatchObject([{state: 'scheduled'}]);
});

it('case 28: applies queued events to a visit that was marked missed afterwards', () => {
  expect(createViews([buildVisit({state: 'missed'})], [clockIn, clockOut])).toMatchObject([
    {state: 'completed'},
  ]);
});

it('case 26: shows the snapshot when the visit and its client are gone', () => {
  expect(buildVisitViews([], [clockIn], {clients: [], authorizations: []})).toMatchObject([
    {state: 'in_progress', clientName: 'Eleanor Whitfield', serviceName: 'Personal care'},
  ]);
});
