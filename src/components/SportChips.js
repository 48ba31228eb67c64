import { useTranslation } from 'react-i18next';

import { SPORT_ICONS, SPORTS } from '../utils/sports';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/** `selectedSport` is null for all sports. Other props go to the `ChipRow`. */
export function SportChips({ selectedSport, onSelect, ...rowProps }) {
  const { t } = useTranslation('search');
  return (
    <ChipRow label={t('sports.label')} {...rowProps}>
      <Chip
        label={t('sports.all')}
        isSelected={selectedSport === null}
        onPress={() => onSelect(null)}
      />
      {SPORTS.map(sport => (
        <Chip
          key={sport}
          label={t(`common:sports.${sport}`)}
          icon={SPORT_ICONS[sport]}
          isSelected={selectedSport === sport}
          onPress={() => onSelect(sport)}
        />
      ))}
    </ChipRow>
  );
}
