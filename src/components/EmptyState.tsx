import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing, useTheme, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
  tone?: Tone;
  actions?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  body,
  tone = 'info',
  actions,
}: EmptyStateProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, {backgroundColor: colors.card}]}>
        <Icon name={icon} size={44} tone={tone} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText tone="neutral" isCentered>
        {body}
      </AppText>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  actions: {marginTop: spacing.sm},
  circle: {
    width: 96,
    height: 96,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
