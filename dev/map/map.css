.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  touch-action: none;
  user-select: none;

  canvas {
    width: 100%;
    height: 100%;
    cursor: grab;
  }
}

.map-marker {
  position: absolute;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  translate: -50% -50%;
  pointer-events: none;

  &:is(button, .draggable) {
    cursor: pointer;
    pointer-events: auto;
  }
}
