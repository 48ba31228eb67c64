import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { HelpScreen } from './screens/HelpScreen';
import { PrivacyNoticeScreen, TermsScreen } from './screens/LegalScreens';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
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
  NotificationSettings: NotificationSettingsScreen,
  Privacy: PrivacyScreen,
  Help: HelpScreen,
};

/** Also available before the first profile is complete, since the account exists by then. */
export const deletionRoutes = {
  DeleteAccount: DeleteAccountScreen,
};

/** Also available before sign-in. */
export const legalRoutes = {
  Terms: TermsScreen,
  PrivacyNotice: PrivacyNoticeScreen,
};
