import { PlanList } from './components/PlanList';
import { PlanDetailScreen } from './screens/PlanDetailScreen';
import { PlanSetupScreen } from './screens/PlanSetupScreen';

/** The Monthly plans segment of the Bookings tab. */
export const planSegment = { name: 'plans', titleKey: 'plans:list.title', component: PlanList };

export const planRoutes = {
  PlanSetup: PlanSetupScreen,
  PlanDetail: PlanDetailScreen,
};
