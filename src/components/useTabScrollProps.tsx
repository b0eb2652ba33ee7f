import {RefreshControl, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing, useTheme} from '../theme';
import {contentStyles} from './contentStyles';

/**
 * Returns the props of a tab's list or ScrollView: pull to refresh, and padding that clears the
 * floating tab bar. Children space themselves, for example in a View with `contentStyles.stack`.
 */
export function useTabScrollProps(
  isRefreshing: boolean,
  onRefresh: () => void,
): Pick<ScrollViewProps, 'contentContainerStyle' | 'refreshControl'> {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + sizes.tabBar + spacing.xxl;
  return {
    contentContainerStyle: [contentStyles.column, {paddingBottom}],
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.secondaryText}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
