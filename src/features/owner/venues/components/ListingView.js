import { useGetListingQuery } from '../../../../api';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { PendingScreen } from '../../components/PendingScreen';

/** Loads a venue's listing for `children`, and frames its loading and error states under `title`. */
export function ListingView({ venueId, title, skeletonHeights, children }) {
  const query = useGetListingQuery({ id: venueId });
  if (query.currentData) {
    return children(query.currentData);
  }
  return (
    <PendingScreen
      query={query}
      header={<ScreenHeader title={title} />}
      skeletonHeights={skeletonHeights}
    />
  );
}
