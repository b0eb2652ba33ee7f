import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardVisible} from '../hooks/useKeyboardVisible';
import {sizes, spacing, useTheme} from '../theme';

/** The fixed bottom of a screen or a sheet, clear of the home indicator. */
export function ActionBar({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={{backgroundColor: colors.card, paddingBottom: bottomInset}}>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gap,
  },
});
