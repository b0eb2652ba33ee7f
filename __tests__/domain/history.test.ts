import {buildHistory} from '../../domain/history';
import {buildRejectedVisits} from '../../domain/rejections';
import {
  buildClockEntry,
  buildClockEvent,
  buildCompletedVisit,
  buildOpenVisit,
  buildVisit,
} from '../support/factories';
import {ACCOUNT_RECORDS, createViews} from '../support/visitViews';

const CLOCK_OUT_TIME = Date.parse('2027-01-11T11:00-05:00');
const rejectedEntries = [
  buildClockEntry({}, {rejectReason: 'visit_cancelled'}),
  buildClockEntry(
    {id: 'event-out', type: 'out', deviceTime: CLOCK_OUT_TIME},
    {
      rejectReason: 'visit_not_in_progress',
      visitSnapshot: {...buildOpenVisit(), serviceName: null},
    },
  ),
];

function getRowKeys(visits, entries, now) {
  const rejectedVisits = buildRejectedVisits(visits, entries, ACCOUNT_RECORDS);
  return buildHistory(
    createViews(visits),
    rejectedVisits,
    'America/New_York',
    Date.parse(now),
  ).flatMap(section => section.data.map(row => row.key));
}

function createRejectedDocument() {
  return {
    ...buildClockEvent(),
    uploadAttemptTime: 0,
    distanceM: null,
    syncState: 'rejected',
    rejectReason: 'visit_cancelled',
  };
}

describe('buildHistory', () => {
  it('lists completed visits, newest first', () => {
    const visits = [
      buildCompletedVisit({id: 'older', clockInTime: '2027-01-08T09:00-05:00'}),
      buildCompletedVisit({id: 'newer', clockInTime: '2027-01-08T13:00-05:00'}),
      buildOpenVisit({id: 'open'}),
    ];

    expect(getRowKeys(visits, [], '2027-01-11T12:00-05:00')).toEqual([
      'completed/newer',
      'completed/older',
    ]);
  });

  it('case 20: reaches back 60 days and no further', () => {
    const visits = [
      buildCompletedVisit({id: 'day-60', clockInTime: '2026-11-10T00:00-05:00'}),
      buildCompletedVisit({id: 'day-61', clockInTime: '2026-11-09T23:59-05:00'}),
      buildCompletedVisit({id: 'day-62', clockInTime: '2026-11-08T09:00-05:00'}),
    ];

    expect(getRowKeys(visits, [], '2027-01-09T12:00-05:00')).toEqual(['completed/day-60']);
  });

  it('case 12: shows the rejected events of a visit as one row', () => {
    expect(getRowKeys([], rejectedEntries, '2027-01-11T12:00-05:00')).toEqual([
      'rejected/event-in',
    ]);
  });
});

describe('buildRejectedVisits', () => {
  it('gives both times and the first reason', () => {
    expect(buildRejectedVisits([], rejectedEntries, ACCOUNT_RECORDS)).toMatchObject([
      {
        rejectReason: 'visit_cancelled',
        clockIn: {deviceTime: Date.parse('2027-01-11T09:00-05:00')},
        clockOut: {deviceTime: CLOCK_OUT_TIME},
      },
    ]);
  });

  it('keeps a visit whose notice was dismissed', () => {
    const entry = buildClockEntry({}, {rejectReason: 'visit_cancelled', isNoticeDismissed: true});

    expect(buildRejectedVisits([], [entry], ACCOUNT_RECORDS)).toMatchObject([{noticeEntryIds: []}]);
  });

  it('includes an event that another phone recorded', () => {
    const records = {...ACCOUNT_RECORDS, rejectedEvents: [createRejectedDocument()]};

    expect(buildRejectedVisits([buildVisit()], [], records)).toMatchObject([
      {rejectReason: 'visit_cancelled', visit: {clientName: 'Eleanor Whitfield'}},
    ]);
  });

  it('leaves an event that is still pending in the queue to the sync loop', () => {
    const records = {...ACCOUNT_RECORDS, rejectedEvents: [createRejectedDocument()]};

    expect(buildRejectedVisits([], [buildClockEntry()], records)).toEqual([]);
  });
});
