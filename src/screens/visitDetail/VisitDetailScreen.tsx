import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getNextClockType} from '../../../domain/clockAttempt';
import {findOpenVisit, type VisitView} from '../../../domain/visitView';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {StackScreen} from '../../components/StackScreen';
import {ClockButton} from '../../components/visit/ClockButton';
import {ClockEventsCard} from '../../components/visit/ClockEventsCard';
import {OpenVisitNotice} from '../../components/visit/OpenVisitNotice';
import {VisitNotFound} from '../../components/visit/VisitNotFound';
import {useCurrentVisits, useVisit} from '../../hooks/useVisits';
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

export function VisitDetailScreen({route}: RootScreenProps<'VisitDetail'>): ReactElement {
  const {t} = useTranslation();
  const currentVisits = useCurrentVisits();
  const visit = useVisit(route.params.visitId);
  if (visit === undefined) {
    return (
      <StackScreen title={t('visit.title')}>
        <VisitNotFound />
      </StackScreen>
    );
  }

  const clockType = getNextClockType(visit);
  const blockingVisit = clockType === 'in' ? findOpenVisit(currentVisits) : null;
  const footer = clockType && !blockingVisit && <ClockButton type={clockType} visitId={visit.id} />;

  return (
    <StackScreen title={t('visit.title')} footer={footer}>
      {blockingVisit && <OpenVisitNotice openVisit={blockingVisit} />}
      <ClientCard visit={visit} />
      <VisitStateSection visit={visit} />
      <VisitFactsCard visit={visit} />
      <CareNotesCard visit={visit} />
      <ClockEventsCard clockIn={visit.clockInSummary} clockOut={visit.clockOutSummary} />
    </StackScreen>
  );
}
