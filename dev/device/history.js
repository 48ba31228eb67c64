/**
 * A phone has no address bar, but in a browser React Navigation mirrors its state into the history.
 * Without that, the page's path is the deep link that opened the app, and a reload is a restart.
 */
export function disableBrowserHistory() {
  Object.assign(window.history, { pushState() {}, replaceState() {}, go() {} });
}
