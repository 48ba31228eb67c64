import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { createStyles } from '../../../theme';
import { DEFAULT_CENTER } from '../../../utils/geo';
import { LocationExplanation } from '../components/LocationExplanation';
import { SearchHeader } from '../components/SearchHeader';
import { VenueMap } from '../components/VenueMap';
import { useRestingSheetHeight, VenueSheet } from '../components/VenueSheet';
import { useUserLocation } from '../useUserLocation';
import { useVenueSearch } from '../useVenueSearch';

function getAreaNameKey({ position, isSettled }) {
  if (position) {
    return 'area.nearUser';
  }
  return isSettled ? 'area.default' : 'area.locating';
}

export function MapScreen({ navigation }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const location = useUserLocation();
  const center = location.position ?? DEFAULT_CENTER;
  const search = useVenueSearch(location.isSettled ? center : null);
  const sheetHeight = useRestingSheetHeight(search);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [selectedVenueId, setSelectedVenueId] = useState(null);

  const openVenue = useCallback(
    venue => navigation.navigate('Venue', { venueId: venue.id, distanceKm: venue.distanceKm }),
    [navigation],
  );

  return (
    <View style={styles.screen}>
      <VenueMap
        center={center}
        userPosition={location.position}
        venues={search.venues}
        sport={search.filters.sport}
        isLoading={search.isLoading}
        selectedVenueId={selectedVenueId}
        padding={{ top: headerHeight, bottom: sheetHeight }}
        onSelectVenue={setSelectedVenueId}
      />
      <SearchHeader
        areaName={t(getAreaNameKey(location))}
        filters={search.filters}
        onChangeFilters={search.updateFilters}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      />
      <VenueSheet
        search={search}
        restingHeight={sheetHeight}
        selectedVenueId={selectedVenueId}
        onOpenVenue={openVenue}
        mapAction={
          <IconButton
            isFloating
            icon={location.position ? 'crosshairs-gps' : 'crosshairs'}
            label={t('map.recenter')}
            isBusy={location.isLocating}
            onPress={location.locate}
          />
        }
      />
      {location.isExplaining && (
        <LocationExplanation
          onAccept={location.requestPermission}
          onClose={location.closeExplanation}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
