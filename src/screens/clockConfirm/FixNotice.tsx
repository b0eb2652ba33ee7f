import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockRequirements} from '../../../domain/clockAttempt';
import type {ClockType} from '../../../domain/clockEvent';
import type {LocationFix} from '../../../domain/location';
import {Notice} from '../../components/Notice';
import {useFormatters} from '../../hooks/useFormatters';

interface FixNoticeProps {
  type: ClockType;
  fix: LocationFix;
  requirements: ClockRequirements;
  hasClient: boolean;
}

/** Gives the distance and the accuracy, and warns of anything that the agency will review. */
export function FixNotice({type, fix, requirements, hasClient}: FixNoticeProps): ReactElement {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const {distanceM, exceptionCodes} = requirements;
  const isInaccurate = exceptionCodes.includes('low_accuracy');
  // Rounded up, so that an accuracy just over the limit does not read as the limit itself.
  const accuracy = formatDistance(Math.ceil(fix.accuracyM));
  const signalLines = [
    t(isInaccurate ? 'clock.fix.weakSignal' : 'clock.fix.goodSignal', {accuracy}),
    ...(fix.isMockLocation ? [t('clock.fix.mock')] : []),
  ];

  if (distanceM === null) {
    return (
      <Notice
        isAnnounced
        tone={hasClient ? 'warning' : 'info'}
        icon="my-location"
        title={t('clock.fix.found')}
        body={[
          t(hasClient ? 'clock.fix.homeNotOnFile' : 'clock.fix.clientUnavailable'),
          ...signalLines,
        ]}
      />
    );
  }
  const distance = formatDistance(distanceM);
  if (requirements.needsLocationReason) {
    return (
      <Notice
        isAnnounced
        tone="warning"
        icon="wrong-location"
        title={t('clock.fix.away', {distance})}
        body={[...signalLines, t(`clock.fix.tellAgency.${type}`)]}
      />
    );
  }
  const body = [t('clock.fix.distance', {distance}), ...signalLines];
  return exceptionCodes.length === 0 ? (
    <Notice
      isAnnounced
      tone="success"
      icon="check-circle"
      title={t('clock.fix.atHome')}
      body={body}
    />
  ) : (
    <Notice
      isAnnounced
      tone="warning"
      icon="gps-not-fixed"
      title={t('clock.fix.uncertain')}
      body={[...body, t(`clock.willBeReviewed.${type}`)]}
    />
  );
}
