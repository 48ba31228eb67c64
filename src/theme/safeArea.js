import { Platform } from 'react-native';

import { spacing } from './tokens';

/**
 * Returns the padding under controls at the bottom edge of the window. The inset of iOS includes
 * space above the home indicator; that of Android ends at the navigation bar's edge.
 */
export function getBottomPadding(bottomInset) {
  return Platform.OS === 'android' ? bottomInset + spacing.md : Math.max(bottomInset, spacing.md);
}

/** Returns the `offset` of a `KeyboardStickyView` that has `getBottomPadding` under its content. */
export function getKeyboardOffset(bottomInset) {
  return { opened: getBottomPadding(bottomInset) - spacing.md };
}
