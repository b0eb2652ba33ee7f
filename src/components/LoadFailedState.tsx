import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonVariant} from './Button';
import {EmptyState} from './EmptyState';
import {useRefresh} from './useRefresh';

export function RetryButton({variant}: {variant: ButtonVariant}): ReactElement {
  const {t} = useTranslation();
  const {isRefreshing, refreshRecords} = useRefresh();
  return (
    <Button
      variant={variant}
      icon="refresh"
      label={t('common.tryAgain')}
      isLoading={isRefreshing}
      onPress={refreshRecords}
    />
  );
}

export function LoadFailedState(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={t('common.loadFailedTitle')}
      body={t('common.loadFailedBody')}
      actions={<RetryButton variant="primary" />}
    />
  );
}
