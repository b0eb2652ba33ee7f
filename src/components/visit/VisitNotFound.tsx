import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CallOwnAgencyButton} from '../CallOwnAgencyButton';
import {EmptyState} from '../EmptyState';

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
