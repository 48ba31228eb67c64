import { useEffect, useLayoutEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';

import { useNetworkMonitor } from './api/useNetworkMonitor';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/Toast';
import { i18n } from './i18n';
import { ServicesContext, useServices } from './services/ServicesContext';
import { selectIsSessionRestored } from './state/sessionSlice';
import { selectLanguage, selectTheme } from './state/settingsSlice';
import { createStyles, ThemeProvider, useTheme } from './theme';

/** Everything that screens need around them. `children` mount once the stored state is restored. */
export function AppProviders({ services, store, children }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SettingsProvider>
          <RootView>{children}</RootView>
        </SettingsProvider>
      </Provider>
    </ServicesContext>
  );
}

function SettingsProvider({ children }) {
  const { device } = useServices();
  const themePreference = useSelector(selectTheme);
  const language = useSelector(selectLanguage) ?? device.getLanguage();

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useLayoutEffect(() => {
    device.setTheme(themePreference);
  }, [device, themePreference]);

  return <ThemeProvider preference={themePreference}>{children}</ThemeProvider>;
}

function RootView({ children }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isSessionRestored = useSelector(selectIsSessionRestored);
  const { device } = useServices();
  useNetworkMonitor();

  useEffect(() => {
    if (isSessionRestored) {
      device.hideSplash();
    }
  }, [isSessionRestored, device]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ToastProvider>
            <ErrorBoundary>{isSessionRestored && children}</ErrorBoundary>
          </ToastProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
