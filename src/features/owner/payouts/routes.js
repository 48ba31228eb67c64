import { PayoutAccountScreen } from './screens/PayoutAccountScreen';
import { PayoutsScreen } from './screens/PayoutsScreen';

export const payoutsTab = {
  name: 'Payouts',
  titleKey: 'ownerPayouts:title',
  icon: 'bank-outline',
  component: PayoutsScreen,
};

export const payoutRoutes = { PayoutAccount: PayoutAccountScreen };
