import {buildVisitViews} from '../../domain/visitView';
import {createClockEntry, createCompletedVisit, createVisit} from '../support/factories';
import {createViews} from '../support/visitViews';

const clockIn = createClockEntry();
const clockOut = createClockEntry({
  id: 'event-out',
  type: 'out',
  deviceTime: Date.parse('2027-01-11T11:05-05:00'),
});

it('names the client and the service', () => {
  expect(createViews([createVisit()])).toMatchObject([
    {clientName: 'Eleanor Whitfield', serviceName: 'Personal care'},
  ]);
});

it('keeps the recorded name of a client who is no longer assigned', () => {
  const visit = createCompletedVisit({clientId: 'client-2', clientName: 'Rosa Delgado'});

  expect(createViews([visit])).toMatchObject([{client: null, clientName: 'Rosa Delgado'}]);
});

it('shows a queued clock-in as in progress', () => {
  expect(createViews([createVisit()], [clockIn])).toMatchObject([
    {state: 'in_progress', evvStatus: 'pending', pendingEventIds: ['event-in']},
  ]);
});

it('shows two queued events as completed, and never as verified', () => {
  expect(createViews([createVisit()], [clockIn, clockOut])).toMatchObject([
    {state: 'completed', evvStatus: 'pending', durationMinutes: 125},
  ]);
});

it('skips queued events that the server has applied', () => {
  expect(createViews([createCompletedVisit()], [clockIn, clockOut])).toMatchObject([
    {evvStatus: 'verified', durationMinutes: 120, pendingEventIds: []},
  ]);
});

it('does not apply a rejected event', () => {
  const rejectedEntry = createClockEntry({}, {rejectReason: 'other_visit_in_progress'});

  expect(createViews([createVisit()], [rejectedEntry])).toMatchObject([{state: 'scheduled'}]);
});

it('case 28: applies queued events to a visit that was marked missed afterwards', () => {
  expect(createViews([createVisit({state: 'missed'})], [clockIn, clockOut])).toMatchObject([
    {state: 'completed'},
  ]);
});

it('case 26: shows the snapshot when the visit and its client are gone', () => {
  expect(buildVisitViews([], [clockIn], {clients: [], authorizations: []})).toMatchObject([
    {state: 'in_progress', clientName: 'Eleanor Whitfield', serviceName: 'Personal care'},
  ]);
});
