import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useLargeText} from '../hooks/useLargeText';
import {radius, sizes, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const {colors, tones} = useTheme();
  const isLargeText = useLargeText();
  const outlined = [styles.outlined, {backgroundColor: colors.card, borderColor: colors.divider}];
  const {color, style} = {
    primary: {color: colors.onPrimary, style: [styles.primary, {backgroundColor: colors.primary}]},
    secondary: {color: tones.success.text, style: outlined},
    danger: {color: tones.error.text, style: outlined},
    text: {color: tones.success.text, style: null},
  }[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && !isLargeText && icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant={variant === 'primary' ? 'heading' : 'strong'} isCentered style={{color}}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: {minHeight: sizes.primaryButton},
  outlined: {borderWidth: 1},
});
