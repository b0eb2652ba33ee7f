import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme';
import {contentStyles} from './contentStyles';
import {SkyBackdrop} from './SkyBackdrop';

/** The frame of a screen without a header. Its content is centred, and scrolls when it is tall. */
export function PlainScreen({children}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SkyBackdrop>
      <KeyboardAvoidingView
        behavior="padding"
        style={[contentStyles.fill, {paddingTop: insets.top}]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            contentStyles.column,
            styles.content,
            {paddingBottom: insets.bottom + spacing.xxl},
          ]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SkyBackdrop>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', gap: spacing.gap},
});
