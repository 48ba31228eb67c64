import { View } from 'react-native';

import { createStyles, radii } from '../theme';
import { ListRow } from './ListRow';

/** A row that toggles as a whole, so that its touch target and its label are the full row. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: 50, padding: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.onAccent },
}));
