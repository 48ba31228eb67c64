import { useGetListingQuery } from '../../../../api';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { CardSkeletons } from '../../../../components/Skeleton';

/** Loads a venue's listing for `children`, and frames its loading and error states under `title`. */
export function ListingView({ venueId, title, skeletonHeights, children }) {
  const query = useGetListingQuery({ id: venueId });
  if (query.currentData) {
    return children(query.currentData);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query} skeleton={<CardSkeletons heights={skeletonHeights} />} />
    </Screen>
  );
}
