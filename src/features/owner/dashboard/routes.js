import { DashboardScreen } from './screens/DashboardScreen';
import { PendingBalancesScreen } from './screens/PendingBalancesScreen';
import { TransactionsScreen } from './screens/TransactionsScreen';

export const dashboardTab = {
  name: 'Dashboard',
  titleKey: 'ownerDashboard:title',
  icon: 'view-dashboard-outline',
  component: DashboardScreen,
};

export const dashboardRoutes = {
  OwnerPendingBalances: PendingBalancesScreen,
  OwnerTransactions: TransactionsScreen,
};
