import { control } from '../control';
import { getDeviceState, updateDeviceState } from './state';

const SystemDate = Date;

function getDeviceTime() {
  return SystemDate.now() + getDeviceState().clockOffsetMs;
}

/** Shifts `Date` by `clockOffsetMs`, so that "today" and countdowns follow the fake clock. */
export function installDeviceClock() {
  window.Date = new Proxy(SystemDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [getDeviceTime()], newTarget),
    get: (target, property) => (property === 'now' ? getDeviceTime : target[property]),
  });
}

/** Sets the device's clock to the dev server's. */
export async function syncDeviceClock() {
  const { now } = await control.getClock();
  updateDeviceState({ clockOffsetMs: SystemDate.parse(now) - SystemDate.now() });
}
