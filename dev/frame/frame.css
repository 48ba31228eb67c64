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

/* react-native-web ignores StatusBar's barStyle, so the bars invert the colour behind them. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  gap: 4px;
  align-items: center;
  height: var(--inset-top);
  padding: 4px 26px 0 30px;
  font: 16px 'Outfit-SemiBold';

  [data-time] {
    flex: 1;
  }

  /* Generated content keeps the time out of the tests' text queries. */
  [data-time]::before {
    content: attr(data-time);
  }
}

.home-indicator {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentcolor;
}
