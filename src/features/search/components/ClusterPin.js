import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createStyles, radii, spacing } from '../../../theme';

export function ClusterPin({ venueCount }) {
  const styles = useStyles();
  return (
    <View style={styles.touchTarget}>
      <View style={styles.pin}>
        <Text variant="bodyStrong" color="background" maxFontSizeMultiplier={1.3}>
          {venueCount}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { padding: spacing.xs },
  pin: {
    minWidth: 38,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
