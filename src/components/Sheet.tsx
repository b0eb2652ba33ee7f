import type {ReactElement, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, sizes, spacing, useTheme} from '../theme';
import {ActionBar} from './ActionBar';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, the scrim and the iOS screen reader's escape gesture. */
  onClose: () => void;
  /** Stays visible above the keyboard. Keep it to one or two buttons. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** A bottom sheet that fills its parent: the content of a `transparentModal` route. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  scrollRef,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, {backgroundColor: colors.scrim}]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={[styles.scrim, {minHeight: insets.top + spacing.sm}]}
      />
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.sheet, {backgroundColor: colors.card}]}
      >
        {/* The title scrolls, because large text and the keyboard leave a small phone little room. */}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle !== undefined && <AppText tone="neutral">{subtitle}</AppText>}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </ScrollView>
        <ActionBar>{footer}</ActionBar>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A Sheet over the current screen, for confirmations. It is open for as long as it is mounted. */
export function ModalSheet(props: SheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => props.onClose()}
    >
      <Sheet {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {flex: 1},
  scrim: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  body: {padding: spacing.lg, paddingTop: spacing.gap, paddingBottom: spacing.sm, gap: spacing.gap},
  header: {flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.sm},
  titles: {flex: 1, paddingTop: 10},
});
