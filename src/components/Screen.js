import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, getBottomPadding, getKeyboardOffset, spacing } from '../theme';
import { OfflineBanner } from './OfflineBanner';
import { useToastInset } from './Toast';

/**
 * The frame of a screen: safe areas, header, Offline banner, content and footer. Scrolling content
 * and the footer stay clear of the keyboard.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] A `ScreenHeader` or a `TabHeader`.
 * @param {import('react').ReactNode} [props.footer] The main actions, fixed at the bottom.
 * @param {string} [props.offlineMessage] What being offline means for this screen.
 * @param {boolean} [props.isScrollable] False when the content is its own list, with its own padding.
 */
export function Screen({
  header,
  footer,
  offlineMessage,
  isScrollable = true,
  refreshControl,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useToastInset(footerHeight);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner message={offlineMessage} style={styles.offlineBanner} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={getKeyboardOffset(bottomInset)}>
          <View
            onLayout={event => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: getBottomPadding(bottomInset) }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  offlineBanner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
