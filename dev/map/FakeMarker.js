import { useState } from 'react';

/** Draws `marker` centred on screen point `point`; `onDrop` receives the point of release. */
export function FakeMarker({ marker, point, onDrop }) {
  const [drag, setDrag] = useState(null);
  const x = point.x + (drag?.offsetX ?? 0);
  const y = point.y + (drag?.offsetY ?? 0);

  const dragHandlers = marker.onDragEnd && {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      setDrag({ startX: event.clientX, startY: event.clientY, offsetX: 0, offsetY: 0 });
    },
    onPointerMove({ clientX, clientY }) {
      if (drag) {
        setDrag({ ...drag, offsetX: clientX - drag.startX, offsetY: clientY - drag.startY });
      }
    },
    onLostPointerCapture() {
      setDrag(null);
      if (x !== point.x || y !== point.y) {
        onDrop({ x, y });
      }
    },
  };

  const Element = marker.onPress ? 'button' : 'div';
  return (
    <Element
      className={marker.onDragEnd ? 'map-marker draggable' : 'map-marker'}
      role={marker.onPress ? undefined : 'img'}
      aria-label={marker.accessibilityLabel}
      style={{ left: x, top: y, zIndex: marker.zIndex }}
      onClick={marker.onPress && (() => marker.onPress())}
      {...dragHandlers}
    >
      {marker.content}
    </Element>
  );
}
