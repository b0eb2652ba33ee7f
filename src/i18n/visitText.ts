import type {TFunction} from 'i18next';
import type {Visit} from '../../domain/records';
import type {VisitView} from '../../domain/visitView';
import type {Formatters} from './formatters';

export function getClientName(t: TFunction, visit: Visit | null): string {
  return visit?.clientName ?? t('common.clientUnavailable');
}

/** Falls back to the service code when no authorization names the service. */
export function getServiceName(visit: VisitView): string {
  return visit.serviceName ?? visit.serviceCode;
}

export function formatServiceWithCode({
  serviceName,
  serviceCode,
}: Pick<VisitView, 'serviceName' | 'serviceCode'>): string {
  return serviceName === null ? serviceCode : `${serviceName} · ${serviceCode}`;
}

function formatKnownTimes(
  formatters: Formatters,
  startTime: number | null,
  endTime: number | null,
): string | null {
  if (startTime !== null && endTime !== null) {
    return formatters.formatTimeRange(startTime, endTime);
  }
  const time = startTime ?? endTime;
  return time === null ? null : formatters.formatTime(time);
}

export function formatScheduledTimes(t: TFunction, formatters: Formatters, visit: Visit): string {
  return (
    formatKnownTimes(formatters, visit.scheduledStart, visit.scheduledEnd) ??
    t(visit.source === 'manual' ? 'visit.unscheduled' : 'visit.noScheduledTime')
  );
}

/** Returns null when neither event exists. */
export function formatClockTimes(
  t: TFunction,
  formatters: Formatters,
  clockIn: Visit['clockInSummary'],
  clockOut: Visit['clockOutSummary'],
): string | null {
  if (clockIn && clockOut) {
    return formatters.formatTimeRange(clockIn.deviceTime, clockOut.deviceTime);
  }
  if (clockIn) {
    return t('visit.clockedInAt', {time: formatters.formatTime(clockIn.deviceTime)});
  }
  return clockOut && t('visit.clockedOutAt', {time: formatters.formatTime(clockOut.deviceTime)});
}

export function formatWorkedDuration(
  t: TFunction,
  formatters: Formatters,
  {durationMinutes}: Visit,
): string {
  return durationMinutes === null
    ? t('history.noDuration')
    : formatters.formatDuration(durationMinutes);
}
