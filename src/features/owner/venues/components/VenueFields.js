import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { FormTextField } from '../../../../components/TextField';
import { AMENITY_ICONS } from '../../../../utils/amenities';
import { ChipField } from '../../components/ChipField';
import { SwitchField } from '../../components/SwitchField';
import { PlaceField } from './PlaceField';

/** The details step of the venue editor. `onAdjustPin` adds a row that leads to the map. */
export function VenueFields({ form, onAdjustPin }) {
  const { t } = useTranslation('ownerVenues');
  const { control } = form;
  const amenityOptions = Object.entries(AMENITY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`common:amenities.${value}`),
  }));
  const textProps = { control, autoCapitalize: 'words', autoCorrect: false };

  return (
    <>
      <FormTextField
        name="name"
        label={t('venueEditor.name')}
        maxLength={80}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('place')}
        {...textProps}
      />
      {/* High on the screen, its suggestions stay above the keyboard. */}
      <PlaceField form={form} />
      <FormTextField
        name="address"
        label={t('venueEditor.address')}
        autoComplete="street-address"
        maxLength={160}
        {...textProps}
      />
      {onAdjustPin && (
        <ListGroup>
          <ListRow icon="map-outline" title={t('venueEditor.adjustPin')} onPress={onAdjustPin} />
        </ListGroup>
      )}
      <ChipField
        isMultiple
        control={control}
        name="amenities"
        label={t('venueEditor.amenities')}
        options={amenityOptions}
      />
      <ListGroup>
        {['allowsDeposit', 'allowsMonthly'].map(name => (
          <SwitchField
            key={name}
            control={control}
            name={name}
            title={t(`venueEditor.${name}`)}
            subtitle={t(`venueEditor.${name}Hint`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
