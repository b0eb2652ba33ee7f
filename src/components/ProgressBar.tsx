import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, useTheme, type Tone} from '../theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** Decorative: adjacent text gives the value. */
export function ProgressBar({fraction, tone}: ProgressBarProps): ReactElement {
  const {colors, tones} = useTheme();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  const backgroundColor = tone ? tones[tone].text : colors.primary;
  return (
    <View aria-hidden style={[styles.bar, {backgroundColor: colors.inset}]}>
      <View style={[styles.bar, {width: `${percentage}%`, backgroundColor}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: radius.pill},
});
