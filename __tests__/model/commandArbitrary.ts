import fc from 'fast-check';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/calendar';

function defineCommand(weight, name, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({name: fc.constant(name), ...fields}, {noNullPrototype: true}),
  };
}

/** The command takes the candidate at this index, modulo the number of candidates. */
const candidateIndex = fc.nat(5);
const distanceM = fc.constantFrom(40, 40, 40, 500, null);

/** The checkpoint, counted from the start of the command, at which the process crashes. */
const checkpointCount = fc.oneof(fc.nat(8), fc.nat(40));

export const commandArbitrary = fc.oneof(
  defineCommand(8, 'clockIn', {candidateIndex, distanceM}),
  defineCommand(12, 'clockOut', {distanceM}),
  defineCommand(4, 'startManualVisit', {distanceM}),
  defineCommand(3, 'signOff'),
  defineCommand(2, 'restart'),
  defineCommand(5, 'scheduleCrash', {checkpointCount}),
  defineCommand(7, 'injectFault', {
    fault: fc.constantFrom('drop_request', 'drop_reply', 'delay_reply', 'delay_request', 'stall'),
    method: fc.constantFrom('createDocument', 'createDocument', 'getDocument', 'queryDocuments'),
  }),
  defineCommand(2, 'disconnect', {fault: fc.constantFrom('drop_request', 'drop_reply', 'stall')}),
  defineCommand(3, 'reconnect'),
  defineCommand(3, 'failStorageWrite', {skipCount: fc.nat(3)}),
  defineCommand(1, 'moveClock', {
    offsetMs: fc.constantFrom(0, -2 * DAY_MS, -2 * HOUR_MS, 11 * MINUTE_MS, 2 * DAY_MS),
  }),
  defineCommand(1, 'expireSession'),
  defineCommand(3, 'switchAccount'),
  defineCommand(1, 'cancelVisit', {candidateIndex}),
  defineCommand(1, 'reassignVisit', {candidateIndex}),
  defineCommand(10, 'advanceTime', {
    durationMs: fc.constantFrom(30, 80, 130, 400, 1_000, 6_000, 25_000),
  }),
  defineCommand(5, 'suspend', {
    durationMs: fc.constantFrom(20 * MINUTE_MS, 90 * MINUTE_MS, 3 * HOUR_MS, 16 * HOUR_MS),
  }),
);
