import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RejectedVisit} from '../../../domain/rejections';
import {getVisitStartTime} from '../../../domain/visitTiming';
import type {VisitView} from '../../../domain/visitView';
import {AppText} from '../../components/AppText';
import {CallOwnAgencyButton} from '../../components/CallOwnAgencyButton';
import {ListSkeleton} from '../../components/ListSkeleton';
import {Notice} from '../../components/Notice';
import {StackScreen} from '../../components/StackScreen';
import {ClockEventsCard} from '../../components/visit/ClockEventsCard';
import {OutcomeNotice} from '../../components/visit/OutcomeNotice';
import {VisitNotFound} from '../../components/visit/VisitNotFound';
import {getStatus, getVisitStatus, STATUS_STYLES} from '../../components/visit/visitStatus';
import {VisitSummaryCard} from '../../components/visit/VisitSummaryCard';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useFormatters} from '../../hooks/useFormatters';
import {useAllVisits, useRejectedVisits} from '../../hooks/useVisits';
import {describeRejection, describeRejectionNextStep} from '../../i18n/outcomeText';
import {formatServiceWithCode, formatWorkedDuration} from '../../i18n/visitText';
import type {RootScreenProps} from '../../navigation/types';

function CompletedVisitDetail({visit}: {visit: VisitView}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const dayLabel = useDayLabel(getVisitStartTime(visit));
  return (
    <>
      <VisitSummaryCard
        visit={visit}
        status={getVisitStatus(t, visit)}
        overline={dayLabel}
        summary={formatServiceWithCode(visit)}
      >
        <AppText variant={visit.durationMinutes === null ? 'heading' : 'display'}>
          {formatWorkedDuration(t, formatters, visit)}
        </AppText>
        <OutcomeNotice visit={visit} />
      </VisitSummaryCard>
      <ClockEventsCard clockIn={visit.clockInSummary} clockOut={visit.clockOutSummary} />
      {visit.evvStatus !== 'verified' && <CallOwnAgencyButton />}
    </>
  );
}

function RejectedVisitDetail({rejectedVisit}: {rejectedVisit: RejectedVisit}): ReactElement {
  const {t} = useTranslation();
  const {visit, time, rejectReason, clockIn, clockOut} = rejectedVisit;
  const dayLabel = useDayLabel(time);
  return (
    <>
      <VisitSummaryCard
        visit={visit}
        status={getStatus(t, 'rejected')}
        overline={dayLabel}
        summary={visit ? formatServiceWithCode(visit) : undefined}
      >
        <Notice
          {...STATUS_STYLES.rejected}
          title={t('outcomes.rejectedTitle')}
          body={[describeRejection(t, rejectReason), describeRejectionNextStep(t, rejectedVisit)]}
        />
      </VisitSummaryCard>
      <ClockEventsCard isRejected clockIn={clockIn} clockOut={clockOut} />
      <CallOwnAgencyButton />
    </>
  );
}

export function HistoryDetailScreen({route}: RootScreenProps<'HistoryDetail'>): ReactElement {
  const {t} = useTranslation();
  const {visitId, attemptId} = route.params;
  const visits = useAllVisits();
  const rejectedVisit = useRejectedVisits()
    .filter(rejected =>
      attemptId ? rejected.attemptId === attemptId : rejected.visitId === visitId,
    )
    .at(-1);
  const visit = visits?.find(({id, state}) => id === visitId && state === 'completed');

  function renderContent(): ReactElement {
    if (attemptId === undefined && visit) {
      return <CompletedVisitDetail visit={visit} />;
    }
    // A pending visit also arrives here, when it is rejected while this screen is open.
    if (rejectedVisit) {
      return <RejectedVisitDetail rejectedVisit={rejectedVisit} />;
    }
    return visits === null ? <ListSkeleton /> : <VisitNotFound />;
  }

  return <StackScreen title={t('visit.title')}>{renderContent()}</StackScreen>;
}
