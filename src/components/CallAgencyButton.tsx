import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePhoneCall} from '../hooks/usePhoneCall';
import {Button} from './Button';

/** Renders nothing when the agency has no phone number on file. */
export function CallAgencyButton({
  phoneNumber,
}: {
  phoneNumber: string | null | undefined;
}): ReactElement | null {
  const {t} = useTranslation();
  const startCall = usePhoneCall();
  if (!phoneNumber) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon="call"
      label={t('common.callAgency')}
      onPress={() => startCall(phoneNumber)}
    />
  );
}
