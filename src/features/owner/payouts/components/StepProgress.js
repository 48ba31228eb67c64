import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { createStyles, radii, spacing } from '../../../../theme';

/** The position among `steps`, with the current step's title and explanation. */
export function StepProgress({ steps, stepIndex }) {
  const { t } = useTranslation('ownerPayouts');
  const styles = useStyles();
  const { name } = steps[stepIndex];
  const position = t('form.position', { number: stepIndex + 1, total: steps.length });
  useAnnouncement(`${position}. ${t(`steps.${name}.title`)}`);

  return (
    <View style={styles.container}>
      <View style={styles.segments}>
        {steps.map((step, index) => (
          <View key={step.name} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        {position}
      </Text>
      <Text role="heading" variant="headline">
        {t(`steps.${name}.title`)}
      </Text>
      <Text color="textMuted">{t(`steps.${name}.message`)}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  segments: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.sm },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
