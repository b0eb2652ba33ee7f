import {calculatePayrollWeek, getPayrollWeekStart} from '../../domain/payroll';
import {
  createAgency,
  createCompletedVisit,
  createOpenVisit,
  createVisit,
} from '../support/factories';

const agency = createAgency();
const overnightVisit = createCompletedVisit({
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
      getPayrollWeekStart(Date.parse(time), createAgency({payrollWeekStartDay}), weeksBack),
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
    createCompletedVisit({clockInTime: '2026-12-26T21:30-08:00', durationMinutes: 240}),
    createCompletedVisit({clockInTime: '2027-01-01T09:00-05:00', durationMinutes: 480}),
  ];

  expect(calculatePayrollWeek(visits, agency, '2026-12-27').totalMinutes).toBe(720);
});

it('case 20: counts a visit on the first day of the oldest week', () => {
  const visit = createCompletedVisit({clockInTime: '2026-11-08T09:00-05:00'});

  expect(calculatePayrollWeek([visit], agency, '2026-11-08').totalMinutes).toBe(120);
});

it('splits the total into verified, pending and in review', () => {
  const visits = [
    createCompletedVisit({evvStatus: 'verified', durationMinutes: 120}),
    createCompletedVisit({evvStatus: 'pending', durationMinutes: 45}),
    createCompletedVisit({evvStatus: 'exception', durationMinutes: 30}),
  ];

  expect(calculatePayrollWeek(visits, agency, '2027-01-10')).toMatchObject({
    totalMinutes: 195,
    verifiedMinutes: 120,
    pendingMinutes: 45,
    reviewMinutes: 30,
  });
});

it('counts a visit that the console completed on its scheduled day', () => {
  const visit = createVisit({state: 'completed', durationMinutes: 90});

  expect(calculatePayrollWeek([visit], agency, '2027-01-10').perDay[1]).toEqual({
    date: '2027-01-11',
    minutes: 90,
  });
});

it('leaves out visits that are not completed', () => {
  const visits = [createOpenVisit(), createCompletedVisit({state: 'cancelled'})];

  expect(calculatePayrollWeek(visits, agency, '2027-01-10').totalMinutes).toBe(0);
});
