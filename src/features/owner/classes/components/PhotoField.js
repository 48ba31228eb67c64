import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipRow } from '../../../../components/ChipRow';
import { Field } from '../../../../components/Field';
import { OptionCard, RadioMark } from '../../../../components/OptionCard';
import { Photo } from '../../../../components/Photo';
import { spacing } from '../../../../theme';

/** Chooses which of the venue's photos the class shows. */
export function PhotoField({ control, photoUrls }) {
  const { t } = useTranslation('ownerClasses');
  const { field } = useController({ control, name: 'photoIndex' });

  return (
    <Field label={t('editor.photo')}>
      <ChipRow isInsideGutter label={t('editor.photo')}>
        {photoUrls.map((photoUrl, index) => (
          <OptionCard
            key={photoUrl}
            aria-label={t('editor.photoOption', { photoNumber: index + 1 })}
            isSelected={index === field.value}
            onPress={() => field.onChange(index)}
            style={styles.option}
          >
            <Photo url={photoUrl} size={72} />
            <RadioMark isSelected={index === field.value} />
          </OptionCard>
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
