import { useEffect, useState } from 'react';
import colorSet from '../../ios/Temquadra/Colors.xcassets/BootSplashBackground-db049f.colorset/Contents.json';
import logoUrl from '../../ios/Temquadra/Images.xcassets/BootSplashLogo-db049f.imageset/logo-db049f@3x.png';
import { subscribeToDeviceEvent } from '../device/events';

const { red, green, blue } = colorSet.colors[0].color.components;

/** The iOS launch screen, from the native project's assets, until the app calls `hideSplash`. */
export function Splash() {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => subscribeToDeviceEvent('hideSplash', () => setIsVisible(false)), []);

  return (
    isVisible && (
      <div className="splash" style={{ background: `color(srgb ${red} ${green} ${blue})` }}>
        <img alt="Splash" srcSet={`${logoUrl} 3x`} />
      </div>
    )
  );
}
