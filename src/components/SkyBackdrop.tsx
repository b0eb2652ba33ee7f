import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Hills, HILLS_ASPECT_RATIO} from '../assets/Hills';
import {useTheme} from '../theme';
import {VerticalGradient} from './VerticalGradient';

function Landscape(): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      <VerticalGradient
        stops={[
          {offset: 0, color: colors.skyTop},
          {offset: 0.3, color: colors.skyMiddle},
          {offset: 0.8, color: colors.background},
        ]}
      />
      <View aria-hidden style={styles.hills}>
        <Hills />
      </View>
    </>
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
