import type {TFunction} from 'i18next';
import type {Visit} from '../../../domain/records';
import type {Status} from '../StatusBadge';

export const CLOCK_ICONS = {in: 'login', out: 'logout'} as const;

export const STATUS_STYLES = {
  scheduled: {tone: 'info', icon: 'event'},
  in_progress: {tone: 'success', icon: 'timer'},
  completed: {tone: 'neutral', icon: 'check'},
  missed: {tone: 'error', icon: 'event-busy'},
  cancelled: {tone: 'neutral', icon: 'cancel'},
  pending: {tone: 'neutral', icon: 'schedule'},
  verified: {tone: 'success', icon: 'verified'},
  exception: {tone: 'warning', icon: 'flag'},
  rejected: {tone: 'error', icon: 'block'},
} as const satisfies Record<string, Omit<Status, 'label'>>;

export function getStatus(t: TFunction, name: keyof typeof STATUS_STYLES): Status {
  return {...STATUS_STYLES[name], label: t(`visit.status.${name}`)};
}

/** A completed visit shows its verification status, and any other visit shows its state. */
export function getVisitStatus(t: TFunction, {state, evvStatus}: Visit): Status {
  return getStatus(t, state === 'completed' && evvStatus !== 'none' ? evvStatus : state);
}
