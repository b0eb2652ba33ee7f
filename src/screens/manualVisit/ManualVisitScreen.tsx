import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findOpenVisit} from '../../../domain/visitView';
import {CallOwnAgencyButton} from '../../components/CallOwnAgencyButton';
import {EmptyState} from '../../components/EmptyState';
import {StackScreen} from '../../components/StackScreen';
import {OpenVisitNotice} from '../../components/visit/OpenVisitNotice';
import {useRecords, useSession} from '../../hooks/useSession';
import {useCurrentVisits} from '../../hooks/useVisits';
import type {RootScreenProps} from '../../navigation/types';
import {ManualVisitForm} from './ManualVisitForm';

export function ManualVisitScreen({navigation}: RootScreenProps<'ManualVisit'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const agency = useRecords(records => records.agency);
  const hasClients = useRecords(records => records.clients.length > 0);
  const openVisit = findOpenVisit(useCurrentVisits());

  useEffect(() => {
    session.requestSync(['recent', 'authorizations']);
  }, [session]);

  if (!agency.allowUnscheduled || !hasClients) {
    const problem = agency.allowUnscheduled ? 'noClients' : 'turnedOff';
    return (
      <StackScreen title={t('manual.title')}>
        <EmptyState
          icon={agency.allowUnscheduled ? 'person-off' : 'event-busy'}
          title={t(`manual.${problem}.title`)}
          body={t(`manual.${problem}.body`)}
          actions={<CallOwnAgencyButton />}
        />
      </StackScreen>
    );
  }
  if (openVisit !== null) {
    return (
      <StackScreen title={t('manual.title')}>
        <OpenVisitNotice openVisit={openVisit} />{' '}
      </StackScreen>
    );
  }
  return (
    <ManualVisitForm
      onSubmit={manualVisit => navigation.replace('ClockConfirm', {type: 'in', manualVisit})}
    />
  );
}
