import { useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';

import { selectFreeRange } from './gridLayout';

const LONG_PRESS_DURATION_MS = 350;

/**
 * Returns the gesture that selects free slots of a column by long press and drag, and the range
 * under selection. `onSelect` receives the range on release.
 */
export function useRangeSelection({ freeSlots, getMinute, isEnabled, onSelect }) {
  const anchorMinuteRef = useRef(0);
  const [selection, setSelection] = useState();
  const getRange = ({ y }) => selectFreeRange(freeSlots, anchorMinuteRef.current, getMinute(y));

  const gesture = usePanGesture({
    enabled: isEnabled,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    runOnJS: true,
    onActivate: event => {
      anchorMinuteRef.current = getMinute(event.y);
      setSelection(getRange(event));
    },
    onUpdate: event => {
      const range = getRange(event);
      if (range?.start !== selection?.start || range?.end !== selection?.end) {
        setSelection(range);
      }
    },
    onDeactivate: event => {
      const range = getRange(event);
      setSelection(undefined);
      if (range && !event.canceled) {
        onSelect(range);
      }
    },
  });

  return { gesture, selection };
}
