import { act, screen } from '@testing-library/react-native';

import { api } from '../api';
import { VenueScreen } from '../features/venue/screens/VenueScreen';
import { mockRoute } from './mockApi';
import { renderScreen } from './renderScreen';
import { createDaySlots, createVenue, TUESDAY } from './venueFixtures';

export function mockSlots(response) {
  return mockRoute('GET /courts/:id/slots', response);
}

/** Renders Venue detail on Tuesday. `venue`, `slots` and `holds` are responses for `mockRoute`. */
export async function renderVenue({
  venue = createVenue(),
  slots = ({ query }) => createDaySlots({}, query.date),
  holds = [],
  params,
  actions,
  Wrapper = ({ children }) => children,
} = {}) {
  mockRoute('GET /venues/:id', venue);
  mockRoute('GET /holds', holds);
  const slotRequests = mockSlots(slots);
  let navigation;

  function VenueRoute(routeProps) {
    navigation = routeProps.navigation;
    return (
      <Wrapper>
        <VenueScreen {...routeProps} />
      </Wrapper>
    );
  }

  const view = await renderScreen(VenueRoute, {
    params: { venueId: 'venue-1', date: TUESDAY, ...params },
    routeNames: ['Checkout', 'Payment', 'PhotoViewer'],
    actions,
  });
  return {
    ...view,
    slotRequests,
    goBack: () => act(async () => navigation.pop()),
    popToVenue: nextParams =>
      act(async () => navigation.popTo('ScreenUnderTest', { venueId: 'venue-1', ...nextParams })),
    invalidateTags: tags => act(async () => view.store.dispatch(api.util.invalidateTags(tags))),
    async pressSlots(...times) {
      for (const time of times) {
        await view.user.press(await findSlot(time));
      }
    },
  };
}

/** Finds the tile whose label starts with `labelPrefix`: `18:00` or `18:00, Reservado`. */
export function findSlot(labelPrefix) {
  return screen.findByRole('checkbox', { name: new RegExp(`^${labelPrefix}`) });
}

export function listSelectedTimes() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(tile => tile.props.accessibilityLabel.slice(0, 5));
}
