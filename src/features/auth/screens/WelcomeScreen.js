import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { Logo } from '../../../components/Logo';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { selectHasSessionExpired } from '../../../state/sessionSlice';
import { spacing, ThemeProvider } from '../../../theme';
import { WelcomeBackdrop } from '../components/WelcomeBackdrop';

const MAX_HEADLINE_FONT_SCALE = 1.3;
// In a narrower window, a line of the headline wraps at the `display` size.
const MIN_DISPLAY_WIDTH = 360;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const headlineProps = {
    variant: useWindowDimensions().width < MIN_DISPLAY_WIDTH ? 'title' : 'display',
    maxFontSizeMultiplier: MAX_HEADLINE_FONT_SCALE,
  };

  return (
    <ThemeProvider preference="dark">
      <FocusedStatusBar barStyle="light-content" />
      <WelcomeBackdrop>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
          <View style={styles.brand}>
            <Logo />
            <Text variant="headline">temquadra</Text>
          </View>
          <Text role="heading" {...headlineProps}>
            {t('welcome.headline')}
            {'\n'}
            <Text color="accent" {...headlineProps}>
              {t('welcome.headlineAccent')}
            </Text>
          </Text>
          <Text color="onStrongMuted">{t('welcome.tagline')}</Text>
          <View style={styles.actions}>
            {hasSessionExpired && (
              <Notice
                isAlert
                tone="warning"
                icon="clock-alert-outline"
                message={t('errors:unauthenticated')}
              />
            )}
            <Button
              icon="email-outline"
              label={t('welcome.continueWithEmail')}
              onPress={() => navigation.navigate('Email')}
            />
            <Text variant="caption" color="textMuted" align="center">
              {t('welcome.freeAccount')}
            </Text>
          </View>
        </View>
      </WelcomeBackdrop>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, marginTop: -spacing.xxl, paddingHorizontal: spacing.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  actions: { gap: spacing.md, marginTop: spacing.sm },
});
