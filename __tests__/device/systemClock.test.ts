import {systemClock} from '../../src/services/device/systemClock';

afterEach(() => {
  jest.useRealTimers();
});

it('follows the wall clock when it is set back', () => {
  jest.useFakeTimers({now: 2_000_000});

  jest.setSystemTime(1_000_000);

  expect(systemClock.getTime()).toBe(1_000_000);
});
