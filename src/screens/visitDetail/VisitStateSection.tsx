import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitView} from '../../../domain/visitView';
import {AppText} from '../../components/AppText';
import {CallOwnAgencyButton} from '../../components/CallOwnAgencyButton';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {OutcomeNotice} from '../../components/visit/OutcomeNotice';
import {STATUS_STYLES} from '../../components/visit/visitStatus';
import {VisitTimer} from '../../components/visit/VisitTimer';
import {useFormatters} from '../../hooks/useFormatters';
import {formatWorkedDuration} from '../../i18n/visitText';

/** What the visit's state means for the caregiver. */
export function VisitStateSection({visit}: {visit: VisitView}): ReactElement | null {
  const {t} = useTranslation();
  const formatters = useFormatters();
  switch (visit.state) {
    case 'scheduled':
      return null;
    case 'in_progress':
      return (
        visit.clockInSummary && (
          <Card>
            <VisitTimer visit={visit} />
          </Card>
        )
      );
    case 'completed':
      return (
        <Card>
          <AppText variant={visit.durationMinutes === null ? 'heading' : 'display'}>
            {formatWorkedDuration(t, formatters, visit)}
          </AppText>
          <OutcomeNotice visit={visit} />
          {visit.evvStatus === 'exception' && <CallOwnAgencyButton />}
        </Card>
      );
    case 'missed':
    case 'cancelled':
      return (
        <Card>
          <Notice
            {...STATUS_STYLES[visit.state]}
            isAnnounced={false}
            title={t(`visit.${visit.state}Title`)}
            body={t(
              visit.clockInSummary
                ? 'outcomes.rejectedMidVisitNextStep'
                : `visit.${visit.state}Body`,
            )}
          />
          <CallOwnAgencyButton />
        </Card>
      );
  }
}
