import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../EmptyState';
import {CallOwnAgencyButton} from '../RecordNotices';

export function VisitNotFound(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="event-busy"
      title={t('visit.notFoundTitle')}
      body={t('visit.notFoundBody')}
      actions={<CallOwnAgencyButton />}
    />
  );
}
