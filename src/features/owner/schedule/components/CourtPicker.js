import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/Chip';
import { ChipRow } from '../../../../components/ChipRow';

export function CourtPicker({ courts, courtId, onChange, isWrapping }) {
  const { t } = useTranslation('ownerSchedule');
  return (
    <ChipRow label={t('court')} isWrapping={isWrapping}>
      {courts.map(({ id, name }) => (
        <Chip
          key={id}
          tone="inverse"
          label={name}
          isSelected={id === courtId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
