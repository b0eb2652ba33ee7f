import type {TFunction} from 'i18next';
import type {ClockSummary, Visit} from '../../domain/records';
import type {RejectedVisit} from '../../domain/rejections';
import {outcomes} from './locales/en/outcomes';

/** A newer server can send a code for which this release has no message. */
function findMessageKey<Messages extends object>(
  messages: Messages,
  code: string | null,
): keyof Messages | null {
  return code !== null && Object.hasOwn(messages, code) ? (code as keyof Messages) : null;
}

export function describeRejection(t: TFunction, rejectReason: string | null): string {
  return t(`outcomes.rejection.${findMessageKey(outcomes.rejection, rejectReason) ?? 'unknown'}`);
}

export function describeRejectionNextStep(
  t: TFunction,
  {clockOut, isCompleted}: RejectedVisit,
): string {
  if (isCompleted) {
    return t('outcomes.rejectedCompletedNextStep');
  }
  return t(clockOut ? 'outcomes.rejectedNextStep' : 'outcomes.rejectedMidVisitNextStep');
}

/** Returns the label of a reason that the caregiver chose. */
export function describeReason(t: TFunction, reason: string): string {
  return t(`outcomes.reason.${findMessageKey(outcomes.reason, reason) ?? 'other'}`);
}

function describeEventExceptions(
  t: TFunction,
  eventName: string,
  summary: ClockSummary | null,
): string[] {
  const codes = summary?.exceptionCodes ?? [];
  // A reason usually accompanies another code, which says more.
  const specificCodes = codes.filter(code => code !== 'exception_reason_present');
  const sentences = (specificCodes.length > 0 ? specificCodes : codes).map(code =>
    t(`outcomes.exception.${findMessageKey(outcomes.exception, code) ?? 'unknown'}`),
  );
  return sentences.length > 0 ? [`${eventName}: ${[...new Set(sentences)].join(' ')}`] : [];
}

/** Returns at least one line that says why the visit is an exception. */
export function describeExceptions(
  t: TFunction,
  {clockInSummary, clockOutSummary}: Visit,
): string[] {
  const lines = [
    ...describeEventExceptions(t, t('visit.event.in'), clockInSummary),
    ...describeEventExceptions(t, t('visit.event.out'), clockOutSummary),
    ...(clockInSummary && clockOutSummary ? [] : [t('outcomes.missingEvent')]),
  ];
  return lines.length > 0 ? lines : [t('outcomes.exception.unknown')];
}
