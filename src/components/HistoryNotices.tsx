import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRecords} from '../hooks/useSession';
import {spacing} from '../theme';
import {Button} from './Button';
import {Notice} from './Notice';
import {InvalidRecordsNotice} from './RecordNotices';

interface HistoryNoticesProps {
  isIncomplete: boolean;
  isRetrying: boolean;
  onRetry: () => void;
}

/** Says when History and Hours may lack a visit, so that a total is never silently short. */
export function HistoryNotices({
  isIncomplete,
  isRetrying,
  onRetry,
}: HistoryNoticesProps): ReactElement | null {
  const {t} = useTranslation();
  const invalidCount = useRecords(
    records => new Set([...records.invalidRecordIds, ...records.invalidHistoryIds]).size,
  );
  if (!isIncomplete && invalidCount === 0) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {isIncomplete && (
        <Notice
          tone="warning"
          icon="cloud-off"
          title={t('sync.incompleteTitle')}
          body={t('sync.incompleteBody')}
          actions={
            <Button
              variant="secondary"
              icon="refresh"
              label={t('common.tryAgain')}
              isLoading={isRetrying}
              onPress={onRetry}
            />
          }
        />
      )}
      <InvalidRecordsNotice count={invalidCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {gap: spacing.gap, marginBottom: spacing.gap},
});
