import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface LoadFailedStateProps {
  onRetry: () => void;
  isRetrying?: boolean;
}

export function LoadFailedState({onRetry, isRetrying}: LoadFailedStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={t('common.loadFailedTitle')}
      body={t('common.loadFailedBody')}
      actions={
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          isLoading={isRetrying}
          onPress={onRetry}
        />
      }
    />
  );
}
