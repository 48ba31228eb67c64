import { fireEvent, screen } from '@testing-library/react-native';

import { saveResponse } from '../../../state/offlineCacheSlice';
import { createNetworkError, createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { findSlot, listSelectedTimes, renderVenue } from '../../../testing/renderVenue';
import { createCourt, createDaySlots, createVenue, TUESDAY } from '../../../testing/venueFixtures';

const findTab = name => screen.findByRole('tab', { name });
const findButton = name => screen.findByRole('button', { name });

async function openAbout(venue) {
  const view = await renderVenue({ venue });
  await view.user.press(await findTab('Sobre'));
  return view;
}

test('About lists the courts, their shared hours and the cancellation policy', async () => {
  await openAbout();

  expect(await findButton(/Areia 1/)).toHaveTextContent(/Beach Tennis · Areia/);
  expect(screen.getByText('06:00 – 01:00')).toBeOnTheScreen();
  expect(screen.getByText('Cancelamento grátis até 24 horas antes')).toBeOnTheScreen();
});

test('About names the courts when their hours differ', async () => {
  const openingHours = { 6: [{ open: '08:00', close: '12:00' }] };
  const courts = [
    createCourt(),
    createCourt({ id: 'court-2', name: 'Society 2' }),
    createCourt({ id: 'court-3', name: 'Areia 1', openingHours }),
  ];

  await openAbout(createVenue({ courts }));

  expect(screen.getByText('Society 1, Society 2')).toBeOnTheScreen();
  expect(screen.getByText('08:00 – 12:00')).toBeOnTheScreen();
  expect(screen.getAllByText('Fechada')).toHaveLength(2);
});

test('the selection survives a visit to About', async () => {
  const { user, pressSlots } = await renderVenue();
  await pressSlots('18:00');

  await user.press(await findTab('Sobre'));
  await user.press(await findTab('Horários'));

  expect(listSelectedTimes()).toEqual(['18:00']);
});

test("the address opens directions to the venue's position", async () => {
  const { user, services } = await renderVenue();

  await user.press(await findButton(/Como chegar/));

  const { lat, lng, name } = createVenue();
  expect(services.device.openDirections).toHaveBeenCalledWith({ lat, lng, label: name });
});

test('a phone without a maps app gets a message', async () => {
  const { user, services } = await renderVenue();
  services.device.openDirections.mockRejectedValue(new Error('No activity handles the URL.'));

  await user.press(await findButton(/Como chegar/));

  expect(await screen.findByText('Não foi possível abrir o app de mapas.')).toBeOnTheScreen();
});

test("sharing sends the venue's name, address and link", async () => {
  const { user, services } = await renderVenue();

  await user.press(await findButton('Compartilhar arena'));

  expect(services.share.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Arena Vila Madalena.*Rua Harmonia, 820.*temquadra:\/\/venues\/venue-1/s),
  );
});

test('a photo opens the viewer', async () => {
  const { user, getCurrentRoute } = await renderVenue();
  const layout = { width: 390, height: 292 };
  fireEvent(await screen.findByLabelText('Fotos da arena'), 'layout', { nativeEvent: { layout } });

  await user.press(await findButton('Ampliar foto 1'));

  expect(getCurrentRoute()).toMatchObject({ name: 'PhotoViewer', params: { initialIndex: 0 } });
});

test('a venue that is gone leads back to the map', async () => {
  const { user, getCurrentRoute } = await renderVenue({
    venue: () => createProblemResponse(404, 'not_found'),
  });
  await screen.findByText('Esta arena não está mais no Temquadra');

  await user.press(await findButton('Ver outras arenas'));

  expect(getCurrentRoute().name).toBe('Home');
});

test('offline, a visited venue shows its saved slots and when they were loaded', async () => {
  const savedAtMs = Date.now() - 30 * 60000;
  const createSaveAction = (endpointName, args, data) =>
    saveResponse({ endpointName, args, data, savedAtMs, limit: 1 });
  mockRoute('GET /*', createNetworkError);

  await renderVenue({
    venue: createNetworkError,
    slots: createNetworkError,
    holds: createNetworkError,
    actions: [
      createSaveAction('getVenue', { id: 'venue-1' }, createVenue()),
      createSaveAction('listSlots', { id: 'court-1', date: TUESDAY }, createDaySlots()),
    ],
  });

  expect(await findSlot('18:00')).toBeOnTheScreen();
  expect(screen.getByText(/Offline\. Horários de 09:\d\d/)).toBeOnTheScreen();
});
