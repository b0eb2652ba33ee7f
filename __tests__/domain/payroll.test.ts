import {calculatePayrollWeek, getPayrollWeekStart} from '../../domain/payroll';
import {buildAgency, buildCompletedVisit, buildOpenVisit, buildVisit} from '../support/factories';

const agency = buildAgency();
const overnightVisit = buildCompletedVisit({
  clockInTime: '2027-01-09T22:00-05:00',
  durationMinutes: 480,
});

it.each([
  ['2027-01-09T23:59-05:00', 0, 0, '2027-01-03'],
  ['2027-01-10T00:00-05:00', 0, 0, '2027-01-10'],
  ['2027-01-10T12:00-05:00', 1, 0, '2027-01-04'],
  ['2027-01-09T12:00-05:00', 0, 8, '2026-11-08'],
])(
  'at %s, with start day %i, the week %i back starts on %s',
  (time, payrollWeekStartDay, weeksBack, expectedDay) => {
    expect(
      getPayrollWeekStart(Date.parse(time), buildAgency({payrollWeekStartDay}), weeksBack),
    ).toBe(expectedDay);
  },
);

it('case 3: counts an overnight visit on its clock-in day', () => {
  expect(calculatePayrollWeek([overnightVisit], agency, '2027-01-03').perDay[6]).toEqual({
    date: '2027-01-09',
    minutes: 480,
  });
});

it('case 3: counts nothing of an overnight visit in the next week', () => {
  expect(calculatePayrollWeek([overnightVisit], agency, '2027-01-10').totalMinutes).toBe(0);
});

it('case 4: sums a week across the new year in the agency timezone', () => {
  const visits = [
    buildCompletedVisit({clockInTime: '2026-12-26T21:30-08:00', durationMinutes: 240}),
    buildCompletedVisit({clockInTime: '2027-01-01T09:00-05:00', durationMinutes: 480}),
  ];

  expect(calculatePayrollWeek(visits, agency, '2026-12-27').totalMinutes).toBe(720);
});

it('case 20: counts a visit on the first day of the oldest week', () => {
  const visit = buildCompletedVisit({clockInTime: '2026-11-08T09:00-05:00'});

  expect(calculatePayrollWeek([visit], agency, '2026-11-08').totalMinutes).toBe(120);
});

it('splits the total into verified, pending and in review', () => {
  const visits = [
    buildCompletedVisit({evvStatus: 'verified', durationMinutes: 120}),
    buildCompletedVisit({evvStatus: 'pending', durationMinutes: 45}),
    buildCompletedVisit({evvStatus: 'exception', durationMinutes: 30}),
  ];

  expect(calculatePayrollWeek(visits, agency, '2027-01-10')).toMatchObject({
    totalMinutes: 195,
    verifiedMinutes: 120,
    pendingMinutes: 45,
    reviewMinutes: 30,
  });
});

it('counts a visit that the console completed on its scheduled day', () => {
  const visit = buildVisit({state: 'completed', durationMinutes: 90});

  expect(calculatePayrollWeek([visit], agency, '2027-01-10').perDay[1]).toEqual({
    date: '2027-01-11',
    minutes: 90,
  });
});

it('leaves out visits that are not completed', () => {
  const visits = [buildOpenVisit(), buildCompletedVisit({state: 'cancelled'})];

  expect(calculatePayrollWeek(visits, agency, '2027-01-10').totalMinutes).toBe(0);
});
