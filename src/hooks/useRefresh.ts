import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from './useSession';
import {useToast} from './useToast';

interface Refresh {
  /** True only during a refresh that the caregiver asked for. */
  isRefreshing: boolean;
  refreshRecords: () => Promise<void>;
}

export function useRefresh(): Refresh {
  const {t} = useTranslation();
  const showToast = useToast();
  const session = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await session.requestSync(['recent', 'authorizations', 'history']);
    setIsRefreshing(false);
    if (session.syncStatus.getState().hasFailed) {
      showToast(t('sync.refreshFailed'), 'error');
    }
  }

  return {isRefreshing, refreshRecords};
}
