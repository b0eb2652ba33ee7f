import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getAgencyDay} from '../../../domain/calendar';
import {buildSchedule} from '../../../domain/schedule';
import type {VisitView} from '../../../domain/visitView';
import {Button} from '../../components/Button';
import {DayList} from '../../components/DayList';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {LoadFailedState} from '../../components/LoadFailedState';
import {InvalidRecordsNotice, UnreadableRecordsNotice} from '../../components/RecordNotices';
import {TabScreen} from '../../components/TabScreen';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useLastUpdated} from '../../hooks/useLastUpdated';
import {useRefresh} from '../../hooks/useRefresh';
import {useRecords, useSyncStatus} from '../../hooks/useSession';
import {useCurrentVisits} from '../../hooks/useVisits';
import {spacing} from '../../theme';
import {PendingBanner} from './PendingBanner';
import {PinnedVisitCard} from './PinnedVisitCard';
import {RejectionNotices} from './RejectionNotices';
import {ScheduleRow} from './ScheduleRow';

function getGreeting(t: TFunction, hour: number, displayName: string): string {
  const [name] = displayName.trim().split(/\s+/);
  if (hour >= 18 || hour < 4) {
    return t('schedule.eveningGreeting', {name});
  }
  return t(hour < 12 ? 'schedule.morningGreeting' : 'schedule.afternoonGreeting', {name});
}

function renderVisit({item}: {item: VisitView}): ReactElement {
  return <ScheduleRow visit={item} />;
}

export function ScheduleScreen(): ReactElement {
  const {t} = useTranslation();
  const {getHour} = useFormatters();
  const navigation = useNavigation();
  const agency = useRecords(records => records.agency);
  const caregiverName = useRecords(records => records.caregiver.displayName);
  const invalidCount = useRecords(records => records.invalidRecordIds.length);
  const isLoaded = useRecords(records => records.updatedAt !== null);
  const hasFailed = useSyncStatus(status => status.hasFailed);
  const {isRefreshing, refreshRecords} = useRefresh();
  const lastUpdated = useLastUpdated();
  const currentTime = useCurrentTime();
  const visits = useCurrentVisits();
  const {pinnedVisit, sections} = buildSchedule(visits, agency.timezone, currentTime);

  function renderFooter(): ReactElement | null {
    if (!isLoaded) {
      return hasFailed ? (
        <LoadFailedState isRetrying={isRefreshing} onRetry={refreshRecords} />
      ) : (
        <ListSkeleton />
      );
    }
    if (pinnedVisit !== null || sections.length > 0) {
      return null;
    }
    return (
      <EmptyState
        icon="event-available"
        title={t('schedule.emptyTitle')}
        body={t('schedule.emptyBody')}
      />
    );
  }

  return (
    <TabScreen title={getGreeting(t, getHour(currentTime), caregiverName)} subtitle={lastUpdated}>
      <DayList
        sections={sections}
        today={getAgencyDay(currentTime, agency.timezone)}
        renderItem={renderVisit}
        isRefreshing={isRefreshing}
        onRefresh={refreshRecords}
        header={
          <View style={styles.header}>
            <PendingBanner />
            <RejectionNotices />
            {pinnedVisit && <PinnedVisitCard visit={pinnedVisit} currentTime={currentTime} />}
            <UnreadableRecordsNotice />
            <InvalidRecordsNotice count={invalidCount} />
            {isLoaded && agency.allowUnscheduled && (
              <Button
                variant="secondary"
                icon="add"
                label={t('schedule.startUnscheduled')}
                onPress={() => navigation.navigate('ManualVisit')}
              />
            )}
          </View>
        }
        footer={renderFooter()}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.gap, marginBottom: spacing.gap},
});
