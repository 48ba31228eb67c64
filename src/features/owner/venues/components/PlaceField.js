import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useListPlacesQuery } from '../../../../api';
import { Button } from '../../../../components/Button';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { ErrorNotice, Notice } from '../../../../components/Notice';
import { CardSkeletons } from '../../../../components/Skeleton';
import { TextField } from '../../../../components/TextField';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { sizes } from '../../../../theme';
import { formatPlace } from '../venueForm';

const MAX_SUGGESTION_COUNT = 4;
const MIN_QUERY_LENGTH = 2;
// A street and number followed by more parts, as in `Rua Harmonia, 820, São Paulo`.
const FULL_ADDRESS = /,.*(,| - )/;

function PlaceSuggestions({ searchText, onSelect }) {
  const { t } = useTranslation('ownerVenues');
  const query = useDebouncedValue(searchText);
  const { data, error, isFetching, refetch } = useListPlacesQuery({ query });

  if (error) {
    return (
      <>
        <ErrorNotice error={error} />
        <Button
          variant="link"
          label={t('common:actions.retry')}
          isBusy={isFetching}
          onPress={refetch}
        />
      </>
    );
  }
  if (!data) {
    return <CardSkeletons heights={[sizes.button]} />;
  }
  if (data.items.length === 0) {
    return <Notice message={t('venueEditor.noPlaces')} />;
  }
  return (
    <ListGroup>
      {data.items.slice(0, MAX_SUGGESTION_COUNT).map(place => (
        <ListRow
          key={formatPlace(place)}
          icon="map-marker-outline"
          title={formatPlace(place)}
          onPress={() => onSelect(place)}
        />
      ))}
    </ListGroup>
  );
}

/** Sets the form's `place` and `pin` from a suggestion for the typed district or city. */
export function PlaceField({ form }) {
  const { t } = useTranslation('ownerVenues');
  const { field, fieldState } = useController({ control: form.control, name: 'place' });
  const address = useWatch({ control: form.control, name: 'address' });
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim() || (FULL_ADDRESS.test(address) ? address : '');

  function handleChangeText(text) {
    setTypedText(text);
    field.onChange(null);
  }

  function selectPlace({ district, city, state, lat, lng }) {
    Keyboard.dismiss();
    const place = { district, city, state };
    const saved = form.formState.defaultValues;
    const isSavedPlace = saved.place && formatPlace(saved.place) === formatPlace(place);
    form.setValue('pin', isSavedPlace ? saved.pin : { lat, lng }, { shouldDirty: true });
    field.onChange(place);
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('venueEditor.place')}
        placeholder={t('venueEditor.placePlaceholder')}
        icon={field.value ? 'map-marker-check-outline' : 'magnify'}
        value={field.value ? formatPlace(field.value) : typedText}
        errorMessage={fieldState.error && t(fieldState.error.message)}
        maxLength={200}
        autoCorrect={false}
        selectTextOnFocus={Boolean(field.value)}
        onChangeText={handleChangeText}
      />
      {!field.value && searchText.length >= MIN_QUERY_LENGTH && (
        <PlaceSuggestions searchText={searchText} onSelect={selectPlace} />
      )}
    </>
  );
}
