import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { api } from '../../../../api';
import { createNetworkError, createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { createListing } from '../../../../testing/ownerVenueFixtures';
import { renderScreen } from '../../../../testing/renderScreen';
import { createCourt, createHourRange } from '../../../../testing/venueFixtures';
import { CourtEditorScreen } from './CourtEditorScreen';

const SAND_COURT = createCourt({
  id: 'court-2',
  name: 'Areia 1',
  sports: ['beach_tennis'],
  openingHours: { ...createCourt().openingHours, 0: [] },
  basePriceCents: 8000,
  priceRules: [],
});

const getButton = name => screen.getByRole('button', { name });
const getTab = name => screen.getByRole('tab', { name });

/** Returns the rendered editor with `saveCourt`, which saves and resolves to the request's body. */
async function renderEditor(params = { courtId: 'court-1' }, savedCourt = createCourt()) {
  const closedDays = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, hours: [], bands: [] }));
  mockRoute(
    'GET /owner/venues/:id',
    createListing({ venue: { courts: [createCourt(), SAND_COURT] } }),
  );
  mockRoute('POST /price-previews', closedDays);
  const saveRoute = params.courtId ? 'PUT /courts/:id' : 'POST /venues/:id/courts';
  const requests = mockRoute(saveRoute, savedCourt);
  const rendered = await renderScreen(CourtEditorScreen, {
    params: { venueId: 'venue-1', ...params },
    routeNames: ['VenueCourts', 'OwnerPlanDetail'],
  });
  await screen.findByLabelText('Nome da quadra');

  async function saveCourt() {
    await rendered.user.press(getButton('Salvar quadra'));
    await waitFor(() => expect(rendered.getCurrentRoute().name).toBe('VenueCourts'));
    return requests[0].body;
  }
  return { ...rendered, saveCourt };
}

test('a duplicate is saved at once, with the next free name', async () => {
  const { sports, surface, openingHours, basePriceCents, priceRules } = createCourt();
  const { saveCourt } = await renderEditor({ sourceCourtId: 'court-1' });

  expect(await saveCourt()).toEqual({
    name: 'Society 2',
    sports,
    surface,
    openingHours,
    basePriceCents,
    priceRules,
  });
});

async function completeDetailsStep(user) {
  fireEvent.changeText(screen.getByLabelText('Nome da quadra'), 'Futevôlei 1');
  await user.press(screen.getByRole('checkbox', { name: 'Futevôlei' }));
  await user.press(screen.getByRole('radio', { name: 'Areia' }));
  await user.press(getButton('Continuar'));
}

test('a new court starts with the hours and prices of the newest court', async () => {
  const { openingHours, basePriceCents } = SAND_COURT;
  const { user, saveCourt } = await renderEditor({});

  await completeDetailsStep(user);
  await user.press(getButton('Continuar'));

  expect(await saveCourt()).toMatchObject({ sports: ['footvolley'], openingHours, basePriceCents });
});

test("going back in a new court shows the previous step, with Android's button too", async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const { user } = await renderEditor({});
  await completeDetailsStep(user);
  await user.press(getButton('Continuar'));

  await user.press(getButton('Voltar'));
  expect(getTab('Horários')).toBeSelected();
  const [, pressBackButton] = addListenerSpy.mock.lastCall;
  await act(async () => pressBackButton());

  expect(screen.getByLabelText('Nome da quadra')).toHaveDisplayValue('Futevôlei 1');
});

test('going back in an existing court leaves from any tab', async () => {
  const { user, getCurrentRoute } = await renderEditor();
  await user.press(getTab('Preços'));

  await user.press(getButton('Voltar'));

  expect(getCurrentRoute().name).toBe('Home');
});

test.each([
  ['Horários', { openingHours: SAND_COURT.openingHours }],
  ['Preços', { basePriceCents: 8000, priceRules: [] }],
])('copying from another court replaces only the tab %s', async (tabName, expectedChanges) => {
  const { user, saveCourt } = await renderEditor();
  await user.press(getTab(tabName));

  await user.press(getButton('Copiar de outra quadra'));
  await user.press(getButton(/Areia 1/));

  expect({ ...createCourt(), ...(await saveCourt()) }).toEqual(createCourt(expectedChanges));
});

test.each([
  ['an added', { sourceCourtId: 'court-1' }, 'court-3', ['Society 1', 'Areia 1', 'Central']],
  ['an edited', { courtId: 'court-1' }, 'court-1', ['Central', 'Areia 1']],
])('%s court is in the listing without a refetch', async (_, params, id, expectedNames) => {
  const { store, saveCourt } = await renderEditor(params, createCourt({ id, name: 'Central' }));
  mockRoute('GET /owner/venues/:id', () => createProblemResponse(503, 'service_unavailable'));

  await saveCourt();

  const { data } = api.endpoints.getListing.select({ id: 'venue-1' })(store.getState());
  expect(data.venue.courts.map(court => court.name)).toEqual(expectedNames);
});

test('the hours of a day are copied only to the chosen days', async () => {
  const { user, saveCourt } = await renderEditor();
  await user.press(getTab('Horários'));
  await user.press(getButton('Fecha às: 01:00'));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '22:00');

  await user.press(getButton('Copiar para outros dias'));
  await user.press(screen.getByRole('checkbox', { name: 'Domingo' }));
  await user.press(getButton('Copiar'));

  const { openingHours } = await saveCourt();
  expect([openingHours[0][0].close, openingHours[6][0].close]).toEqual(['01:00', '22:00']);
});

test('a new rule can be moved above another, with its typed price', async () => {
  const { user, saveCourt } = await renderEditor();
  await user.press(getTab('Preços'));

  await user.press(getButton('Adicionar'));
  await user.paste(screen.getByLabelText('Preço especial por hora'), '129,95');
  await user.press(getButton('Subir este preço'));

  const { priceRules } = await saveCourt();
  expect(priceRules.map(rule => rule.priceCents)).toEqual([12995, 15000]);
});

test('the weekly preview asks for a connection when it has none', async () => {
  const { user } = await renderEditor();
  mockRoute('POST /price-previews', createNetworkError);

  await user.press(getTab('Preços'));

  expect(await screen.findByText('Conecte-se para ver a semana.')).toBeOnTheScreen();
});

test('the errors of a step clear as its fields are filled', async () => {
  const { user } = await renderEditor({});
  await user.press(getButton('Continuar'));
  await screen.findByText('Informe o nome da quadra.');

  fireEvent.changeText(screen.getByLabelText('Nome da quadra'), 'Areia 2');
  await user.press(screen.getByRole('checkbox', { name: 'Futevôlei' }));
  await user.press(screen.getByRole('radio', { name: 'Areia' }));

  await waitFor(() => expect(screen.queryAllByRole('alert')).toHaveLength(0));
});

test('a failed save opens the tab that has the error', async () => {
  const { user } = await renderEditor();
  await user.clear(screen.getByLabelText('Nome da quadra'));
  await user.press(getTab('Preços'));

  await user.press(getButton('Salvar quadra'));

  expect(await screen.findByText('Informe o nome da quadra.')).toBeOnTheScreen();
});

test('a failed save expands the rule that has the error', async () => {
  const { user } = await renderEditor();
  await user.press(getTab('Preços'));
  await user.press(getButton(/Seg a sex/));
  await user.paste(screen.getByLabelText('Preço especial por hora'), '0');
  await user.press(getButton(/Seg a sex/));

  await user.press(getButton('Salvar quadra'));

  expect(await screen.findByText('O valor mínimo é R$ 1,00.')).toBeOnTheScreen();
});

test('a refused deletion lists the commitments, which open their screens', async () => {
  const conflicts = [{ kind: 'plan', sourceId: 'plan-1', ...createHourRange(19, 20) }];
  mockRoute('DELETE /courts/:id', () =>
    createProblemResponse(409, 'court_has_commitments', { conflicts }),
  );
  const { user, getCurrentRoute } = await renderEditor();

  await user.press(getButton('Excluir quadra'));
  await user.press(getButton('Excluir'));
  await user.press(await screen.findByRole('button', { name: /Ter, 2 mar · 19:00 – 20:00/ }));

  expect(getCurrentRoute().params).toEqual({ planId: 'plan-1' });
});

test('leaving with edits asks first', async () => {
  const { user } = await renderEditor();
  await user.press(screen.getByRole('checkbox', { name: 'Futsal' }));

  await user.press(getButton('Voltar'));

  expect(await screen.findByText('Descartar alterações?')).toBeOnTheScreen();
});
