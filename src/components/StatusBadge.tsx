import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing, useTheme, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface Status {
  tone: Tone;
  icon: IconName;
  label: string;
}

interface StatusBadgeProps extends Status {
  /** Shapes the badge for the top right corner of a card. */
  isCorner?: boolean;
}

export function StatusBadge({tone, icon, label, isCorner = false}: StatusBadgeProps): ReactElement {
  const {tones} = useTheme();
  return (
    <View
      style={[
        styles.badge,
        isCorner ? styles.corner : styles.pill,
        {backgroundColor: tones[tone].tint},
      ]}
    >
      <Icon name={icon} size={15} tone={tone} />
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  pill: {borderRadius: radius.card},
  corner: {borderBottomLeftRadius: radius.control, paddingRight: spacing.gutter},
});
