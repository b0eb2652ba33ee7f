import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getAgencyDay, MINUTE_MS} from '../../../domain/calendar';
import {getNextClockType} from '../../../domain/clockAttempt';
import type {VisitView} from '../../../domain/visitView';
import {AppText} from '../../components/AppText';
import {contentStyles} from '../../components/contentStyles';
import {Icon} from '../../components/Icon';
import {ClockButton} from '../../components/visit/ClockButton';
import {getVisitStatus} from '../../components/visit/visitStatus';
import {VisitSummaryCard} from '../../components/visit/VisitSummaryCard';
import {VisitTimer} from '../../components/visit/VisitTimer';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecords} from '../../hooks/useSession';
import {formatScheduledTimes, getServiceName} from '../../i18n/visitText';

interface PinnedVisitCardProps {
  visit: VisitView;
  currentTime: number;
}

export function PinnedVisitCard({visit, currentTime}: PinnedVisitCardProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const timezone = useRecords(records => records.agency.timezone);
  const clockType = getNextClockType(visit);

  function describeClockIn(clockInTime: number): string {
    const isToday = getAgencyDay(clockInTime, timezone) === getAgencyDay(currentTime, timezone);
    const time = formatters.formatDayAndTime(clockInTime, currentTime);
    return t(isToday ? 'visit.clockedInAt' : 'visit.clockedInOn', {time});
  }

  function getOverline(): string {
    if (clockType === 'out') {
      return visit.clockInSummary
        ? describeClockIn(visit.clockInSummary.deviceTime)
        : t('schedule.currentVisit');
    }
    const minutesUntilStart = Math.ceil(
      ((visit.scheduledStart ?? currentTime) - currentTime) / MINUTE_MS,
    );
    return minutesUntilStart > 0
      ? t('schedule.startsIn', {duration: formatters.formatShortDuration(minutesUntilStart)})
      : t('schedule.dueNow');
  }

  return (
    <VisitSummaryCard
      visit={visit}
      status={getVisitStatus(t, visit)}
      overline={getOverline()}
      summary={formatScheduledTimes(t, formatters, visit)}
      detail={getServiceName(visit)}
      onPress={() => navigation.navigate('VisitDetail', {visitId: visit.id})}
    >
      {clockType === 'out' && <VisitTimer visit={visit} />}
      {clockType === 'in' && visit.client && (
        <View style={contentStyles.row}>
          <Icon name="place" />
          <AppText tone="neutral">{visit.client.address}</AppText>
        </View>
      )}
      {clockType && <ClockButton type={clockType} visitId={visit.id} />}
    </VisitSummaryCard>
  );
}
