import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../theme';

export const contentStyles = StyleSheet.create({
  fill: {flex: 1},
  /** The content container of a screen's ScrollView or list. */
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    padding: spacing.gutter,
  },
  stack: {gap: spacing.gap},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  /** Two items at opposite ends, which move to separate lines when they do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    rowGap: spacing.xs,
  },
});
