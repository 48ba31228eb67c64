import { EditProfileScreen } from './screens/EditProfileScreen';
import { ProfileScreen } from './screens/ProfileScreen';

/** The last tab of both the player's and the owner's tabs. */
export const profileTab = {
  name: 'Profile',
  titleKey: 'profile:title',
  icon: 'account-outline',
  component: ProfileScreen,
};

export const profileRoutes = {
  EditProfile: EditProfileScreen,
};
