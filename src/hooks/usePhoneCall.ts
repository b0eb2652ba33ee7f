import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {logError} from '../services/logger';
import {useToast} from './useToast';

/** Returns a function that opens the dialer, or shows the number on a device that has none. */
export function usePhoneCall(): (phoneNumber: string) => Promise<void> {
  const {t} = useTranslation();
  const showToast = useToast();
  return async phoneNumber => {
    // A comma makes the dialer pause before an extension, as in "555-0142 ext. 12".
    const dialString = phoneNumber.replace(/(ext|x|#)\D*(?=\d+\s*$)/i, ',').replace(/[^\d+,]/g, '');
    try {
      await Linking.openURL(`tel:${dialString}`);
    } catch (error) {
      logError('Cannot open the dialer', error);
      showToast(t('common.callFailed', {phoneNumber}), 'error');
    }
  };
}
