import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { Logo } from '../../../components/Logo';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { selectHasSessionExpired } from '../../../state/sessionSlice';
import { spacing, ThemeProvider } from '../../../theme';
import { LegalLinks } from '../components/LegalLinks';
import { ProviderButtons } from '../components/ProviderButtons';
import { WelcomeBackdrop } from '../components/WelcomeBackdrop';
import { useSocialSignIn } from '../useSocialSignIn';

const MAX_HEADLINE_FONT_SCALE = 1.3;
// In a narrower window, a line of the headline wraps at the `display` size.
const MIN_DISPLAY_WIDTH = 360;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const { signIn, pendingProviderId, error } = useSocialSignIn();
  const headlineProps = {
    variant: useWindowDimensions().width < MIN_DISPLAY_WIDTH ? 'title' : 'display',
    maxFontSizeMultiplier: MAX_HEADLINE_FONT_SCALE,
  };

  return (
    <ThemeProvider preference="dark">
      <FocusedStatusBar barStyle="light-content" />
      <WelcomeBackdrop>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.brand}>
            <Logo />
            <Text variant="headline" maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}>
              temquadra
            </Text>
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
            {error?.code === 'sign_in_cancelled' ? (
              <Notice isAlert message={t('errors:sign_in_cancelled')} />
            ) : (
              <ErrorNotice error={error} />
            )}
            {hasSessionExpired && !error && (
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
            <ProviderButtons pendingProviderId={pendingProviderId} onSelect={signIn} />
            <LegalLinks />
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
