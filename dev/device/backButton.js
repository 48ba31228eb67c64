import { BackHandler } from 'react-native';

/** Calls the app's `BackHandler` listeners on Escape, newest first, until one returns true. */
export function installBackButton() {
  let listeners = [];

  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove() {
        listeners = listeners.filter(other => other !== listener);
      },
    };
  };

  window.addEventListener('keydown', event => {
    if (event.key === 'Escape' && !document.querySelector('.system-sheet[open]')) {
      listeners.some(listener => listener());
    }
  });
}
