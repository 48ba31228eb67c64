import { View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

/** A bordered surface, which is a button when it has `onPress`. `isFlush` removes its padding. */
export function Card({ isFlush = false, style, ...viewProps }) {
  const styles = useStyles();
  const Container = viewProps.onPress ? Touchable : View;
  return <Container style={[styles.card, isFlush && styles.flush, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  flush: { padding: 0, overflow: 'hidden' },
}));
