import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRecords} from '../hooks/useSession';
import {spacing} from '../theme';
import {RetryButton} from './LoadFailedState';
import {Notice} from './Notice';
import {InvalidRecordsNotice} from './RecordNotices';

/** Says when History and Hours may lack a visit, so that a total is never silently short. */
export function HistoryNotices({isIncomplete}: {isIncomplete: boolean}): ReactElement | null {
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
          actions={<RetryButton variant="secondary" />}
        />
      )}
      <InvalidRecordsNotice count={invalidCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {gap: spacing.gap, marginBottom: spacing.gap},
});
