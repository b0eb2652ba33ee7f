import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitView} from '../../../domain/visitView';
import {describeExceptions} from '../../i18n/outcomeText';
import {Notice} from '../Notice';
import {STATUS_STYLES} from './visitStatus';

/** Says what became of a completed visit, and what happens next. */
export function OutcomeNotice({visit}: {visit: VisitView}): ReactElement {
  const {t} = useTranslation();
  if (visit.pendingEventIds.length > 0) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off"
        title={t('outcomes.unsentTitle')}
        body={t('outcomes.unsentBody')}
      />
    );
  }
  switch (visit.evvStatus) {
    case 'verified':
      return (
        <Notice
          {...STATUS_STYLES.verified}
          title={t('outcomes.verifiedTitle')}
          body={t('outcomes.verifiedBody')}
        />
      );
    case 'pending':
      return (
        <Notice
          {...STATUS_STYLES.pending}
          title={t('outcomes.pendingTitle')}
          body={t('outcomes.pendingBody')}
        />
      );
    case 'exception':
      return (
        <Notice
          {...STATUS_STYLES.exception}
          title={t('outcomes.exceptionTitle')}
          body={[...describeExceptions(t, visit), t('outcomes.exceptionNextStep')]}
        />
      );
    case 'none':
      return (
        <Notice
          {...STATUS_STYLES.completed}
          title={t('outcomes.agencyCompletedTitle')}
          body={t('outcomes.agencyCompletedBody')}
        />
      );
  }
}
