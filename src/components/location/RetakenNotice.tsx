import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../Notice';

/** Says that the last Confirm saved nothing, because its fix was too old. */
export function RetakenNotice(): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      isAnnounced
      tone="info"
      icon="update"
      title={t('clock.retaken.title')}
      body={t('clock.retaken.body')}
    />
  );
}
