import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findOpenVisit} from '../../../domain/visitView';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ModalSheet} from '../../components/Sheet';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useRuntime} from '../../hooks/useRuntime';
import {usePendingCount} from '../../hooks/useSession';
import {useCurrentVisits} from '../../hooks/useVisits';
import {SyncFailureNotice, SyncNowButton} from './SyncControls';

/** With pending events or an open visit, signing out takes a warning and a second confirmation. */
export function SignOutButton(): ReactElement {
  const {t} = useTranslation();
  const {sessions} = useRuntime();
  const count = usePendingCount();
  const openVisit = findOpenVisit(useCurrentVisits());
  const [step, setStep] = useState<'closed' | 'warning' | 'confirmation'>('closed');
  // The sheet stays mounted between the steps, so the screen reader's focus does not move.
  useAnnouncement(step === 'confirmation' ? t('settings.confirmationTitle') : undefined);
  const needsWarning = count > 0 || openVisit !== null;
  const closeSheet = (): void => setStep('closed');
  const stayButton = <Button label={t('settings.staySignedIn')} onPress={closeSheet} />;

  function renderSheet(): ReactElement {
    if (!needsWarning) {
      return (
        <ModalSheet
          title={t('settings.readyTitle')}
          onClose={closeSheet}
          footer={<Button label={t('settings.confirmSignOut')} onPress={sessions.signOut} />}
        >
          <AppText>{t('settings.readyBody')}</AppText>
        </ModalSheet>
      );
    }
    if (step === 'confirmation') {
      // The buttons swap positions between the steps, so that a double tap cannot pass both.
      return (
        <ModalSheet
          title={t('settings.confirmationTitle')}
          onClose={closeSheet}
          footer={
            <>
              <Button
                variant="danger"
                label={t('settings.confirmSignOut')}
                onPress={sessions.signOut}
              />
              {stayButton}
            </>
          }
        >
          {count > 0 && <AppText>{t('settings.pendingConfirmation')}</AppText>}
          {openVisit && <AppText>{t('settings.openVisitConfirmation')}</AppText>}
        </ModalSheet>
      );
    }
    return (
      <ModalSheet
        title={t('settings.warningTitle')}
        onClose={closeSheet}
        footer={
          <>
            {count > 0 ? <SyncNowButton variant="primary" /> : stayButton}
            <Button
              variant="danger"
              label={t('settings.signOutAnyway')}
              onPress={() => setStep('confirmation')}
            />
          </>
        }
      >
        {count > 0 && (
          <Notice
            tone="warning"
            icon="cloud-upload"
            title={t('settings.pendingWarning', {count})}
            body={t('settings.pendingWarningBody')}
          />
        )}
        {openVisit && (
          <Notice
            tone="warning"
            icon="timer"
            title={t('settings.openVisitWarning', {
              client: openVisit.clientName ?? t('common.otherClient'),
            })}
            body={t('settings.openVisitWarningBody')}
          />
        )}
        {count > 0 && <SyncFailureNotice />}
      </ModalSheet>
    );
  }

  return (
    <View>
      <Button
        variant="danger"
        icon="logout"
        label={t('settings.signOut')}
        onPress={needsWarning ? () => setStep('warning') : sessions.signOut}
      />
      {step !== 'closed' && renderSheet()}
    </View>
  );
}
