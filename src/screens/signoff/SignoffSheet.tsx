import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Day} from '../../../domain/calendar';
import type {Client} from '../../../domain/records';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldFrame';
import {LocationProgress} from '../../components/location/LocationProgress';
import {RetakenNotice} from '../../components/location/RetakenNotice';
import {Notice} from '../../components/Notice';
import {ModalSheet} from '../../components/Sheet';
import {useFormatters} from '../../hooks/useFormatters';
import {useLocationFix} from '../../hooks/useLocationFix';
import {useRuntime} from '../../hooks/useRuntime';
import {useSession} from '../../hooks/useSession';
import {useToast} from '../../hooks/useToast';

interface SignoffSheetProps {
  client: Client;
  day: Day;
  onClose: () => void;
}

export function SignoffSheet({client, day, onClose}: SignoffSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatLongDay, formatTime} = useFormatters();
  const showToast = useToast();
  const session = useSession();
  const {haptics} = useRuntime().device;
  const location = useLocationFix();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isSubmitting = useRef(false);

  async function confirmSignoff(): Promise<void> {
    if (isSubmitting.current || location.retakeIfStale()) {
      return;
    }
    isSubmitting.current = true;
    const result = await session.recordSignoff(client.id, location.fix);
    if (result.status === 'failed') {
      isSubmitting.current = false;
      setHasSaveFailed(true);
      return;
    }
    if (result.status === 'saved') {
      haptics.signalSuccess();
      showToast(t('signoff.signedAt', {time: formatTime(result.time)}));
    }
    // After `blocked`, the card shows the sign-off that exists already.
    onClose();
  }

  const {status} = location.state;
  const locationResult = location.fix ? 'withLocation' : 'withoutLocation';
  return (
    <ModalSheet
      title={t('signoff.signOff')}
      subtitle={`${client.displayName} · ${formatLongDay(day)}`}
      onClose={onClose}
      footer={
        <>
          <FieldError error={hasSaveFailed ? t('signoff.saveFailed') : undefined} />
          <Button
            variant={location.isFinished ? 'primary' : 'secondary'}
            label={t(location.isFinished ? 'signoff.confirm' : 'signoff.skipLocation')}
            onPress={confirmSignoff}
          />
        </>
      }
    >
      <AppText>{t('signoff.statement', {client: client.displayName})}</AppText>
      {location.isRetaken && <RetakenNotice />}
      {status === 'asking' || status === 'locating' ? (
        <LocationProgress status={status} />
      ) : (
        <Notice
          isAnnounced
          tone={location.fix ? 'success' : 'neutral'}
          icon={location.fix ? 'my-location' : 'location-off'}
          title={t(`signoff.${locationResult}.title`)}
          body={t(`signoff.${locationResult}.body`)}
        />
      )}
    </ModalSheet>
  );
}
