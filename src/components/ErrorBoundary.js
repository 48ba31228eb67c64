import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { i18n } from '../i18n';
import { spacing } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Catches a render error and offers to mount its children again, from their initial state. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="alert-outline"
            title={i18n.t('states.crashTitle')}
            message={i18n.t('states.crashMessage')}
          >
            <Button
              label={i18n.t('states.crashAction')}
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScrollView>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
