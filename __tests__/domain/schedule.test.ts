import {buildSchedule} from '../../domain/schedule';
import {buildCompletedVisit, buildOpenVisit, buildVisit} from '../support/factories';
import {createViews} from '../support/visitViews';

function createVisitAt(id, startTime, fields = {}) {
  const scheduledStart = Date.parse(`${startTime}-05:00`);
  return buildVisit({id, scheduledStart, scheduledEnd: scheduledStart + 120 * 60_000, ...fields});
}

function getScheduleIds(visits, now) {
  const {pinnedVisit, sections} = buildSchedule(
    createViews(visits),
    'America/New_York',
    Date.parse(`${now}-05:00`),
  );
  return {
    pinnedId: pinnedVisit?.id ?? null,
    idsByDay: sections.map(({day, data}) => [day, data.map(visit => visit.id)]),
  };
}

it('lists today and the next 6 days in order', () => {
  const visits = [
    createVisitAt('eighth-day', '2027-01-18T00:00'),
    createVisitAt('seventh-day', '2027-01-17T23:00'),
    createVisitAt('afternoon', '2027-01-11T15:00'),
    createVisitAt('morning', '2027-01-11T09:00'),
    createVisitAt('yesterday', '2027-01-10T09:00'),
  ];

  expect(getScheduleIds(visits, '2027-01-11T06:00').idsByDay).toEqual([
    ['2027-01-11', ['morning', 'afternoon']],
    ['2027-01-17', ['seventh-day']],
  ]);
});

it('moves the earliest visit within its window out of the list and pins it', () => {
  const visits = [
    createVisitAt('second', '2027-01-11T09:30'),
    createVisitAt('first', '2027-01-11T09:00'),
  ];

  expect(getScheduleIds(visits, '2027-01-11T08:56')).toEqual({
    pinnedId: 'first',
    idsByDay: [['2027-01-11', ['second']]],
  });
});

it('does not pin a cancelled visit', () => {
  const visit = createVisitAt('cancelled', '2027-01-11T09:00', {state: 'cancelled'});

  expect(getScheduleIds([visit], '2027-01-11T09:00').pinnedId).toBeNull();
});

it('pins the open visit ahead of one that is due', () => {
  const visits = [createVisitAt('due', '2027-01-11T08:30'), buildOpenVisit({id: 'open'})];

  expect(getScheduleIds(visits, '2027-01-11T09:10').pinnedId).toBe('open');
});

it('case 3: pins a visit that is open since an earlier day', () => {
  const visit = buildOpenVisit({id: 'open', clockInTime: '2027-01-09T20:00-05:00'});

  expect(getScheduleIds([visit], '2027-01-10T05:00').pinnedId).toBe('open');
});

it('lists an overnight visit under the day on which it ended', () => {
  const visit = buildCompletedVisit({
    id: 'night',
    clockInTime: '2027-01-09T22:00-05:00',
    durationMinutes: 480,
  });

  expect(getScheduleIds([visit], '2027-01-10T06:01').idsByDay).toEqual([['2027-01-10', ['night']]]);
});
