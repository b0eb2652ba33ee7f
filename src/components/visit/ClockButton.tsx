import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockType} from '../../../domain/clockEvent';
import {Button} from '../Button';
import {CLOCK_ICONS} from './visitStatus';

export function ClockButton({type, visitId}: {type: ClockType; visitId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t(type === 'in' ? 'common.clockIn' : 'common.clockOut')}
      icon={CLOCK_ICONS[type]}
      onPress={() => navigation.navigate('ClockConfirm', {type, visitId})}
    />
  );
}
