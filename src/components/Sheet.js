import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { createStyles, getBottomPadding, radii, spacing } from '../theme';
import { useHideUnderlay } from './SheetUnderlay';
import { Text } from './Text';
import { useToastInset } from './Toast';

const HANDLE_HEIGHT = 23;

function renderBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

/**
 * A modal bottom sheet that is open while mounted: `{isOpen && <Sheet onClose={...} />}`.
 * Its content must offer a button that closes it, for screen readers. Text fields belong on screens.
 */
export function Sheet(props) {
  // Sheets render above the whole stack, so one would cover a screen that a link opens.
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ title, message, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const isMountedRef = useRef(true);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    isMountedRef.current = true;
    // The keyboard would cover the sheet.
    Keyboard.dismiss();
    sheetRef.current.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useBackButton(onClose);
  useHideUnderlay();
  useToastInset(height);

  // The library also reports the exit animation that follows an unmount.
  function handleDismiss() {
    if (isMountedRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          onLayout={event => setHeight(event.nativeEvent.layout.height + HANDLE_HEIGHT)}
          style={[styles.content, { paddingBottom: getBottomPadding(insets.bottom) }]}
        >
          <View style={styles.heading}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message ? <Text color="textMuted">{message}</Text> : null}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function SheetBackground({ style }) {
  const styles = useStyles();
  return <View pointerEvents="none" style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: 10 },
  grabber: {
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  heading: { gap: spacing.xs },
}));
