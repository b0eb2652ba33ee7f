import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {hasQuestions, type ClockRequirements} from '../../../domain/clockAttempt';
import type {ClockType} from '../../../domain/clockEvent';
import type {VisitView} from '../../../domain/visitView';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {LocationProgress} from '../../components/location/LocationProgress';
import {RetakenNotice} from '../../components/location/RetakenNotice';
import type {LocationReading} from '../../hooks/useLocationFix';
import {useRecords} from '../../hooks/useSession';
import {spacing} from '../../theme';
import {FixNotice} from './FixNotice';
import {LocationDiagram} from './LocationDiagram';
import {LocationProblemNotice} from './LocationProblemNotice';

/** In a shorter window, relative to the text size, the diagram would hide the questions. */
const MIN_WINDOW_HEIGHT_FOR_DIAGRAM = 640;

interface LocationPanelProps {
  type: ClockType;
  visit: VisitView;
  location: LocationReading;
  requirements: ClockRequirements;
}

/** Shows the progress or the result of the reading. `children` follow a result. */
export function LocationPanel({
  type,
  visit,
  location,
  requirements,
  children,
}: PropsWithChildren<LocationPanelProps>): ReactElement {
  const {t} = useTranslation();
  const geofenceMeters = useRecords(records => records.agency.geofenceMeters);
  const {height, fontScale} = useWindowDimensions();
  const {state} = location;
  if (state.status === 'asking' || state.status === 'locating') {
    return <LocationProgress status={state.status} />;
  }

  const hasRoomForDiagram =
    height / fontScale >= MIN_WINDOW_HEIGHT_FOR_DIAGRAM || !hasQuestions(requirements);
  const canImprove = requirements.exceptionCodes.some(code => code !== 'client_location_missing');
  return (
    <>
      {location.isRetaken && <RetakenNotice />}
      {hasRoomForDiagram && state.status === 'located' && requirements.distanceM !== null && (
        <LocationDiagram
          distanceM={requirements.distanceM}
          accuracyM={state.fix.accuracyM}
          geofenceMeters={geofenceMeters}
        />
      )}
      {state.status === 'located' ? (
        <FixNotice
          type={type}
          fix={state.fix}
          requirements={requirements}
          hasClient={visit.client !== null}
        />
      ) : (
        <LocationProblemNotice type={type} problem={state.problem} />
      )}
      {children}
      {canImprove ? (
        <Button
          variant="secondary"
          icon="my-location"
          label={t('common.tryAgain')}
          onPress={location.readLocation}
        />
      ) : (
        <View style={styles.privacy}>
          <Icon name="lock" size={14} />
          <AppText variant="caption" tone="neutral">
            {t('clock.privacy')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  privacy: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
});
