/*
 * react-native-safe-area-context reads the insets from the computed padding of a hidden element
 * styled with env(safe-area-inset-*), which is 0 in a desktop browser.
 */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A phone's scroll indicators take no layout space. */
#root * {
  scrollbar-width: none;
}

.desktop {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  min-height: 0;
  background: var(--backdrop);

  .panel {
    width: 360px;
    height: min(864px, 100vh - 16px);
    border-radius: 24px;
  }
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 36px);
  border: 10px solid #000;
  border-radius: 56px;
  box-shadow: 0 20px 60px rgb(0 0 0 / 30%);
}

.splash {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: grid;
  place-items: center;
}

/*
 * react-native-web ignores StatusBar's barStyle. Each shape is a mask over a filter that turns a
 * light backdrop black and a dark one white.
 */
.system-bars > div {
  position: fixed;
  z-index: 10000;
  backdrop-filter: grayscale(1) contrast(100) invert(1);
  pointer-events: none;
}

.status-clock,
.status-icons {
  top: 15px;
  width: 60px;
  height: 20px;
}

.status-clock {
  left: 30px;
}

.status-icons {
  right: 26px;
}

.home-indicator {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
}
