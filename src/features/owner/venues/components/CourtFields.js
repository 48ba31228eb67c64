import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../../components/TextField';
import { formatSports, formatSurface, SPORTS, SURFACES } from '../../../../utils/sports';
import { MAX_COURT_NAME_LENGTH } from '../courtForm';
import { ChipField } from '../../components/ChipField';

/** The name, sports and surface of a court. */
export function CourtFields({ control }) {
  const { t } = useTranslation('ownerVenues');
  const surface = useWatch({ control, name: 'surface' });
  // A surface outside SURFACES is the owner's own text, and stays selectable.
  const surfaces = [...new Set([...SURFACES, surface])].filter(Boolean);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('courtEditor.name')}
        placeholder={t('courtEditor.namePlaceholder')}
        maxLength={MAX_COURT_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChipField
        isMultiple
        control={control}
        name="sports"
        label={t('courtEditor.sports')}
        options={SPORTS.map(value => ({ value, label: formatSports([value]) }))}
      />
      <ChipField
        control={control}
        name="surface"
        label={t('courtEditor.surface')}
        options={surfaces.map(value => ({ value, label: formatSurface(value) }))}
      />
    </>
  );
}
