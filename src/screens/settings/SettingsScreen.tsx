import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card, Divider} from '../../components/Card';
import {contentStyles} from '../../components/contentStyles';
import {InfoRow} from '../../components/InfoRow';
import {UnreadableRecordsNotice} from '../../components/RecordNotices';
import {StackScreen} from '../../components/StackScreen';
import {APP_VERSION} from '../../config/version';
import {useLastUpdated} from '../../hooks/useLastUpdated';
import {usePhoneCall} from '../../hooks/usePhoneCall';
import {useRuntime} from '../../hooks/useRuntime';
import {useSaveFailureToast} from '../../hooks/useSaveFailureToast';
import {usePendingCount, useRecords} from '../../hooks/useSession';
import {LANGUAGE_NAMES} from '../../i18n';
import {PreferenceRow} from './PreferenceRow';
import {SignOutButton} from './SignOutButton';
import {SyncFailureNotice, SyncNowButton} from './SyncControls';

function AccountCard(): ReactElement {
  const caregiverName = useRecords(records => records.caregiver.displayName);
  const agencyName = useRecords(records => records.agency.name);
  return (
    <Card style={contentStyles.row}>
      <Avatar name={caregiverName} tone="success" />
      <View style={contentStyles.fill}>
        <AppText variant="heading">{caregiverName}</AppText>
        <AppText tone="neutral">{agencyName}</AppText>
      </View>
    </Card>
  );
}

function SyncCard(): ReactElement {
  const {t} = useTranslation();
  const count = usePendingCount();
  const lastUpdated = useLastUpdated();
  return (
    <Card>
      <InfoRow
        icon={count > 0 ? 'cloud-upload' : 'cloud-done'}
        label={t('sync.waitingToSend')}
        value={t('sync.pending', {count})}
        detail={lastUpdated}
      />
      <SyncFailureNotice />
      <UnreadableRecordsNotice />
      <SyncNowButton variant="secondary" />
    </Card>
  );
}

function OptionsCard(): ReactElement {
  const {t} = useTranslation();
  const {preferences} = useRuntime();
  const chosen = useStore(preferences.state);
  const phoneNumber = useRecords(records => records.agency.phoneNumber);
  const startCall = usePhoneCall();
  const showSaveFailure = useSaveFailureToast();
  const system = t('settings.sameAsPhone');
  return (
    <Card>
      <PreferenceRow
        icon="language"
        label={t('settings.language')}
        optionLabels={{system, ...LANGUAGE_NAMES}}
        value={chosen.language}
        onChange={language => preferences.updatePreferences({language}).catch(showSaveFailure)}
      />
      <Divider />
      <PreferenceRow
        icon="dark-mode"
        label={t('settings.appearance')}
        optionLabels={{system, light: t('settings.light'), dark: t('settings.dark')}}
        value={chosen.appearance}
        onChange={appearance => preferences.updatePreferences({appearance}).catch(showSaveFailure)}
      />
      <Divider />
      {phoneNumber ? (
        <>
          <InfoRow
            icon="call"
            label={t('common.callAgency')}
            value={phoneNumber}
            onPress={() => startCall(phoneNumber)}
          />
          <Divider />
        </>
      ) : null}
      <InfoRow
        icon="lock"
        label={t('settings.location')}
        value={t('settings.locationSummary')}
        detail={t('settings.locationDetail')}
      />
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('common.settings')}>
      <AccountCard />
      <SyncCard />
      <OptionsCard />
      <SignOutButton />
      <AppText variant="caption" tone="neutral" isCentered>
        {t('settings.version', {version: APP_VERSION})}
      </AppText>
    </StackScreen>
  );
}
