import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, sizes, spacing, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const TOAST_DURATION_MS = 5000;

type ToastKind = 'success' | 'error';
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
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
        <View style={[styles.overlay, {bottom}]}>
          <View
            accessible
            role="alert"
            style={[styles.toast, {backgroundColor: colors.text, boxShadow: shadows.floating}]}
          >
            <Icon name={toast.kind === 'success' ? 'check-circle' : 'error'} color={colors.card} />
            <AppText variant="strong" style={{color: colors.card}}>
              {toast.message}
            </AppText>
          </View>
        </View>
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
