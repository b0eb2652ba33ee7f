import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getVisitStartTime} from '../../../domain/visitTiming';
import type {VisitView} from '../../../domain/visitView';
import {isWorkedVisit} from '../../../domain/voidedVisit';
import {Card, Divider} from '../../components/Card';
import {InfoRow} from '../../components/InfoRow';
import {getStatus} from '../../components/visit/visitStatus';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useFormatters} from '../../hooks/useFormatters';
import {formatScheduledTimes, formatServiceWithCode} from '../../i18n/visitText';

export function VisitFactsCard({visit}: {visit: VisitView}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const dayLabel = useDayLabel(visit.scheduledStart ?? getVisitStartTime(visit));
  const verification =
    isWorkedVisit(visit) && visit.evvStatus !== 'none' ? getStatus(t, visit.evvStatus) : null;
  return (
    <Card>
      <InfoRow
        icon="schedule"
        label={dayLabel}
        value={formatScheduledTimes(t, formatters, visit)}
      />
      <Divider />
      <InfoRow
        icon="volunteer-activism"
        label={t('visit.service')}
        value={formatServiceWithCode(visit)}
      />
      {verification && (
        <>
          <Divider />
          <InfoRow
            icon="fact-check"
            label={t('visit.verification')}
            value={verification.label}
            detail={
              visit.state === 'in_progress' ? t('visit.verificationAfterClockOut') : undefined
            }
          />
        </>
      )}
    </Card>
  );
}
