// Controls the fake device of a page from `openApp`. dev/device/state.js lists the state's fields.

export function updateDeviceState(page, changes) {
  return page.evaluate(value => window.fakeDevice.updateDeviceState(value), changes);
}

export function setOffline(page, isOffline) {
  return updateDeviceState(page, { isOffline });
}

export function readClipboard(page) {
  return page.evaluate(() => window.fakeDevice.getDeviceState().clipboardText);
}

export function syncDeviceClock(page) {
  return page.evaluate(() => window.fakeDevice.syncDeviceClock());
}

/** @param {{title: string, body: string, link: string}} message */
export function emitPush(page, message) {
  return page.evaluate(
    value => window.fakeDevice.emitDeviceEvent('push', { id: crypto.randomUUID(), ...value }),
    message,
  );
}

/** Locates a sheet of the fake operating system. dev/README.md lists the titles. */
export function getSystemSheet(page, title) {
  return page.getByRole('dialog', { name: title, exact: true });
}
