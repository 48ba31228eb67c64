import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, sizes, spacing } from '../../../theme';
import { WaitingIndicator } from './WaitingIndicator';

// The screen's footer rises with the keyboard.
const FOOTER_HEIGHT = sizes.touchTarget + spacing.md;

/**
 * The partner's hosted card page under `header`. `url` is undefined until the partner issues it.
 * The page reports no result: the outcome comes from the server.
 */
export function CardPage({ url, header }) {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const { HostedPage } = useServices();
  const [pageStatus, setPageStatus] = useState('loading');
  // On a small phone, the keyboard and `header` together would leave room for one field.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={FOOTER_HEIGHT}
      style={styles.container}
    >
      {!isKeyboardVisible && header}
      <Card isFlush style={styles.frame}>
        {url && pageStatus !== 'failed' ? (
          <HostedPage
            url={url}
            onLoad={() => setPageStatus('loaded')}
            onError={() => setPageStatus('failed')}
            style={styles.page}
          />
        ) : null}
        {pageStatus === 'loading' && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <WaitingIndicator message={t('card.loading')} />
          </View>
        )}
        {pageStatus === 'failed' && (
          <ScrollView contentContainerStyle={styles.error}>
            <EmptyState
              icon="credit-card-off-outline"
              title={t('card.errorTitle')}
              message={t('card.errorMessage')}
            >
              <Button label={t('common:actions.retry')} onPress={() => setPageStatus('loading')} />
            </EmptyState>
          </ScrollView>
        )}
      </Card>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  frame: { flex: 1, marginVertical: spacing.md },
  page: { flex: 1 },
  overlay: { backgroundColor: colors.surface },
  error: { flexGrow: 1 },
}));
