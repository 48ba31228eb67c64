import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { radii, tones, useTheme } from '../../../theme';

/** An icon on a tinted circle. @param {{icon: string, tone: keyof typeof tones}} props */
export function ToneIcon({ icon, tone }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
