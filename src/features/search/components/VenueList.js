import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { spacing, useTheme } from '../../../theme';
import { NoVenues } from './NoVenues';
import { VenueCard, VenueCardSkeletons } from './VenueCard';

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('states.loading')} color={colors.textMuted} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <View style={styles.pageError}>
        <ErrorNotice error={query.error} />
        <Button variant="secondary" label={t('actions.retry')} onPress={query.fetchNextPage} />
      </View>
    );
  }
  return null;
}

/**
 * The paged results of `search`. The selected venue comes first, because the sheet's list does not
 * scroll until the sheet is fully open.
 */
export function VenueList({ search, selectedVenueId, onOpenVenue }) {
  const { t } = useTranslation('search');
  const { query, venues, filters, updateFilters } = search;
  const listRef = useRef(null);
  const orderedVenues = useMemo(
    () => [
      ...venues.filter(venue => venue.id === selectedVenueId),
      ...venues.filter(venue => venue.id !== selectedVenueId),
    ],
    [venues, selectedVenueId],
  );

  useEffect(() => {
    if (selectedVenueId) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [selectedVenueId]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <BottomSheetFlatList
      ref={listRef}
      role="group"
      aria-label={t('list.label')}
      data={orderedVenues}
      renderItem={({ item: venue }) => (
        <VenueCard venue={venue} isSelected={venue.id === selectedVenueId} onOpen={onOpenVenue} />
      )}
      onEndReached={loadNextPage}
      ListEmptyComponent={
        <QueryView query={query} skeleton={<VenueCardSkeletons />}>
          {() => <NoVenues filters={filters} onChangeFilters={updateFilters} />}
        </QueryView>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  pageError: { gap: spacing.sm },
});
