import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getModel, getSystemName, getSystemVersion, getVersion } from 'react-native-device-info';
import { findBestLanguageTag } from 'react-native-localize';

function buildDirectionsUrl({ lat, lng, label }) {
  // Parentheses delimit the label in a geo URI, and encodeURIComponent leaves them unescaped.
  const encodedLabel = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
  // A geo URI lets the user choose among the installed navigation apps.
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&q=${encodedLabel}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`;
}

/** @type {import('./types').Services['device']} */
export const device = {
  getLanguage: () => findBestLanguageTag(['pt', 'en'])?.languageTag ?? 'pt',
  getDetails: () => ({
    appVersion: getVersion(),
    system: `${getSystemName()} ${getSystemVersion()}`,
    model: getModel(),
  }),
  openSettings: () => Linking.openSettings(),
  openDirections: target => Linking.openURL(buildDirectionsUrl(target)),
  openUrl: url => Linking.openURL(url),
  copyText: text => Clipboard.setString(text),
  setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplash: () => BootSplash.hide({ fade: true }),
};
