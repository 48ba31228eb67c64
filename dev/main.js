import { createRoot } from 'react-dom/client';
import { installBackButton } from './device/backButton';
import { installDeviceClock, syncDeviceClock } from './device/clock';
import { emitDeviceEvent, subscribeToDeviceEvent } from './device/events';
import { installFontScale } from './device/fontScale';
import { disableBrowserHistory } from './device/history';
import { installOfflineMode } from './device/network';
import { getDeviceState, updateDeviceState } from './device/state';
import { installTouchSlop } from './device/touchSlop';
import { Preview } from './frame/Preview';
import { serverUrls } from './serverUrls';
import './fonts.css';
import './preview.css';

installBackButton();
installDeviceClock();
installFontScale(getDeviceState().fontScale);
installTouchSlop();
disableBrowserHistory();
installOfflineMode(serverUrls.apiUrl);
subscribeToDeviceEvent('restart', () => window.location.assign('/'));

// The end-to-end tests control the fake device through this object.
window.fakeDevice = { emitDeviceEvent, getDeviceState, syncDeviceClock, updateDeviceState };

// The app must also start while the dev server is down, to show its own error state.
Promise.allSettled([syncDeviceClock()]).then(() => {
  createRoot(document.getElementById('root')).render(<Preview />);
});
