import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getAgencyDay} from '../../../domain/calendar';
import {listSignoffNotices} from '../../../domain/rejections';
import {Button} from '../../components/Button';
import {CallAgencyButton} from '../../components/CallAgencyButton';
import {Notice} from '../../components/Notice';
import {STATUS_STYLES} from '../../components/visit/visitStatus';
import {useFormatters} from '../../hooks/useFormatters';
import {useSaveFailureToast} from '../../hooks/useSaveFailureToast';
import {useQueueEntries, useRecords, useSession} from '../../hooks/useSession';
import {useRejectedVisits} from '../../hooks/useVisits';
import {describeRejection, describeRejectionNextStep} from '../../i18n/outcomeText';
import {formatClockTimes} from '../../i18n/visitText';
import {spacing} from '../../theme';

interface RejectionNoticeProps {
  title: string;
  body: string[];
  entryIds: string[];
}

function RejectionNotice({title, body, entryIds}: RejectionNoticeProps): ReactElement {
  const {t} = useTranslation();
  const {queue} = useSession();
  const phoneNumber = useRecords(records => records.agency.phoneNumber);
  const showSaveFailure = useSaveFailureToast();
  return (
    <Notice
      {...STATUS_STYLES.rejected}
      title={title}
      body={body}
      actions={
        <View style={styles.actions}>
          {phoneNumber ? (
            <View style={styles.action}>
              <CallAgencyButton phoneNumber={phoneNumber} />
            </View>
          ) : null}
          <View style={styles.action}>
            <Button
              variant="secondary"
              label={t('common.dismiss')}
              onPress={() => queue.dismissNotices(entryIds).catch(showSaveFailure)}
            />
          </View>
        </View>
      }
    />
  );
}

/** One notice for each rejected visit and sign-off, until the caregiver dismisses it. */
export function RejectionNotices(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const timezone = useRecords(records => records.agency.timezone);
  const rejectedVisits = useRejectedVisits().filter(
    ({noticeEntryIds}) => noticeEntryIds.length > 0,
  );
  const rejectedSignoffs = listSignoffNotices(useQueueEntries());
  return (
    <>
      {rejectedVisits.map(rejectedVisit => {
        const {attemptId, visit, time, clockIn, clockOut, rejectReason} = rejectedVisit;
        const client = visit?.clientName;
        return (
          <RejectionNotice
            key={attemptId}
            title={
              client ? t('outcomes.rejectedNoticeTitle', {client}) : t('outcomes.rejectedTitle')
            }
            body={[
              `${formatters.formatDay(getAgencyDay(time, timezone))} · ${formatClockTimes(t, formatters, clockIn, clockOut)}`,
              describeRejection(t, rejectReason),
              describeRejectionNextStep(t, rejectedVisit),
            ]}
            entryIds={rejectedVisit.noticeEntryIds}
          />
        );
      })}
      {rejectedSignoffs.map(({record, clientName, rejectReason}) => (
        <RejectionNotice
          key={record.id}
          title={t('outcomes.rejectedSignoffTitle', {client: clientName})}
          body={[
            formatters.formatDay(record.day),
            describeRejection(t, rejectReason),
            t('outcomes.rejectedSignoffNextStep'),
          ]}
          entryIds={[record.id]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1, flexShrink: 1},
});
