import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { OptionRow } from '../../../components/OptionCard';
import { Sheet } from '../../../components/Sheet';
import { RADIUS_OPTIONS_KM, setSearchRadius } from '../../../state/searchAreaSlice';

/** A chip with the radius of the search area, which the map shares, and a sheet to change the area. */
export function RadiusPicker({ area }) {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function selectRadius(radiusKm) {
    dispatch(setSearchRadius(radiusKm));
    closeSheet();
  }

  function openPlaceSearch() {
    closeSheet();
    navigation.navigate('PlaceSearch');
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
        <Sheet title={t('search.radiusTitle')} onClose={closeSheet}>
          <ListGroup>
            <ListRow
              icon="map-marker-outline"
              title={area.label}
              subtitle={t('search.changeArea')}
              onPress={openPlaceSearch}
            />
          </ListGroup>
          {RADIUS_OPTIONS_KM.map(radiusKm => (
            <OptionRow
              key={radiusKm}
              title={t('search.radius', { radiusKm })}
              isSelected={radiusKm === area.radiusKm}
              onPress={() => selectRadius(radiusKm)}
            />
          ))}
          <Button variant="secondary" label={t('common:actions.close')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
