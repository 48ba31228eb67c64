import { screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { createListing } from '../../../../testing/ownerVenueFixtures';
import { renderScreen } from '../../../../testing/renderScreen';
import { VenueEditorScreen } from './VenueEditorScreen';

const PINHEIROS = { district: 'Pinheiros', city: 'São Paulo', state: 'SP', lat: -23.5, lng: -46.7 };

const getButton = name => screen.getByRole('button', { name });

async function openPinStepOfNewVenue(place = PINHEIROS) {
  mockRoute('GET /places', { items: [place], isApproximate: true });
  const rendered = await renderScreen(VenueEditorScreen, { routeNames: ['VenueChecklist'] });
  await rendered.user.paste(screen.getByLabelText('Nome da arena'), 'Praia Pinheiros');
  await rendered.user.paste(screen.getByLabelText('Rua e número'), 'Rua Butantã, 12, São Paulo');
  await rendered.user.press(await screen.findByRole('button', { name: /São Paulo - SP/ }));
  await rendered.user.press(getButton('Marcar no mapa'));
  await screen.findByText('Onde fica a entrada?');
  return rendered;
}

async function renderExistingVenue() {
  mockRoute('GET /owner/venues/:id', createListing());
  const rendered = await renderScreen(VenueEditorScreen, { params: { venueId: 'venue-1' } });
  await screen.findByLabelText('Nome da arena');
  return rendered;
}

test('a new venue is saved with its moved pin, and opens its checklist in owner mode', async () => {
  const requests = mockRoute('POST /owner/venues', createListing());
  const { user, store, getCurrentRoute } = await openPinStepOfNewVenue();

  await user.press(getButton('Mover o pino para o norte'));
  await user.press(getButton('Confirmar pino e salvar'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('VenueChecklist'));
  expect(store.getState().owner.isOwnerMode).toBe(true);
  expect(requests[0].body).toMatchObject({
    ...PINHEIROS,
    address: 'Rua Butantã, 12',
    lat: expect.closeTo(-23.49982, 5),
    confirmsPin: true,
  });
});

test.each([
  ['district', PINHEIROS, /Localizamos o bairro Pinheiros/],
  ['city', { ...PINHEIROS, district: '' }, /Localizamos a cidade de São Paulo/],
])('the map says that the address resolved to its %s', async (_, place, expectedText) => {
  await openPinStepOfNewVenue(place);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed save keeps the details', async () => {
  mockRoute('POST /owner/venues', () => createProblemResponse(409, 'venue_limit_reached'));
  const { user } = await openPinStepOfNewVenue();

  await user.press(getButton('Confirmar pino e salvar'));
  await screen.findByText(/até 20 arenas/);
  await user.press(getButton('Voltar'));

  expect(screen.getByLabelText('Nome da arena')).toHaveDisplayValue('Praia Pinheiros');
});

test('a refused address returns from the map to its field', async () => {
  mockRoute('POST /owner/venues', () =>
    createProblemResponse(400, 'invalid_request', { field: 'address' }),
  );
  const { user } = await openPinStepOfNewVenue();

  await user.press(getButton('Confirmar pino e salvar'));

  expect(await screen.findByLabelText('Rua e número')).toBeOnTheScreen();
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});

test('a blank form names each missing field', async () => {
  const { user } = await renderScreen(VenueEditorScreen);

  await user.press(getButton('Marcar no mapa'));

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
});

test('a changed switch is saved without the map step', async () => {
  const requests = mockRoute('PUT /owner/venues/:id', createListing());
  const { user, getCurrentRoute } = await renderExistingVenue();

  await user.press(screen.getByRole('switch', { name: /Aceitar sinal/ }));
  await user.press(getButton('Salvar'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(requests[0].body).toMatchObject({ allowsDeposit: false, confirmsPin: false });
});

test('a changed address needs the map step', async () => {
  const { user } = await renderExistingVenue();

  await user.paste(screen.getByLabelText('Rua e número'), 'Rua Girassol, 10');

  expect(getButton('Marcar no mapa')).toBeOnTheScreen();
});
