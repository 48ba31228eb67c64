import { bookingSegments, createBookingsTab, enrollmentSegment } from '../features/bookings/routes';
import { classesTab } from '../features/classes/routes';
import { planSegment } from '../features/plans/routes';
import { profileTab } from '../features/profile/routes';
import { MapScreen } from '../features/search/screens/MapScreen';
import { Tabs } from './Tabs';

const BOOKINGS_TAB_SEGMENTS = [...bookingSegments, planSegment, enrollmentSegment];

const PLAYER_TABS = [
  { name: 'Map', titleKey: 'tabs.courts', icon: 'map-marker-radius-outline', component: MapScreen },
  classesTab,
  createBookingsTab(BOOKINGS_TAB_SEGMENTS),
  profileTab,
];

export function PlayerTabs() {
  return <Tabs tabs={PLAYER_TABS} />;
}
