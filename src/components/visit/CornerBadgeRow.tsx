import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {StatusBadge, type Status} from '../StatusBadge';

/**
 * The first line of a card, with the badge flush in the card's top right corner. When both do not
 * fit, the badge takes a line above `children`, so that it never covers them.
 */
export function CornerBadgeRow({
  status,
  children,
}: PropsWithChildren<{status: Status}>): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <View style={styles.badge}>
        <StatusBadge {...status} isCorner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // In a reversed wrap, flex-end is the top.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  content: {flexGrow: 1, flexShrink: 1, paddingTop: spacing.gap, paddingRight: spacing.sm},
  // The negative margin cancels most of the content's top padding when the two are stacked.
  badge: {flexShrink: 1, marginBottom: -spacing.sm},
});
