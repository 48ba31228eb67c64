import { CodeScreen } from './screens/CodeScreen';
import { EmailScreen } from './screens/EmailScreen';
import { FirstProfileScreen } from './screens/FirstProfileScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const signInRoutes = {
  Welcome: WelcomeScreen,
  Email: EmailScreen,
  Code: CodeScreen,
};

export const firstProfileRoutes = {
  FirstProfile: FirstProfileScreen,
};
