import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useListPlacesQuery } from '../../../api';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { CardSkeletons } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { setSearchCenter } from '../../../state/searchAreaSlice';
import { spacing } from '../../../theme';
import { formatPlace } from '../places';

const MAX_QUERY_LENGTH = 200;
const LARGE_CITIES = [
  { city: 'São Paulo', state: 'SP', lat: -23.5505, lng: -46.6333 },
  { city: 'Rio de Janeiro', state: 'RJ', lat: -22.9064, lng: -43.1822 },
  { city: 'Belo Horizonte', state: 'MG', lat: -19.9208, lng: -43.9378 },
  { city: 'Brasília', state: 'DF', lat: -15.7797, lng: -47.9297 },
  { city: 'Salvador', state: 'BA', lat: -12.9756, lng: -38.491 },
  { city: 'Fortaleza', state: 'CE', lat: -3.7172, lng: -38.5431 },
  { city: 'Curitiba', state: 'PR', lat: -25.4278, lng: -49.2731 },
  { city: 'Recife', state: 'PE', lat: -8.0539, lng: -34.8811 },
];

function LargeCities({ onSelect }) {
  const { t } = useTranslation('search');
  return (
    <Section title={t('places.largeCities')}>
      <ChipRow isWrapping label={t('places.largeCities')}>
        {LARGE_CITIES.map(place => (
          <Chip key={place.city} role="button" label={place.city} onPress={() => onSelect(place)} />
        ))}
      </ChipRow>
    </Section>
  );
}

function Suggestions({ suggestions: { items, isApproximate }, onSelect }) {
  const { t } = useTranslation('search');
  return (
    <>
      {isApproximate && (
        <Notice tone="info" message={t('places.approximate', { place: formatPlace(items[0]) })} />
      )}
      <ListGroup>
        {items.map(place => (
          <ListRow
            key={`${place.lat},${place.lng},${place.name}`}
            icon={place.district ? 'map-marker-outline' : 'city-variant-outline'}
            title={place.name}
            subtitle={t(place.district ? 'places.district' : 'places.city', {
              city: place.city,
              state: place.state,
            })}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** Centres the search on a typed city, district or address. */
export function PlaceSearchScreen({ navigation }) {
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const placesQuery = useListPlacesQuery({ query }, { skip: query === '' });
  // The previous suggestions stay while the next ones load, so that the list does not flicker.
  const suggestions = placesQuery.error ? undefined : placesQuery.data;

  function selectPlace(place) {
    dispatch(setSearchCenter({ center: place, source: 'place', label: formatPlace(place) }));
    navigation.goBack();
  }

  function selectFirstSuggestion() {
    const place = query === text.trim() && placesQuery.currentData?.items[0];
    if (place) {
      selectPlace(place);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('places.title')} />}
      offlineMessage={t('places.offline')}
    >
      <TextField
        autoFocus
        icon="magnify"
        label={t('places.label')}
        placeholder={t('places.placeholder')}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={selectFirstSuggestion}
      />
      {query === '' ? (
        <LargeCities onSelect={selectPlace} />
      ) : (
        // The wrapper keeps an empty or error state at the top, above the keyboard.
        <View style={styles.results}>
          <QueryView
            query={{ ...placesQuery, currentData: suggestions }}
            skeleton={<CardSkeletons heights={[56, 56, 56]} />}
            isEmpty={({ items }) => items.length === 0}
            empty={
              <EmptyState
                icon="magnify"
                title={t('places.emptyTitle')}
                message={t('places.emptyMessage')}
              />
            }
          >
            {data => <Suggestions suggestions={data} onSelect={selectPlace} />}
          </QueryView>
        </View>
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('places.credit')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.lg },
});
