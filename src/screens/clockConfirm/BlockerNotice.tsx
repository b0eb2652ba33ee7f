import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockBlocker} from '../../../domain/clockAttempt';
import {CallOwnAgencyButton} from '../../components/CallOwnAgencyButton';
import {Notice} from '../../components/Notice';
import {OpenVisitNotice} from '../../components/visit/OpenVisitNotice';

/** Says why no event can be recorded, and what to do next. */
export function BlockerNotice({blocker}: {blocker: ClockBlocker}): ReactElement {
  const {t} = useTranslation();
  if (blocker.reason === 'other_visit_in_progress') {
    return <OpenVisitNotice openVisit={blocker.openVisit} />;
  }
  return (
    <Notice
      isAnnounced
      tone="warning"
      icon="block"
      title={t(`clock.blocked.${blocker.reason}`)}
      body={t('clock.blockedNextStep')}
      actions={<CallOwnAgencyButton />}
    />
  );
}
