import { OwnerPlanDetailScreen } from './screens/OwnerPlanDetailScreen';
import { OwnerPlanEndScreen } from './screens/OwnerPlanEndScreen';

export const ownerPlanRoutes = {
  OwnerPlanDetail: OwnerPlanDetailScreen,
  OwnerPlanEnd: OwnerPlanEndScreen,
};
