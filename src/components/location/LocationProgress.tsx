import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LOCATION_TIMEOUT_MS} from '../../services/device/types';
import {spacing} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ProgressBar} from '../ProgressBar';

const TICK_MS = 250;

function TimeoutProgressBar(): ReactElement {
  const [elapsedMs, setElapsedMs] = useState(TICK_MS);
  useEffect(() => {
    const interval = setInterval(() => setElapsedMs(previousMs => previousMs + TICK_MS), TICK_MS);
    return () => clearInterval(interval);
  }, []);
  return <ProgressBar fraction={elapsedMs / LOCATION_TIMEOUT_MS} />;
}

export function LocationProgress({status}: {status: 'asking' | 'locating'}): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t(`clock.${status}.title`)}
      style={styles.panel}
    >
      <View style={styles.icon}>
        <Icon name={status === 'asking' ? 'location-on' : 'my-location'} size={40} tone="info" />
      </View>
      <AppText variant="heading" isCentered>
        {t(`clock.${status}.title`)}
      </AppText>
      <AppText tone="neutral" isCentered>
        {t(`clock.${status}.body`)}
      </AppText>
      {status === 'locating' && <TimeoutProgressBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 200,
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.xl,
  },
  icon: {alignItems: 'center'},
});
