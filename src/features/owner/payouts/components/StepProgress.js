import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { spacing } from '../../../../theme';
import { StepBars } from '../../components/ProgressBar';

/** The position among `steps`, with the current step's title and explanation. */
export function StepProgress({ steps, stepIndex }) {
  const { t } = useTranslation('ownerPayouts');
  const { name } = steps[stepIndex];
  const position = t('form.position', { number: stepIndex + 1, total: steps.length });
  useAnnouncement(`${position}. ${t(`steps.${name}.title`)}`);

  return (
    <View style={styles.container}>
      <StepBars stepCount={steps.length} filledCount={stepIndex + 1} />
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

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
