import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createStyles,
  durations,
  getBottomPadding,
  getKeyboardOffset,
  shadows,
  spacing,
} from '../theme';
import { Banner } from './Banner';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

const ShowToastContext = createContext(null);
const SetInsetsContext = createContext(null);

/**
 * @returns {(toast: {message: string, title?: string, icon?: string, actionLabel?: string,
 *   onAction?: Function}) => void} Shows a brief message at the bottom of the window, in place of
 *   the previous one.
 */
export function useShowToast() {
  return useContext(ShowToastContext);
}

/** Keeps toasts out of the bottom `height` points of the window while the caller's screen is focused. */
export function useToastInset(height) {
  const setInsets = useContext(SetInsetsContext);
  const isActive = useIsFocused() && height > 0;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const inset = { height };
    setInsets(insets => [...insets, inset]);
    return () => setInsets(insets => insets.filter(other => other !== inset));
  }, [height, isActive, setInsets]);
}

function Toast({ icon = 'check-circle-outline', onAction, onDismiss, ...bannerProps }) {
  const styles = useStyles();
  const durationMs = onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;

  useEffect(() => {
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onDismiss]);

  function handleAction() {
    onDismiss();
    onAction();
  }

  return (
    <Animated.View entering={FadeInDown.duration(durations.short)}>
      <Banner
        {...bannerProps}
        icon={icon}
        onAction={onAction && handleAction}
        onDismiss={onDismiss}
        style={styles.banner}
      />
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [insets, setInsets] = useState([]);
  const bottom = Math.max(getBottomPadding(safeArea.bottom), ...insets.map(({ height }) => height));

  // A new key restarts the timer and the announcement, also for a repeated message.
  const showToast = useCallback(
    props => setToast(previous => ({ props, key: (previous?.key ?? 0) + 1 })),
    [],
  );
  const dismissToast = useCallback(() => setToast(null), []);

  return (
    <ShowToastContext value={showToast}>
      <SetInsetsContext value={setInsets}>{children}</SetInsetsContext>
      {toast && (
        <KeyboardStickyView
          offset={getKeyboardOffset(safeArea.bottom)}
          pointerEvents="box-none"
          style={[StyleSheet.absoluteFill, styles.layer, { paddingTop: safeArea.top }]}
        >
          <Toast key={toast.key} {...toast.props} onDismiss={dismissToast} />
          <View testID="toast-inset" style={[styles.inset, { height: bottom }]} />
        </KeyboardStickyView>
      )}
    </ShowToastContext>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  layer: { justifyContent: 'flex-end', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  // Shrinks under a full-height sheet, so that the toast stays on screen.
  inset: { flexShrink: 1, pointerEvents: 'none' },
  banner: {
    backgroundColor: isDark ? colors.strongControl : colors.strong,
    boxShadow: shadows.raised,
  },
}));
