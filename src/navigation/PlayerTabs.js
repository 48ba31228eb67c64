import { profileTab } from '../features/profile/routes';
import { MapScreen } from '../features/search/screens/MapScreen';
import { Tabs } from './Tabs';

const PLAYER_TABS = [
  { name: 'Map', titleKey: 'tabs.courts', icon: 'map-marker-radius-outline', component: MapScreen },
  profileTab,
];

export function PlayerTabs() {
  return <Tabs tabs={PLAYER_TABS} />;
}
