import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitView} from '../../../domain/visitView';
import {Button} from '../Button';
import {Notice} from '../Notice';

/** Says that `openVisit` blocks another clock-in, and links to it. */
export function OpenVisitNotice({openVisit}: {openVisit: VisitView}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function showOpenVisit(): void {
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('VisitDetail', {visitId: openVisit.id});
  }

  return (
    <Notice
      isAnnounced
      tone="warning"
      icon="timer"
      title={t('common.clockOutFirst', {client: openVisit.clientName ?? t('common.otherClient')})}
      body={t('clock.oneOpenVisit')}
      actions={
        <Button
          variant="secondary"
          icon="arrow-forward"
          label={t('clock.goToOpenVisit')}
          onPress={showOpenVisit}
        />
      }
    />
  );
}
