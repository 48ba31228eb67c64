import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { readBuildConfig } from './buildConfig';
import { calendar } from './calendar';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { HostedPage } from './HostedPage';
import { location } from './location';
import { MapView } from './MapView';
import { photos } from './photos';
import { createPushService } from './pushService';
import { share } from './share';
import { signInBrowser } from './signInBrowser';
import { tokenStorage } from './tokenStorage';
import { createWallet } from './wallet';

/** @returns {import('./types').Services} */
export function createDeviceServices() {
  const { apiUrl, applePay, googlePay } = readBuildConfig();
  return {
    config: { apiUrl },
    tokenStorage,
    stateStorage: createAsyncStorage('state'),
    connectivity: createConnectivity(),
    location,
    device,
    share,
    calendar,
    photos,
    wallet: createWallet({ applePay, googlePay }),
    signInBrowser,
    createPushService,
    MapView,
    DateTimePicker,
    HostedPage,
  };
}
