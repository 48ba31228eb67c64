import { View } from 'react-native';

import { createStyles, radii } from '../../../theme';

export function PositionDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  halo: { padding: 11, borderRadius: radii.pill, backgroundColor: colors.userPositionHalo },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onStrong,
    backgroundColor: colors.userPosition,
  },
}));
