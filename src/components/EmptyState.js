import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { CourtIllustration } from './CourtIllustration';
import { Text } from './Text';

/** Says why there is nothing to show. `children` are the buttons that lead on. */
export function EmptyState({ icon, title, message, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <CourtIllustration icon={icon} />
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
