import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { createPortal } from 'react-dom';
import { useDeviceState } from '../device/state';
import { useDeviceTime } from '../device/useDeviceTime';

/** The status bar and the home indicator, drawn above the app and its modals. */
export function SystemBars() {
  const { isOffline } = useDeviceState();
  const time = useDeviceTime();
  const iconNames = isOffline ? ['airplane', 'battery'] : ['signal-cellular-3', 'wifi', 'battery'];

  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span data-time={time.toLocaleTimeString('pt-BR', { timeStyle: 'short' })} />
        {iconNames.map(name => (
          <MaterialDesignIcons key={name} name={name} size={17} color="white" />
        ))}
      </div>
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
