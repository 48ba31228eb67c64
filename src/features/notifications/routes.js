import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationRoutes = { Notifications: NotificationsScreen };
