import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import {ToastContext, type ShowToast, type ToastKind} from '../hooks/useToast';
import {radius, sizes, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const TOAST_DURATION_MS = 5000;

/** iOS presents a modal above the root view, so a toast needs a layer above the whole window. */
function TopLayer({children}: PropsWithChildren): ReactNode {
  if (Platform.OS !== 'ios') {
    return children;
  }
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const {colors, shadows} = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string; kind: ToastKind} | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({message, kind});
    // Queued, so that the screen change that usually follows does not cut it off on iOS.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
  }, []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const bottom = insets.bottom + sizes.tabBar + spacing.xxl;
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <TopLayer>
          <View style={[styles.overlay, {bottom}]}>
            <View
              accessible
              role="alert"
              style={[styles.toast, {backgroundColor: colors.text, boxShadow: shadows.floating}]}
            >
              <Icon
                name={toast.kind === 'success' ? 'check-circle' : 'error'}
                color={colors.card}
              />
              <AppText variant="strong" style={{color: colors.card}}>
                {toast.message}
              </AppText>
            </View>
          </View>
        </TopLayer>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.gap,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gap,
    borderRadius: radius.control,
  },
});
