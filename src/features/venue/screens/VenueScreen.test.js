import { fireEvent, screen } from '@testing-library/react-native';

import { createNetworkError, createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { createCourt, createDaySlots, createVenue, MONDAY } from '../../../testing/venueFixtures';
import { findSlot, mockSlots, renderVenue } from '../../../testing/renderVenue';

describe('venue', () => {
  test('shows the name, address, distance and amenities', async () => {
    await renderVenue({ params: { distanceKm: 1.4 } });

    expect(await screen.findByRole('heading', { name: 'Arena Vila Madalena' })).toBeOnTheScreen();
    expect(
      screen.getByText('Rua Harmonia, 820 · Vila Madalena · 1,4 km · Como chegar'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Estacionamento')).toBeOnTheScreen();
  });

  test('the counter follows the carousel', async () => {
    await renderVenue();
    await screen.findByRole('img', { name: 'Foto 1 de 2' });
    const layout = { width: 390, height: 292 };
    fireEvent(screen.getByLabelText('Fotos da arena'), 'layout', { nativeEvent: { layout } });

    fireEvent.scroll(screen.getByTestId('photo-pager'), {
      nativeEvent: {
        contentOffset: { x: 390, y: 0 },
        contentSize: { width: 780, height: 292 },
        layoutMeasurement: { width: 390, height: 292 },
      },
    });

    expect(screen.getByRole('img', { name: 'Foto 2 de 2' })).toBeOnTheScreen();
  });

  test('scrolling past the photos shows the name in the compact header', async () => {
    const { user } = await renderVenue();

    await user.scrollTo(await screen.findByTestId('venue-scroll-view'), { y: 400 });

    expect(screen.getAllByRole('heading', { name: 'Arena Vila Madalena' })).toHaveLength(2);
  });

  test('a retry after a failure shows the venue', async () => {
    const { user } = await renderVenue({ venue: createNetworkError });
    await screen.findByText('Você está offline');
    mockRoute('GET /venues/:id', createVenue());

    await user.press(screen.getAllByRole('button', { name: 'Tentar de novo' }).at(-1));

    expect(await findSlot('18:00')).toBeOnTheScreen();
  });

  test('a venue without courts says so', async () => {
    await renderVenue({ venue: createVenue({ courts: [] }) });

    expect(await screen.findByText('Ainda sem quadras')).toBeOnTheScreen();
  });

  test.each([
    [{ isOwnVenue: true }, /Esta arena é sua/],
    [{ status: 'paused' }, /pausou novas reservas/],
  ])('a venue with %j cannot be booked and says why', async (overrides, expectedMessage) => {
    await renderVenue({ venue: createVenue(overrides) });

    expect(await findSlot('18:00')).toBeDisabled();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('dates and courts', () => {
  test("offers 30 days from today by the server's clock", async () => {
    await renderVenue({ params: { date: undefined } });

    const days = await screen.findAllByRole('radio', { name: /de março$/ });

    expect(days).toHaveLength(30);
    expect(days[0]).toHaveAccessibleName('Hoje, Segunda-feira, 1 de março');
    expect(days[0]).toBeChecked();
  });

  test('a date outside the strip opens today', async () => {
    await renderVenue({ params: { date: '2027-02-28' } });

    expect(await screen.findByRole('radio', { name: /^Hoje/ })).toBeChecked();
  });

  test('a sport opens its first court', async () => {
    await renderVenue({ params: { sport: 'beach_tennis' } });

    expect(await screen.findByRole('radio', { name: 'Areia 1' })).toBeChecked();
    expect(screen.getByText('Beach Tennis · Areia')).toBeOnTheScreen();
  });

  test('the price range opens the weekly table with equal days merged', async () => {
    const createBands = priceCents => [{ from: '06:00', to: '01:00', priceCents }];
    const bandsByWeekday = [[], ...Array(5).fill(createBands(12995)), createBands(9000)];
    mockRoute(
      'GET /courts/:id/weekly-prices',
      bandsByWeekday.map((bands, weekday) => ({ weekday, bands })),
    );
    const { user } = await renderVenue();

    await user.press(await screen.findByText(/R\$ 100 a R\$ 150\/h/));

    await screen.findByRole('heading', { name: 'Seg a Sex' });
    expect(screen.getByLabelText('Preços por hora')).toHaveTextContent(
      /Seg a Sex06:00 – 01:00R\$ 129,95Sábado06:00 – 01:00R\$ 90DomingoFechada/,
    );
  });
});

describe('grid', () => {
  test('an hour after midnight stays with the day that opened', async () => {
    await renderVenue();

    expect(await findSlot('00:00')).toBeEnabled();
    expect(screen.getByRole('heading', { name: 'Após a meia-noite (Qua)' })).toBeOnTheScreen();
  });

  test.each([
    ['held', 'Pagando'],
    ['booked', 'Reservado'],
    ['blocked', 'Indisponível'],
  ])('a %s slot reads "%s" and cannot be selected', async (state, expectedText) => {
    await renderVenue({ slots: createDaySlots({ 18: { state } }) });

    expect(await findSlot(`18:00, ${expectedText}`)).toBeDisabled();
  });

  test('a retry after a failure shows the slots', async () => {
    const { user } = await renderVenue({
      slots: () => createProblemResponse(500, 'internal_error'),
    });
    const retryButton = await screen.findByRole('button', { name: 'Tentar de novo' });
    mockSlots(createDaySlots());

    await user.press(retryButton);

    expect(await findSlot('18:00')).toBeEnabled();
  });
});

describe('a day without a free slot', () => {
  test('a full day offers the next free day', async () => {
    mockRoute('GET /courts/:id/next-free-date', { date: '2027-03-04' });
    const { user } = await renderVenue({
      slots: createDaySlots().map(slot => ({ ...slot, state: 'booked' })),
    });
    await screen.findByText('Sem horários livres neste dia');

    await user.press(await screen.findByRole('button', { name: 'Próximo dia livre: Qui, 4 mar' }));

    expect(screen.getByRole('radio', { name: 'Quinta-feira, 4 de março' })).toBeChecked();
  });

  test('a closed day says when no later day is free', async () => {
    mockRoute('GET /courts/:id/next-free-date', {});
    const venue = createVenue({ courts: [createCourt({ openingHours: {} })] });

    await renderVenue({ venue, slots: [] });

    expect(await screen.findByText(/não tem horário livre nos dias seguintes/)).toBeOnTheScreen();
    expect(screen.getByText('Quadra fechada neste dia')).toBeOnTheScreen();
  });

  test('today after the last slot does not read as closed', async () => {
    mockRoute('GET /courts/:id/next-free-date', { date: '2027-03-02' });

    await renderVenue({ slots: [], params: { date: MONDAY } });

    expect(await screen.findByText('Próximo dia livre: Amanhã')).toBeOnTheScreen();
    expect(screen.getByText('Os horários de hoje acabaram')).toBeOnTheScreen();
  });
});
