import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing, useTheme } from '../../../theme';

/** A spinner above a `message` that says what the payment partner has yet to deliver. */
export function WaitingIndicator({ message }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={message} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.textMuted} />
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
