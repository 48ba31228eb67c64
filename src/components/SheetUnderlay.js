import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// A sheet opened from another sheet renders outside the underlay, which is already hidden.
const SetSheetCountContext = createContext(() => {});

/** Hides the enclosing `SheetUnderlay` from screen readers while the caller is mounted. */
export function useHideUnderlay() {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}

/** Wraps the screens. A sheet is not a native modal, so screen readers would reach behind it. */
export function SheetUnderlay({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  const isHidden = sheetCount > 0;
  return (
    <SetSheetCountContext value={setSheetCount}>
      <View
        collapsable={false}
        accessibilityElementsHidden={isHidden}
        importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
        style={styles.underlay}
      >
        {children}
      </View>
    </SetSheetCountContext>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
