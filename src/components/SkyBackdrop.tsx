import {useId, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Hills, HILLS_ASPECT_RATIO} from '../assets/Hills';
import {useTheme} from '../theme';

function Landscape(): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyTop} />
            <Stop offset="0.3" stopColor={colors.skyMiddle} />
            <Stop offset="0.8" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.hills}>
        <Hills />
      </View>
    </View>
  );
}

export function SkyBackdrop({children}: PropsWithChildren): ReactElement {
  const {colors, isDark} = useTheme();
  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      {!isDark && <Landscape />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  hills: {position: 'absolute', bottom: 0, width: '100%', aspectRatio: HILLS_ASPECT_RATIO},
});
