// Journeys that cross the owner's tabs.
import { getButton, getRadio } from './support/booking.mjs';
import { openOwnerTab } from './support/dashboard.mjs';
import { createUniqueEmail, expect } from './support/index.mjs';
import {
  confirmPin,
  fillVenueDetails,
  getPlaceSuggestion,
  getTab,
  getTextField,
  NEW_VENUE_NAME,
  openPinStep,
  pressBack,
} from './support/ownerVenue.mjs';
import { buyPlan, WEDNESDAY } from './support/plans.mjs';
import { createPaidBooking, getCell, getFreeCell, openSchedule } from './support/schedule.mjs';
import { test } from './support/scheduleOwner.mjs';
import { getNextWeekday } from './support/venue.mjs';

test.use({ serverName: 'owner-day' });

test("a booking's notification leads to its balance, and the dashboard follows its payment", async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  const page = await openOwnerTab(openApp, court.ownerEmail, 'Painel');
  await expect(getButton(page, /^A receber na quadra.*nada pendente/)).toBeVisible();
  await createPaidBooking({ createApi, control, court }, 'deposit');
  await expect(getButton(page, /^A receber na quadra.*em 1 reserva/)).toBeVisible();

  await getButton(page, /^Notificações/).click();
  await getButton(page, /Nova reserva/).click();
  await getButton(page, 'Marcar saldo como pago').click();
  await getButton(page, 'Sim, recebi').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressBack(page);
  await pressBack(page);

  await expect(getButton(page, /^A receber na quadra.*nada pendente/)).toBeVisible();
});

test('a new class with a new teacher appears in the grid, which opens its roster', async ({
  openApp,
  court,
}) => {
  const page = await openSchedule(openApp, court.start, court.ownerEmail);
  await getTab(page, 'Painel').click();
  await getButton(page, /^Aulas$/).click();
  await getButton(page, 'Nova turma').click();
  await getButton(page, 'Novo professor').click();
  await getTextField(page, /^Nome$/).fill('Luana Prado');
  await getButton(page, 'Salvar professor').click();
  await expect(getRadio(page, 'Luana Prado')).toBeChecked();
  await getRadio(page, 'Terça-feira').click();
  await getTextField(page, 'Mensalidade').fill('240');
  await getButton(page, 'Salvar turma').click();
  await expect(getButton(page, /Luana Prado/)).toBeVisible();
  await pressBack(page);

  await getTab(page, 'Agenda').click();
  await getCell(page, 'Society, Aula', court.name, '19:00').click();

  await expect(page.getByText('Nenhum aluno ainda')).toBeVisible();
});

test('ending a plan from the grid frees its hour', async ({
  openApp,
  createApi,
  control,
  court,
}) => {
  await buyPlan(await createApi(createUniqueEmail()), control, court);
  const wednesday = await getNextWeekday(control, WEDNESDAY);
  const page = await openSchedule(openApp, wednesday.format(), court.ownerEmail);

  await getCell(page, '.*Mensalista', court.name, '19:00').click();
  await getButton(page, 'Encerrar plano').click();
  await getTextField(page, 'Motivo').fill('Reforma');
  await getButton(page, /^Encerrar e devolver/).click();
  await expect(page.getByRole('heading', { name: 'Mensalista' })).toBeVisible();
  await pressBack(page);

  await expect(getFreeCell(page, court.name, '19:00')).toBeAttached();
});

test('the dashboard returns to the first venue when a selected draft is deleted', async ({
  openApp,
  court,
}) => {
  const page = await openOwnerTab(openApp, court.ownerEmail, 'Arenas');
  await getButton(page, 'Nova arena').click();
  await fillVenueDetails(page);
  await getPlaceSuggestion(page).click();
  await openPinStep(page);
  await confirmPin(page);
  await expect(page.getByText('2 de 4')).toBeVisible();
  await pressBack(page);
  await getTab(page, 'Painel').click();
  await getButton(page, /^Trocar de arena/).click();
  await getRadio(page, NEW_VENUE_NAME).click();

  await getButton(page, /^Falta pouco/).click();
  await getButton(page, 'Excluir rascunho').click();
  await getButton(page, /^Excluir$/).click();

  await expect(getButton(page, /^Reservas hoje.*de ocupação/)).toBeVisible();
  await expect(getButton(page, /^Trocar de arena/)).toBeHidden();
});
