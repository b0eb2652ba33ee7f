import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Path} from 'react-native-svg';
import {radius, useTheme} from '../../theme';

const HEIGHT = 140;
const VIEW_BOX = `-150 ${-HEIGHT / 2} 300 ${HEIGHT}`;
const GEOFENCE_RADIUS = 56;
const HOME_RADIUS = 16;
const FIX_RADIUS = 7;
const MAX_FIX_OFFSET = 160;
const HOUSE_PATH = 'M0 -8 L9 0 H6.5 V7 H2 V2 H-2 V7 H-6.5 V0 H-9 Z';

interface LocationDiagramProps {
  distanceM: number;
  accuracyM: number;
  geofenceMeters: number;
}

/** Keeps the fix clear of the home's icon, and compresses distances beyond the geofence. */
function getFixOffset(distanceRatio: number): number {
  const minOffset = HOME_RADIUS + FIX_RADIUS;
  if (distanceRatio <= 1) {
    return minOffset + distanceRatio * (GEOFENCE_RADIUS - FIX_RADIUS - minOffset);
  }
  return Math.min(GEOFENCE_RADIUS + 2 * FIX_RADIUS + 60 * Math.log(distanceRatio), MAX_FIX_OFFSET);
}

/** A schematic of the home, the geofence and the fix. The notice below it gives the values. */
export function LocationDiagram({
  distanceM,
  accuracyM,
  geofenceMeters,
}: LocationDiagramProps): ReactElement {
  const {colors, tones} = useTheme();
  const isOutside = distanceM > geofenceMeters;
  const fixColor = isOutside ? tones.warning.text : tones.info.text;
  const offset = getFixOffset(distanceM / geofenceMeters);
  const angle = isOutside ? -0.22 : -0.6;
  const fixX = offset * Math.cos(angle);
  const fixY = offset * Math.sin(angle);
  const accuracyRadius = Math.min(
    2 * FIX_RADIUS + (accuracyM / geofenceMeters) * HOME_RADIUS,
    GEOFENCE_RADIUS,
  );
  return (
    <View aria-hidden style={[styles.frame, {backgroundColor: colors.inset}]}>
      <Svg width="100%" height={HEIGHT} viewBox={VIEW_BOX}>
        <G transform={`translate(${isOutside ? -50 : 0} 0)`}>
          <Circle
            r={GEOFENCE_RADIUS}
            fill={colors.primary}
            fillOpacity={0.1}
            stroke={colors.primary}
            strokeDasharray="4 4"
          />
          {isOutside && (
            <Line x2={fixX} y2={fixY} stroke={fixColor} strokeWidth={2} strokeDasharray="2 4" />
          )}
          <Circle cx={fixX} cy={fixY} r={accuracyRadius} fill={fixColor} fillOpacity={0.18} />
          <Circle r={HOME_RADIUS} fill={colors.primary} />
          <Path d={HOUSE_PATH} fill={colors.onPrimary} />
          <Circle
            cx={fixX}
            cy={fixY}
            r={FIX_RADIUS}
            fill={fixColor}
            stroke={colors.card}
            strokeWidth={2}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radius.control, overflow: 'hidden'},
});
