import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { useGetCurrentUserQuery } from '../api';
import { firstProfileRoutes, signInRoutes } from '../features/auth/routes';
import { usePrefetchUpcomingBookings } from '../features/bookings/bookingsApi';
import { bookingRoutes } from '../features/bookings/routes';
import { checkoutRoutes } from '../features/checkout/routes';
import { classRoutes } from '../features/classes/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { usePushMessages } from '../features/notifications/usePushMessages';
import { dashboardRoutes } from '../features/owner/dashboard/routes';
import { payoutRoutes } from '../features/owner/payouts/routes';
import { ownerClassRoutes } from '../features/owner/classes/routes';
import { ownerPlanRoutes } from '../features/owner/plans/routes';
import { ownerScheduleRoutes } from '../features/owner/schedule/routes';
import { ownerVenueRoutes } from '../features/owner/venues/routes';
import { planRoutes } from '../features/plans/routes';
import { deletionRoutes, legalRoutes, profileRoutes } from '../features/profile/routes';
import { useLanguageSync } from '../features/profile/useLanguageSync';
import { searchRoutes } from '../features/search/routes';
import { venueRoutes } from '../features/venue/routes';
import { selectIsOwnerMode } from '../state/ownerSlice';
import { selectSessionUser, selectToken } from '../state/sessionSlice';
import { OwnerTabs } from './OwnerTabs';
import { PlayerTabs } from './PlayerTabs';

const Stack = createNativeStackNavigator();

// Home is at the bottom of the stack for the whole signed-in session.
function HomeTabs() {
  usePushMessages();
  usePrefetchUpcomingBookings();
  return useSelector(selectIsOwnerMode) ? <OwnerTabs /> : <PlayerTabs />;
}

const signedInRoutes = {
  Home: HomeTabs,
  ...searchRoutes,
  ...venueRoutes,
  ...ownerVenueRoutes,
  ...classRoutes,
  ...ownerClassRoutes,
  ...checkoutRoutes,
  ...bookingRoutes,
  ...planRoutes,
  ...ownerPlanRoutes,
  ...notificationRoutes,
  ...dashboardRoutes,
  ...payoutRoutes,
  ...ownerScheduleRoutes,
  ...profileRoutes,
  ...deletionRoutes,
  ...legalRoutes,
};

function selectRoutes(user) {
  if (!user) {
    return { ...signInRoutes, ...legalRoutes };
  }
  return user.isProfileComplete ? signedInRoutes : { ...firstProfileRoutes, ...deletionRoutes };
}

export function RootNavigator() {
  const user = useSelector(selectSessionUser);
  const token = useSelector(selectToken);
  // Refreshes the session's user, and ends a session whose token was revoked.
  const { currentData: account } = useGetCurrentUserQuery(undefined, { skip: !token });
  useLanguageSync(account?.language);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(selectRoutes(user)).map(([name, component]) => (
        // The navigation key closes a screen that exists on both sides of a sign-in or sign-out.
        <Stack.Screen
          key={name}
          navigationKey={user?.id ?? 'signedOut'}
          name={name}
          component={component}
        />
      ))}
    </Stack.Navigator>
  );
}
