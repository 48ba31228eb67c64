import { Image, StyleSheet, View } from 'react-native';

import { createStyles, radii } from '../theme';
import { Icon } from './Icon';

/** A decorative photo over a placeholder that shows until it loads. `size` makes it a square. */
export function Photo({ url, size, style, children }) {
  const styles = useStyles();
  const squareStyle = size && { width: size, height: size, borderRadius: radii.tile };
  return (
    <View style={[styles.frame, squareStyle, style]}>
      <Icon name="soccer-field" size={28} color="border" />
      {url ? <Image aria-hidden source={{ uri: url }} style={StyleSheet.absoluteFill} /> : null}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
