/** @jest-environment ./__tests__/support/losAngelesEnvironment.js */
import {createCompletedVisit} from '../../dev/agencyConsole';
import {createScenario, createVisitScenario, TUESDAY_9_AM} from '../support/scenario';
import {expectRole, expectText, launchAndSignIn, openTab} from '../support/userActions';

it('case 4: counts the payroll week in the agency timezone, not the phone’s', async () => {
  const scenario = await createScenario({time: '2027-01-02T12:00-05:00'});
  const firstClockInTime = Date.parse('2026-12-27T00:30-05:00');
  await createCompletedVisit(scenario, {clockInTime: firstClockInTime, durationMinutes: 240});
  await createCompletedVisit(scenario, {
    clockInTime: Date.parse('2027-01-01T09:00-05:00'),
    durationMinutes: 480,
  });
  expect(new Date(firstClockInTime).toDateString()).toBe('Sat Dec 26 2026');
  await launchAndSignIn(scenario);

  await openTab('Hours');

  await expectText('Dec 27 – Jan 2');
  await expectText('12 h 0 m');
});

it('shows times in the agency timezone, with its abbreviation', async () => {
  await launchAndSignIn(await createVisitScenario({time: TUESDAY_9_AM}));

  await expectRole('button', /^Eleanor Whitfield, 9:00 – 11:00 AM EST/);
});
