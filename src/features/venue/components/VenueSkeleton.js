import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../theme';

function SkeletonRow({ count, height }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} style={styles.cell} />
      ))}
    </View>
  );
}

function PeriodSkeleton() {
  return (
    <View style={styles.period}>
      <Skeleton width={110} height={22} />
      <SkeletonRow count={3} height={sizes.slot} />
      <SkeletonRow count={3} height={sizes.slot} />
    </View>
  );
}

/** As tall as a typical day, so the scroll position survives a change of date. */
export function SlotGridSkeleton() {
  return (
    <SkeletonGroup>
      <PeriodSkeleton />
      <PeriodSkeleton />
      <PeriodSkeleton />
    </SkeletonGroup>
  );
}

export function VenueSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={160} radius={radii.card} />
      <Skeleton width="70%" height={30} />
      <Skeleton width="50%" />
      <SkeletonRow count={5} height={72} />
      <SkeletonRow count={3} height={sizes.chip} />
      <PeriodSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  period: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
