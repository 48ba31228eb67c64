import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme';
import { Text } from './Text';

/** The label above a form control, and its hint or error below. */
export function Field({ label, hint, errorMessage, style, children }) {
  useAnnouncement(errorMessage);
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="captionStrong" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
});
