import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/Chip';
import { ChipRow } from '../../../../components/ChipRow';
import { Text } from '../../../../components/Text';
import { FormTextField } from '../../../../components/TextField';
import { spacing } from '../../../../theme';
import { MAX_REASON_LENGTH } from '../entryForm';

const SUGGESTIONS = ['maintenance', 'rain', 'event', 'holiday'];

/** The `reason` field of `form`, with chips that fill in the usual reasons. */
export function ReasonField({ form, hint }) {
  const { t } = useTranslation('ownerSchedule');
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <View style={styles.field}>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason.label')}
        maxLength={MAX_REASON_LENGTH}
        enterKeyHint="done"
      />
      <ChipRow label={t('reason.suggestionsLabel')} isInsideGutter>
        {SUGGESTIONS.map(key => t(`reason.suggestions.${key}`)).map(label => (
          <Chip
            key={label}
            label={label}
            isSelected={label === reason}
            onPress={() =>
              form.setValue('reason', label, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
      <Text variant="caption" color="textMuted">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
