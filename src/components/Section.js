import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

/** A heading above its content. `action` is an element shown at the right of the heading. */
export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
