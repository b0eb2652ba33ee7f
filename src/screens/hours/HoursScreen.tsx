import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {getDayStartTime} from '../../../domain/calendar';
import {calculatePayrollWeek, getPayrollWeekStart} from '../../../domain/payroll';
import {contentStyles} from '../../components/contentStyles';
import {HistoryNotices} from '../../components/HistoryNotices';
import {ListSkeleton} from '../../components/ListSkeleton';
import {LoadFailedState} from '../../components/LoadFailedState';
import {TabScreen} from '../../components/TabScreen';
import {useTabScrollProps} from '../../components/useTabScrollProps';
import {useAgencyDay} from '../../hooks/useCurrentTime';
import {useHistoryLoadState} from '../../hooks/useHistoryLoadState';
import {useLastUpdated} from '../../hooks/useLastUpdated';
import {useRefresh} from '../../hooks/useRefresh';
import {useRecords} from '../../hooks/useSession';
import {useAllVisits} from '../../hooks/useVisits';
import {DailyHoursCard} from './DailyHoursCard';
import {WeekSummaryCard} from './WeekSummaryCard';

export function HoursScreen(): ReactElement {
  const {t} = useTranslation();
  const [weeksBack, setWeeksBack] = useState(0);
  const agency = useRecords(records => records.agency);
  const today = useAgencyDay();
  const lastUpdated = useLastUpdated();
  const {isRefreshing, refreshRecords} = useRefresh();
  const scrollProps = useTabScrollProps(isRefreshing, refreshRecords);
  const visits = useAllVisits();
  const loadState = useHistoryLoadState(visits);
  const week = useMemo(() => {
    const weekStart = getPayrollWeekStart(
      getDayStartTime(today, agency.timezone),
      agency,
      weeksBack,
    );
    return calculatePayrollWeek(visits ?? [], agency, weekStart);
  }, [visits, agency, today, weeksBack]);

  function renderContent(): ReactElement {
    if (loadState === 'loading') {
      return <ListSkeleton />;
    }
    if (loadState === 'failed' && !visits?.some(visit => visit.state === 'completed')) {
      return <LoadFailedState isRetrying={isRefreshing} onRetry={refreshRecords} />;
    }
    return (
      <>
        <HistoryNotices
          isIncomplete={loadState === 'failed'}
          isRetrying={isRefreshing}
          onRetry={refreshRecords}
        />
        <View style={contentStyles.stack}>
          <WeekSummaryCard week={week} weeksBack={weeksBack} onChangeWeeksBack={setWeeksBack} />
          <DailyHoursCard week={week} today={today} />
        </View>
      </>
    );
  }

  return (
    <TabScreen title={t('hours.title')} subtitle={lastUpdated}>
      <ScrollView {...scrollProps}>{renderContent()}</ScrollView>
    </TabScreen>
  );
}
