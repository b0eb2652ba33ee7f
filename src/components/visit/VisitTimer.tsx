import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MINUTE_MS} from '../../../domain/calendar';
import type {Visit} from '../../../domain/records';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../AppText';
import {contentStyles} from '../contentStyles';
import {Notice} from '../Notice';
import {ProgressBar} from '../ProgressBar';

const TICK_INTERVAL_MS = 5000;

/** The running time of an open visit. It reads the clock itself, so a tick renders nothing else. */
export function VisitTimer({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const {formatDuration, formatShortDuration} = useFormatters();
  const currentTime = useCurrentTime(TICK_INTERVAL_MS);
  const {clockInSummary, scheduledEnd} = visit;
  const remainingMs = scheduledEnd === null ? null : scheduledEnd - currentTime;
  const elapsedMs = clockInSummary && Math.max(0, currentTime - clockInSummary.deviceTime);
  const isOnTime = remainingMs !== null && remainingMs > 0;
  return (
    <>
      {elapsedMs !== null && (
        <View accessible role="timer" style={contentStyles.splitRow}>
          <AppText variant="display">{formatDuration(Math.floor(elapsedMs / MINUTE_MS))}</AppText>
          {isOnTime && (
            <AppText variant="caption" tone="neutral">
              {t('visit.endsIn', {
                duration: formatShortDuration(Math.ceil(remainingMs / MINUTE_MS)),
              })}
            </AppText>
          )}
        </View>
      )}
      {elapsedMs !== null && isOnTime && (
        <ProgressBar fraction={elapsedMs / (elapsedMs + remainingMs)} />
      )}
      {remainingMs !== null && !isOnTime && (
        <Notice
          tone="warning"
          icon="alarm"
          title={t('visit.overdueTitle')}
          body={t('visit.overdueBody')}
        />
      )}
    </>
  );
}
