import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Overrides the theme's status bar style while the screen is focused. */
export function FocusedStatusBar({ barStyle }) {
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
