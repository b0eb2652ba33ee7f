import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ClockType} from '../../../domain/clockEvent';
import type {ClockSummary} from '../../../domain/records';
import {useFormatters} from '../../hooks/useFormatters';
import {describeReason} from '../../i18n/outcomeText';
import {spacing, type Tone} from '../../theme';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Card, Divider} from '../Card';
import {contentStyles} from '../contentStyles';
import {CLOCK_ICONS} from './visitStatus';

function EventDetails({summary}: {summary: ClockSummary}): ReactElement[] {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const {distanceM, accuracyM, exceptionNote} = summary;
  const reasons = [summary.exceptionReason, summary.timeExceptionReason].filter(
    reason => reason !== null,
  );
  const lines = [
    distanceM === null ? null : t('visit.event.distance', {distance: formatDistance(distanceM)}),
    accuracyM === null
      ? t('visit.event.noLocation')
      : t('visit.event.accuracy', {distance: formatDistance(accuracyM)}),
    ...reasons.map(reason => t('visit.event.reason', {reason: describeReason(t, reason)})),
    exceptionNote && t('visit.event.note', {note: exceptionNote}),
  ];
  return [...new Set(lines)].filter(Boolean).map(line => (
    <AppText key={line} variant="caption" tone="neutral">
      {line}
    </AppText>
  ));
}

interface EventRowProps {
  type: ClockType;
  summary: ClockSummary | null;
  /** The date is shown when the event is not on the agency day of this time. */
  referenceTime: number;
  isRejected: boolean;
}

function getEventTone(summary: ClockSummary | null, isRejected: boolean): Tone {
  if (summary === null) {
    return 'neutral';
  }
  if (isRejected) {
    return 'error';
  }
  return summary.exceptionCodes.length > 0 ? 'warning' : 'success';
}

function EventRow({type, summary, referenceTime, isRejected}: EventRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  return (
    <View accessible style={styles.row}>
      <Avatar icon={CLOCK_ICONS[type]} tone={getEventTone(summary, isRejected)} />
      <View style={styles.text}>
        <View style={contentStyles.splitRow}>
          <AppText variant="heading">{t(`visit.event.${type}`)}</AppText>
          {summary && (
            <AppText variant="heading">
              {formatDayAndTime(summary.deviceTime, referenceTime)}
            </AppText>
          )}
        </View>
        {summary ? (
          <EventDetails summary={summary} />
        ) : (
          <AppText variant="caption" tone="neutral">
            {t('visit.event.missing')}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface ClockEventsCardProps {
  clockIn: ClockSummary | null;
  clockOut: ClockSummary | null;
  isRejected?: boolean;
}

export function ClockEventsCard({
  clockIn,
  clockOut,
  isRejected = false,
}: ClockEventsCardProps): ReactElement | null {
  const referenceTime = (clockIn ?? clockOut)?.deviceTime;
  if (referenceTime === undefined) {
    return null;
  }
  return (
    <Card>
      <EventRow type="in" summary={clockIn} referenceTime={referenceTime} isRejected={isRejected} />
      <Divider />
      <EventRow
        type="out"
        summary={clockOut}
        referenceTime={referenceTime}
        isRejected={isRejected}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.gap},
  text: {flex: 1, gap: 2},
});
