import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockType} from '../../../domain/clockEvent';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useRuntime} from '../../hooks/useRuntime';
import {useToast} from '../../hooks/useToast';
import type {LocationProblem} from '../../services/device/types';
import {logError} from '../../services/logger';

interface LocationProblemNoticeProps {
  type: ClockType;
  problem: LocationProblem;
}

export function LocationProblemNotice({type, problem}: LocationProblemNoticeProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const {location} = useRuntime().device;

  function openSettings(): void {
    location.openSettings(problem).catch(error => {
      logError('Cannot open system settings', error);
      showToast(t('clock.settingsFailed'), 'error');
    });
  }

  return (
    <Notice
      isAnnounced
      tone="warning"
      icon="location-off"
      title={t(`clock.problem.${problem}.title`)}
      body={[t(`clock.problem.${problem}.body`), t(`clock.withoutLocation.${type}`)]}
      actions={
        problem !== 'timeout' && (
          <Button
            variant="secondary"
            icon="settings"
            label={t('clock.openSettings')}
            onPress={openSettings}
          />
        )
      }
    />
  );
}
