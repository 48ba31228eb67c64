import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, shadows, spacing } from '../theme';
import { Banner } from './Banner';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

/**
 * @returns {(toast: {message: string, title?: string, icon?: string, actionLabel?: string,
 *   onAction?: Function}) => void} Shows a brief message above every screen.
 */
export function useShowToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeIn.duration(durations.short)}
          pointerEvents="box-none"
          style={[styles.container, { top: insets.top + spacing.sm }]}
        >
          <Banner
            icon={toast.icon ?? 'check-circle-outline'}
            title={toast.title}
            message={toast.message}
            actionLabel={toast.actionLabel}
            onAction={toast.onAction && handleAction}
            style={styles.banner}
          />
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  banner: { boxShadow: shadows.raised },
});
