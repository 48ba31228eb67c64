import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NextPageStatus } from '../../../components/PagedList';
import { QueryView } from '../../../components/QueryView';
import { spacing } from '../../../theme';
import { usePinnedVenueFirst } from '../useVenueSearch';
import { VenueCard, VenueCardSkeletons } from './VenueCard';

/** The paged results of `search`. */
export function VenueList({
  search,
  criteria,
  pinnedVenueId,
  selectedVenueId,
  empty,
  onOpenVenue,
}) {
  const { t } = useTranslation('search');
  const { filters, today, args } = criteria;
  const listRef = useRef(null);
  const venues = usePinnedVenueFirst(search.venues, pinnedVenueId, args);

  useEffect(() => {
    if (pinnedVenueId) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [pinnedVenueId]);

  return (
    <BottomSheetFlatList
      ref={listRef}
      role="group"
      aria-label={t('list.label')}
      data={venues}
      renderItem={({ item: venue }) => (
        <VenueCard
          venue={venue}
          baseDate={filters.date ?? today}
          hasStartTime={filters.startTime !== null}
          isStale={search.isStale}
          isSelected={venue.id === selectedVenueId}
          onOpen={onOpenVenue}
        />
      )}
      onEndReached={search.loadNextPage}
      ListEmptyComponent={
        <QueryView query={search.query} skeleton={<VenueCardSkeletons />}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={<NextPageStatus query={search.query} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
