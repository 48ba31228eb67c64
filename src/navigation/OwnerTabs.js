import { dashboardTab } from '../features/owner/dashboard/routes';
import { payoutsTab } from '../features/owner/payouts/routes';
import { scheduleTab } from '../features/owner/schedule/routes';
import { OwnerVenuesScreen } from '../features/owner/venues/screens/OwnerVenuesScreen';
import { profileTab } from '../features/profile/routes';
import { Tabs } from './Tabs';

const OWNER_TABS = [
  dashboardTab,
  scheduleTab,
  {
    name: 'OwnerVenues',
    titleKey: 'ownerVenues:list.title',
    icon: 'stadium-outline',
    component: OwnerVenuesScreen,
  },
  payoutsTab,
  profileTab,
];

export function OwnerTabs() {
  return <Tabs tabs={OWNER_TABS} />;
}
