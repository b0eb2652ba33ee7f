import * as z from 'zod';
import type {ClockRequirements} from './clockAttempt';
import type {ClockEvent} from './clockEvent';
import {
  CLOCK_IN_TIME_REASONS,
  LATE_CLOCK_OUT_REASON,
  LOCATION_REASONS,
  NO_FIX_REASON,
} from './codes';
import {MAX_NOTE_LENGTH} from './limits';

const clockAnswersSchema = z.object({
  locationReason: z.enum(LOCATION_REASONS).nullable(),
  timeReason: z.enum(CLOCK_IN_TIME_REASONS).nullable(),
  forgotToClockOut: z.boolean(),
  isDurationConfirmed: z.boolean(),
  note: z.string(),
});

/** The form of Clock Confirm. An answer to a question that is no longer asked is ignored. */
export type ClockAnswers = z.infer<typeof clockAnswersSchema>;

export const EMPTY_CLOCK_ANSWERS: ClockAnswers = {
  locationReason: null,
  timeReason: null,
  forgotToClockOut: false,
  isDurationConfirmed: false,
  note: '',
};

export type ClockAnswerError =
  'reason_required' | 'note_required' | 'note_too_long' | 'confirmation_required';

type ChosenReasons = Pick<ClockAnswers, 'locationReason' | 'timeReason' | 'forgotToClockOut'>;
type EventReasons = Pick<ClockEvent, 'exceptionReason' | 'timeExceptionReason'>;

function getEventReasons(answers: ChosenReasons, requirements: ClockRequirements): EventReasons {
  const locationReason = requirements.needsLocationReason ? answers.locationReason : null;
  const timeReason = requirements.needsTimeReason ? answers.timeReason : null;
  const isLateClockOut = requirements.offersLateClockOutReason && answers.forgotToClockOut;
  return {
    exceptionReason: requirements.hasFix ? locationReason : NO_FIX_REASON,
    timeExceptionReason: isLateClockOut ? LATE_CLOCK_OUT_REASON : timeReason,
  };
}

export function getNoteMode(
  answers: ChosenReasons,
  requirements: ClockRequirements,
): 'required' | 'optional' | 'hidden' {
  const {exceptionReason, timeExceptionReason} = getEventReasons(answers, requirements);
  if (exceptionReason === 'other' || timeExceptionReason === 'other') {
    return 'required';
  }
  return timeExceptionReason === LATE_CLOCK_OUT_REASON ? 'optional' : 'hidden';
}

/** Firestore stores UTF-8, which cannot encode half of an emoji that an editor has split. */
function replaceLoneSurrogates(text: string): string {
  return Array.from(text, character =>
    /^[\uD800-\uDFFF]$/.test(character) ? '\uFFFD' : character,
  ).join('');
}

function getNote(answers: ClockAnswers, requirements: ClockRequirements): string {
  return getNoteMode(answers, requirements) === 'hidden' ? '' : answers.note.trim();
}

/** Each issue's message is a ClockAnswerError. */
export function createClockAnswersSchema(
  requirements: ClockRequirements,
): typeof clockAnswersSchema {
  return clockAnswersSchema.superRefine((answers, context) => {
    function addError(field: keyof ClockAnswers, message: ClockAnswerError): void {
      context.addIssue({code: 'custom', path: [field], message});
    }
    const note = getNote(answers, requirements);
    if (requirements.needsLocationReason && answers.locationReason === null) {
      addError('locationReason', 'reason_required');
    }
    if (requirements.needsTimeReason && answers.timeReason === null) {
      addError('timeReason', 'reason_required');
    }
    if (note === '' && getNoteMode(answers, requirements) === 'required') {
      addError('note', 'note_required');
    }
    if (note.length > MAX_NOTE_LENGTH) {
      addError('note', 'note_too_long');
    }
    if (requirements.unusualDuration !== null && !answers.isDurationConfirmed) {
      addError('isDurationConfirmed', 'confirmation_required');
    }
  });
}

export function getExceptionFields(
  answers: ClockAnswers,
  requirements: ClockRequirements,
): EventReasons & Pick<ClockEvent, 'exceptionNote'> {
  return {
    ...getEventReasons(answers, requirements),
    exceptionNote: replaceLoneSurrogates(getNote(answers, requirements)) || null,
  };
}
