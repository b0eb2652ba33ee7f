import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getNextClockType} from '../../../domain/clockAttempt';
import {findOpenVisit, type VisitView} from '../../../domain/visitView';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {StackScreen} from '../../components/StackScreen';
import {ClockButton} from '../../components/visit/ClockButton';
import {ClockEventsCard} from '../../components/visit/ClockEventsCard';
import {VisitNotFound} from '../../components/visit/VisitNotFound';
import {useAllVisits, useCurrentVisits} from '../../hooks/useVisits';
import type {RootScreenProps} from '../../navigation/types';
import {ClientCard} from './ClientCard';
import {VisitFactsCard} from './VisitFactsCard';
import {VisitStateSection} from './VisitStateSection';

function CareNotesCard({visit}: {visit: VisitView}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="overline" tone="neutral">
        {t('visit.careNotes')}
      </AppText>
      {visit.careNotes?.trim() ? (
        <AppText selectable>{visit.careNotes}</AppText>
      ) : (
        <AppText tone="neutral">{t('visit.noCareNotes')}</AppText>
      )}
    </Card>
  );
}

export function VisitDetailScreen({
  route,
  navigation,
}: RootScreenProps<'VisitDetail'>): ReactElement {
  const {t} = useTranslation();
  const currentVisits = useCurrentVisits();
  // A visit from an earlier day leaves the current visits when it is completed.
  const visits = useAllVisits() ?? currentVisits;
  const visit = visits.find(({id}) => id === route.params.visitId);
  if (visit === undefined) {
    return (
      <StackScreen title={t('visit.title')}>
        <VisitNotFound />
      </StackScreen>
    );
  }

  const clockType = getNextClockType(visit);
  const blockingVisit = clockType === 'in' ? findOpenVisit(currentVisits) : null;
  const footer = blockingVisit ? (
    <Button
      icon="arrow-forward"
      label={t('clock.goToOpenVisit')}
      onPress={() => navigation.replace('VisitDetail', {visitId: blockingVisit.id})}
    />
  ) : (
    clockType && <ClockButton type={clockType} visitId={visit.id} />
  );

  return (
    <StackScreen title={t('visit.title')} footer={footer}>
      {blockingVisit && (
        <Notice
          isAnnounced
          tone="warning"
          icon="timer"
          title={t('common.clockOutFirst', {
            client: blockingVisit.clientName ?? t('clock.otherVisit'),
          })}
          body={t('clock.oneOpenVisit')}
        />
      )}
      <ClientCard visit={visit} />
      <VisitStateSection visit={visit} />
      <VisitFactsCard visit={visit} />
      <CareNotesCard visit={visit} />
      <ClockEventsCard clockIn={visit.clockInSummary} clockOut={visit.clockOutSummary} />
    </StackScreen>
  );
}
