import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findOpenVisit} from '../../../domain/visitView';
import {CallAgencyButton} from '../../components/CallAgencyButton';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {StackScreen} from '../../components/StackScreen';
import {useRecords, useSession} from '../../hooks/useSession';
import {useCurrentVisits} from '../../hooks/useVisits';
import type {RootScreenProps} from '../../navigation/types';
import {BlockerNotice} from '../clockConfirm/BlockerNotice';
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
          actions={<CallAgencyButton phoneNumber={agency.phoneNumber} />}
        />
      </StackScreen>
    );
  }
  if (openVisit !== null) {
    return (
      <StackScreen title={t('manual.title')}>
        <Card>
          <BlockerNotice blocker={{reason: 'other_visit_in_progress', openVisit}} />
        </Card>
      </StackScreen>
    );
  }
  return (
    <ManualVisitForm
      onSubmit={manualVisit => navigation.replace('ClockConfirm', {type: 'in', manualVisit})}
    />
  );
}
