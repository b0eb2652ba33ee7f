import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getDayStartTime} from '../../../domain/calendar';
import {buildHistory, HISTORY_DAY_COUNT, type HistoryRow} from '../../../domain/history';
import {DayList} from '../../components/DayList';
import {EmptyState} from '../../components/EmptyState';
import {HistoryNotices} from '../../components/HistoryNotices';
import {ListSkeleton} from '../../components/ListSkeleton';
import {LoadFailedState} from '../../components/LoadFailedState';
import {TabScreen} from '../../components/TabScreen';
import {useAgencyDay} from '../../hooks/useCurrentTime';
import {useHistoryLoadState} from '../../hooks/useHistoryLoadState';
import {useLastUpdated} from '../../hooks/useLastUpdated';
import {useRefresh} from '../../hooks/useRefresh';
import {useRecords} from '../../hooks/useSession';
import {useAllVisits, useRejectedVisits} from '../../hooks/useVisits';
import {HistoryListRow} from './HistoryListRow';

function renderRow({item}: {item: HistoryRow}): ReactElement {
  return <HistoryListRow row={item} />;
}

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const timezone = useRecords(records => records.agency.timezone);
  const today = useAgencyDay();
  const lastUpdated = useLastUpdated();
  const {isRefreshing, refreshRecords} = useRefresh();
  const visits = useAllVisits();
  const rejectedVisits = useRejectedVisits();
  const loadState = useHistoryLoadState(visits);
  const sections = useMemo(
    () =>
      visits
        ? buildHistory(visits, rejectedVisits, timezone, getDayStartTime(today, timezone))
        : [],
    [visits, rejectedVisits, timezone, today],
  );

  function renderFooter(): ReactElement | null {
    if (loadState === 'loading') {
      return <ListSkeleton />;
    }
    if (sections.length > 0) {
      return null;
    }
    if (loadState === 'failed') {
      return <LoadFailedState isRetrying={isRefreshing} onRetry={refreshRecords} />;
    }
    return (
      <EmptyState
        icon="history"
        title={t('history.emptyTitle')}
        body={t('history.emptyBody', {dayCount: HISTORY_DAY_COUNT})}
      />
    );
  }

  return (
    <TabScreen title={t('history.title')} subtitle={lastUpdated}>
      <DayList
        sections={sections}
        today={today}
        renderItem={renderRow}
        isRefreshing={isRefreshing}
        onRefresh={refreshRecords}
        header={
          <HistoryNotices
            isIncomplete={loadState === 'failed' && sections.length > 0}
            isRetrying={isRefreshing}
            onRetry={refreshRecords}
          />
        }
        footer={renderFooter()}
      />
    </TabScreen>
  );
}
