import { useWindowDimensions } from 'react-native';
import { App } from '../../src/App';
import { useDeviceState } from '../device/state';
import { CollapsedPanel, DevPanel } from '../panel/DevPanel';
import { serverUrls } from '../serverUrls';
import { createFakeServices } from '../services/createFakeServices';
import { Splash } from './Splash';
import { SystemBars } from './SystemBars';
import './frame.css';

const MIN_DESKTOP_WIDTH = 800;
const services = createFakeServices(serverUrls);
const initialUrl = window.location.href;

/**
 * A narrow window shows the app itself. A wide window loads this page again in a phone-sized
 * iframe, so that window dimensions, modals and sheets are those of the phone.
 */
export function Preview() {
  const { width } = useWindowDimensions();
  const { isLaunchPaused } = useDeviceState();

  if (width >= MIN_DESKTOP_WIDTH) {
    return (
      <div className="desktop">
        <iframe className="phone" title="Phone" src={initialUrl} />
        <DevPanel />
      </div>
    );
  }

  return (
    <>
      <Splash />
      {!isLaunchPaused && <App services={services} />}
      <SystemBars />
      {window.parent === window && <CollapsedPanel />}
    </>
  );
}
