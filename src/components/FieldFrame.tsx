import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {radius, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({error}: Pick<FieldProps, 'error'>): ReactElement | null {
  useAnnouncement(error);
  if (!error) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="error-outline" size={18} tone="error" />
      <AppText variant="caption" tone="error">
        {error}
      </AppText>
    </View>
  );
}

/** The label, border, hint and error around an input. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused = false,
  children,
}: PropsWithChildren<FieldProps & {isFocused?: boolean}>): ReactElement {
  const {colors, tones} = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = error ? tones.error.text : validBorderColor;
  return (
    <View style={styles.field}>
      <AppText variant="strong">{label}</AppText>
      <View style={[styles.box, {borderColor, backgroundColor: colors.card}]}>{children}</View>
      <FieldError error={error} />
      {hint !== undefined && (
        <AppText variant="caption" tone="neutral">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  error: {flexDirection: 'row', gap: spacing.xs},
});
