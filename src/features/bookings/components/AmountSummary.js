import { View } from 'react-native';

import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing } from '../../../theme';
import { formatAmount } from '../../../utils/money';

/** An amount, and in large type the amount that results from it. */
export function AmountSummary({ baseLabel, baseCents, resultLabel, resultCents, resultColor }) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <DetailRow label={baseLabel} value={formatAmount(baseCents)} />
      <Divider />
      <View accessible style={styles.result}>
        <Text variant="bodyStrong">{resultLabel}</Text>
        <Text variant="headline" color={resultColor}>
          {formatAmount(resultCents)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
