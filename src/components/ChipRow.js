import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/**
 * A group of chips that scrolls from edge to edge, or wraps with `isWrapping`.
 * `isInsideGutter` undoes the side padding of a parent.
 */
export function ChipRow({ label, isWrapping = false, isInsideGutter = false, children }) {
  if (isWrapping) {
    return (
      <View role="group" aria-label={label} style={styles.wrapping}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, isInsideGutter && styles.insideGutter]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  scroll: { flexGrow: 0, flexShrink: 0 },
  insideGutter: { marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
