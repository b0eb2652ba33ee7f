import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {HistoryRow} from '../../../domain/history';
import {VisitRow} from '../../components/visit/VisitRow';
import {getStatus, getVisitStatus} from '../../components/visit/visitStatus';
import {useFormatters} from '../../hooks/useFormatters';
import {describeRejection} from '../../i18n/outcomeText';
import {
  formatClockTimes,
  formatScheduledTimes,
  formatWorkedDuration,
  getServiceName,
} from '../../i18n/visitText';

export const HistoryListRow = memo(({row}: {row: HistoryRow}): ReactElement => {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();

  if (row.kind === 'rejected') {
    const {attemptId, visit, visitId, clockIn, clockOut, rejectReason} = row.rejectedVisit;
    return (
      <VisitRow
        visit={visit}
        status={getStatus(t, 'rejected')}
        summary={formatClockTimes(t, formatters, clockIn, clockOut) ?? t('history.noDuration')}
        detail={describeRejection(t, rejectReason)}
        onPress={() => navigation.navigate('HistoryDetail', {visitId, attemptId})}
      />
    );
  }

  const {visit} = row;
  const times =
    formatClockTimes(t, formatters, visit.clockInSummary, visit.clockOutSummary) ??
    formatScheduledTimes(t, formatters, visit);
  return (
    <VisitRow
      visit={visit}
      status={getVisitStatus(t, visit)}
      summary={formatWorkedDuration(t, formatters, visit)}
      detail={`${times} · ${getServiceName(visit)}`}
      onPress={() => navigation.navigate('HistoryDetail', {visitId: visit.id})}
    />
  );
});
