const TOUCH_SLOP_PIXELS = 10;

/**
 * On a phone, a drag cancels the press that it started on. A browser still sends the click when the
 * element moved with the pointer, as a sheet's content does.
 */
export function installTouchSlop() {
  let start = { x: 0, y: 0 };

  function recordStart({ x, y }) {
    start = { x, y };
  }

  function cancelDraggedClick(event) {
    // A click from the keyboard has a `detail` of 0 and no position.
    const isFromPointer = event.detail > 0;
    if (isFromPointer && Math.hypot(event.x - start.x, event.y - start.y) > TOUCH_SLOP_PIXELS) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('click', cancelDraggedClick, { capture: true });
}
