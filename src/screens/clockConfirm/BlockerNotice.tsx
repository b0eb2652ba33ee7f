import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockBlocker} from '../../../domain/clockAttempt';
import {Button} from '../../components/Button';
import {CallAgencyButton} from '../../components/CallAgencyButton';
import {Notice} from '../../components/Notice';
import {useRecords} from '../../hooks/useSession';

/** Says why no event can be recorded, and offers the way on. */
export function BlockerNotice({blocker}: {blocker: ClockBlocker}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const phoneNumber = useRecords(records => records.agency.phoneNumber);

  if (blocker.reason === 'other_visit_in_progress') {
    const {id: visitId, clientName} = blocker.openVisit;
    return (
      <Notice
        isAnnounced
        tone="warning"
        icon="timer"
        title={t('common.clockOutFirst', {client: clientName ?? t('clock.otherVisit')})}
        body={t('clock.oneOpenVisit')}
        actions={
          <Button
            variant="secondary"
            label={t('clock.goToOpenVisit')}
            onPress={() => {
              navigation.dispatch(StackActions.popToTop());
              navigation.navigate('VisitDetail', {visitId});
            }}
          />
        }
      />
    );
  }
  return (
    <Notice
      isAnnounced
      tone="warning"
      icon="block"
      title={t(`clock.blocked.${blocker.reason}`)}
      body={t('clock.blockedNextStep')}
      actions={<CallAgencyButton phoneNumber={phoneNumber} />}
    />
  );
}
