import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getNextClockType} from '../../../domain/clockAttempt';
import type {VisitView} from '../../../domain/visitView';
import {MapTile} from '../../assets/MapTile';
import {AppText} from '../../components/AppText';
import {CallOwnAgencyButton} from '../../components/CallOwnAgencyButton';
import {Card} from '../../components/Card';
import {contentStyles} from '../../components/contentStyles';
import {Notice} from '../../components/Notice';
import {StatusBadge} from '../../components/StatusBadge';
import {getStatus} from '../../components/visit/visitStatus';
import {getClientName} from '../../i18n/visitText';
import {spacing} from '../../theme';

export function ClientCard({visit}: {visit: VisitView}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      {visit.client && (
        <View accessible role="img" aria-label={t('visit.mapLabel')} style={styles.map}>
          <MapTile />
        </View>
      )}
      <View style={styles.text}>
        <View style={contentStyles.splitRow}>
          <AppText role="heading" variant="title">
            {getClientName(t, visit)}
          </AppText>
          <StatusBadge {...getStatus(t, visit.state)} />
        </View>
        {visit.client && (
          <AppText selectable tone="neutral">
            {visit.client.address}
          </AppText>
        )}
      </View>
      {visit.client === null && getNextClockType(visit) && (
        <Notice
          tone="info"
          icon="info"
          // Without a name, the heading above says that the details are unavailable.
          title={t(visit.clientName ? 'common.clientUnavailable' : 'visit.addressUnavailableTitle')}
          body={t('visit.addressUnavailableBody')}
          actions={<CallOwnAgencyButton />}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {marginTop: -spacing.lg, marginHorizontal: -spacing.lg},
  text: {gap: spacing.xs},
});
