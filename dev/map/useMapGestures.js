import { useRef } from 'react';

const TAP_TOLERANCE_PIXELS = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const WHEEL_END_DELAY_MS = 150;

const getEventPoint = ({ nativeEvent }) => ({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });
const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

/** Returns DOM event handlers that recognise tap, pan, pinch, wheel and double-click. */
export function useMapGestures({ onTransform, onTransformEnd, onTap }) {
  const pointers = useRef(new Map());
  const isTransforming = useRef(false);
  const wheelTimer = useRef(undefined);

  function handlePointerMove(event) {
    const from = pointers.current.get(event.pointerId);
    const to = getEventPoint(event);
    if (!from || (!isTransforming.current && getDistance(from, to) < TAP_TOLERANCE_PIXELS)) {
      return;
    }
    isTransforming.current = true;
    pointers.current.set(event.pointerId, to);
    const pivot = [...pointers.current.values()].find(point => point !== to);
    onTransform(
      pivot
        ? { from: pivot, factor: getDistance(pivot, to) / getDistance(pivot, from) }
        : { from, to },
    );
  }

  function handlePointerEnd(event) {
    if (!pointers.current.delete(event.pointerId) || pointers.current.size > 0) {
      return;
    }
    if (isTransforming.current) {
      isTransforming.current = false;
      onTransformEnd();
    } else {
      onTap(getEventPoint(event));
    }
  }

  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      pointers.current.set(event.pointerId, getEventPoint(event));
    },
    onPointerMove: handlePointerMove,
    onPointerUp: handlePointerEnd,
    onPointerCancel: handlePointerEnd,
    onDoubleClick(event) {
      onTransform({ from: getEventPoint(event), factor: 2 });
      onTransformEnd();
    },
    onWheel(event) {
      const factor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
      onTransform({ from: getEventPoint(event), factor });
      clearTimeout(wheelTimer.current);
      wheelTimer.current = setTimeout(onTransformEnd, WHEEL_END_DELAY_MS);
    },
  };
}
