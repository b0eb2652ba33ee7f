import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {buildSignoffCards} from '../../../domain/signoffCard';
import {AppText} from '../../components/AppText';
import {contentStyles} from '../../components/contentStyles';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {LoadFailedState} from '../../components/LoadFailedState';
import {TabScreen} from '../../components/TabScreen';
import {useTabScrollProps} from '../../components/useTabScrollProps';
import {useAgencyDay} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useLastUpdated} from '../../hooks/useLastUpdated';
import {useRefresh} from '../../hooks/useRefresh';
import {useQueueEntries, useRecords, useSyncStatus} from '../../hooks/useSession';
import {SignoffClientCard} from './SignoffClientCard';
import {SignoffSheet} from './SignoffSheet';

export function DailySignoffScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatLongDay} = useFormatters();
  const {isRefreshing, refreshRecords} = useRefresh();
  const scrollProps = useTabScrollProps(isRefreshing, refreshRecords);
  const isLoaded = useRecords(records => records.updatedAt !== null);
  const hasFailed = useSyncStatus(status => status.hasFailed);
  const today = useAgencyDay();
  const lastUpdated = useLastUpdated();
  const entries = useQueueEntries();
  const signoffRecords = useRecords(
    useShallow(({caregiver, clients, signoffs}) => ({caregiver, clients, signoffs})),
  );
  const cards = useMemo(
    () => buildSignoffCards(signoffRecords, entries, today),
    [signoffRecords, entries, today],
  );
  const [confirmingClientId, setConfirmingClientId] = useState<string | null>(null);
  const confirmingCard = cards.find(card => card.client.id === confirmingClientId);

  function renderContent(): ReactElement {
    if (!isLoaded) {
      return hasFailed ? (
        <LoadFailedState isRetrying={isRefreshing} onRetry={refreshRecords} />
      ) : (
        <ListSkeleton />
      );
    }
    if (cards.length === 0) {
      return (
        <EmptyState icon="home" title={t('signoff.empty.title')} body={t('signoff.empty.body')} />
      );
    }
    return (
      <View style={contentStyles.stack}>
        <AppText role="heading" variant="overline" tone="neutral">
          {formatLongDay(today)}
        </AppText>
        {cards.map(card => (
          <SignoffClientCard
            key={card.client.id}
            card={card}
            onSignOff={() => setConfirmingClientId(card.client.id)}
          />
        ))}
      </View>
    );
  }

  return (
    <TabScreen title={t('signoff.title')} subtitle={lastUpdated}>
      <ScrollView {...scrollProps}>{renderContent()}</ScrollView>
      {confirmingCard && (
        <SignoffSheet
          client={confirmingCard.client}
          day={today}
          onClose={() => setConfirmingClientId(null)}
        />
      )}
    </TabScreen>
  );
}
