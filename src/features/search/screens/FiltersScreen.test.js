import { screen, waitFor } from '@testing-library/react-native';

import { mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { ARENA, createPage, PADEL_CLUB } from '../../../testing/searchFixtures';
import { MONDAY } from '../../../testing/venueFixtures';
import { NO_FILTERS } from '../filters';
import { selectFilters, updateFilters } from '../searchSlice';
import { FiltersScreen } from './FiltersScreen';

const getRadio = name => screen.getByRole('radio', { name });
const findButton = name => screen.findByRole('button', { name });

async function renderFilters(initialFilters = {}) {
  const requests = mockRoute('GET /venues', ({ query }) =>
    createPage(query.sport ? [ARENA] : [ARENA, PADEL_CLUB]),
  );
  const view = await renderScreen(FiltersScreen, { actions: [updateFilters(initialFilters)] });
  await findButton(/^Ver \d/);
  return { ...view, requests, getFilters: () => selectFilters(view.store.getState()) };
}

test('Society on Wednesday at 20:00 for 2 hours within 20 km makes that search', async () => {
  const { user, requests } = await renderFilters();

  for (const name of ['Society', 'Quarta-feira, 3 de março', '20:00', '2 horas', '20 km']) {
    await user.press(getRadio(name));
  }

  expect(await findButton('Ver 1 arena')).toBeOnTheScreen();
  expect(requests.at(-1).query).toMatchObject({
    sport: 'society',
    date: '2027-03-03',
    startTime: '20:00',
    hourCount: '2',
    radiusKm: '20',
  });
});

test("today's start times begin after the current time", async () => {
  await renderFilters({ date: MONDAY });

  expect(screen.queryByRole('radio', { name: '09:00' })).not.toBeOnTheScreen();
  expect(getRadio('11:00')).toBeOnTheScreen();
});

test('a typed price applies without a press', async () => {
  const { user, getFilters } = await renderFilters();

  await user.paste(screen.getByLabelText('Máximo'), 'R$ 129,95');

  await waitFor(() =>
    expect(getFilters()).toMatchObject({ minPriceCents: null, maxPriceCents: 12995 }),
  );
});

test('a maximum below the minimum is refused beside its field', async () => {
  const { user, getFilters, getCurrentRoute } = await renderFilters({ minPriceCents: 15000 });

  await user.paste(screen.getByLabelText('Máximo'), '100');
  await user.press(await findButton(/^Ver \d/));

  expect(await screen.findByText(/O máximo não pode ser menor/)).toBeOnTheScreen();
  expect(getFilters().maxPriceCents).toBeNull();
  expect(getCurrentRoute().name).toBe('ScreenUnderTest');
});

test('clearing removes every filter and keeps the order', async () => {
  const { user, getFilters } = await renderFilters({
    sport: 'padel',
    date: MONDAY,
    maxPriceCents: 9000,
    sort: 'price',
  });

  await user.press(await findButton('Limpar filtros'));

  expect(await findButton('Ver 2 arenas')).toBeOnTheScreen();
  expect(getFilters()).toEqual({ ...NO_FILTERS, sort: 'price' });
  expect(screen.getByLabelText('Máximo')).toHaveDisplayValue('');
});
