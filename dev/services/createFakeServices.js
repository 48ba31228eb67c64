import { FakeMapView } from '../map/FakeMapView';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeHostedPage } from './FakeHostedPage';
import { calendar } from './calendar';
import { connectivity } from './connectivity';
import { device } from './device';
import { location } from './location';
import { photos } from './photos';
import { createPushService } from './push';
import { share } from './share';
import { signInBrowser } from './signInBrowser';
import { stateStorage, tokenStorage } from './storage';
import { wallet } from './wallet';

/** @returns {import('../../src/services/types').Services} */
export function createFakeServices({ apiUrl }) {
  return {
    config: { apiUrl },
    tokenStorage,
    stateStorage,
    connectivity,
    location,
    device,
    share,
    calendar,
    photos,
    wallet,
    signInBrowser,
    createPushService,
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    HostedPage: FakeHostedPage,
  };
}
