import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, useTheme} from '../theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
}

/** Decorative: adjacent text gives the value. */
export function ProgressBar({fraction}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.bar, {backgroundColor: colors.inset}]}>
      <View style={[styles.bar, {width: `${percentage}%`, backgroundColor: colors.primary}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: radius.pill},
});
