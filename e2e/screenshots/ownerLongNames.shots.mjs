import { getButton } from '../support/booking.mjs';
import { captureSheet, captureVisible } from '../support/captureStates.mjs';
import { openOwnerTab } from '../support/dashboard.mjs';
import { capture, createUniqueEmail, expect } from '../support/index.mjs';
import { getTab, pressBack } from '../support/ownerVenue.mjs';
import { COURT_INPUT, test } from '../support/scheduleOwner.mjs';

const VENUE_NAME = 'Complexo Esportivo Desembargador Francisco de Albuquerque Cavalcanti';
const COURT_NAME = 'Quadra coberta de grama sintética com arquibancada';
const PLAYER_NAME = 'Maria Aparecida Gonçalves de Albuquerque Vasconcelos';

test.use({ serverName: 'owner-long-names' });

test('long names, and a second venue', async ({ openApp, createApi, control, court }) => {
  test.slow();
  const ownerApi = await createApi(court.ownerEmail);
  const [venue] = (await ownerApi.get('/owner/venues')).items;
  await ownerApi.put(`/owner/venues/${venue.id}`, {
    ...venue,
    name: VENUE_NAME,
    confirmsPin: true,
  });
  await ownerApi.post('/owner/venues', {
    ...venue,
    name: `Anexo ${VENUE_NAME}`,
    confirmsPin: true,
  });
  await ownerApi.put(`/courts/${court.id}`, { ...COURT_INPUT, name: COURT_NAME });
  const playerApi = await createApi(createUniqueEmail());
  const { phone, cpf } = await playerApi.get('/me');
  await playerApi.put('/me/profile', { name: PLAYER_NAME, phone, cpf });
  const { id: courtId, start, end } = court;
  const input = {
    courtId,
    start,
    end,
    payMode: 'deposit',
    method: 'pix',
    expectedTotalCents: 30000,
  };
  await control.sendPaymentEvent((await playerApi.post('/bookings', input)).paymentId, 'paid');
  await control.setClock(new Date(Date.parse(start) - 30 * 60000).toISOString());

  const page = await openOwnerTab(openApp, court.ownerEmail, /Painel|Dashboard/);
  const playerButton = getButton(page, new RegExp(PLAYER_NAME));
  await playerButton.scrollIntoViewIfNeeded();
  await capture(page, 'owner-long-dashboard');
  await getButton(page, /Trocar de arena|Switch venue/).click();
  await captureSheet(page, 'owner-long-venue-selector');
  await page.getByRole('radio', { checked: true }).click();
  await getButton(page, /A receber na quadra|Due at the court/).click();
  await expect(page.getByText(/Abra uma para|Open one to/)).toBeVisible();
  await capture(page, 'owner-long-balances');
  await playerButton.click();
  await expect(getButton(page, 'WhatsApp')).toBeVisible();
  await capture(page, 'owner-long-booking');
  await pressBack(page);
  await pressBack(page);

  await getTab(page, /Agenda|Schedule/).click();
  await expect(playerButton).toBeVisible();
  await capture(page, 'owner-long-schedule');

  await getTab(page, /Arenas|Venues/).click();
  await getButton(page, /Anexo/).scrollIntoViewIfNeeded();
  await capture(page, 'owner-long-venues');
  await getButton(page, /(No mapa|Live).*Complexo/).click();
  await getButton(page, /Quadras e preços|Courts and prices/).click();
  const courtButton = getButton(page, new RegExp(`^${COURT_NAME}`));
  await captureVisible(page, courtButton, 'owner-long-courts');
  await courtButton.click();
  await captureVisible(page, page.getByRole('textbox'), 'owner-long-court');
  await pressBack(page);
  await pressBack(page);
  await pressBack(page);
  await getButton(page, /Anexo/).click();
  await getButton(page, /Excluir rascunho|Delete draft/).click();
  await captureSheet(page, 'owner-long-draft-deletion');
});
