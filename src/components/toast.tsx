import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

import { ToastCard, type ToastOptions } from './toast-card';

const EXIT_ANIMATION = FadeOutUp.duration(280);

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

function getDurationMs({ action, tone }: ToastOptions): number {
  return action || tone === 'danger' || tone === 'warning' ? 6000 : 3200;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);

  const showToast = useCallback<ShowToast>((options) => {
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, options }));
    AccessibilityInfo.announceForAccessibility(`${options.title}. ${options.message ?? ''}`);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), getDurationMs(toast.options));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          exiting={EXIT_ANIMATION}
          style={[styles.host, { top: insets.top + spacing.md }]}
        >
          <ToastCard
            key={toast.id}
            {...toast.options}
            durationMs={getDurationMs(toast.options)}
            onDismiss={() => setToast(null)}
          />
        </Animated.View>
      )}
    </ToastContext>
  );
}

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside ToastProvider');
  }
  return showToast;
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
