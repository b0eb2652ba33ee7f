import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {buildSignoffCards} from '../../../domain/signoffCard';
import {contentStyles} from '../../components/contentStyles';
import {EmptyState} from '../../components/EmptyState';
import {TabScreen} from '../../components/TabScreen';
import {useTabScrollProps} from '../../components/useTabScrollProps';
import {useAgencyDay} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useQueueEntries, useRecords} from '../../hooks/useSession';
import {SignoffClientCard} from './SignoffClientCard';
import {SignoffSheet} from './SignoffSheet';

export function DailySignoffScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatLongDay} = useFormatters();
  const scrollProps = useTabScrollProps();
  const today = useAgencyDay();
  const entries = useQueueEntries();
  const records = useRecords(
    useShallow(({caregiver, clients, signoffs}) => ({caregiver, clients, signoffs})),
  );
  const cards = useMemo(
    () => buildSignoffCards(records, entries, today),
    [records, entries, today],
  );
  const [confirmingClientId, setConfirmingClientId] = useState<string | null>(null);
  const confirmingCard = cards.find(card => card.client.id === confirmingClientId);

  return (
    <TabScreen title={t('signoff.title')} subtitle={formatLongDay(today)}>
      <ScrollView {...scrollProps}>
        <View style={contentStyles.stack}>
          {cards.map(card => (
            <SignoffClientCard
              key={card.client.id}
              card={card}
              onSignOff={() => setConfirmingClientId(card.client.id)}
            />
          ))}
        </View>
        {cards.length === 0 && (
          <EmptyState icon="home" title={t('signoff.empty.title')} body={t('signoff.empty.body')} />
        )}
      </ScrollView>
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
