import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { createStyles } from '../../../theme';
import { LocationExplanation } from '../components/LocationExplanation';
import { NoVenues } from '../components/NoVenues';
import { SearchAreaButton } from '../components/SearchAreaButton';
import { SearchHeader } from '../components/SearchHeader';
import { VenueList } from '../components/VenueList';
import { VenueMap } from '../components/VenueMap';
import { useRestingSheetHeight, VenueSheet } from '../components/VenueSheet';
import { useAreaLabelLookup } from '../places';
import { useSearchFilters } from '../useSearchFilters';
import { useUserLocation } from '../useUserLocation';
import { useVenueSearch } from '../useVenueSearch';

export function MapScreen({ navigation }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const isFocused = useIsFocused();
  const openPlaceSearch = () => navigation.navigate('PlaceSearch');
  const location = useUserLocation(openPlaceSearch);
  const criteria = useSearchFilters();
  const { area, filters } = criteria;
  // Without an earlier area, searching before the first fix would flash São Paulo's results.
  const isAwaitingPosition = area.source === 'default' && !location.isSettled;
  const search = useVenueSearch(criteria, { isPostponed: isAwaitingPosition });
  useAreaLabelLookup();

  const sheetHeight = useRestingSheetHeight(search);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [draggedRegion, setDraggedRegion] = useState(null);
  // Either a pin or a card selects a venue; only a pin also moves its card to the top.
  const [selectedVenueId, setSelectedVenueId] = useState(null);
  const [pressedPinId, setPressedPinId] = useState(null);
  const pinnedVenueId = search.pins.find(pin => pin.id === pressedPinId)?.id;

  function handleHeaderLayout({ nativeEvent: { layout } }) {
    // The camera also moves while the navigator hides this screen, which can then measure 0 by 0.
    if (layout.height > 0) {
      setHeaderHeight(layout.height);
    }
  }

  function selectPin(venueId) {
    setSelectedVenueId(venueId);
    setPressedPinId(venueId);
  }

  const { sport, date } = filters;
  const openVenue = useCallback(
    ({ id: venueId, distanceKm }, freeHours) => {
      const { courtId, start, end } = freeHours ?? {};
      const hours = { courtId, date: freeHours?.date ?? date, start, end };
      setSelectedVenueId(venueId);
      navigation.navigate('Venue', { venueId, distanceKm, sport, ...hours });
    },
    [navigation, sport, date],
  );

  return (
    <View style={styles.screen}>
      <VenueMap
        search={search}
        isFramed={area.source !== 'map'}
        userPosition={location.position}
        selectedVenueId={selectedVenueId}
        padding={{ top: headerHeight, bottom: sheetHeight }}
        onSelectPin={selectPin}
        onDraggedRegionChange={setDraggedRegion}
      />
      <SearchHeader
        areaName={isAwaitingPosition ? t('area.locating') : area.label}
        criteria={criteria}
        onOpenPlaceSearch={openPlaceSearch}
        onOpenFilters={() => navigation.navigate('SearchFilters')}
        onLayout={handleHeaderLayout}
      />
      <View style={styles.body}>
        {draggedRegion && <SearchAreaButton region={draggedRegion} area={area} />}
        <VenueSheet
          search={search}
          criteria={criteria}
          restingHeight={sheetHeight}
          pinnedVenueId={pinnedVenueId}
          mapAction={
            <IconButton
              isFloating
              icon={location.position ? 'crosshairs-gps' : 'crosshairs'}
              label={t('map.recenter')}
              isBusy={location.isLocating}
              onPress={location.locateUser}
            />
          }
        >
          <VenueList
            search={search}
            criteria={criteria}
            pinnedVenueId={pinnedVenueId}
            selectedVenueId={selectedVenueId}
            empty={<NoVenues criteria={criteria} onOpenPlaceSearch={openPlaceSearch} />}
            onOpenVenue={openVenue}
          />
        </VenueSheet>
      </View>
      {/* A deep link opens its screen over this one. */}
      {location.isExplaining && isFocused && (
        <LocationExplanation
          onAccept={location.requestPermission}
          onClose={location.declinePermission}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceMuted },
  body: { flex: 1, pointerEvents: 'box-none' },
}));
