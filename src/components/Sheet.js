import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { createStyles, radii, spacing } from '../theme';
import { useHideUnderlay } from './SheetUnderlay';
import { Text } from './Text';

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
export function Sheet({ title, message, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    sheetRef.current.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useBackButton(onClose);
  useHideUnderlay();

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
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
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
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  heading: { gap: spacing.xs },
}));
