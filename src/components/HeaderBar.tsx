import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, useTheme} from '../theme';

/** The header does not scroll, so its text scales less than the content's. */
export const HEADER_MAX_FONT_SCALE = 1.3;

export function HeaderBar({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{backgroundColor: colors.card, paddingTop: insets.top}}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm},
});
