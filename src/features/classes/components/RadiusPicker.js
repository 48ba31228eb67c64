import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { OptionRow } from '../../../components/OptionCard';
import { Sheet } from '../../../components/Sheet';
import { MAX_RADIUS_KM, setSearchRadius } from '../../../state/searchAreaSlice';

const RADII_KM = [2, 5, 10, 25, MAX_RADIUS_KM];

/** A chip that shows the radius of the search area, which the map shares, and a sheet that changes it. */
export function RadiusPicker({ area }) {
  const { t } = useTranslation('classes');
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  function selectRadius(radiusKm) {
    dispatch(setSearchRadius(radiusKm));
    close();
  }

  return (
    <>
      <Chip
        role="button"
        icon="map-marker-outline"
        trailingIcon="chevron-down"
        label={t('search.radius', { radiusKm: area.radiusKm })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('search.radiusTitle')} message={area.label} onClose={close}>
          {RADII_KM.map(radiusKm => (
            <OptionRow
              key={radiusKm}
              title={t('search.radius', { radiusKm })}
              isSelected={radiusKm === area.radiusKm}
              onPress={() => selectRadius(radiusKm)}
            />
          ))}
          <Button variant="secondary" label={t('common:actions.close')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
