import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

export function Logo({ size = 40 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={colors.accent} />
      <G
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={3}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        <Rect x={9} y={12} width={28} height={22} rx={4} />
        <Path d="M23 12v22M33 30l7 8" />
        <Circle cx={23} cy={23} r={4.5} fill={colors.accent} />
      </G>
    </Svg>
  );
}
