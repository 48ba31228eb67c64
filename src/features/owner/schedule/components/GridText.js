import { StyleSheet } from 'react-native';

import { Text } from '../../../../components/Text';
import { fonts } from '../../../../theme';
import { MAX_GRID_FONT_SCALE } from '../useGridMetrics';

/** Text inside the grid, which grows no more than the grid does. */
export function GridText({ isStrong = false, style, ...textProps }) {
  return (
    <Text
      variant="label"
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      numberOfLines={1}
      style={[isStrong ? styles.strong : styles.regular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.bold },
  regular: { fontFamily: fonts.regular },
});
