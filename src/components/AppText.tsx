import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {typography, useTheme, type TextVariant, type Tone} from '../theme';

/** Large styles scale less than body text, as the system's do, so that a word fits on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {display: 1.2, title: 1.6};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is the secondary text colour. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors, tones} = useTheme();
  const color = tone ? tones[tone].text : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles.text, typography[variant], {color}, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Without flexShrink, text in a row overflows instead of wrapping.
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
