import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { CardSkeletons } from '../../../components/Skeleton';

/** The loading or error screen of a `query` that has no data yet. */
export function PendingScreen({ query, header, skeletonHeights }) {
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<CardSkeletons heights={skeletonHeights} />} />
    </Screen>
  );
}
