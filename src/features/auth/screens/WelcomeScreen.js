import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const hasSessionExpired = useSelector(selectHasSessionExpired);

  return (
    <ThemeProvider preference="dark">
      <FocusedStatusBar barStyle="light-content" />
      <WelcomeBackdrop>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
          <View style={styles.brand}>
            <Logo />
            <Text variant="headline">temquadra</Text>
          </View>
          <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}>
            {t('welcome.headline')}
            {'\n'}
            <Text variant="display" color="accent" maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}>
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
