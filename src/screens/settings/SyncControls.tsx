import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonVariant} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useSession, useSyncStatus} from '../../hooks/useSession';

/** Stays enabled during a background sync, which a stalled network can keep running for long. */
export function SyncNowButton({variant}: {variant: ButtonVariant}): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncRecords(): Promise<void> {
    setIsSyncing(true);
    await session.requestSync(['recent']);
    setIsSyncing(false);
  }

  return (
    <Button
      variant={variant}
      icon="sync"
      label={t(isSyncing ? 'sync.syncing' : 'sync.syncNow')}
      isLoading={isSyncing}
      onPress={syncRecords}
    />
  );
}

export function SyncFailureNotice(): ReactElement | null {
  const {t} = useTranslation();
  if (!useSyncStatus(status => status.hasFailed)) {
    return null;
  }
  return (
    <Notice
      isAnnounced
      tone="warning"
      icon="cloud-off"
      title={t('sync.failedTitle')}
      body={t('sync.failedBody')}
    />
  );
}
