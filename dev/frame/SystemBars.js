import { createPortal } from 'react-dom';
import { useDeviceState } from '../device/state';
import { useDeviceTime } from '../device/useDeviceTime';

const SIGNAL_PATH = 'M10 12h3v4h-3zm5-2h3v6h-3zm5-3h3v9h-3zm5-3h3v12h-3z';
const AIRPLANE_PATH = 'M28 10l-1-1h-5l-5-7h-2l2 7h-4l-2-2h-1l1 3-1 3h1l2-2h4l-2 7h2l5-7h5z';
const BATTERY = '<rect x="35" y="4" width="22" height="12" rx="3.5"/><path d="M58 8h2v4h-2z"/>';

function createMaskStyle(content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 20">${content}</svg>`;
  return { maskImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")` };
}

/** The status bar and the home indicator, drawn above the app and its modals. */
export function SystemBars() {
  const { isOffline } = useDeviceState();
  const time = useDeviceTime().toLocaleTimeString('pt-BR', { timeStyle: 'short' });
  const clock = `<text y="15.5" style="font: 600 15px system-ui, sans-serif">${time}</text>`;
  const icons = `<path d="${isOffline ? AIRPLANE_PATH : SIGNAL_PATH}"/>${BATTERY}`;

  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-clock" style={createMaskStyle(clock)} />
      <div className="status-icons" style={createMaskStyle(icons)} />
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
