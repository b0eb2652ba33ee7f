import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, spacing, useTheme} from '../theme';

export function Card({
  style,
  children,
}: PropsWithChildren<{style?: StyleProp<ViewStyle>}>): ReactElement {
  const {colors, shadows} = useTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.card, boxShadow: shadows.card}, style]}>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg, gap: spacing.gap, borderRadius: radius.card, overflow: 'hidden'},
  divider: {height: 1},
});
