import {useTranslation} from 'react-i18next';
import {logError} from '../services/logger';
import {useToast} from './useToast';

/** Returns a rejection handler for a storage write that has no form to show its error in. */
export function useSaveFailureToast(): (error: unknown) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return error => {
    logError('Cannot write to storage', error);
    showToast(t('common.saveFailed'), 'error');
  };
}
