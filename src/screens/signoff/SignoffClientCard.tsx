import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {canSignOff, type SignoffCard} from '../../../domain/signoffCard';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {CallOwnAgencyButton} from '../../components/CallOwnAgencyButton';
import {Card, Divider} from '../../components/Card';
import {contentStyles} from '../../components/contentStyles';
import {Notice} from '../../components/Notice';
import {useFormatters} from '../../hooks/useFormatters';
import {describeRejection} from '../../i18n/outcomeText';
import {PastDays} from './PastDays';

interface SignoffClientCardProps {
  card: SignoffCard;
  onSignOff: () => void;
}

export function SignoffClientCard({
  card: {client, today, pastDays},
  onSignOff,
}: SignoffClientCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const isUnsigned = canSignOff(today);
  return (
    <Card>
      <View accessible style={contentStyles.row}>
        <Avatar name={client.displayName} tone={isUnsigned ? 'info' : 'success'} />
        <View style={contentStyles.fill}>
          <AppText variant="heading">{client.displayName}</AppText>
          <AppText variant="caption" tone="neutral">
            {isUnsigned ? t('signoff.notSigned') : client.address}
          </AppText>
        </View>
      </View>
      {(today.state === 'signed' || today.state === 'pending') && (
        <Notice
          tone={today.state === 'signed' ? 'success' : 'warning'}
          icon={today.state === 'signed' ? 'check-circle' : 'cloud-upload'}
          title={t('signoff.signedAt', {time: formatTime(today.signedAt)})}
          body={t(`signoff.delivery.${today.state}`)}
        />
      )}
      {today.state === 'rejected' && (
        <Notice
          tone="error"
          icon="block"
          title={t('signoff.rejected')}
          body={[
            describeRejection(t, today.rejectReason ?? 'unknown'),
            t('outcomes.rejectedSignoffNextStep'),
          ]}
          actions={<CallOwnAgencyButton />}
        />
      )}
      {isUnsigned && (
        <Button
          icon="task-alt"
          label={t('signoff.signOff')}
          accessibilityLabel={t('signoff.signOffFor', {client: client.displayName})}
          onPress={onSignOff}
        />
      )}
      {pastDays.length > 0 && (
        <>
          <Divider />
          <PastDays pastDays={pastDays} />
        </>
      )}
    </Card>
  );
}
