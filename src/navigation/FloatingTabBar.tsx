import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {VerticalGradient} from '../components/VerticalGradient';
import {radius, sizes, spacing, useTheme} from '../theme';
import type {TabParamList} from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Schedule: 'event',
  History: 'history',
  Hours: 'bar-chart',
  DailySignoff: 'task-alt',
};

/** Four labels must fit side by side. On iOS a long press shows the label at full size. */
const LABEL_MAX_FONT_SCALE = 1.2;

/** Fades the list out behind the bar, so that no fragment of a row shows below it. */
function BottomFade(): ReactElement {
  const color = useTheme().illustration.nearHill;
  return (
    <VerticalGradient
      stops={[
        {offset: 0, color, opacity: 0},
        {offset: 0.55, color},
      ]}
    />
  );
}

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {colors, tones, shadows} = useTheme();
  return (
    <View style={[styles.overlay, {paddingBottom: insets.bottom + spacing.sm}]}>
      <BottomFade />
      <View
        role="tablist"
        style={[
          styles.bar,
          {backgroundColor: colors.card, borderColor: colors.divider, boxShadow: shadows.floating},
        ]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'success' : 'neutral';
          const label = descriptors[route.key]?.options.title;
          const selectTab = (): void => {
            // useScrollToTop listens for this event.
            navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
            navigation.navigate(route.name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={selectTab}
              style={[styles.tab, isSelected && {backgroundColor: tones.success.tint}]}
            >
              <Icon name={TAB_ICONS[route.name as keyof TabParamList]} tone={tone} />
              <AppText variant="label" tone={tone} maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.gutter,
    alignItems: 'center',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.tabBar,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: radius.pill},
});
