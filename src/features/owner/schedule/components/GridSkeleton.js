import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../../components/Skeleton';
import { spacing } from '../../../../theme';

const TILE_HEIGHTS_BY_COLUMN = [
  [116, 56, 116],
  [56, 116, 56, 56],
  [56, 56, 176],
];

export function GridSkeleton() {
  return (
    <SkeletonGroup style={styles.grid}>
      {TILE_HEIGHTS_BY_COLUMN.map((heights, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          <Skeleton />
          {heights.map((height, index) => (
            <Skeleton key={index} height={height} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', overflow: 'hidden', padding: spacing.gutter },
  column: { flex: 1, gap: spacing.md },
});
