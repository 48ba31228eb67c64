import { OwnerVenuesScreen } from '../features/owner/venues/screens/OwnerVenuesScreen';
import { Tabs } from './Tabs';

const OWNER_TABS = [
  {
    name: 'OwnerVenues',
    titleKey: 'ownerVenues:list.title',
    icon: 'stadium-outline',
    component: OwnerVenuesScreen,
  },
];

export function OwnerTabs() {
  return <Tabs tabs={OWNER_TABS} />;
}
