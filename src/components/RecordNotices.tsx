import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnreadableCount} from '../hooks/useSession';
import {CallOwnAgencyButton} from './CallOwnAgencyButton';
import {Notice} from './Notice';

export function InvalidRecordsNotice({count}: {count: number}): ReactElement | null {
  const {t} = useTranslation();
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="report-problem"
      title={t('sync.invalidTitle', {count})}
      body={t('sync.invalidBody')}
      actions={<CallOwnAgencyButton />}
    />
  );
}

export function UnreadableRecordsNotice(): ReactElement | null {
  const {t} = useTranslation();
  const count = useUnreadableCount();
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="error"
      title={t('sync.unreadableTitle', {count})}
      body={t('sync.unreadableBody')}
      actions={<CallOwnAgencyButton />}
    />
  );
}
