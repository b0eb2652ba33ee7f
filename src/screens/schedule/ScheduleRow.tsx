import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitView} from '../../../domain/visitView';
import {VisitRow} from '../../components/visit/VisitRow';
import {getVisitStatus} from '../../components/visit/visitStatus';
import {useFormatters} from '../../hooks/useFormatters';
import {formatScheduledTimes, getServiceName} from '../../i18n/visitText';

export const ScheduleRow = memo(({visit}: {visit: VisitView}): ReactElement => {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const isVerificationShown = visit.state === 'completed' && visit.evvStatus !== 'none';
  const serviceName = getServiceName(visit);
  return (
    <VisitRow
      visit={visit}
      status={getVisitStatus(t, visit)}
      summary={formatScheduledTimes(t, formatters, visit)}
      detail={isVerificationShown ? `${t('visit.status.completed')} · ${serviceName}` : serviceName}
      onPress={() => navigation.navigate('VisitDetail', {visitId: visit.id})}
    />
  );
});
