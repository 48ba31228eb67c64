import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { createStyles, radii, useTheme } from '../theme';
import { Icon } from './Icon';

/** A court seen from above, with `icon` on its corner. */
export function CourtIllustration({ icon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={150} height={92} viewBox="0 0 150 92">
        <Rect width={150} height={92} rx={14} fill={colors.accentSoft} />
        <G fill="none" stroke={colors.accentText} strokeWidth={2} strokeLinejoin="round">
          <Rect x={15} y={14} width={120} height={64} rx={5} />
          <Path d="M75 14v64M15 32h16v28H15M135 32h-16v28h16" />
          <Circle cx={75} cy={46} r={12} />
        </G>
      </Svg>
      <View style={styles.badge}>
        <Icon name={icon} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  illustration: { padding: 10 },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
