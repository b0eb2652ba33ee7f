import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {usePendingCount, useSyncStatus} from '../../hooks/useSession';

export function PendingBanner(): ReactElement | null {
  const {t} = useTranslation();
  const count = usePendingCount();
  const hasFailed = useSyncStatus(status => status.hasFailed);
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={hasFailed ? 'cloud-off' : 'cloud-upload'}
      title={t('sync.pending', {count})}
      body={hasFailed ? t('schedule.pendingBody', {count}) : t('sync.sendingBody')}
    />
  );
}
