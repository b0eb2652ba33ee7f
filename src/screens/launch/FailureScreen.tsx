import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PlainScreen} from '../../components/PlainScreen';
import {useAnnouncement} from '../../hooks/useAnnouncement';

interface FailureScreenProps {
  failure: 'crash' | 'storage';
  onRetry: () => void;
}

export function FailureScreen({failure, onRetry}: FailureScreenProps): ReactElement {
  const {t} = useTranslation();
  const title = t(`launch.${failure}Title`);
  useAnnouncement(title);
  return (
    <PlainScreen>
      <EmptyState
        icon={failure === 'storage' ? 'lock' : 'error-outline'}
        tone="warning"
        title={title}
        body={t(`launch.${failure}Body`)}
        actions={<Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />}
      />
    </PlainScreen>
  );
}
