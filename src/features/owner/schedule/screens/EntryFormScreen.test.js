import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { createBookingEntry, createEntry } from '../../../../testing/scheduleFixtures';
import { createHourRange, createVenue, MONDAY } from '../../../../testing/venueFixtures';
import { EntryFormScreen } from './EntryFormScreen';

const BLOCK_ROUTE = 'POST /courts/:id/blocks';
const CUSTOMER_ROUTE = 'POST /courts/:id/customer-bookings';
const RANGE = createHourRange(23, 25, MONDAY);

const findButton = name => screen.findByRole('button', { name });
const createConflict = (conflicts, isConfirmable) =>
  createProblemResponse(409, 'block_conflict', { conflicts, isConfirmable });

async function renderForm(range = RANGE) {
  mockRoute('GET /venues/:id', createVenue());
  const params = { venueId: 'venue-1', courtId: 'court-2', ...range };
  const rendered = await renderScreen(EntryFormScreen, { params });
  await findButton('Bloquear horário');
  return rendered;
}

async function submitBlock(range) {
  const rendered = await renderForm(range);
  await rendered.user.press(screen.getByRole('radio', { name: 'Chuva' }));
  await rendered.user.press(await findButton('Bloquear horário'));
  return rendered;
}

async function submitCustomer() {
  const rendered = await renderForm();
  const { user } = rendered;
  await user.press(screen.getByRole('tab', { name: 'Reserva por fora' }));
  await user.paste(screen.getByLabelText('Nome do cliente'), ' Seu Jorge ');
  await user.paste(screen.getByLabelText('Celular (opcional)'), '+55 (11) 98765-4321');
  await user.press(screen.getByRole('switch', { name: /Repetir toda semana/ }));
  await user.press(await findButton('Salvar reserva'));
  return rendered;
}

test('blocks the chosen range and closes', async () => {
  const requests = mockRoute(BLOCK_ROUTE, {});

  const { getCurrentRoute } = await submitBlock();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(requests[0]).toMatchObject({
    params: { id: 'court-2' },
    body: { ...RANGE, reason: 'Chuva' },
  });
});

test('an end picked past midnight is on the next day, and stays when the start changes', async () => {
  const requests = mockRoute(BLOCK_ROUTE, {});
  const { user } = await renderForm(createHourRange(17, 18, MONDAY));
  async function pickTime(label, time) {
    await user.press(await findButton(label));
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', time);
  }

  await pickTime(/^Fim: /, '01:00');
  await pickTime(/^Início: /, '20:00');
  await user.press(screen.getByRole('radio', { name: 'Chuva' }));
  await user.press(await findButton('Bloquear horário'));

  await screen.findByText('Horário bloqueado.');
  expect(requests[0].body).toMatchObject(createHourRange(20, 25, MONDAY));
});

test('a block needs a reason', async () => {
  const { user } = await renderForm();

  await user.press(await findButton('Bloquear horário'));

  expect(await screen.findByText('Escreva ou escolha um motivo.')).toBeOnTheScreen();
});

test('a block must end after it starts', async () => {
  await submitBlock(createHourRange(15, 14, MONDAY));

  expect(await screen.findByText('O fim deve ser depois do início.')).toBeOnTheScreen();
});

test('a block over bookings states the refund, then confirms exactly those bookings', async () => {
  const requests = mockRoute(BLOCK_ROUTE, ({ body }) =>
    body.confirmedSourceIds ? {} : createConflict([createBookingEntry()], true),
  );
  const { user } = await submitBlock();
  await screen.findByText(/recebe R\$\s150,00 de volta/);

  await user.press(await findButton('Cancelar e bloquear'));

  await screen.findByText('Horário bloqueado.');
  expect(requests[1].body.confirmedSourceIds).toEqual(['booking-1']);
});

test('a block over a class states that its students are refunded', async () => {
  const classDate = createEntry('class', 23, 24, { sport: 'footvolley', capacity: 8 });
  mockRoute(BLOCK_ROUTE, () => createConflict([classDate], true));

  await submitBlock();

  expect(await screen.findByText(/Os alunos recebem de volta/)).toBeOnTheScreen();
});

test('declining the warning confirms nothing in the next attempt', async () => {
  const requests = mockRoute(BLOCK_ROUTE, () => createConflict([createBookingEntry()], true));
  const { user } = await submitBlock();

  await user.press(await findButton('Mudar o horário'));
  await user.press(await findButton('Bloquear horário'));

  await findButton('Cancelar e bloquear');
  expect(requests[1].body.confirmedSourceIds).toBeUndefined();
});

test('a block over a hold names its expiry and cannot be confirmed', async () => {
  const hold = createEntry('hold', 23, 24, { expiresAt: `${MONDAY}T10:15:00-03:00` });
  mockRoute(BLOCK_ROUTE, () => createConflict([hold], false));

  await submitBlock();

  expect(await screen.findByText(/Tente de novo depois de 10:15/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancelar e bloquear' })).toBeNull();
});

test('a weekly customer past midnight is sent with a clean name and phone', async () => {
  const requests = mockRoute(CUSTOMER_ROUTE, {});

  await submitCustomer();

  await screen.findByText('Reserva anotada na agenda.');
  expect(requests[0].body).toEqual({
    ...RANGE,
    name: 'Seu Jorge',
    phone: '11987654321',
    isWeekly: true,
  });
});

test('a refusal shows beside its field and keeps what was typed', async () => {
  mockRoute(CUSTOMER_ROUTE, () =>
    createProblemResponse(400, 'outside_opening_hours', { field: 'start' }),
  );

  await submitCustomer();

  expect(await screen.findByText(/A quadra não está aberta/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nome do cliente')).toHaveDisplayValue(/Seu Jorge/);
});
